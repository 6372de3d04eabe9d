import { foldText } from '@petri/contract/folding';

/** In the order of their GeoNames codes, 01 to 16. Each has its name, ISO code and English name. */
const spellings = [
  ['Baden-Württemberg', 'BW'],
  ['Bayern', 'BY', 'Bavaria'],
  ['Bremen', 'HB'],
  ['Hamburg', 'HH'],
  ['Hessen', 'HE', 'Hesse'],
  ['Niedersachsen', 'NI', 'Lower Saxony'],
  ['Nordrhein-Westfalen', 'NW', 'North Rhine-Westphalia', 'NRW'],
  ['Rheinland-Pfalz', 'RP', 'Rhineland-Palatinate'],
  ['Saarland', 'SL'],
  ['Schleswig-Holstein', 'SH'],
  ['Brandenburg', 'BB'],
  ['Mecklenburg-Vorpommern', 'MV', 'Mecklenburg-Western Pomerania'],
  ['Sachsen', 'SN', 'Saxony'],
  ['Sachsen-Anhalt', 'ST', 'Saxony-Anhalt'],
  ['Thüringen', 'TH', 'Thuringia'],
  ['Berlin', 'BE'],
] as const;

export const states: readonly string[] = spellings.map(([name]) => name);

const stateBySpelling = new Map(spellings.flatMap((row) => row.map((it) => [foldText(it), row[0]])));

/** The German name of a state for "BY", "Bavaria" or "bayern". Any other region stays as it is. */
export function regionName(typed: string): string {
  return stateBySpelling.get(foldText(typed)) ?? typed;
}
