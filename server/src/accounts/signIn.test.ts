import { minuteMs } from '@petri/contract/berlinTime';
import { expect, it } from 'vitest';
import { useTestApp } from '../../testing/testApp';
import { sessions, users } from './tables';

const app = useTestApp();
const password = 'Grüße vom Ufer';
const register = (email) =>
  app.request('POST', '/auth/register', { body: { email, password, displayName: 'Sample' } });
const login = (email, typed = password) =>
  app.request('POST', '/auth/login', { body: { email, password: typed } });

it('starts without any account', async () => {
  expect(await app.db.$count(users)).toBe(0);
});

it('stores only hashes, and signs in whatever the case of the address or the form of an umlaut', async () => {
  const { token } = (await register('First@Example.org ')).body;
  const stored = JSON.stringify([await app.db.select().from(users), await app.db.select().from(sessions)]);
  expect(stored).toContain('$argon2id$');
  expect(stored).not.toContain(token);
  expect((await login('FIRST@example.org', password.normalize('NFD'))).body.profile.email).toBe(
    'first@example.org',
  );
  expect((await register('first@example.org')).body.error.code).toBe('email_taken');
});

it('ends one session at sign-out and leaves the others', async () => {
  const [phone, browser] = [(await register('two@example.org')).body, (await login('two@example.org')).body];
  await app.ok('POST', '/auth/logout', { as: phone });
  expect((await app.request('GET', '/me', { as: phone })).status).toBe(401);
  expect((await app.request('GET', '/me', { as: browser })).status).toBe(200);
});

it('answers alike for a wrong password and an unknown address', async () => {
  await register('known@example.org');
  expect((await login('known@example.org', 'wrong')).body).toEqual((await login('unknown@example.org')).body);
});

it('refuses the eleventh guess for a quarter of an hour', async () => {
  await register('guessed@example.org');
  for (let guess = 0; guess < 10; guess++)
    expect((await login('guessed@example.org', 'wrong')).status).toBe(401);
  expect(await login('guessed@example.org')).toMatchObject({
    status: 429,
    headers: { 'retry-after': '900' },
  });
  app.clock.advance(15 * minuteMs);
  expect((await login('guessed@example.org')).status).toBe(200);
});
