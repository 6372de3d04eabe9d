import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { useTestApp } from '../../testing/testApp';
import { setCatchHidden } from '../catches/writing';

beforeAll(() => void vi.stubEnv('TZ', 'Pacific/Auckland'));
afterAll(() => void vi.unstubAllEnvs());
const app = useTestApp();

// Both clock changes, the turn of a year and of a month.
const edges = ['2025-03-30T01:00Z', '2025-10-26T01:00Z', '2025-12-31T23:00Z', '2026-04-30T22:00Z'];
const facts = fc.record({
  species: fc.constantFrom('pike', 'zander', 'Goldie'),
  bait: fc.constantFrom(null, 'Cheddar cube', 'Old sock'),
  method: fc.constantFrom(null, 'By hand', 'Kite'),
  water: fc.nat(2),
  lengthCm: fc.constantFrom(null, 40, 61.5, 90),
  weightKg: fc.constantFrom(null, 0.25, 1.5, 4),
  visibility: fc.constantFrom('public', 'private'),
  caughtAt: fc
    .tuple(fc.constantFrom(...edges), fc.integer({ min: -3, max: 3 }))
    .map(([edge, halfHours]) => new Date(Date.parse(edge) + halfHours * 1_800_000).toISOString()),
});
const step = fc.record({
  action: fc.constantFrom('save', 'save', 'save', 'save', 'save', 'delete', 'hide', 'restore'),
  slot: fc.nat(7),
  facts,
});

const german = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Berlin',
  dateStyle: 'short',
  timeStyle: 'short',
});
function withClock(item) {
  const [year, month, , hour] = german.format(new Date(item.caughtAt)).split(/\D/).map(Number);
  return { ...item, year, month, hour };
}
const order = (a, b) => (a < b ? -1 : Number(a > b));
const having = (items, field, value) => items.filter((item) => item[field] === value);
const columns = (items, field, length, first) =>
  Array.from({ length }, (_, index) => having(items, field, index + first).length);
const ranking = (items, field) =>
  [...new Set(items.map((item) => item[field]))]
    .filter((key) => key !== null)
    .map((key) => ({ key, count: having(items, field, key).length }))
    .sort((a, b) => b.count - a.count || order(a.key, b.key));

function best(items, field) {
  const [top] = items
    .filter((item) => item[field] !== null)
    .sort((a, b) => b[field] - a[field] || order(a.caughtAt, b.caughtAt) || order(a.id, b.id));
  return top ? { id: top.id, value: top[field], caughtAt: top.caughtAt } : null;
}

function recount(items) {
  const kinds = ranking(items, 'species').map(({ key }) => [key, having(items, 'species', key)]);
  return {
    total: items.length,
    weighed: items.filter((item) => item.weightKg).length,
    weightKg: items.reduce((sum, item) => sum + (item.weightKg ?? 0), 0),
    bySpecies: ranking(items, 'species'),
    byBait: ranking(items, 'bait'),
    byMethod: ranking(items, 'method'),
    byHour: columns(items, 'hour', 24, 0),
    byMonth: columns(items, 'month', 12, 1),
    byYear: ranking(items, 'year')
      .map(({ key, count }) => ({ year: key, count }))
      .sort((a, b) => b.year - a.year),
    bestWaters: ranking(items, 'waterName').map(({ key, count }) => ({
      waterId: having(items, 'waterName', key)[0].waterId,
      name: key,
      count,
    })),
    bests: kinds
      .map(([species, own]) => ({ species, longest: best(own, 'lengthCm'), heaviest: best(own, 'weightKg') }))
      .filter(({ longest, heaviest }) => longest || heaviest),
    speciesHours: kinds.map(([species, own]) => ({ species, byHour: columns(own, 'hour', 24, 0) })),
  };
}

async function play(as, steps, waterIds) {
  const slots = new Map();
  for (const { action, slot, facts } of steps) {
    const stored = slots.get(slot);
    if (action === 'save') {
      const { id = randomUUID(), photoKeys } = stored ?? {};
      slots.set(
        slot,
        await app.publishCatch(as, { ...facts, waterId: waterIds[facts.water], id, photoKeys }),
      );
    } else if (stored && action === 'delete') {
      await app.ok('DELETE', `/catches/${stored.id}`, { as });
      slots.delete(slot);
    } else if (stored) {
      await setCatchHidden(app.db, stored.id, action === 'hide' ? 'Off topic' : null);
      stored.status = action === 'hide' ? 'hidden' : 'published';
    }
  }
  return having([...slots.values()], 'status', 'published').map(withClock);
}

it('equals a naive recount after any changes, under every filter', { timeout: 120_000 }, async () => {
  const waterIds = [
    (await app.createWater({ name: 'Asee' })).id,
    (await app.createWater({ name: 'Bsee' })).id,
    null,
  ];
  const filters = [{}, { year: 2025 }, { species: 'pike' }, { waterId: waterIds[0], year: 2026 }];
  const bars = [{ hour: 0 }, { hour: 2 }, { month: 5 }, { bait: 'Old sock', year: 2025 }, { method: 'Kite' }];
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 4, maxLength: 24, size: 'max' }),
    async (steps) => {
      const as = await app.createUser();
      const published = await play(as, steps, waterIds);
      const get = (path, filter) => app.ok('GET', `${path}?${new URLSearchParams(filter)}`, { as });
      const matching = (filter) =>
        Object.entries(filter).reduce((items, [field, value]) => having(items, field, value), published);
      const head = { unlocked: published.length >= 3, catchCount: published.length };
      for (const filter of filters) {
        expect(await get('/me/statistics', filter)).toEqual({
          ...head,
          ...(head.unlocked && recount(matching(filter))),
        });
      }
      const ids = (items) => items.map(({ id }) => id).sort();
      for (const bar of bars)
        expect(ids((await get('/me/statistics/catches', bar)).items)).toEqual(ids(matching(bar)));
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 12, endOnFailure: true });
});
