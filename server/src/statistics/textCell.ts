const months = 'jan|feb|mär|mrz|mar|apr|mai|may|jun|jul|aug|sep|okt|oct|nov|dez|dec';
const monthEndings = 'uar|uary|ruar|ruary|z|ch|il|i|e|y|ust|t|tember|ober|ember';
/** What may stand around the digits of a number, a date, a time or a price. */
const valueParts = new RegExp(`(?:${months})(?:${monthEndings})?\\b|[ap]m|eur|[\\d\\s.,:/%€$()e+-]`, 'gi');

const readsAsValue = (text: string): boolean =>
  /^(wahr|falsch|true|false)$/i.test(text) || (/\d/.test(text) && text.replace(valueParts, '') === '');

/** A spreadsheet would turn a bait such as "3/0", "1. Mai" or "12 €" into a date or number. */
export const textCell = (text: string | null): string =>
  text && readsAsValue(text) ? `'${text}` : (text ?? '');
