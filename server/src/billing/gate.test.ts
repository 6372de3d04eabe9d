import { dayMs } from '@petri/contract/berlinTime';
import { routePath } from '@petri/contract/route';
import { describe, expect, test } from 'vitest';
import * as z from 'zod';
import { useTestApp, type TestUser } from '../../testing/testApp';

const app = useTestApp();
const inDays = (days: number) => new Date(app.clock.now().getTime() + days * dayMs).toISOString();
const gatedRoutes = () => app.routes.filter((route) => route.access === 'pro');

async function buyer() {
  const as = await app.createUser();
  const { receipt } = await app.ok('POST', '/billing/sandbox/orders', { as, body: { product: 'pro_month' } });
  await app.ok('POST', '/billing/receipts', { as, body: { provider: 'sandbox', receipt } });
  return as;
}

async function granted() {
  const user = await app.createUser();
  await app.petri('pro', 'grant', user.email, '--until', inDays(1));
  return user;
}

const after = (make: () => Promise<TestUser>, change: (as: TestUser) => unknown) => async () => {
  const user = await make();
  await change(user);
  return user;
};

async function claimingPro() {
  const claims = { isPro: true, proUntil: inDays(9), proGrantUntil: inDays(9), displayName: 'Forged' };
  const body = { email: 'forged@example.org', password: 'long enough', ...claims };
  const as = await app.ok('POST', '/auth/register', { body });
  for (const route of app.routes.filter(({ method, path }) => method !== 'GET' && path === '/me')) {
    await app.request(route.method, route.path, { as, body: claims });
  }
  return as;
}

const refund = (as: TestUser) => app.ok('POST', '/billing/sandbox/events', { as, body: { event: 'refund' } });
const withdraw = (user: TestUser) => app.petri('pro', 'grant', user.email, '--until', inDays(-1));

describe('every Pro route', () => {
  test.each([
    ['a guest', async () => null, 401],
    ['an angler', () => app.createUser(), 403],
    ['a moderator', () => app.createUser({ role: 'moderator' }), 403],
    ['a buyer', buyer, 200],
    ['a granted account', granted, 200],
    ['an expired purchase', after(buyer, () => app.clock.advance(30 * dayMs)), 403],
    ['a withdrawn grant', after(granted, withdraw), 403],
    ['a refunded purchase', after(buyer, refund), 403],
    ['a forged isPro', claimingPro, 403],
  ])('answers %s', async (_, caller, status) => {
    const as = await caller();
    const water = await app.createWater();
    expect(gatedRoutes().length).toBeGreaterThan(0);
    for (const route of gatedRoutes()) {
      const path = `${routePath(route, { id: water.id })}?isPro=true`;
      const answer = await app.request(route.method, path, { as, headers: { cookie: 'isPro=true' } });
      expect(answer.status, route.path).toBe(status);
      expect(answer.headers['cache-control'], route.path).toBe('no-store');
      if (status === 403) {
        expect(answer.body).toEqual({ error: { code: 'pro_required', message: expect.any(String) } });
      }
    }
  });
});

test('no route outside the gate declares weather, sun times, scores or gauge readings', () => {
  const proField =
    /"(tempC|precipMm|windMs|cloudPct|pressureHpa|sunrise|sunset|score|levelCm|meanLevelCm|waterTempC)":/;
  const carriers = app.routes.filter(
    ({ response }) =>
      response && proField.test(JSON.stringify(z.toJSONSchema(response, { unrepresentable: 'any' }))),
  );
  expect(carriers.map((route) => route.path)).toEqual(gatedRoutes().map((route) => route.path));
});
