export const languages = ['de', 'en'] as const;
export type Language = (typeof languages)[number];

/** One sentence in every language of the app. */
export type Wording = Record<Language, string>;

const fallback: Wording = { en: 'This value is not valid.', de: 'Dieser Wert ist ungültig.' };

/** Packs both languages into zod's single message string, so a rule and its wording stand together. */
export function ruleMessage(wording: Wording): string {
  return JSON.stringify(wording);
}

/** Unpacks a `ruleMessage`. Zod's own messages speak to programmers and give way to a general sentence. */
export function readRuleMessage(message: string, language: Language): string {
  const wording = message.startsWith('{"') ? (JSON.parse(message) as Wording) : fallback;
  return wording[language];
}
