import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestApp } from '../../testing/testApp';

const app = useTestApp();
const password = 'tight lines 1';

test('changing the password ends the other sessions only', async () => {
  const email = `${randomUUID()}@example.org`;
  const as = await app.ok('POST', '/auth/register', { body: { email, password, displayName: 'Carla' } });
  const signIn = (password: string) => app.request('POST', '/auth/login', { body: { email, password } });
  const elsewhere = (await signIn(password)).body;
  await app.ok('PUT', '/account/password', { as, body: { password, newPassword: 'tight lines 2' } });
  await app.ok('GET', '/me', { as });
  expect((await app.request('GET', '/me', { as: elsewhere })).status).toBe(401);
  expect([(await signIn(password)).status, (await signIn('tight lines 2')).status]).toEqual([401, 200]);
});

test('a session alone cannot give an account its first password', async () => {
  const as = await app.createUser();
  const { body } = await app.request('PUT', '/account/password', {
    as,
    body: { password: 'any', newPassword: password },
  });
  expect(body.error.code).toBe('no_password');
  expect((await app.ok('GET', '/me', { as })).hasPassword).toBe(false);
});
