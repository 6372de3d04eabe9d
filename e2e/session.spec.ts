import { logout } from '@petri/contract/accounts';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expect, goOffline, test } from './fixtures';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const storedToken = (page: Page) => page.evaluate(() => localStorage.getItem('petri.token'));

async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByLabel('Password', { exact: true }).press('Enter');
}

test('a guest starts on Waters, and an angler on Feed', async ({ newUser, openAs }) => {
  await expect(await openAs(null, '/')).toHaveURL(/\/waters/);
  await expect(await openAs(await newUser(), '/')).toHaveURL(/\/feed/);
});

test('registration states its rules beside the fields and leads to Feed', async ({ newUser, page }) => {
  await page.goto('/sign-in');
  await button(page, 'Create account').click();
  await page.getByLabel('Name', { exact: true }).fill('Anna');
  await page.getByLabel('E-mail', { exact: true }).fill((await newUser()).email);
  await page.getByLabel('Password', { exact: true }).fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByText('Choose a password of 8–200 characters.')).toBeVisible();

  await page.getByLabel('Password', { exact: true }).fill('long enough');
  await button(page, 'Create account').click();
  await expect(page.getByText('An account with this e-mail address already exists.')).toBeVisible();

  await page.getByLabel('E-mail', { exact: true }).fill(`${randomUUID()}@example.org`);
  await button(page, 'Create account').click();
  await expect(page).toHaveURL(/\/feed$/);
});

test('Sign-in names a wrong password and a lost connection, then leads to Feed', async ({
  newUser,
  page,
}) => {
  const anna = await newUser();
  await page.goto('/sign-in');
  await signIn(page, { email: 'anna', password: 'x' });
  await expect(page.getByText('Enter an e-mail address such as name@example.org.')).toBeVisible();
  await signIn(page, { ...anna, password: 'not this one' });
  await expect(page.getByText('The e-mail address or password is wrong.')).toBeVisible();

  await page.context().setOffline(true);
  await signIn(page, anna);
  await expect(page.getByText('No connection')).toBeVisible();

  await page.context().setOffline(false);
  await signIn(page, anna);
  await expect(page).toHaveURL(/\/feed$/);
});

test('a guest returns to where they were after signing in', async ({ newUser, openAs }) => {
  const page = await openAs(null, '/settings');
  await button(page, 'Sign in').click();
  await signIn(page, await newUser());
  await expect(page).toHaveURL(/\/settings$/);
  await expect(button(page, 'Sign out')).toBeVisible();
});

test('a link to Sign-in cannot lead out of the app', async ({ newUser, page }) => {
  await page.goto('/sign-in?next=//localhost/elsewhere');
  await signIn(page, await newUser());
  await expect(page).toHaveURL(/127\.0\.0\.1:\d+\/feed$/);
});

test('a 401 clears the token and opens Sign-in', async ({ newUser, openAs }) => {
  const anna = await newUser();
  await anna.api(logout);
  const page = await openAs(anna, '/settings');
  await expect(page).toHaveURL(/\/sign-in/);
  expect(await storedToken(page)).toBeNull();
  await signIn(page, anna);
  await expect(page).toHaveURL(/\/settings$/);
});

test('signing out ends the session on the server too', async ({ newUser, openAs }) => {
  const anna = await newUser();
  const page = await openAs(anna, '/settings');
  const ended = page.waitForResponse('**/auth/logout');
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL(/\/waters/);
  expect((await ended).ok()).toBe(true);
  expect(await storedToken(page)).toBeNull();
  await expect(anna.api(logout)).rejects.toMatchObject({ status: 401 });
});

test('the app starts offline with its session and settings', async ({ newUser, openAs }) => {
  const page = await openAs(await newUser(), '/settings');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await goOffline(page);
  await page.reload();
  await expect(button(page, 'Abmelden')).toBeVisible();
  await expect(page.getByText('Offline. Du siehst den letzten Stand.')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});
