import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';

const tap = (page: Page, name: string) => page.getByRole('button', { name }).click();

async function buy(page: Page, answer: string) {
  await tap(page, 'Buy Pro');
  await tap(page, answer);
}

test('a declined, pending or cancelled purchase leaves the status unchanged', async ({ newUser, openAs }) => {
  const page = await openAs(await newUser(), '/pro');
  for (const [answer, message] of [
    ['Decline payment', 'The sandbox store declined the payment.'],
    ['Leave pending', 'The payment is pending.'],
    ['Close', 'The purchase was cancelled.'],
  ] as const) {
    await buy(page, answer);
    await expect(page.getByText(message)).toBeVisible();
    await expect(page.getByText('Pro is not active')).toBeVisible();
  }
});

test('buy, expiry, restore and refund', async ({ newUser, openAs }) => {
  const page = await openAs(await newUser(), '/pro');
  await expect(page.getByRole('radio', { name: 'Yearly' })).toBeChecked();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await buy(page, 'Approve payment');
  await expect(page.getByText('Pro is active until')).toBeVisible();

  await tap(page, 'Let it expire');
  await expect(page.getByText('Pro ended on')).toBeVisible();
  await tap(page, 'Restore purchases');
  await expect(page.getByText('The store knows no running subscription.')).toBeVisible();

  await Promise.all([page.waitForResponse('**/sandbox/events'), tap(page, 'Renew subscription')]);
  await tap(page, 'Restore purchases');
  await expect(page.getByText('Your purchase is restored.')).toBeVisible();
  await expect(page.getByText('Pro is active until')).toBeVisible();

  await tap(page, 'Refund');
  await expect(page.getByText('Pro ended on')).toBeVisible();
});

test('without a store, purchases are said to be unavailable', async ({ page }) => {
  await page.context().route('**/billing/stores', (route) => route.fulfill({ json: { providers: [] } }));
  await page.goto('/pro');
  await expect(page.getByText('Purchases are unavailable')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Buy Pro' })).toBeHidden();
});
