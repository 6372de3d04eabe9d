import fc from 'fast-check';
import { expect, test } from 'vitest';
import { firstInOrder } from '../platform/sortedLists';
import { NameIndex } from './nameIndex';

const word = fc.string({ unit: fc.constantFrom(...'abceй7'), minLength: 1, maxLength: 6 });
const name = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));

test('the index finds exactly the names that a scan finds', () => {
  const property = fc.property(
    fc.array(name, { minLength: 80, maxLength: 120 }),
    fc.nat(),
    fc.nat(3),
    fc.nat(8),
    (names, at, from, length) => {
      const typed = names[at % names.length].slice(from, from + 1 + length).trim() || 'a';
      const items = names.map((folded) => ({ folded }));
      const index = new NameIndex(items);
      expect(index.startingWith(typed).map(({ folded }) => folded)).toEqual(
        names.filter((folded) => folded.startsWith(typed)).sort(),
      );
      expect(index.holdingEveryWord(typed)).toEqual(
        items.filter(({ folded }) => typed.split(' ').every((part) => folded.includes(part))),
      );
    },
  );
  fc.assert(property, { seed: 9, numRuns: 200 });
});

test('a name with one wrong letter is alike, and another name is not', () => {
  const index = new NameIndex([
    { folded: 'chiemsee' },
    { folded: 'grosser ploner see' },
    { folded: 'rhein' },
  ]);
  const alike = (typed: string) => index.spelledAlike(typed).map(({ item }) => item.folded);
  expect(alike('kiemsee')).toEqual(['chiemsee']);
  expect(alike('plonner')).toEqual(['grosser ploner see']);
  expect(alike('donau')).toEqual([]);
});

test('the first in order are the start of a stable sort', () => {
  const property = fc.property(
    fc.array(fc.record({ rank: fc.nat(9), mark: fc.nat() })),
    fc.integer({ min: 1, max: 12 }),
    (items, count) => {
      const byRank = (a, b) => a.rank - b.rank;
      expect(firstInOrder(items, count, byRank)).toEqual(items.toSorted(byRank).slice(0, count));
    },
  );
  fc.assert(property, { seed: 9 });
});
