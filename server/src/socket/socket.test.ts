import { signedOutCode } from '@petri/contract/socket';
import { beforeAll, expect, test } from 'vitest';
import { openSocket } from '../../testing/testSocket';
import { useTestApp } from '../../testing/testApp';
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

test('an unknown token is refused', async () => {
  const client = await openSocket(origin, 'unknown');
  expect(await client.closed).toBe(signedOutCode);
  expect(client.frames).toEqual([]);
});
