import type { TargetType } from '@petri/contract/moderation';
import { randomUUID } from 'node:crypto';
import { findViewer } from '../src/accounts/sessions';
import { pageBefore } from '../src/chat/reading';
import { sendMessage } from './busyUser';
import type { TestApp, TestUser } from './testApp';

/** One of each thing that can be hidden, by one author, among a reader's own catch and thread. */
export async function createScene(app: TestApp) {
  const [author, reader] = [await app.createUser(), await app.createUser()];
  const moderator = await app.createUser({ role: 'moderator' });
  const { id: waterId } = await app.createWater();
  const club = { name: `ASV ${randomUUID().slice(0, 8)}`, region: 'Berlin' };
  const { id: clubId } = await app.ok('POST', '/clubs', { as: author, body: club });
  for (const as of [author, reader]) await app.ok('PUT', `/clubs/${clubId}/membership`, { as });
  await app.ok('PUT', `/anglers/${author.id}/follow`, { as: reader });
  const write = (method: string, path: string, body: object, as = author) =>
    app.ok(method, path, { as, body });
  const thread = { category: 'general', title: 'Which line?', text: 'Braid?' };
  const readersCatch = (await app.publishCatch(reader)).id;
  const readersThread = (await write('POST', '/forum/threads', thread, reader)).id;
  const [catchKey, pictureKey, chatKey] = [
    await app.uploadPhoto(author),
    await app.uploadPhoto(author),
    await app.uploadPhoto(author),
  ];

  const facts = { waterId, photoKeys: [catchKey], species: 'zander', bait: 'Omas Teig', notes: 'At dusk' };
  const made: Record<string, [TargetType, string, string?]> = {
    catch: ['catch', (await app.publishCatch(author, facts)).id, catchKey],
    comment: ['comment', (await write('POST', `/catches/${readersCatch}/comments`, { text: 'Tiny.' })).id],
    review: ['review', (await write('PUT', `/waters/${waterId}/review`, { stars: 1, text: 'Dull.' })).id],
    picture: [
      'waterPhoto',
      (await write('POST', `/waters/${waterId}/photos`, { key: pictureKey })).id,
      pictureKey,
    ],
    thread: ['post', (await write('POST', '/forum/threads', thread)).id],
    reply: ['post', (await write('POST', `/forum/threads/${readersThread}/posts`, { text: 'Neither.' })).id],
    message: [
      'message',
      await sendMessage(app, author, clubId, { photoKey: chatKey, mentionIds: [reader.id] }),
      chatKey,
    ],
  };
  const things = Object.fromEntries(
    Object.entries(made).map(([name, [targetType, targetId, photoKey]]) => [
      name,
      { target: { targetType, targetId }, photoKey },
    ]),
  );
  await app.runJobs();

  const lists = [
    '/feed',
    '/notifications',
    '/forum/threads?category=general',
    `/forum/threads/${readersThread}/posts`,
    `/catches/${readersCatch}/comments`,
    `/anglers/${author.id}/catches`,
    ...['catches', 'reviews', 'photos'].map((list) => `/waters/${waterId}/${list}`),
    `/water-previews?ids=${waterId}`,
  ];

  /** The items of every list that this user gets, the chat included. */
  async function itemsSeenBy(as: TestUser) {
    const items = [...(await pageBefore(app.db, (await findViewer(app.context, as.token))!)).messages];
    for (const path of lists) items.push(...((await app.request('GET', path, { as })).body.items ?? []));
    return items;
  }

  /** Whether a list names the thing, or its photo opens. */
  async function isSeen(name: string, as: TestUser) {
    const { target, photoKey } = things[name];
    const listed = JSON.stringify(await itemsSeenBy(as));
    if (listed.includes(target.targetId)) return true;
    return (
      Boolean(photoKey) &&
      (listed.includes(photoKey) || (await app.request('GET', `/media/${photoKey}`, { as })).status === 200)
    );
  }

  return {
    author,
    reader,
    moderator,
    waterId,
    clubId,
    readersCatch,
    readersThread,
    things,
    itemsSeenBy,
    isSeen,
  };
}

export const sceneThings = ['catch', 'comment', 'review', 'picture', 'thread', 'reply', 'message'];
