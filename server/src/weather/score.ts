import { berlinClock, hourMs } from '@petri/contract/berlinTime';
import { pressureRule, scoreWeights, type ScoredHour } from '@petri/contract/catchForecast';
import { endOf, hoursBetween, valueAt, type Series } from './series';

/** A water's catches by German hour of day (24 counts) and by month (12, January first). */
export interface CatchPattern {
  byHour: readonly number[];
  byMonth: readonly number[];
}

interface PressureSpan {
  end: number;
  changeHpa: number;
}

function pressureSpans(series: Series): PressureSpan[] {
  return hoursBetween(series.start, endOf(series)).flatMap((end) => {
    const before = valueAt(series, 'pressureHpa', end - pressureRule.spanHours * hourMs);
    const after = valueAt(series, 'pressureHpa', end);
    return before === null || after === null
      ? []
      : { end, changeHpa: Math.round((after - before) * 10) / 10 };
  });
}

function nearestChange(spans: readonly PressureSpan[], time: number): number | null {
  let nearest: PressureSpan | undefined;
  for (const span of spans) {
    if (!nearest || Math.abs(span.end - time) < Math.abs(nearest.end - time)) nearest = span;
  }
  return nearest?.changeHpa ?? null;
}

function pressureFactor(changeHpa: number | null): number {
  if (changeHpa === null) return 0.5;
  const { steady, steep } = pressureRule;
  return Math.min(1, Math.max(0, (steep - changeHpa) / (steep - steady)));
}

function shareOfBest(counts: readonly number[], index: number): number {
  return (counts[index] ?? 0) / Math.max(1, ...counts);
}

/** Whole points that add up to the score: those with the largest remainder are rounded up. */
function wholePoints(exact: ScoredHour['points'], score: number): ScoredHour['points'] {
  const points = {
    hour: Math.floor(exact.hour),
    pressure: Math.floor(exact.pressure),
    month: Math.floor(exact.month),
  };
  const missing = score - points.hour - points.pressure - points.month;
  const parts = (['hour', 'pressure', 'month'] as const).toSorted((a, b) => (exact[b] % 1) - (exact[a] % 1));
  for (const part of parts.slice(0, missing)) points[part] += 1;
  return points;
}

export function scoreHours(times: readonly number[], pattern: CatchPattern, weather?: Series): ScoredHour[] {
  const spans = weather ? pressureSpans(weather) : [];
  return times.map((time) => {
    const instant = new Date(time);
    const { hour, month } = berlinClock(instant);
    const pressureChangeHpa = nearestChange(spans, time);
    const exact = {
      hour: scoreWeights.hour * shareOfBest(pattern.byHour, hour),
      pressure: scoreWeights.pressure * pressureFactor(pressureChangeHpa),
      month: scoreWeights.month * shareOfBest(pattern.byMonth, month - 1),
    };
    const score = Math.round(exact.hour + exact.pressure + exact.month);
    return { time: instant.toISOString(), score, points: wholePoints(exact, score), pressureChangeHpa };
  });
}
