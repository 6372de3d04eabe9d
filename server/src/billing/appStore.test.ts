import { dayMs } from '@petri/contract/berlinTime';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { settingFile } from '../../testing/settingFile';
import { startTestApp, useTestApp, type TestUser } from '../../testing/testApp';
import { users } from '../accounts/tables';
import { createSigner } from './signer';

const apple = await createSigner();
const bundleId = 'org.example.petri';
const settings = {
  APP_STORE_BUNDLE_ID: bundleId,
  APP_STORE_ROOT_CERTIFICATE: settingFile('root.cer', apple.root.raw),
};
const app = useTestApp({ PETRI_MODE: 'real', ...settings });

const now = () => app.clock.now().getTime();
const iso = (time: number) => new Date(time).toISOString();
const proUntil = async (as: TestUser) => (await app.ok('GET', '/me', { as })).proUntil;
const submit = (as: TestUser, receipt: string, provider = 'app_store') =>
  app.request('POST', '/billing/receipts', { as, body: { provider, receipt } });

function transaction(buyer: TestUser, changes: object = {}) {
  const transactionId = randomUUID();
  return {
    transactionId,
    originalTransactionId: transactionId,
    bundleId,
    environment: 'Production',
    productId: 'pro_month',
    appAccountToken: buyer.id.toUpperCase(),
    signedDate: now(),
    expiresDate: now() + 30 * dayMs,
    ...changes,
  };
}
type Transaction = ReturnType<typeof transaction>;

const refunded = (paid: Transaction) => ({ ...paid, signedDate: now(), revocationDate: now() });
const renewed = (paid: Transaction) => ({
  ...paid,
  transactionId: randomUUID(),
  signedDate: now(),
  expiresDate: paid.expiresDate + 30 * dayMs,
});

async function notify(content: object, signer = apple) {
  const data = { signedTransactionInfo: await apple.sign(content) };
  const signedPayload = await signer.sign({ signedDate: now(), data });
  return app.request('POST', '/billing/notifications/app-store', { body: { signedPayload } });
}

