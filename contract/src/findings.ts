import type { Figures } from './statistics';

/** Fewer catches than this say nothing. */
const leastSample = 5;
export const windowHours = 3;

export type Finding = { count: number; sample: number } & (
  | { kind: 'hours'; species: string | null; fromHour: number }
  | { kind: 'bait' | 'method'; key: string }
  | { kind: 'water'; name: string }
);

const sum = (counts: readonly number[]): number => counts.reduce((total, count) => total + count, 0);

/** The three hours, also across midnight, that hold at least half of the catches. */
function bitingTime(species: string | null, byHour: readonly number[]): Finding[] {
  const sample = sum(byHour);
  const wrapped = [...byHour, ...byHour];
  // A window opens with a catch, so that it never names an idle hour first.
  const windows = byHour.map((first, hour) => (first ? sum(wrapped.slice(hour, hour + windowHours)) : 0));
  const count = Math.max(...windows);
  return sample >= leastSample && count * 2 >= sample
    ? [{ kind: 'hours', species, fromHour: windows.indexOf(count), count, sample }]
    : [];
}

/** The first of sorted rows, if it has 40 % of them and half as much again as the second. */
function clearLeader<Row extends { count: number }>(rows: readonly Row[]): (Row & { sample: number })[] {
  const [first, second] = rows;
  const sample = sum(rows.map(({ count }) => count));
  if (!first || !second || sample < leastSample) return [];
  return first.count * 5 >= sample * 2 && first.count * 2 >= second.count * 3 ? [{ ...first, sample }] : [];
}

/** What stands out in an angler's figures. */
export function findingsOf(
  figures: Pick<Figures, 'speciesHours' | 'byHour' | 'byBait' | 'byMethod' | 'bestWaters'>,
): Finding[] {
  const ofSpecies = figures.speciesHours.flatMap(({ species, byHour }) => bitingTime(species, byHour));
  return [
    ...(ofSpecies.length > 0 ? ofSpecies.slice(0, 2) : bitingTime(null, figures.byHour)),
    ...clearLeader(figures.byBait).map((row): Finding => ({ kind: 'bait', ...row })),
    ...clearLeader(figures.bestWaters).map((row): Finding => ({ kind: 'water', ...row })),
    ...clearLeader(figures.byMethod).map((row): Finding => ({ kind: 'method', ...row })),
  ].slice(0, 4);
}
