import { getMe } from '@petri/contract/accounts';
import type { Page } from '@playwright/test';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { startIdentityProvider } from '../server/testing/identityProvider';
import { startMailServer } from '../server/testing/mailServer';
import { expect, test } from './fixtures';
import { startServer } from './server';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function choosePassword(page: Page, password: string) {
  await field(page, 'New password').fill(password);
  await button(page, 'Save password').click();
}

/** Provider and server must know each other's address before either starts. */
async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return String(port);
}

test('without a provider or mail server, no button shows and the operator prints a link', async ({
  newUser,
  openAs,
  page,
  petri,
}) => {
  await Promise.all([page.waitForResponse('**/auth/options'), page.goto('/sign-in')]);
  await button(page, 'Forgot password?').click();
  await expect(page.getByText('Ask its operator for a link')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue with' })).toHaveCount(0);

  // Opened where the account is still signed in.
  const anna = await newUser();
  const { pathname, hash } = new URL(await petri('password', 'reset', anna.email));
  const linked = await openAs(anna, pathname + hash);
  await choosePassword(linked, 'a new password');
  await expect(linked).toHaveURL(/\/feed$/);
  await expect(anna.api(getMe)).rejects.toMatchObject({ status: 401 });
  await linked.goto('/settings');
  await expect(button(linked, 'Sign out')).toBeVisible();
});

const configured = test.extend({
  services: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from its first parameter.
    async ({}, use) => {
      const PORT = await freePort();
      const PUBLIC_URL = `http://127.0.0.1:${PORT}`;
      const provider = await startIdentityProvider({ publicUrl: PUBLIC_URL });
      const mail = await startMailServer();
      const server = await startServer({ PORT, PUBLIC_URL, ...provider.settings, ...mail.settings });
      await use({ provider, mail, server });
      await Promise.all([server.stop(), provider.close(), mail.close()]);
    },
    { scope: 'worker' },
  ],
  baseURL: ({ services }, use) => use(services.server.url),
});

configured.describe('with a provider and a mail server', () => {
  configured(
    'a guest signs in at the provider, returns to where they were, and can delete the account',
    async ({ page, services: { provider, server } }) => {
      provider.people.set('frieda', {
        given_name: 'Frieda',
        email: 'frieda@example.org',
        email_verified: true,
      });
      await page.goto('/settings');
      await button(page, 'Sign in').click();
      await button(page, 'Continue with Verband').click();
      await button(page, 'Deny').click();
      await expect(page.getByText('The sign-in was cancelled or declined.')).toBeVisible();
      await button(page, 'Back to sign-in').click();

      await button(page, 'Continue with Verband').click();
      await page.getByLabel('Account', { exact: true }).fill('frieda');
      await button(page, 'Allow').click();
      await expect(page).toHaveURL(`${server.url}/settings`);
      await expect(button(page, 'Sign out')).toBeVisible();
      await expect(page.getByText('Change password')).toHaveCount(0);

      await page.goto('/settings/delete-account');
      await button(page, 'Delete account').click();
      await button(page, 'Delete').click();
      await expect(page).toHaveURL(/\/waters/);
    },
  );

  configured(
    'a mailed link sets a new password once, and signs the other device out',
    async ({ newUser, openAs, page, services: { mail } }) => {
      const anna = await newUser();
      const otherDevice = await openAs(anna, '/feed');
      await page.goto('/sign-in');
      await field(page, 'E-mail').fill(anna.email);
      await button(page, 'Forgot password?').click();
      await button(page, 'Send link').click();
      await expect(page.getByText(`If ${anna.email} has an account`)).toBeVisible();
      await expect.poll(mail.link).toBeDefined();

      await page.goto(mail.link());
      await choosePassword(page, 'short');
      await expect(page.getByText('Choose a password of 8–200 characters.')).toBeVisible();
      await choosePassword(page, 'a new password');
      await expect(page).toHaveURL(/\/feed$/);

      await expect(otherDevice).toHaveURL(/\/sign-in/);
      await otherDevice.goto(mail.link());
      await choosePassword(otherDevice, 'yet another one');
      await expect(otherDevice.getByText('This link has expired or was already used.')).toBeVisible();
    },
  );
});
