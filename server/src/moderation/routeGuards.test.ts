import type { Route } from '@petri/contract/route';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestApp, type TestUser } from '../../testing/testApp';

const app = useTestApp();

const openToGuests = [
  'POST /auth/register',
  'POST /auth/login',
  'POST /auth/federated/start',
  'POST /auth/federated',
  'POST /auth/password-reset',
  'POST /auth/password-reset/complete',
  'POST /billing/notifications/app-store',
  'POST /billing/notifications/google-play',
];

const nameOf = (route: Route) => `${route.method} ${route.path}`;
const guardedWrites = () =>
  app.routes.filter((route) => route.method !== 'GET' && !openToGuests.includes(nameOf(route)));

async function notRefused(routes: Route[], as: TestUser | null, code: string) {
  expect(routes).not.toEqual([]);
  const names = [];
  for (const route of routes) {
    const { body } = await app.request(route.method, route.path.replace(/:\w+/g, randomUUID()), { as });
    if (body.error?.code !== code) names.push(nameOf(route));
  }
  return names;
}

test('every write refuses guests', async () => {
  expect(await notRefused(guardedWrites(), null, 'unauthenticated')).toEqual([]);
});

test('every write refuses banned users, unless its declaration allows them', async () => {
  const until = new Date('2100-01-01');
  const banned = await app.createUser({ role: 'moderator', proUntil: until, bannedUntil: until });
  expect(
    await notRefused(
      guardedWrites().filter((route) => !route.allowBanned),
      banned,
      'banned',
    ),
  ).toEqual([]);
});

test('every moderator route refuses anglers', async () => {
  const routes = app.routes.filter(
    (route) => route.access === 'moderator' || route.path.startsWith('/moderation'),
  );
  expect(await notRefused(routes, await app.createUser(), 'forbidden')).toEqual([]);
});
