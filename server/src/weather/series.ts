import { hourMs } from '@petri/contract/berlinTime';
import { pressureRule } from '@petri/contract/catchForecast';
import type { Position } from '@petri/contract/geo';
import { startOfHour, weatherRules } from '@petri/contract/weather';

/** The values of an hour, with what the earth's weather can reach and the digits that are kept. */
export const measures = {
  tempC: { min: -90, max: 60, digits: 1 },
  precipMm: { min: 0, max: 400, digits: 2 },
  windMs: { min: 0, max: 120, digits: 2 },
  windDeg: { min: 0, max: 360, digits: 0 },
  cloudPct: { min: 0, max: 100, digits: 0 },
  pressureHpa: { min: 850, max: 1100, digits: 1 },
} as const;
export type Measure = keyof typeof measures;
export const measureNames = Object.keys(measures) as Measure[];

export type HourValues = Record<Measure, number | null>;

export function byMeasure<Value>(valueOf: (measure: Measure) => Value): Record<Measure, Value> {
  return Object.fromEntries(measureNames.map((name) => [name, valueOf(name)])) as Record<Measure, Value>;
}

/** The value as it is stored, or null where no weather could give it. */
export function plausible(measure: Measure, value: number): number | null {
  const { min, max, digits } = measures[measure];
  // Adding 0 turns the -0 of a rounded -0.04 into 0.
  return value >= min && value <= max ? Math.round(value * 10 ** digits) / 10 ** digits + 0 : null;
}

/** Consecutive hours from `start` (ms) on, one list a measure. */
export interface Series {
  start: number;
  values: Record<Measure, (number | null)[]>;
}

/** A forecast for one place, as a file states it. */
export interface PointForecast extends Position {
  name: string | null;
  credit: string | null;
  /** In ms; null where the file does not say. */
  issuedAt: number | null;
  /** The start of each hour, in ms and in any order. */
  times: readonly number[];
  /** One value for each of `times`. */
  values: Record<Measure, readonly (number | null)[]>;
}

/** The end of the last hour, in ms. */
export function endOf(series: Series): number {
  return series.start + series.values.tempC.length * hourMs;
}

export function valueAt(series: Series, measure: Measure, time: number): number | null {
  return series.values[measure][(time - series.start) / hourMs] ?? null;
}

/** The start of each hour from `from` up to `until`. */
export function hoursBetween(from: number, until: number): number[] {
  return Array.from({ length: (until - from) / hourMs }, (_, index) => from + index * hourMs);
}

function earliestKept(asOf: number): number {
  return startOfHour(asOf) - pressureRule.spanHours * hourMs;
}

/** The hours of a forecast that can be shown or scored before it expires; null if it has none. */
export function usefulSeries({ times, values }: PointForecast, asOf: number): Series | null {
  const latest = asOf + weatherRules.usableForMs + weatherRules.hours * hourMs;
  const indexByTime = new Map<number, number>();
  times.forEach((time, index) => {
    const inReach = time >= earliestKept(asOf) && time < latest;
    if (inReach && measureNames.some((name) => values[name][index] != null)) indexByTime.set(time, index);
  });
  if (indexByTime.size === 0) return null;
  const start = Math.min(...indexByTime.keys());
  const hours = hoursBetween(start, Math.max(...indexByTime.keys()) + hourMs);
  return {
    start,
    values: byMeasure((name) => hours.map((time) => values[name][indexByTime.get(time) ?? -1] ?? null)),
  };
}

/**
 * A new forecast with the hours before it taken from the one that it replaces, for the pressure trend.
 * Only hours that have begun carry over, so that no older outlook hides behind the newer `asOf`.
 */
export function withPastHours(fresh: Series, held: Series, asOf: number, now: number): Series {
  const from = Math.max(held.start, earliestKept(asOf));
  const until = Math.min(endOf(held), fresh.start, startOfHour(now) + hourMs);
  if (from >= until) return fresh;
  const hours = hoursBetween(from, endOf(fresh));
  return {
    start: from,
    values: byMeasure((name) => hours.map((time) => valueAt(time < until ? held : fresh, name, time))),
  };
}