describe('a receipt', () => {
  test('gives Pro to the end of its period, and sending it again adds nothing', async () => {
    const anna = await app.createUser();
    const paid = transaction(anna);
    const receipt = await apple.sign(paid);
    const first = await submit(anna, receipt);
    expect(first.body).toMatchObject({ purchase: { status: 'active' }, proUntil: iso(paid.expiresDate) });
    app.clock.advance(dayMs);
    expect((await submit(anna, receipt)).body).toEqual(first.body);
  });

  test.each([
    ['receipt_other_app', { bundleId: 'org.example.other' }],
    ['receipt_other_environment', { environment: 'Sandbox' }],
    ['receipt_other_product', { productId: 'coins' }],
    ['receipt_refunded', { revocationDate: 1 }],
  ])('is refused as %s', async (code, changes) => {
    const anna = await app.createUser();
    expect((await submit(anna, await apple.sign(transaction(anna, changes)))).body.error.code).toBe(code);
    expect(await proUntil(anna)).toBeNull();
  });

  test.each([{ expiresDate: 1 }, { isUpgraded: true }])('with %o gives no Pro', async (changes) => {
    const as = await app.createUser();
    const answer = await submit(as, await apple.sign(transaction(as, changes)));
    expect(answer.body.purchase.status).toBe('expired');
    expect((await app.ok('GET', '/me', { as })).isPro).toBe(false);
  });

  test('that is forged or from the sandbox store is refused in production', async () => {
    const anna = await app.createUser();
    const receipt = await (await createSigner()).sign(transaction(anna));
    expect((await submit(anna, receipt)).body.error.code).toBe('receipt_invalid');
    expect((await submit(anna, 'no.real.receipt')).body.error.code).toBe('receipt_invalid');
    expect((await submit(anna, receipt, 'sandbox')).body.error.code).toBe('store_not_offered');
    expect(app.routes.filter(({ path }) => path.includes('sandbox'))).toEqual([]);
    expect(await app.ok('GET', '/billing/stores')).toEqual({ providers: ['app_store'] });
    expect(await proUntil(anna)).toBeNull();
  });

  test('without an account token goes to exactly one of those who send it at once', async () => {
    const anglers = [await app.createUser(), await app.createUser()];
    const receipt = await apple.sign(transaction(anglers[0]!, { appAccountToken: undefined }));
    const answers = await Promise.all(anglers.map((angler) => submit(angler, receipt)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('belongs to its buyer, and after their deletion to whoever restores it, renewals included', async () => {
    const [anna, ben, carl] = [await app.createUser(), await app.createUser(), await app.createUser()];
    const paid = transaction(anna);
    const receipt = await apple.sign(paid);
    expect((await submit(ben, receipt)).body.error.code).toBe('receipt_other_account');
    await submit(anna, receipt);
    expect((await submit(ben, receipt)).body.error.code).toBe('receipt_other_account');

    await app.db.delete(users).where(eq(users.id, anna.id));
    expect((await submit(ben, receipt)).body.proUntil).toBe(iso(paid.expiresDate));
    const next = renewed(paid);
    expect((await submit(carl, await apple.sign(next))).status).toBe(409);
    await notify(next);
    expect(await proUntil(ben)).toBe(iso(next.expiresDate));
  });
});

describe('notifications', () => {
  test('a refund ends Pro, an older receipt does not bring it back, and a reversal does', async () => {
    const anna = await app.createUser();
    const paid = transaction(anna);
    await submit(anna, await apple.sign(paid));
    await notify(refunded(paid));
    expect((await submit(anna, await apple.sign(paid))).body.error.code).toBe('receipt_refunded');
    expect(await proUntil(anna)).toBeNull();
    await notify({ ...paid, signedDate: now() });
    expect(await proUntil(anna)).toBe(iso(paid.expiresDate));
  });

  test('give the same result in any order and repeated', async () => {
    const orders = fc.shuffledSubarray([0, 1, 2, 3, 1, 2, 3], { minLength: 7 });
    const property = fc.asyncProperty(orders, async (order) => {
      const anna = await app.createUser();
      const first = transaction(anna);
      const second = renewed(first);
      const third = renewed(second);
      const history = [first, second, third, refunded(third)];
      for (const step of order) expect((await notify(history[step]!)).status).toBe(204);
      expect(await proUntil(anna)).toBe(iso(second.expiresDate));
    });
    await fc.assert(property, { seed: 4, numRuns: 6 });
  });

  test('are refused unless the store signed them', async () => {
    const anna = await app.createUser();
    expect((await notify(transaction(anna), await createSigner())).status).toBe(400);
    expect(await proUntil(anna)).toBeNull();
  });
});

describe('petri pro grant', () => {
  test('neither shortens a purchase nor is shortened by its refund', async () => {
    const anna = await app.createUser();
    const paid = transaction(anna);
    await submit(anna, await apple.sign(paid));
    const gift = iso(now() + dayMs);
    expect(await app.petri('pro', 'grant', anna.email, '--until', gift)).toContain('through a purchase');
    expect(await proUntil(anna)).toBe(iso(paid.expiresDate));
    await notify(refunded(paid));
    expect(await proUntil(anna)).toBe(gift);
  });

  test('names a missing account and an unclear time', async () => {
    const grant = (until: string) => app.petri('pro', 'grant', 'nobody@example.org', '--until', until);
    await expect(grant('2030-01-01')).rejects.toThrow('No account');
    await expect(grant('31.12.30')).rejects.toThrow('--until needs');
  });
});

test('a store that is half set up stops the start', async () => {
  await expect(startTestApp({ APP_STORE_BUNDLE_ID: bundleId })).rejects.toThrow('APP_STORE_ROOT_CERTIFICATE');
});
