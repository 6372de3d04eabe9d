import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { useTestApp, type TestUser } from '../../testing/testApp';
import { openSocket } from '../../testing/testSocket';
import { ensureClub } from '../clubs/directory';
import { blocks } from '../moderation/tables';
import { chatMessages } from './tables';
import { postMessage } from './writing';

const app = useTestApp();
let origin: string;
beforeAll(async () => void (origin = await app.listen()));

async function newClub() {
  const groupId = (await ensureClub(app.db, { name: randomUUID(), region: 'Berlin' })).club.id;
  const [anna, ben] = [await app.createUser({ clubId: groupId }), await app.createUser({ clubId: groupId })];
  const draft = (text: string, more = {}) => ({ id: randomUUID(), groupId, text, mentionIds: [], ...more });
  const say = (user: TestUser, text: string, more = {}) =>
    postMessage(app.context, user.id, draft(text, more));
  async function enter(user: TestUser, afterId?: string) {
    const client = await openSocket(origin, user.token);
    client.send({ type: 'join', groupId, afterId });
    return client;
  }
  return { groupId, anna, ben, draft, say, enter };
}

test('a client that is cut off again and again ends with every message once and in order', async () => {
  const { groupId, anna, ben, say, enter } = await newClub();
  const writers = [ben, await app.createUser({ clubId: groupId }), await app.createUser({ clubId: groupId })];
  await say(anna, 'first');
  const first = await enter(anna);
  const received = (await first.next('history')).messages;
  first.socket.terminate();

  const writing = Promise.all(
    writers.map(async (writer) => {
      for (let count = 0; count < 40; count++) await say(writer, `message ${count}`);
    }),
  );
  let cuts = 0;
  while (received.length < 121) {
    const client = await enter(anna, received.at(-1)!.id);
    const share = Math.min(1 + (cuts % 9), 121 - received.length);
    for (let count = 0; count < share; count++) received.push((await client.next('message')).message);
    client.socket.terminate();
    cuts += 1;
  }
  await writing;
  expect(cuts).toBeGreaterThan(20);
  expect(received.map((message) => message.sequence)).toEqual(Array.from({ length: 121 }, (_, at) => at + 1));
});

test('a resent message is confirmed again and stored once', async () => {
  const { groupId, anna, draft, enter } = await newClub();
  const client = await enter(anna);
  const message = draft('Petri');
  for (let attempt = 0; attempt < 2; attempt++) {
    client.send({ type: 'message', message });
    expect((await client.next('message')).message).toMatchObject({ id: message.id, sequence: 1 });
  }
  expect(await app.db.$count(chatMessages, eq(chatMessages.clubId, groupId))).toBe(1);
});

test('history comes in pages, older first, without hidden messages or blocked anglers', async () => {
  const { groupId, anna, ben, say, enter } = await newClub();
  const blocked = await app.createUser({ clubId: groupId });
  await app.db
    .insert(blocks)
    .values({ blockerId: anna.id, blockedId: blocked.id, createdAt: app.clock.now() });
  await say(blocked, 'blocked');
  for (let count = 0; count < 33; count++) await say(ben, `line ${count}`);
  await app.db.update(chatMessages).set({ status: 'hidden' }).where(eq(chatMessages.text, 'line 1'));

  const client = await enter(anna);
  const newest = await client.next('history');
  expect([newest.messages.length, newest.hasOlder]).toEqual([30, true]);
  client.send({ type: 'history', groupId, beforeId: newest.messages[0]!.id });
  const older = await client.next('history');
  expect([older.messages.map(({ text }) => text), older.hasOlder]).toEqual([['line 0', 'line 2'], false]);
});

test('a live message passes over whoever has a block with its sender, in either direction', async () => {
  const { groupId, anna, ben, say, enter } = await newClub();
  const carl = await app.createUser({ clubId: groupId });
  await app.db.insert(blocks).values({ blockerId: anna.id, blockedId: ben.id, createdAt: app.clock.now() });
  const clients = await Promise.all([anna, ben, carl].map((user) => enter(user)));
  for (const client of clients) await client.next('join');
  await say(anna, 'anna');
  await say(ben, 'ben');
  await say(carl, 'carl');
  const heard = await Promise.all(
    clients.map(async (client) => {
      const texts = [];
      while (texts.at(-1) !== 'carl') texts.push((await client.next('message')).message.text);
      return texts;
    }),
  );
  expect(heard).toEqual([
    ['anna', 'carl'],
    ['ben', 'carl'],
    ['anna', 'ben', 'carl'],
  ]);
});

test('only members read, post and see photos, and leaving takes effect on an open socket', async () => {
  const { groupId, anna, ben, draft, say, enter } = await newClub();
  const stranger = (await newClub()).anna;
  const photoKey = await app.uploadPhoto(ben);
  await say(ben, 'look', { photoKey, mentionIds: [anna.id, stranger.id] });
  const photoStatus = async (as?: TestUser) =>
    (await app.request('GET', `/media/${photoKey}`, { as })).status;
  expect([await photoStatus(anna), await photoStatus(stranger), await photoStatus()]).toEqual([
    200, 404, 404,
  ]);

  const outside = await enter(stranger);
  outside.send({ type: 'history', groupId });
  outside.send({ type: 'message', message: draft('hello') });
  for (let frame = 0; frame < 3; frame++) expect((await outside.next('error')).code).toBe('not_a_member');

  const client = await enter(anna);
  expect((await client.next('history')).messages).toMatchObject([{ mentionIds: [anna.id] }]);
  await client.next('join');
  await app.ok('DELETE', `/clubs/${groupId}/membership`, { as: anna });
  await say(ben, 'after she left');
  expect((await client.next('error')).code).toBe('not_a_member');
  expect(client.frames.map(({ type }) => type)).not.toContain('message');
  expect(await photoStatus(anna)).toBe(404);
});

test('a long text and a banned sender are refused with the reason', async () => {
  const { anna, draft, enter } = await newClub();
  const client = await enter(anna);
  const message = draft('x'.repeat(2001));
  client.send({ type: 'message', message });
  expect(await client.next('error')).toMatchObject({
    messageId: message.id,
    message: 'Enter at most 2000 characters.',
  });
  await app.updateUser(anna, { bannedUntil: new Date('2030-01-01') });
  client.send({ type: 'message', message: draft('hello') });
  expect((await client.next('error')).code).toBe('banned');
});
