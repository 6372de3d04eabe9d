import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestApp } from '../../testing/testApp';
import { openSocket } from '../../testing/testSocket';
import { follows } from '../anglers/tables';
import { postMessage } from '../chat/writing';
import { ensureClub } from '../clubs/directory';
import { forumPosts } from '../forum/tables';
import { blocks } from '../moderation/tables';
import { queueNotification } from './causes';
import { pushRegistrations } from './tables';

const app = useTestApp();

async function inbox(as) {
  await app.runJobs();
  return (await app.ok('GET', '/notifications', { as })).items;
}
const unread = async (as) => (await app.ok('GET', '/notifications/unread', { as })).count;
const setVisibility = (as, { id, photoKeys }, visibility) =>
  app.publishCatch(as, { id, photoKeys, visibility });

async function ownerAndFollower() {
  const [owner, follower] = [await app.createUser(), await app.createUser()];
  await app.db
    .insert(follows)
    .values({ followerId: follower.id, followeeId: owner.id, createdAt: app.clock.now() });
  return { owner, follower };
}

test.each([
  ['public', 1],
  ['followers', 1],
  ['private', 0],
])('a %s catch gives a follower %i notification, and nobody else any', async (visibility, count) => {
  const { owner, follower } = await ownerAndFollower();
  const stranger = await app.createUser();
  await app.publishCatch(owner, { visibility });
  expect(await inbox(follower)).toHaveLength(count);
  expect([...(await inbox(owner)), ...(await inbox(stranger))]).toEqual([]);
});

test('a catch notifies once, and only shows while it may be seen', async () => {
  const { owner, follower } = await ownerAndFollower();
  const pike = await app.publishCatch(owner);
  await setVisibility(owner, pike, 'private');
  expect(await inbox(follower)).toEqual([]);

  await setVisibility(owner, pike, 'public');
  await queueNotification(app.db, { type: 'catch', catchId: pike.id });
  const once = await inbox(follower);
  expect(once).toMatchObject([
    { type: 'catch', refId: pike.id, topic: 'pike', actor: { id: owner.id }, read: false },
  ]);

  await setVisibility(owner, pike, 'private');
  expect([await inbox(follower), await unread(follower)]).toEqual([[], 0]);
  await setVisibility(owner, pike, 'followers');
  expect(await inbox(follower)).toEqual(once);

  await app.db
    .insert(blocks)
    .values({ blockerId: owner.id, blockedId: follower.id, createdAt: app.clock.now() });
  expect(await inbox(follower)).toEqual([]);
});

test('like, unlike, like notifies once, and a comment notifies the owner', async () => {
  const { owner, follower } = await ownerAndFollower();
  const { id } = await app.publishCatch(owner);
  for (const method of ['PUT', 'DELETE', 'PUT']) {
    await app.ok(method, `/catches/${id}/like`, { as: follower });
    await app.runJobs();
  }
  for (const as of [follower, owner])
    await app.ok('POST', `/catches/${id}/comments`, { as, body: { text: 'Petri!' } });
  expect(await inbox(owner)).toMatchObject([
    { type: 'comment', refId: id },
    { type: 'like', refId: id },
  ]);
});

test("a reply notifies the thread's author and earlier posters until it is hidden", async () => {
  const anglers = [await app.createUser(), await app.createUser(), await app.createUser()];
  const body = { category: 'sea', title: 'Sea trout', text: 'When?' };
  const { id } = await app.ok('POST', '/forum/threads', { as: anglers[0], body });
  const reply = (as) => app.ok('POST', `/forum/threads/${id}/posts`, { as, body: { text: 'March.' } });
  await reply(anglers[1]);
  const last = await reply(anglers[2]);
  await app.runJobs();
  expect(await Promise.all(anglers.map(unread))).toEqual([2, 1, 0]);
  await app.db.update(forumPosts).set({ status: 'hidden' }).where(eq(forumPosts.id, last.id));
  expect(await Promise.all(anglers.map(unread))).toEqual([1, 0, 0]);
});

test('honours a toggle, and marks one thing or all as read', async () => {
  const { owner, follower: as } = await ownerAndFollower();
  const toggle = (enabled) => app.ok('PUT', '/notifications/settings/catch', { as, body: { enabled } });
  expect(await toggle(false)).toMatchObject({ catch: false, like: true });
  await app.publishCatch(owner);
  expect(await inbox(as)).toEqual([]);

  await toggle(true);
  const first = await app.publishCatch(owner);
  await app.publishCatch(owner);
  expect(await inbox(as)).toHaveLength(2);
  await app.ok('POST', '/notifications/read', { as, body: { refId: first.id } });
  expect(await unread(as)).toBe(1);
  await app.ok('POST', '/notifications/read', { as, body: {} });
  expect(await unread(as)).toBe(0);
});

test('a notification is for its recipient only', async () => {
  const { owner, follower } = await ownerAndFollower();
  await app.publishCatch(owner);
  const [item] = await inbox(follower);
  expect(await app.ok('GET', `/notifications/${item.id}`, { as: follower })).toEqual(item);
  expect((await app.request('GET', `/notifications/${item.id}`, { as: owner })).status).toBe(404);
});

test('a mention is pushed, and shows until the club is left', async () => {
  const groupId = (await ensureClub(app.db, { name: 'ASV Forelle', region: 'Berlin' })).club.id;
  const [anna, ben] = [await app.createUser({ clubId: groupId }), await app.createUser({ clubId: groupId })];
  await app.ok('PUT', '/push/registration', { as: ben, body: { token: 'phone' } });
  const client = await openSocket(await app.listen(), ben.token);
  await client.next('ready');

  await postMessage(app.context, anna.id, { id: randomUUID(), groupId, text: '@Ben', mentionIds: [ben.id] });
  const [item] = await inbox(ben);
  expect(item).toMatchObject({ type: 'mention', refId: groupId, topic: 'ASV Forelle' });
  expect(await client.next('push')).toEqual({ type: 'push', notificationId: item.id });
  client.socket.terminate();

  await app.updateUser(ben, { clubId: null });
  expect(await inbox(ben)).toEqual([]);
  await app.ok('POST', '/auth/logout', { as: ben });
});

test('a push registration ends with its session', async () => {
  const as = await app.createUser();
  await app.ok('PUT', '/push/registration', { as, body: { token: 'phone' } });
  expect(await app.db.$count(pushRegistrations)).toBe(1);
  await app.ok('POST', '/auth/logout', { as });
  expect(await app.db.$count(pushRegistrations)).toBe(0);
});
