import { berlinClock, dayMs } from '@petri/contract/berlinTime';
import type { GaugeAverage, GaugeReading } from '@petri/contract/levels';

/** A `y` of null breaks the line. */
export interface ChartPoint {
  x: number;
  y: number | null;
}

/** A gauge that is read once a day still gives one line. */
const longestStepMs = 2 * dayMs;

export function meanAt(means: readonly GaugeAverage[], instant: number | string): GaugeAverage | undefined {
  const { month } = berlinClock(new Date(instant));
  return means.find((mean) => mean.month === month);
}

/** The readings as a line that is not drawn across a gap. */
export function levelLine(readings: readonly GaugeReading[]): ChartPoint[] {
  const points = readings.map(({ measuredAt, levelCm }) => ({ x: Date.parse(measuredAt), y: levelCm }));
  return points.flatMap((point, index) => {
    const before = points[index - 1] ?? point;
    return point.x - before.x > longestStepMs ? [{ x: before.x + 1, y: null }, point] : [point];
  });
}

/** The mean of its month for each day between two instants. */
export function meanLine(means: readonly GaugeAverage[], from: number, to: number): ChartPoint[] {
  return Array.from({ length: Math.floor((to - from) / dayMs) + 1 }, (_, day) => {
    const x = from + day * dayMs;
    return { x, y: meanAt(means, x)?.meanLevelCm ?? null };
  });
}
