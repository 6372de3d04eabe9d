import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { targetTypes } from '@petri/contract/moderation';
import { useTestApp, type TestUser } from '../../testing/testApp';
import { follows } from '../anglers/tables';
import { readContent, setHidden } from './targets';

const app = useTestApp();
const report = (as: TestUser, target: object) =>
  app.request('POST', '/reports', { as, body: { ...target, reason: 'Spam' } });

test('three anglers hide a catch, and a moderator sees it, confirms and restores it', async () => {
  const [owner, first, moderator] = [await app.createUser(), await app.createUser(), await app.createUser()];
  await app.petri('moderator', 'add', moderator.email);
  const { id, photoKeys } = await app.publishCatch(owner);
  const target = { targetType: 'catch', targetId: id };
  const guestStatus = async () => (await app.request('GET', `/catches/${id}`)).status;

  for (const as of [first, first, await app.createUser()]) await report(as, target);
  expect(await guestStatus()).toBe(200);
  await report(await app.createUser(), target);
  expect(await guestStatus()).toBe(404);
  expect((await app.ok('GET', '/me', { as: owner })).catchCount).toBe(0);

  expect((await app.ok('GET', '/moderation/cases', { as: moderator })).items).toMatchObject([
    { ...target, reportCount: 3, content: { status: 'hidden', photoKeys, author: { id: owner.id } } },
  ]);
  expect((await app.request('GET', `/media/${photoKeys[0]}`, { as: moderator })).status).toBe(200);
  expect((await app.request('GET', `/media/${photoKeys[0]}`, { as: first })).status).toBe(404);

  await app.ok('POST', '/moderation/hide', { as: moderator, body: { ...target, reason: 'Advertising' } });
  expect((await app.ok('GET', `/catches/${id}`, { as: owner })).hiddenReason).toBe('Advertising');
  await app.ok('POST', '/moderation/restore', { as: moderator, body: target });
  await report(first, target);
  expect(await guestStatus()).toBe(200);
});

test.each(targetTypes)('a missing %s cannot be reported and has no content', async (targetType) => {
  const target = { targetType, targetId: randomUUID() };
  expect((await report(await app.createUser(), target)).status).toBe(404);
  await setHidden(app.db, target, true);
  expect(await readContent(app.db, target)).toBeNull();
});

test('a private catch cannot be reported, and a profile is never hidden by reports', async () => {
  const owner = await app.createUser({ displayName: 'Olaf' });
  const { id } = await app.publishCatch(owner, { visibility: 'private' });
  expect((await report(await app.createUser(), { targetType: 'catch', targetId: id })).status).toBe(404);
  const target = { targetType: 'profile', targetId: owner.id } as const;
  for (let count = 0; count < 4; count++)
    expect((await report(await app.createUser(), target)).status).toBe(200);
  expect(await readContent(app.db, target)).toMatchObject({ text: 'Olaf', author: { id: owner.id } });
});

test('a ban refuses writes with its reason until it is lifted', async () => {
  const [as, moderator] = [await app.createUser(), await app.createUser({ role: 'moderator' })];
  const ban = `/moderation/bans/${as.id}`;
  await app.ok('PUT', ban, { as: moderator, body: { until: '2030-01-01T00:00:00Z', reason: 'Insults' } });
  expect((await app.request('POST', '/media', { as })).body.error.message).toContain('Insults');
  await app.ok('POST', '/feedback', { as, body: { text: 'Please reconsider.' } });
  expect((await app.ok('GET', '/moderation/feedback', { as: moderator })).items).toMatchObject([
    { author: { id: as.id } },
  ]);
  await app.ok('DELETE', ban, { as: moderator });
  await app.publishCatch(as);
});

test('a block hides catches from the blocked angler and ends follows', async () => {
  const [anna, ben] = [await app.createUser(), await app.createUser()];
  const { id } = await app.publishCatch(anna);
  await app.db
    .insert(follows)
    .values({ followerId: ben.id, followeeId: anna.id, createdAt: app.clock.now() });
  await app.ok('PUT', `/anglers/${ben.id}/block`, { as: anna });
  expect((await app.request('GET', `/catches/${id}`, { as: ben })).status).toBe(404);
  expect(await app.db.$count(follows)).toBe(0);
  expect((await app.ok('GET', '/me/blocked', { as: anna })).items).toMatchObject([{ id: ben.id }]);
  await app.ok('DELETE', `/anglers/${ben.id}/block`, { as: anna });
  await app.ok('GET', `/catches/${id}`, { as: ben });
});
