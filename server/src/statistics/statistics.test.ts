import { describe, expect, it } from 'vitest';
import { useTestApp } from '../../testing/testApp';
import { setCatchHidden } from '../catches/writing';

const app = useTestApp();

async function anglerWith(...entries) {
  const as = await app.createUser();
  const items = [];
  for (const fields of entries) items.push(await app.publishCatch(as, fields));
  return { as, items, get: (path, headers = {}) => app.ok('GET', path, { as, headers }) };
}

describe('the unlock', () => {
  it('sends only the count below three published catches, private ones included', async () => {
    const { as, get } = await anglerWith({}, { visibility: 'private' });
    expect(await get('/me/statistics')).toEqual({ unlocked: false, catchCount: 2 });
    const third = await app.publishCatch(as);
    expect(await get('/me/statistics')).toMatchObject({
      unlocked: true,
      bySpecies: [{ key: 'pike', count: 3 }],
    });
    await setCatchHidden(app.db, third.id, 'Off topic');
    expect(await get('/me/statistics')).toEqual({ unlocked: false, catchCount: 2 });
  });

  it('stays open where a filter leaves one catch or none', async () => {
    const { get } = await anglerWith({}, {}, { species: 'zander', caughtAt: '2026-01-01T10:00:00Z' });
    expect(await get('/me/statistics?species=Zander')).toMatchObject({
      unlocked: true,
      catchCount: 3,
      total: 1,
    });
    expect(await get('/me/statistics?year=2024')).toMatchObject({ unlocked: true, total: 0, bests: [] });
    expect((await get('/me/statistics?days=30')).total).toBe(2);
  });

  it('refuses a guest and a bad filter', async () => {
    const as = await app.createUser();
    expect((await app.request('GET', '/me/statistics')).status).toBe(401);
    for (const query of ['year=x', 'days=0', 'waterId=1', 'species=%00'])
      expect((await app.request('GET', `/me/statistics?${query}`, { as })).status).toBe(400);
  });
});

it('tells the owner alone which best a catch beats', async () => {
  const { items, get } = await anglerWith(
    { lengthCm: 60, weightKg: 2 },
    { species: 'perch', lengthCm: 30 },
    { lengthCm: 81, weightKg: 2 },
  );
  const [first, perch, best] = items.map(({ id }) => `/me/statistics/bests/${id}`);
  const none = { lengthCm: null, weightKg: null };
  expect([await get(first), await get(perch), await get(best)]).toEqual([
    none,
    none,
    { ...none, lengthCm: 60 },
  ]);
  expect((await app.request('GET', best, { as: await app.createUser() })).status).toBe(404);
});

describe('the yearly list', () => {
  it('is open below three catches, follows the German year and keeps text as text', async () => {
    const water = await app.createWater({ name: 'Müritz; "Ost"' });
    const { get } = await anglerWith(
      {
        caughtAt: '2025-12-31T23:30:00Z',
        waterId: water.id,
        lengthCm: 81.5,
        weightKg: 3.47,
        method: '=1+1',
        bait: '3/0',
      },
      { caughtAt: '2025-12-31T22:30:00Z' },
    );
    expect(String(await get('/me/years/2026/catches.csv', { 'accept-language': 'de' }))).toBe(
      '\ufeffDatum;Gewässer;Fischart;Länge (cm);Gewicht (kg);Methode;Köder\r\n' +
        `01.01.2026;"Müritz; ""Ost""";Hecht;81,5;3,47;'=1+1;'3/0\r\n`,
    );
    expect(await get('/me/years/2025')).toEqual({
      years: [2026, 2025],
      totals: [{ waterId: null, waterName: null, species: 'pike', count: 1, weighed: 0, weightKg: 0 }],
    });
  });
});
