import { expect, test } from 'vitest';
import { useTestApp } from '../../testing/testApp';
import { users } from '../accounts/tables';
import { townById } from '../towns/towns';

const app = useTestApp();

test('an angler is found by name and home town, without their position', async () => {
  const [as, other] = [await app.createUser(), await app.createUser()];
  const [town] = (await app.ok('GET', '/towns?q=Potsdam')).items;
  await app.ok('PATCH', '/me', { as: other, body: { displayName: 'Jörg Müller', homeTownId: town.id } });
  const found = async (query: string) => (await app.ok('GET', `/anglers?${query}`, { as })).items;

  expect(await found('q=mueller')).toMatchObject([{ id: other.id, homeRegion: 'Potsdam, Brandenburg' }]);
  expect(await found('q=%25')).toEqual([]);
  expect(await found('lat=48.14&lng=11.58')).toEqual([]);
  const [near] = await found('lat=52.52&lng=13.41');
  expect(near.distanceKm).toBeCloseTo(27, -1);
  expect(Object.keys(near).join()).not.toMatch(/lat|lng|email/i);
});

test('following toggles, and never applies to oneself', async () => {
  const [as, other] = [await app.createUser(), await app.createUser()];
  for (const method of ['PUT', 'PUT', 'DELETE']) {
    await app.ok(method, `/anglers/${other.id}/follow`, { as });
    expect((await app.ok('GET', `/anglers/${other.id}`, { as })).followedByMe).toBe(method === 'PUT');
  }
  expect((await app.request('PUT', `/anglers/${as.id}/follow`, { as })).status).toBe(400);
});

test("an avatar is public until it is removed, and never another user's photo", async () => {
  const [as, other] = [await app.createUser(), await app.createUser()];
  const avatarKey = await app.uploadPhoto(as);
  expect((await app.request('PATCH', '/me', { as: other, body: { avatarKey } })).status).toBe(400);
  await app.ok('PATCH', '/me', { as, body: { avatarKey } });
  await app.ok('GET', `/media/${avatarKey}`);
  await app.ok('PATCH', '/me', { as, body: { avatarKey: null } });
  expect((await app.request('GET', `/media/${avatarKey}`)).status).toBe(404);
});

test('pages of a search run from the best match on, without a gap where its tiers meet', async () => {
  const as = await app.createUser();
  // From the centre of Kassel to 0, 5, 20, 60 and 140 km north of it.
  const [town] = (await app.ok('GET', '/towns?q=Kassel')).items;
  const { lat, lng } = townById(town.id)!;
  const names = ['Zett Eins', 'Zett Zwei', 'Der Zett', 'Die Zett', 'Das Zett'];
  await app.db.insert(users).values(
    [0, 5, 20, 60, 140].map((km, at) => ({
      displayName: names[at],
      foldedName: names[at].toLowerCase(),
      catchCount: [1, 0, 9, 8, 7][at],
      homeLat: lat + km / 111.2,
      homeLng: lng,
      createdAt: app.clock.now(),
    })),
  );
  async function all(query: string, cursor = '0') {
    const { items, nextCursor } = await app.ok('GET', `/anglers?${query}&limit=3&cursor=${cursor}`, { as });
    return [...items.map((item) => item.displayName), ...(nextCursor ? await all(query, nextCursor) : [])];
  }
  expect(await all('q=zett')).toEqual(names);
  expect(await all(`lat=${lat}&lng=${lng}`)).toEqual(names.slice(0, 4));
  expect(await all(`q=di&lat=${lat}&lng=${lng}`)).toEqual(['Die Zett']);
});
