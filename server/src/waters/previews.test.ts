import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useTestApp } from '../../testing/testApp';
import { catches } from '../catches/tables';
import { blocks } from '../moderation/tables';
import { waterPhotos } from './tables';

const app = useTestApp();
const previewOf = async (id, as = null) =>
  (await app.ok('GET', `/water-previews?ids=${id}`, { as })).items[0];

test('a preview names the three most caught species, from public catches only', async () => {
  const [as, { id: waterId }] = [await app.createUser(), await app.createWater()];
  const log = (species, fields = {}) => app.publishCatch(as, { waterId, species, ...fields });
  await log('eel', { visibility: 'private' });
  await log('eel', { visibility: 'followers' });
  await log('Visit my shop');
  const reported = await log('eel');
  await app.db.update(catches).set({ status: 'hidden' }).where(eq(catches.id, reported.id));
  expect(await previewOf(waterId, as)).toEqual({ id: waterId, photoKey: null, species: [] });

  for (const species of ['zander', 'zander', 'pike', 'perch', 'tench']) await log(species);
  expect((await previewOf(waterId)).species).toEqual(['zander', 'perch', 'pike']);
});

test('a preview has the newest picture that is neither hidden nor behind a block', async () => {
  const [anna, ben, { id }] = [await app.createUser(), await app.createUser(), await app.createWater()];
  const add = async (as) =>
    (await app.ok('POST', `/waters/${id}/photos`, { as, body: { key: await app.uploadPhoto(as) } })).key;
  const [older, newer] = [await add(anna), await add(ben)];
  await app.db.insert(blocks).values({ blockerId: anna.id, blockedId: ben.id, createdAt: app.clock.now() });
  expect([(await previewOf(id)).photoKey, (await previewOf(id, anna)).photoKey]).toEqual([newer, older]);

  await app.db.update(waterPhotos).set({ status: 'hidden' }).where(eq(waterPhotos.key, newer));
  expect((await previewOf(id)).photoKey).toBe(older);
});

test('previews come for up to 100 ids at once', async () => {
  const ids = [(await app.createWater()).id, (await app.createWater()).id];
  const ask = (list) => app.request('GET', `/water-previews?ids=${list.join(',')}`);
  expect((await ask(ids)).body.items).toHaveLength(2);
  expect((await ask(Array(101).fill(ids[0]))).status).toBe(400);
  expect((await ask(['lake'])).status).toBe(400);
});
