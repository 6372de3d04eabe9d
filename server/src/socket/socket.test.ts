import { signedOutCode } from '@petri/contract/socket';
import { beforeAll, expect, test } from 'vitest';
import { openSocket } from '../../testing/testSocket';
import { useTestApp } from '../../testing/testApp';
import { notifications } from '../notifications/tables';
import { eventsMissed, publish } from '../platform/events';
import { sendToUsers } from './sending';

const app = useTestApp();
let origin: string;
beforeAll(async () => void (origin = await app.listen()));

test('a frame reaches its user, and signing out closes the open socket', async () => {
  const anna = await app.createUser();
  const client = await openSocket(origin, anna.token);
  await client.next('ready');
  await sendToUsers(app.db, [anna.id], { type: 'push' });
  await client.next('push');
  await app.ok('POST', '/auth/logout', { as: anna });
  expect(await client.closed).toBe(signedOutCode);
  expect(app.logLines.join()).not.toContain(anna.token);
});

test('after a gap in the events a socket gets the push that it missed, and none twice', async () => {
  const [anna, ben] = [await app.createUser(), await app.createUser()];
  await app.ok('PUT', '/push/registration', { as: anna, body: { token: 'device' } });
  async function notifySilently(read = false) {
    const { id } = await app.publishCatch(ben);
    const row = { userId: anna.id, actorId: ben.id, type: 'catch', refId: id, sourceId: id, read } as const;
    const [added] = await app.db
      .insert(notifications)
      .values({ ...row, createdAt: app.clock.now() })
      .returning();
    return { type: 'push', notificationId: added.id } as const;
  }
  await notifySilently();
  const client = await openSocket(origin, anna.token);
  await client.next('ready');
  const [heard, missed] = [await notifySilently(), await notifySilently(), await notifySilently(true)];
  await sendToUsers(app.db, [anna.id], heard);
  await client.next('push');

  await publish(app.db, eventsMissed, null);
  await client.next('push');
  await sendToUsers(app.db, [anna.id], missed);
  await sendToUsers(app.db, [anna.id], { type: 'outdated' });
  await client.next('outdated');
  expect(client.frames.filter(({ type }) => type === 'push')).toEqual([heard, missed]);
});

test('an unknown token is refused', async () => {
  const client = await openSocket(origin, 'unknown');
  expect(await client.closed).toBe(signedOutCode);
  expect(client.frames).toEqual([]);
});
