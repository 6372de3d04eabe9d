import { hourMs } from '@petri/contract/berlinTime';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scoreHours } from './score';
import { byMeasure, type Series } from './series';

const noon = Date.parse('2026-07-15T12:00+02:00');
const even = { byHour: Array(24).fill(1), byMonth: Array(12).fill(2) };

function pressureFrom(start: number, pressures: (number | null)[]): Series {
  return {
    start,
    values: byMeasure((name) => pressures.map((hpa) => (name === 'pressureHpa' ? hpa : null))),
  };
}
const changeAtNoon = (change: number) =>
  pressureFrom(noon - 6 * hourMs, [1010, null, null, null, null, null, 1010 + change]);

test.each([
  [-4, 100],
  [0, 100],
  [1, 100],
  [3, 85],
  [5, 70],
  [9, 70],
])('a change of %d hPa in the best hour and month scores %d', (change, score) => {
  expect(scoreHours([noon], even, changeAtNoon(change))).toMatchObject([
    { score, pressureChangeHpa: change },
  ]);
});

test('hour and month count against the best one, by the German clock', () => {
  const pattern = { byHour: Array(24).fill(0), byMonth: Array(12).fill(0) };
  Object.assign(pattern.byHour, { 0: 2, 6: 8 });
  Object.assign(pattern.byMonth, { 4: 8, 7: 2 });
  // Still 31 July, 22:00 in UTC.
  expect(scoreHours([Date.parse('2026-08-01T00:00+02:00')], pattern)).toMatchObject([
    { score: 33, points: { hour: 13, pressure: 15, month: 5 }, pressureChangeHpa: null },
  ]);
});

test('without the six hours before, the nearest span that is held stands in', () => {
  const series = pressureFrom(noon, [1000, 1000, 1000, 1000, 1000, 1000, 1003, 995]);
  const changes = scoreHours([noon, noon + 7 * hourMs, noon + 30 * hourMs], even, series);
  expect(changes.map((hour) => hour.pressureChangeHpa)).toEqual([3, -5, -5]);
});

test('every score follows the formula, and its points add up to it', () => {
  const counts = (length: number) =>
    fc.array(fc.integer({ min: 1, max: 500 }), { minLength: length, maxLength: length });
  fc.assert(
    fc.property(counts(24), counts(12), fc.integer({ min: -80, max: 80 }), (byHour, byMonth, tenths) => {
      const { score, points } = scoreHours([noon], { byHour, byMonth }, changeAtNoon(tenths / 10))[0]!;
      const pressure = tenths <= 10 ? 1 : Math.max(0, 1 - (tenths - 10) / 40);
      const exact =
        0.5 * (byHour[12]! / Math.max(...byHour)) +
        0.3 * pressure +
        0.2 * (byMonth[6]! / Math.max(...byMonth));
      expect(Math.abs(score - 100 * exact)).toBeLessThan(0.5001);
      expect(points.hour + points.pressure + points.month).toBe(score);
    }),
    { seed: 4 },
  );
});
