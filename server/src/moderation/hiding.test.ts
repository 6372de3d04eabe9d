import { targetTypes } from '@petri/contract/moderation';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createScene, sceneThings } from '../../testing/contentScene';
import { useTestApp, type TestUser } from '../../testing/testApp';
import { openSocket } from '../../testing/testSocket';

const app = useTestApp();
type Scene = Awaited<ReturnType<typeof createScene>>;

const report = (as: TestUser, target: object) =>
  app.request('POST', '/reports', { as, body: { ...target, reason: 'Spam' } });
const hide = (as: TestUser, target: object) =>
  app.ok('POST', '/moderation/hide', { as, body: { ...target, reason: 'Advertising' } });
const restore = (as: TestUser, target: object) => app.ok('POST', '/moderation/restore', { as, body: target });

async function caseOf(as: TestUser, { targetId }: { targetId: string }, state = 'open', language = 'en') {
  const { items } = await app.ok('GET', `/moderation/cases?state=${state}`, {
    as,
    headers: { 'accept-language': language },
  });
  return items.find((item) => item.targetId === targetId);
}

async function figures({ reader: as, author, waterId, readersCatch, readersThread }: Scene) {
  const read = (path: string) => app.ok('GET', path, { as });
  const thread = await read(`/forum/threads/${readersThread}`);
  const { ratingCount } = await read(`/waters/${waterId}`);
  return {
    catchCount: (await read(`/anglers/${author.id}`)).catchCount,
    species: (await read(`/waters/${waterId}/species`)).items.length,
    commentCount: (await read(`/catches/${readersCatch}`)).commentCount,
    ratingCount,
    replyCount: thread.replyCount,
    movedUp: thread.lastPostAt > thread.createdAt,
    unread: (await read('/notifications/unread')).count,
  };
}

const shown = {
  catchCount: 1,
  species: 1,
  commentCount: 1,
  ratingCount: 1,
  replyCount: 1,
  movedUp: true,
  unread: 4,
};
const whileHidden = {
  catch: { catchCount: 0, species: 0, unread: 3 },
  comment: { commentCount: 0, unread: 3 },
  review: { ratingCount: 0 },
  reply: { replyCount: 0, movedUp: false, unread: 3 },
  message: { unread: 3 },
};

test.each(sceneThings)(
  'three anglers hide a %s from every list and count, until a moderator restores it',
  async (name) => {
    const scene = await createScene(app);
    const { author, reader, moderator, clubId, isSeen } = scene;
    const { target, photoKey } = scene.things[name];
    const asAuthorSeesIt = async () =>
      (await scene.itemsSeenBy(author)).find(({ id }) => id === target.targetId);

    expect((await report(author, target)).status).toBe(400);
    for (const as of [reader, reader, await app.createUser({ clubId })]) await report(as, target);
    expect([await isSeen(name, reader), await figures(scene)]).toEqual([true, shown]);

    await report(await app.createUser({ clubId }), target);
    expect([await isSeen(name, reader), await figures(scene)]).toEqual([
      false,
      { ...shown, ...whileHidden[name] },
    ]);
    const pending = await asAuthorSeesIt();
    expect([pending.hidden ?? pending.status === 'hidden', pending.hiddenReason]).toEqual([true, null]);
    expect(await caseOf(moderator, target)).toMatchObject({
      reportCount: 3,
      reasons: ['Spam', 'Spam', 'Spam'],
      content: { status: 'hidden', photoKeys: photoKey ? [photoKey] : [], author: { id: author.id } },
    });
    if (photoKey) await app.ok('GET', `/media/${photoKey}`, { as: moderator });

    await hide(moderator, target);
    expect(await isSeen(name, reader)).toBe(false);
    expect(await asAuthorSeesIt()).toMatchObject({ hiddenReason: 'Advertising' });
    expect(await caseOf(moderator, target)).toBeUndefined();
    expect((await caseOf(moderator, target, 'actioned')).content.hiddenReason).toBe('Advertising');

    await restore(moderator, target);
    // The old reports are settled, so one more does not hide it again.
    await report(reader, target);
    expect([await isSeen(name, reader), await figures(scene)]).toEqual([true, shown]);
    expect(await asAuthorSeesIt()).toMatchObject({ hiddenReason: null });
    expect(await caseOf(moderator, target, 'actioned')).toBeUndefined();

    await restore(moderator, target);
    expect([await isSeen(name, reader), await caseOf(moderator, target)]).toEqual([true, undefined]);
  },
);

test('a hidden catch leaves personal and community statistics and the map', async () => {
  const [as, reader, moderator] = [
    await app.createUser(),
    await app.createUser(),
    await app.createUser({ role: 'moderator' }),
  ];
  const { id: waterId } = await app.createWater({ lat: 48.1, lng: 11.5 });
  for (let count = 0; count < 9; count++) await app.publishCatch(as, { waterId });
  const target = {
    targetType: 'catch',
    targetId: (await app.publishCatch(as, { waterId, species: 'eel' })).id,
  };
  const counted = async () => [
    (await app.ok('GET', '/me/statistics', { as })).bySpecies.length,
    (await app.ok('GET', '/me/years/2026', { as })).totals.length,
    (await app.ok('GET', `/waters/${waterId}/statistics`)).total,
    (await app.ok('GET', '/map/pins?south=48&north=49&west=11&east=12&zoom=10&species=eel')).pins.length,
  ];
  await report(reader, target);
  await hide(moderator, target);
  expect(await counted()).toEqual([1, 1, undefined, 0]);
  await restore(moderator, target);
  expect(await counted()).toEqual([2, 2, 10, 1]);
});

