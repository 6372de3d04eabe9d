import * as z from 'zod';
import { hourMs } from './berlinTime';
import { idParams, time } from './fields';
import { defineRoute } from './route';

/** Below this many catches a water has no forecast. */
export const leastCatches = 10;

/** The most points that each part adds to a score of 100. */
export const scoreWeights = { hour: 50, pressure: 30, month: 20 } as const;

/** A rise in hPa over `spanHours` scores fully up to `steady` and nothing from `steep` on. */
export const pressureRule = { spanHours: 6, steady: 1, steep: 5 } as const;

const scoredHour = z.object({
  time,
  score: z.number(),
  /** What each part adds to the score, in whole points. */
  points: z.object({ hour: z.number(), pressure: z.number(), month: z.number() }),
  /** Null where no pressure is known, which counts as neither good nor bad. */
  pressureChangeHpa: z.number().nullable(),
});
export type ScoredHour = z.infer<typeof scoredHour>;

const catchForecast = z.discriminatedUnion('enoughData', [
  z.object({ enoughData: z.literal(false) }),
  z.object({
    enoughData: z.literal(true),
    /** The catches that the scores rest on. */
    total: z.number(),
    /** Of the weather that gave the pressure. */
    asOf: time.nullable(),
    sample: z.boolean(),
    hours: z.array(scoredHour),
  }),
]);
export type CatchForecast = z.infer<typeof catchForecast>;

export const getCatchForecast = defineRoute({
  method: 'GET',
  path: '/waters/:id/forecast',
  summary: 'A catch score from 0 to 100 for each of the next 48 hours at a water',
  access: 'pro',
  params: idParams,
  response: catchForecast,
});

export interface BiteWindow {
  from: string;
  /** The end of its last hour. */
  until: string;
  peak: number;
}

const windowRule = { count: 3, longestHours: 4, belowPeak: 10, leastPeak: 40 } as const;

/** The best stretches of consecutive hours, best first. Each lies around a peak of its own. */
export function bestWindows(hours: readonly Pick<ScoredHour, 'time' | 'score'>[]): BiteWindow[] {
  const scoreAt = (index: number): number => hours[index]?.score ?? -Infinity;
  const peaks = hours
    .map((hour, index) => ({ ...hour, index }))
    .filter(
      ({ score, index }) => score >= Math.max(windowRule.leastPeak, scoreAt(index - 1), scoreAt(index + 1)),
    )
    .sort((a, b) => b.score - a.score);

  const windows: BiteWindow[] = [];
  const taken = new Set<number>();
  for (const peak of peaks) {
    if (windows.length === windowRule.count) break;
    if (taken.has(peak.index)) continue;
    const freeScoreAt = (index: number): number =>
      taken.has(index) || scoreAt(index) > peak.score ? -Infinity : scoreAt(index);
    let [first, last] = [peak.index, peak.index];
    while (last - first + 1 < windowRule.longestHours) {
      const [before, after] = [freeScoreAt(first - 1), freeScoreAt(last + 1)];
      if (Math.max(before, after) < peak.score - windowRule.belowPeak) break;
      if (before > after) first -= 1;
      else last += 1;
    }
    // The neighbours go too, so that two windows never touch.
    for (let index = first - 1; index <= last + 1; index += 1) taken.add(index);
    const at = (index: number): string =>
      new Date(Date.parse(peak.time) + (index - peak.index) * hourMs).toISOString();
    windows.push({ from: at(first), until: at(last + 1), peak: peak.score });
  }
  return windows;
}
