import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hourMs } from './berlinTime';
import { bestWindows } from './catchForecast';

const start = Date.parse('2026-05-01T00:00:00Z');
const at = (hour: number) => new Date(start + hour * hourMs).toISOString();
const hoursOf = (scores: number[]) => scores.map((score, hour) => ({ time: at(hour), score }));

test('a window holds the hours close to its peak, and the best comes first', () => {
  expect(bestWindows(hoursOf([30, 65, 70, 50, 30, 85, 92, 88, 60, 20]))).toEqual([
    { from: at(5), until: at(8), peak: 92 },
    { from: at(1), until: at(3), peak: 70 },
  ]);
});

test('the slope of a peak is no window of its own', () => {
  expect(bestWindows(hoursOf([95, 80, 65, 50, 45]))).toEqual([{ from: at(0), until: at(1), peak: 95 }]);
});

test('poor hours are never recommended', () => {
  expect(bestWindows(hoursOf([10, 39, 20]))).toEqual([]);
});

test('windows are short, apart, inside the forecast, and led by its best hour', () => {
  const scoreLists = fc.array(fc.integer({ min: 40, max: 100 }), { minLength: 1, maxLength: 48 });
  fc.assert(
    fc.property(scoreLists, (scores) => {
      const windows = bestWindows(hoursOf(scores));
      expect(windows[0]!.peak).toBe(Math.max(...scores));
      let previousEnd = -1;
      for (const window of windows.toSorted((a, b) => a.from.localeCompare(b.from))) {
        const [from, until] = [window.from, window.until].map((time) => (Date.parse(time) - start) / hourMs);
        expect(from).toBeGreaterThan(previousEnd);
        expect(until).toBeLessThanOrEqual(Math.min(scores.length, from! + 4));
        expect(window.peak).toBe(Math.max(...scores.slice(from, until)));
        previousEnd = until!;
      }
    }),
    { seed: 4 },
  );
});
