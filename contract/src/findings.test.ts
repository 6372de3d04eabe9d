import { expect, it } from 'vitest';
import { findingsOf } from './findings';

const hours = (counts = {}) => Array.from({ length: 24 }, (_, hour) => counts[hour] ?? 0);
const nothing = { speciesHours: [], byHour: hours(), byBait: [], byMethod: [], bestWaters: [] };
const ofZander = (counts) =>
  findingsOf({ ...nothing, speciesHours: [{ species: 'zander', byHour: hours(counts) }] });
const ofBaits = (...counts) =>
  findingsOf({ ...nothing, byBait: counts.map((count, index) => ({ key: `bait ${index}`, count })) });

it('finds a biting time across midnight', () => {
  expect(ofZander({ 23: 2, 0: 2, 1: 1, 9: 3 })).toEqual([
    { kind: 'hours', species: 'zander', fromHour: 23, count: 5, sample: 8 },
  ]);
});

it('says nothing about four catches or an even spread', () => {
  expect(ofZander({ 20: 4 })).toEqual([]);
  expect(ofZander({ 0: 2, 6: 2, 12: 2, 18: 2 })).toEqual([]);
});

it('names a bait only where it clearly leads another', () => {
  expect(ofBaits(3, 2)).toEqual([{ kind: 'bait', key: 'bait 0', count: 3, sample: 5 }]);
  expect([ofBaits(3, 1), ofBaits(5, 4), ofBaits(9)]).toEqual([[], [], []]);
});
