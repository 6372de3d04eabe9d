import { eq, or } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { sendMessage } from '../../testing/busyUser';
import { createScene, sceneThings } from '../../testing/contentScene';
import { useTestApp } from '../../testing/testApp';
import { openSocket } from '../../testing/testSocket';
import { follows } from '../anglers/tables';
import { notifications } from '../notifications/tables';

const app = useTestApp();
let origin: string;
beforeAll(async () => void (origin = await app.listen()));

describe.each([
  ['reader', 'author'],
  ['author', 'reader'],
])('when the %s blocks the %s', (blockerName, blockedName) => {
  async function setUp() {
    const scene = await createScene(app);
    const [blocker, blocked] = [scene[blockerName], scene[blockedName]];
    const block = (method = 'PUT', as = blocker, { id } = blocked) =>
      app.ok(method, `/anglers/${id}/block`, { as });
    return { ...scene, blocker, blocked, block };
  }

  test("the reader sees nothing of the author's, until the blocker lifts it", async () => {
    const { author, reader, blocker, blocked, block, isSeen, itemsSeenBy } = await setUp();
    const seen = async () => {
      const names = [];
      for (const name of sceneThings) if (await isSeen(name, reader)) names.push(name);
      return names;
    };
    await block();
    await block('DELETE', blocked, blocker);
    expect(await seen()).toEqual([]);
    expect(JSON.stringify(await itemsSeenBy(reader))).not.toContain(author.id);
    expect((await app.request('GET', `/anglers/${author.id}`, { as: reader })).status).toBe(404);
    expect((await app.ok('GET', `/anglers?q=${author.id.slice(0, 8)}`, { as: reader })).items).toEqual([]);
    expect((await app.ok('GET', '/me/blocked', { as: blocker })).items).toMatchObject([{ id: blocked.id }]);
    expect((await app.ok('GET', '/me/blocked', { as: blocked })).items).toEqual([]);

    await block('DELETE');
    expect(await seen()).toEqual(sceneThings);
  });

  test('follows end both ways, and the author cannot reach the reader', async () => {
    const { author: as, reader, readersCatch, readersThread, clubId, block } = await setUp();
    await app.ok('PUT', `/anglers/${reader.id}/follow`, { as });
    const common = { category: 'sea', title: 'Cod this year?', text: 'Anyone?' };
    const thread = await app.ok('POST', '/forum/threads', { as: await app.createUser(), body: common });
    await app.ok('POST', `/forum/threads/${thread.id}/posts`, { as: reader, body: { text: 'Few.' } });
    // Its notification is still queued when the block comes.
    await app.ok('PUT', `/catches/${readersCatch}/like`, { as });
    const stored = () => app.db.$count(notifications, eq(notifications.userId, reader.id));
    const before = await stored();
    await block();

    expect(
      await app.db.$count(follows, or(eq(follows.followerId, as.id), eq(follows.followeeId, as.id))),
    ).toBe(0);
    for (const [method, path] of [
      ['PUT', `/anglers/${reader.id}/follow`],
      ['PUT', `/catches/${readersCatch}/like`],
      ['POST', `/catches/${readersCatch}/comments`],
      ['POST', `/forum/threads/${readersThread}/posts`],
    ])
      expect((await app.request(method, path, { as, body: { text: 'Hello?' } })).status, path).toBe(404);
    await app.ok('POST', `/forum/threads/${thread.id}/posts`, { as, body: { text: 'Plenty.' } });
    await sendMessage(app, as, clubId, { mentionIds: [reader.id] });
    await app.publishCatch(as);
    await app.runJobs();
    expect(await stored()).toBe(before);
    expect(await app.ok('GET', '/notifications/unread', { as: reader })).toEqual({ count: 0 });
  });

  test("an open chat is told to drop the author's messages, and gets no new ones", async () => {
    const { author, reader, clubId: groupId, block } = await setUp();
    const chat = await openSocket(origin, reader.token);
    chat.send({ type: 'join', groupId });
    await chat.next('join');
    await block();
    await chat.next('outdated');
    await sendMessage(app, author, groupId);
    const id = await sendMessage(app, await app.createUser({ clubId: groupId }), groupId);
    expect((await chat.next('message')).message.id).toBe(id);
  });
});

test('nobody blocks themselves or an unknown angler', async () => {
  const as = await app.createUser();
  expect((await app.request('PUT', `/anglers/${as.id}/block`, { as })).status).toBe(400);
  expect((await app.request('PUT', `/anglers/${randomUUID()}/block`, { as })).status).toBe(404);
});
