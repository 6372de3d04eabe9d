import { kilometresBetween } from '@petri/contract/geo';
import { describe, expect, test } from 'vitest';
import { useTestApp } from '../../testing/testApp';

const app = useTestApp();

async function newWater() {
  const [{ id: waterId }, angler] = [await app.createWater(), await app.createUser()];
  return {
    waterId,
    angler,
    read: (query = '') => app.ok('GET', `/waters/${waterId}/statistics${query}`),
    async publish(times: number, fields: Record<string, unknown> = {}) {
      const items = [];
      while (items.length < times) items.push(await app.publishCatch(angler, { waterId, ...fields }));
      return items;
    },
  };
}

test('each selection needs ten catches, and sends no count below', async () => {
  const { waterId, angler, read, publish } = await newWater();
  const everywhere = () => app.ok('GET', '/species/tench/statistics');
  await publish(9, { species: 'tench', visibility: 'private' });
  expect(await read()).toEqual({ enoughData: false });

  await publish(1, { species: 'eel' });
  expect(await read()).toMatchObject({ total: 10, bySpecies: [] });
  expect(await read('?species=tench')).toEqual({ enoughData: false });
  expect(await everywhere()).toEqual({ enoughData: false });

  const [tenth] = await publish(1, { species: 'tench' });
  expect(await read()).toMatchObject({ total: 11, bySpecies: [{ key: 'tench', count: 10 }] });
  expect(await read('?species=Schleie')).toMatchObject({ total: 10 });
  expect(await everywhere()).toMatchObject({ total: 10, bestWaters: [{ id: waterId, count: 10 }] });

  await app.ok('DELETE', `/catches/${tenth.id}`, { as: angler });
  expect(await everywhere()).toEqual({ enoughData: false });
});

test('free text shows only as "other", and an empty field is a row', async () => {
  const { read, publish } = await newWater();
  await publish(5, { species: 'Nessie', bait: 'Gummifisch' });
  await publish(2, { species: 'Nessie', bait: 'Omas Teig' });
  await publish(1, { species: 'Nessie', bait: 'Opas Teig' });
  await publish(2, { species: 'Nessie' });
  const figures = await read();
  expect(figures.byBait).toEqual([
    { key: 'soft_lure', count: 5 },
    { key: 'other', count: 3 },
    { key: 'not_stated', count: 2 },
  ]);
  expect(figures.bySpecies).toEqual([]);
  expect(await read('?species=Nessie')).toEqual({ enoughData: false });
});

test('an unknown water is not found', async () => {
  const { status } = await app.request('GET', '/waters/00000000-0000-4000-8000-000000000001/statistics');
  expect(status).toBe(404);
});

describe('best spots', () => {
  const spot = { lat: 52.50111, lng: 13.40111 };

  test('a cell needs five shared spots, and unshared ones never move it', async () => {
    const { read, publish } = await newWater();
    await publish(4, { ...spot, spotPublic: true });
    await publish(5, spot);
    await publish(1, { ...spot, spotPublic: true, visibility: 'private' });
    expect(await read()).toMatchObject({ total: 10, bestSpots: [] });

    await publish(1, { lat: spot.lat + 0.0002, lng: spot.lng, spotPublic: true });
    const { bestSpots } = await read();
    expect(bestSpots).toMatchObject([{ count: 5 }]);
    expect(kilometresBetween(bestSpots[0], spot)).toBeGreaterThan(0.05);
    expect(kilometresBetween(bestSpots[0], spot)).toBeLessThan(0.36);

    await publish(1, { lat: spot.lat + 0.0004, lng: spot.lng });
    expect((await read()).bestSpots).toEqual(bestSpots);
  });
});

test('a catch ages out after three years, whether or not the job has run', async () => {
  const { read, publish } = await newWater();
  await publish(10);
  await publish(1, { caughtAt: '2023-06-20T08:00:00Z' });
  app.clock.set('2026-06-20T07:59:59Z');
  await app.runJobs();
  expect((await read()).total).toBe(11);
  app.clock.set('2026-06-20T08:00:01Z');
  expect((await read()).total).toBe(10);
  app.clock.set('2026-06-20T09:00:00Z');
  await app.runJobs();
  expect((await read()).total).toBe(10);
});

test('counts stay exact while anglers write and the job runs at once', async () => {
  const { waterId, read } = await newWater();
  app.clock.set('2026-07-01T08:00:00Z');
  const anglers = await Promise.all(Array.from({ length: 6 }, () => app.createUser()));
  const writing = anglers.map(async (angler) => {
    const publish = (fields: object) => app.publishCatch(angler, { waterId, species: 'asp', ...fields });
    const moved = await publish({ caughtAt: '2023-06-30T08:00:00Z' });
    await publish({ caughtAt: '2023-06-30T08:00:00Z' });
    const deleted = await publish({});
    await Promise.all([
      publish({ species: 'chub' }),
      publish({ id: moved.id, species: 'chub' }),
      app.ok('DELETE', `/catches/${deleted.id}`, { as: angler }),
      app.runJobs(),
    ]);
  });
  await Promise.all(writing);
  expect(await read()).toMatchObject({ total: 12, bySpecies: [{ key: 'chub', count: 12 }] });
});
