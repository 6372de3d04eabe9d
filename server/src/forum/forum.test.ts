import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestApp } from '../../testing/testApp';
import { users } from '../accounts/tables';
import { blocks } from '../moderation/tables';
import { forumPosts } from './tables';

const app = useTestApp();
const question = { category: 'general', title: 'Which line?', text: 'Braid or mono?' };
const open = (as, fields = {}) => app.ok('POST', '/forum/threads', { as, body: { ...question, ...fields } });
const reply = (as, { id }, body) => app.request('POST', `/forum/threads/${id}/posts`, { as, body });
const texts = async (as, { id }) =>
  (await app.ok('GET', `/forum/threads/${id}/posts`, { as })).items.map((post) => post.text);

test('guests read but do not write, and a reply lifts its thread', async () => {
  const anna = await app.createUser();
  const older = await open(anna, { category: 'fly' });
  const newer = await open(anna, { category: 'fly' });
  await reply(anna, older, { text: 'Mono.' });

  const first = await app.ok('GET', '/forum/threads?category=fly&limit=1');
  const second = await app.ok('GET', `/forum/threads?category=fly&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items]).toMatchObject([
    { id: older.id, replyCount: 1 },
    { id: newer.id, replyCount: 0 },
  ]);
  expect(await texts(null, older)).toEqual([question.text, 'Mono.']);
  expect((await reply(null, older, { text: 'Hello' })).status).toBe(401);
});

test('states the limits of title and text', async () => {
  const body = { ...question, title: 'Hm', text: 'x'.repeat(5001) };
  const answer = await app.request('POST', '/forum/threads', { as: await app.createUser(), body });
  expect(answer.body.error.fields).toEqual({
    title: 'Enter 5–120 characters.',
    text: 'Enter 1–5000 characters.',
  });
});

test('stores a resent thread or reply once, and refuses the id of another', async () => {
  const [anna, ben] = [await app.createUser(), await app.createUser()];
  const thread = await open(anna, { id: randomUUID() });
  await open(anna, { id: thread.id });
  const body = { id: randomUUID(), text: 'Braid.' };
  expect((await reply(ben, thread, body)).status).toBe(200);
  expect((await reply(ben, thread, body)).status).toBe(200);
  expect((await reply(anna, thread, body)).status).toBe(400);
  expect(await texts(null, thread)).toEqual([question.text, 'Braid.']);
});

test('only a moderator locks a thread, which then takes no replies', async () => {
  const [anna, moderator] = [await app.createUser(), await app.createUser({ role: 'moderator' })];
  const thread = await open(anna);
  const lock = (as, locked) =>
    app.request('PUT', `/forum/threads/${thread.id}/lock`, { as, body: { locked } });
  expect((await lock(anna, true)).status).toBe(403);
  await lock(moderator, true);
  expect((await reply(anna, thread, { text: 'Still here?' })).body.error.code).toBe('thread_locked');
  await lock(moderator, false);
  expect((await reply(anna, thread, { text: 'Still here?' })).status).toBe(200);
});

test('a hidden opening post hides the thread from all but its author', async () => {
  const anna = await app.createUser();
  const { id } = await open(anna);
  await app.db
    .update(forumPosts)
    .set({ status: 'hidden', hiddenReason: 'spam' })
    .where(eq(forumPosts.id, id));
  expect((await app.request('GET', `/forum/threads/${id}/posts`)).status).toBe(404);
  expect(await app.ok('GET', `/forum/threads/${id}`, { as: anna })).toMatchObject({
    status: 'hidden',
    hiddenReason: 'spam',
  });
});

test('leaves out blocked anglers and keeps the text of deleted ones', async () => {
  const [anna, ben] = [await app.createUser(), await app.createUser()];
  const thread = await open(anna);
  await reply(ben, thread, { text: 'Braid.' });
  await app.db.insert(blocks).values({ blockerId: anna.id, blockedId: ben.id, createdAt: app.clock.now() });
  expect(await texts(anna, thread)).toEqual([question.text]);

  await app.db.delete(users).where(eq(users.id, anna.id));
  const { items } = await app.ok('GET', `/forum/threads/${thread.id}/posts`);
  expect(items[0]).toMatchObject({ text: question.text, author: null, authorId: null });
});
