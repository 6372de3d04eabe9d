import type { Language } from './language';

export const unitSystems = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof unitSystems)[number];

/** Lengths are stored in centimetres and weights in kilograms, whatever the angler reads or types. */
export type Quantity = 'length' | 'weight';

interface Unit {
  symbol: string;
  /** Stored units in one of this unit. */
  size: number;
  decimals: number;
}

const units: Record<Quantity, Record<UnitSystem, Unit>> = {
  length: {
    metric: { symbol: 'cm', size: 1, decimals: 1 },
    imperial: { symbol: 'in', size: 2.54, decimals: 1 },
  },
  weight: {
    metric: { symbol: 'kg', size: 1, decimals: 3 },
    imperial: { symbol: 'lb', size: 0.45359237, decimals: 2 },
  },
};

export interface Notation {
  units: UnitSystem;
  language: Language;
}

export function unitSymbol(quantity: Quantity, system: UnitSystem): string {
  return units[quantity][system].symbol;
}

/**
 * Reads a number with a comma or a point as its decimal mark, in either language. No catch needs a
 * thousands separator, so "1.250" is one and a quarter. Blank is null, anything else NaN.
 */
export function parseDecimal(typed: string): number | null {
  const text = typed.trim();
  if (text === '') return null;
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** The stored value for what the angler typed, with or without the unit. Blank is null, nonsense NaN. */
export function parseMeasure(quantity: Quantity, typed: string, system: UnitSystem): number | null {
  const { symbol, size } = units[quantity][system];
  const amount = parseDecimal(typed.replace(new RegExp(`(\\d)\\s*${symbol}\\s*$`, 'i'), '$1'));
  // Twelve digits drop the binary noise of the product and nothing that a scale could show.
  return amount === null ? null : Number((amount * size).toPrecision(12));
}

function writeDecimal(value: number, decimals: number, language: Language): string {
  const text = String(Number(value.toFixed(decimals)));
  return language === 'de' ? text.replace('.', ',') : text;
}

/** A stored value as a bare number in the angler's unit: "7,65". */
export function formatAmount(quantity: Quantity, stored: number, notation: Notation): string {
  const { size, decimals } = units[quantity][notation.units];
  return writeDecimal(stored / size, decimals, notation.language);
}

/** A stored value with its unit: "7,65 lb". */
export function formatMeasure(quantity: Quantity, stored: number, notation: Notation): string {
  return `${formatAmount(quantity, stored, notation)}\u00a0${unitSymbol(quantity, notation.units)}`;
}

/** Limits in the angler's unit, rounded inwards so that both ends can be typed: "0,4–118,1 in". */
export function formatRange(
  quantity: Quantity,
  range: { min: number; max: number },
  notation: Notation,
): string {
  const { size, decimals, symbol } = units[quantity][notation.units];
  const steps = 10 ** decimals;
  const ends = [Math.ceil((range.min / size) * steps), Math.floor((range.max / size) * steps)];
  return `${ends.map((end) => writeDecimal(end / steps, decimals, notation.language)).join('–')} ${symbol}`;
}
