import { expect, test } from 'vitest';
import { useTestApp } from '../../testing/testApp';

const app = useTestApp();
const names = async (path: string, options = {}) =>
  (await app.ok('GET', path, options)).items.map((water: { name: string }) => water.name);

test('search ranks the exact name first, then by distance, however the umlaut is typed', async () => {
  await app.createWater({ name: 'Kleiner Prüfsee', lat: 40, lng: 3 });
  await app.createWater({ name: 'Großer Prüfsee', lat: 40.5, lng: 3 });
  await app.createWater({ name: 'Prüfsee', lat: 40.9, lng: 3 });
  expect(await names('/waters?q=pruefsee&lat=40&lng=3')).toEqual([
    'Prüfsee',
    'Kleiner Prüfsee',
    'Großer Prüfsee',
  ]);
  expect(await names('/waters?lat=40.6&lng=3&limit=2')).toEqual(['Großer Prüfsee', 'Prüfsee']);
  expect(await names('/waters?q=%25')).toEqual([]);
});

test('a water is saved once, for its angler alone, and can be removed', async () => {
  const [as, other, { id }] = [
    await app.createUser(),
    await app.createUser(),
    await app.createWater({ name: 'Merksee' }),
  ];
  await app.ok('PUT', `/me/waters/${id}`, { as });
  await app.ok('PUT', `/me/waters/${id}`, { as });
  expect(await names('/me/waters', { as })).toEqual(['Merksee']);
  expect(await names('/me/waters', { as: other })).toEqual([]);
  await app.ok('DELETE', `/me/waters/${id}`, { as });
  expect(await names('/me/waters', { as })).toEqual([]);
});
