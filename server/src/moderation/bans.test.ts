import { dayMs } from '@petri/contract/berlinTime';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sendMessage } from '../../testing/busyUser';
import { createScene } from '../../testing/contentScene';
import { photoForm, testPhoto, useTestApp, type TestUser } from '../../testing/testApp';
import { openSocket } from '../../testing/testSocket';

const app = useTestApp();

function ban(moderator: TestUser, { id }: { id: string }, days: number) {
  const until = new Date(app.clock.now().getTime() + days * dayMs).toISOString();
  return app.request('PUT', `/moderation/bans/${id}`, { as: moderator, body: { until, reason: 'Insults' } });
}

test('moderators list running bans, which end on their date or when lifted', async () => {
  const [anna, ben, moderator] = [await app.createUser(), await app.createUser(), await app.createUser()];
  await app.petri('moderator', 'add', moderator.email);
  const list = (query = '') => app.ok('GET', `/moderation/bans?${query}`, { as: moderator });
  await ban(moderator, anna, 30);
  await ban(moderator, ben, 1);
  const first = await list('limit=1');
  expect(first.items).toMatchObject([{ id: ben.id, reason: 'Insults' }]);
  expect(await list(`cursor=${first.nextCursor}`)).toMatchObject({
    items: [{ id: anna.id }],
    nextCursor: null,
  });
  expect(await app.request('POST', '/media', { as: ben })).toMatchObject({
    status: 403,
    body: { error: { message: expect.stringMatching(/16 Jun 2026.*Insults/) } },
  });
  await app.ok('GET', '/feed', { as: ben });

  app.clock.advance(dayMs);
  await app.ok('DELETE', `/moderation/bans/${anna.id}`, { as: moderator });
  expect((await list()).items).toEqual([]);
  for (const as of [anna, ben]) await app.publishCatch(as);
});

test('a ban in the past, of oneself or of nobody is refused', async () => {
  const [anna, moderator] = [await app.createUser(), await app.createUser({ role: 'moderator' })];
  const refusals = [
    await ban(moderator, anna, -1),
    await ban(moderator, moderator, 1),
    await ban(moderator, { id: randomUUID() }, 1),
  ];
  expect(refusals.map(({ status }) => status)).toEqual([400, 400, 404]);
});

test('a ban stops an open socket from posting, but not from reading', async () => {
  const { author, reader, moderator, clubId: groupId } = await createScene(app);
  const chat = await openSocket(await app.listen(), author.token);
  chat.send({ type: 'join', groupId });
  await chat.next('join');
  const message = { id: randomUUID(), groupId, text: 'Still here' };

  await ban(moderator, author, 7);
  chat.send({ type: 'message', message });
  expect(await chat.next('error')).toMatchObject({
    code: 'banned',
    messageId: message.id,
    message: expect.stringContaining('Insults'),
  });
  const id = await sendMessage(app, reader, groupId);
  expect((await chat.next('message')).message.id).toBe(id);

  await app.ok('DELETE', `/moderation/bans/${author.id}`, { as: moderator });
  chat.send({ type: 'message', message });
  expect((await chat.next('message')).message.id).toBe(message.id);
});

test('a banned angler sends feedback with a screenshot, which only moderators see', async () => {
  const [as, other, moderator] = [
    await app.createUser(),
    await app.createUser(),
    await app.createUser({ role: 'moderator' }),
  ];
  await ban(moderator, as, 7);
  const { key } = await app.ok('POST', '/feedback/screenshot', { as, body: photoForm(await testPhoto()) });
  await app.ok('POST', '/feedback', {
    as,
    body: { text: 'Please reconsider.', screenshotKey: key, device: 'Petri 1, ios 26' },
  });
  expect((await app.ok('GET', '/moderation/feedback', { as: moderator })).items).toMatchObject([
    { author: { id: as.id }, screenshotKey: key, device: 'Petri 1, ios 26' },
  ]);
  await app.ok('GET', `/media/${key}`, { as: moderator });
  expect((await app.request('GET', `/media/${key}`, { as: other })).status).toBe(404);
});
