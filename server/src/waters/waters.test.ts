import { expect, test } from 'vitest';
import { eq } from 'drizzle-orm';
import { useTestApp, type TestUser } from '../../testing/testApp';
import { users } from '../accounts/tables';
import { blocks } from '../moderation/tables';
import { reviews, waterPhotos } from './tables';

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

test.each(['Müritz', 'Mueritz', 'muritz', 'Mürits'])('"%s" finds the Müritz first', async (typed) => {
  expect((await names(`/waters?q=${encodeURIComponent(typed)}`))[0]).toBe('Müritz');
});

test("a town's name finds the waters near it", async () => {
  expect(await names('/waters?q=Waren')).toContain('Müritz');
});

test('the rating is the exact mean of one visible review an angler', async () => {
  const [anna, bernd, carla] = [await app.createUser(), await app.createUser(), await app.createUser()];
  const path = `/waters/${(await app.createWater()).id}`;
  const rate = (as: TestUser, stars: number) => app.ok('PUT', `${path}/review`, { as, body: { stars } });
  const listed = async (as?: TestUser) => (await app.ok('GET', `${path}/reviews`, { as })).items;
  await rate(anna, 1);
  await rate(anna, 5);
  await rate(bernd, 4);
  const { id } = await rate(carla, 1);
  expect(await app.ok('GET', path)).toMatchObject({ ratingAvg: 10 / 3, ratingCount: 3 });
  expect((await app.request('PUT', `${path}/review`, { as: anna, body: { stars: 6 } })).status).toBe(400);

  await app.db.update(reviews).set({ status: 'hidden' }).where(eq(reviews.id, id));
  expect(await rate(carla, 2)).toMatchObject({ id, hidden: true });
  expect(await app.ok('GET', path)).toMatchObject({ ratingAvg: 4.5, ratingCount: 2 });
  expect(await listed()).toHaveLength(2);
  expect(await listed(carla)).toHaveLength(3);

  await app.db.insert(blocks).values({ blockerId: anna.id, blockedId: bernd.id, createdAt: app.clock.now() });
  expect(await listed(anna)).toMatchObject([{ authorId: anna.id }]);

  await app.db.delete(users).where(eq(users.id, bernd.id));
  expect(await app.ok('GET', path)).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  await app.ok('DELETE', `${path}/review`, { as: anna });
  expect(await app.ok('GET', path)).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
});

test("a picture is public until hidden, and only its uploader's to add and delete", async () => {
  const [as, other] = [await app.createUser(), await app.createUser()];
  const path = `/waters/${(await app.createWater()).id}/photos`;
  const body = { key: await app.uploadPhoto(as) };
  const served = async () => (await app.request('GET', `/media/${body.key}`)).status;
  expect((await app.request('POST', path, { as: other, body })).status).toBe(400);
  const { id } = await app.ok('POST', path, { as, body });
  await app.ok('POST', path, { as, body });
  expect((await app.ok('GET', path)).items).toMatchObject([{ id }]);
  expect(await served()).toBe(200);

  await app.db.update(waterPhotos).set({ status: 'hidden' }).where(eq(waterPhotos.id, id));
  expect((await app.ok('GET', path)).items).toEqual([]);
  expect(await served()).toBe(404);

  expect((await app.request('DELETE', `/water-photos/${id}`, { as: other })).status).toBe(404);
  await app.ok('DELETE', `/water-photos/${id}`, { as });
  expect((await app.request('GET', `/media/${body.key}`, { as })).status).toBe(404);
});

test("a water's species come from its public catches alone", async () => {
  const [as, { id: waterId }] = [await app.createUser(), await app.createWater()];
  await app.publishCatch(as, { waterId, species: 'pike' });
  await app.publishCatch(as, { waterId, species: 'perch', visibility: 'followers' });
  await app.publishCatch(as, { waterId, species: 'Seeungeheuer' });
  expect((await app.ok('GET', `/waters/${waterId}/species`, { as })).items).toEqual([
    { key: 'pike', count: 1 },
  ]);
});
