import { dayMs, hourMs } from '@petri/contract/berlinTime';
import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, expect, test } from 'vitest';
import { startGooglePlayMock } from '../../testing/googlePlayMock';
import { settingFile } from '../../testing/settingFile';
import { useTestApp, type TestUser } from '../../testing/testApp';
import { recheckPurchases } from './recheck';

const play = await startGooglePlayMock('org.example.petri');
const app = useTestApp({
  PETRI_MODE: 'real',
  GOOGLE_PLAY_PACKAGE: 'org.example.petri',
  GOOGLE_PLAY_API_URL: play.url,
  GOOGLE_PLAY_SERVICE_ACCOUNT: settingFile('key.json', JSON.stringify(play.serviceAccount)),
});
afterEach(() => void Object.assign(play.outage, { reads: false, acknowledgements: false }));
afterAll(play.close);

const inDays = (days: number) => new Date(app.clock.now().getTime() + days * dayMs).toISOString();
const me = (as: TestUser) => app.ok('GET', '/me', { as });
const submit = (as: TestUser, receipt: string) =>
  app.request('POST', '/billing/receipts', { as, body: { provider: 'google_play', receipt } });
const state = (name: string, expiryTime?: string) => ({
  subscriptionState: `SUBSCRIPTION_STATE_${name}`,
  lineItems: [{ productId: 'pro_month', expiryTime }],
});
const change = (token: string, changes: object) => Object.assign(play.subscriptions.get(token)!, changes);
const acknowledgement = (token: string) => play.subscriptions.get(token)!.acknowledgementState;

function subscribe(buyer: TestUser, changes: object = {}) {
  const token = `token.${randomUUID()}`;
  play.subscriptions.set(token, {
    ...state('ACTIVE', inDays(30)),
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: buyer.id },
    ...changes,
  });
  return token;
}

function notify(purchaseToken: string) {
  const content = JSON.stringify({ subscriptionNotification: { notificationType: 12, purchaseToken } });
  const message = { data: Buffer.from(content).toString('base64') };
  return app.ok('POST', '/billing/notifications/google-play', { body: { message } });
}

test.each([
  ['ACTIVE', 'active'],
  ['IN_GRACE_PERIOD', 'active'],
  ['CANCELED', 'active'],
  ['PENDING', 'pending'],
  ['ON_HOLD', 'expired'],
  ['PAUSED', 'expired'],
  ['EXPIRED', 'expired'],
])('a subscription in the state %s is %s', async (name, status) => {
  const anna = await app.createUser();
  const token = subscribe(anna, state(name, inDays(3)));
  expect((await submit(anna, token)).body.purchase.status).toBe(status);
  expect((await me(anna)).isPro).toBe(status === 'active');
  expect(acknowledgement(token) === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED').toBe(status === 'active');
});

test('refuses unknown tokens, test purchases, other products and other accounts', async () => {
  const [anna, ben] = [await app.createUser(), await app.createUser()];
  const refusals = {
    receipt_invalid: 'of.another.app',
    receipt_other_environment: subscribe(anna, { testPurchase: {} }),
    receipt_other_product: subscribe(anna, { lineItems: [{ productId: 'coins', expiryTime: inDays(3) }] }),
    receipt_other_account: subscribe(ben),
  };
  for (const [code, token] of Object.entries(refusals)) {
    expect((await submit(anna, token)).body.error.code).toBe(code);
  }
  expect((await me(anna)).proUntil).toBeNull();
});

test('an outage is told apart from a refusal', async () => {
  const anna = await app.createUser();
  play.outage.reads = true;
  expect((await submit(anna, subscribe(anna))).status).toBe(503);
});

test('a failed acknowledgement keeps the purchase and is repeated', async () => {
  const anna = await app.createUser();
  const token = subscribe(anna);
  play.outage.acknowledgements = true;
  expect((await submit(anna, token)).status).toBe(200);
  play.outage.acknowledgements = false;
  await recheckPurchases(app.context);
  expect(acknowledgement(token)).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
});

test('the recheck finds a settled payment, and a renewal at period end despite an outage', async () => {
  const anna = await app.createUser();
  const token = subscribe(anna, state('PENDING'));
  await submit(anna, token);
  change(token, state('ACTIVE', inDays(30)));
  app.clock.advance(hourMs);
  await recheckPurchases(app.context);
  expect((await me(anna)).isPro).toBe(true);

  const renewedUntil = inDays(60);
  change(token, state('ACTIVE', renewedUntil));
  app.clock.advance(30 * dayMs);
  for (const reads of [true, false]) {
    play.outage.reads = reads;
    await recheckPurchases(app.context);
  }
  expect((await me(anna)).proUntil).toBe(renewedUntil);
});

test('a notification counts only for what Google confirms', async () => {
  const anna = await app.createUser();
  const token = subscribe(anna);
  await submit(anna, token);
  await notify(token);
  await notify('unknown');
  expect((await me(anna)).isPro).toBe(true);
  change(token, state('EXPIRED', inDays(0)));
  await notify(token);
  expect((await me(anna)).isPro).toBe(false);
});

test.each(['old first', 'new first'])('a linked token ends the one it replaces: %s', async (order) => {
  const [anna, ben] = [await app.createUser(), await app.createUser()];
  const anonymous = { externalAccountIdentifiers: undefined };
  const end = inDays(30);
  const old = subscribe(anna, { ...anonymous, ...state('ACTIVE', inDays(365)) });
  const next = subscribe(anna, { ...anonymous, ...state('ACTIVE', end), linkedPurchaseToken: old });
  const [first, second] = order === 'old first' ? [old, next] : [next, old];
  await submit(anna, first);
  expect((await submit(ben, second)).status).toBe(409);
  await submit(anna, second);
  expect((await me(anna)).proUntil).toBe(end);
  expect((await submit(anna, old)).body).toMatchObject({ purchase: { status: 'expired' }, proUntil: end });
});

test('a change of plan that is not paid yet leaves the old one running', async () => {
  const anna = await app.createUser();
  const old = subscribe(anna);
  await submit(anna, old);
  await submit(anna, subscribe(anna, { ...state('PENDING'), linkedPurchaseToken: old }));
  expect((await me(anna)).isPro).toBe(true);
});