test('an author cannot show a hidden review again by editing it', async () => {
  const { author, reader, moderator, waterId, things, isSeen } = await createScene(app);
  await report(reader, things.review.target);
  await hide(moderator, things.review.target);
  await app.ok('PUT', `/waters/${waterId}/review`, { as: author, body: { stars: 5, text: 'Lovely.' } });
  expect([await isSeen('review', reader), (await app.ok('GET', `/waters/${waterId}`)).ratingCount]).toEqual([
    false,
    0,
  ]);
});

test('open chats lose a hidden message, and get it back', async () => {
  const { reader, moderator, clubId: groupId, things } = await createScene(app);
  const chat = await openSocket(await app.listen(), reader.token);
  await chat.next('ready');
  async function reloaded() {
    await chat.next('outdated');
    chat.send({ type: 'join', groupId });
    return (await chat.next('history')).messages.map(({ id }) => id);
  }
  const { target } = things.message;
  await report(reader, target);
  await hide(moderator, target);
  expect(await reloaded()).toEqual([]);
  await chat.next('join');
  chat.send({ type: 'join', groupId, afterId: target.targetId });
  expect((await chat.next('join')).hiddenIds).toEqual([target.targetId]);
  await restore(moderator, target);
  expect(await reloaded()).toEqual([target.targetId]);
});

test('moderators read a catch in their language, and lock the thread of a post', async () => {
  const { author, reader, moderator, readersThread, things } = await createScene(app);
  for (const name of ['catch', 'reply']) await report(reader, things[name].target);
  const { id } = await app.publishCatch(author, { method: 'float' });
  await report(reader, { targetType: 'catch', targetId: id });
  expect((await caseOf(moderator, things.catch.target)).content.text).toBe('Zander · Omas Teig · At dusk');
  expect((await caseOf(moderator, { targetId: id }, 'open', 'de')).content.text).toMatch(/^Hecht · Pose/);

  for (const [locked, status] of [
    [true, 409],
    [false, 200],
  ]) {
    await app.ok('PUT', `/forum/threads/${readersThread}/lock`, { as: moderator, body: { locked } });
    expect((await caseOf(moderator, things.reply.target)).content).toMatchObject({
      threadId: readersThread,
      threadLocked: locked,
    });
    const reply = await app.request('POST', `/forum/threads/${readersThread}/posts`, {
      as: author,
      body: { text: 'And!' },
    });
    expect(reply.status).toBe(status);
  }
});

test('reports never hide a profile, but a moderator removes its name and picture and says why', async () => {
  const [as, moderator] = [
    await app.createUser({ displayName: 'Rude Olaf' }),
    await app.createUser({ role: 'moderator' }),
  ];
  const avatarKey = await app.uploadPhoto(as);
  await app.ok('PATCH', '/me', { as, body: { avatarKey } });
  const target = { targetType: 'profile', targetId: as.id };
  for (let count = 0; count < 4; count++) await report(await app.createUser(), target);
  expect(await caseOf(moderator, target)).toMatchObject({
    reportCount: 4,
    content: { text: 'Rude Olaf', photoKeys: [avatarKey] },
  });

  await hide(moderator, target);
  const seen = await app.ok('GET', `/anglers/${as.id}`, { as: moderator });
  expect(seen).toMatchObject({ displayName: 'Angler', avatarKey: null });
  expect(JSON.stringify(seen)).not.toContain('Advertising');
  expect((await app.ok('GET', '/anglers?q=olaf', { as: moderator })).items).toEqual([]);
  expect((await app.request('GET', `/media/${avatarKey}`, { as })).status).toBe(404);
  expect((await app.ok('GET', '/me', { as })).profileResetReason).toBe('Advertising');
  expect((await app.ok('PATCH', '/me', { as, body: { displayName: 'Olaf' } })).profileResetReason).toBeNull();
});

test('only what one can see can be reported', async () => {
  const { author, things } = await createScene(app);
  const outsider = await app.createUser();
  const { id } = await app.publishCatch(author, { visibility: 'private' });
  const comment = await app.ok('POST', `/catches/${id}/comments`, {
    as: author,
    body: { text: 'Note to self' },
  });
  const targets = [
    things.message.target,
    { targetType: 'catch', targetId: id },
    { targetType: 'comment', targetId: comment.id },
    ...targetTypes.map((targetType) => ({ targetType, targetId: randomUUID() })),
  ];
  for (const target of targets) expect((await report(outsider, target)).status, target.targetType).toBe(404);
});

test('a case whose content was deleted says so and can be dismissed', async () => {
  const { author, reader, moderator, things } = await createScene(app);
  const { target } = things.comment;
  await report(reader, target);
  await app.ok('DELETE', `/comments/${target.targetId}`, { as: author });
  expect((await caseOf(moderator, target)).content).toBeNull();
  await restore(moderator, target);
  expect(await caseOf(moderator, target)).toBeUndefined();
});
