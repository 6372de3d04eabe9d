import type { Page } from '@playwright/test';
import { expect, goOffline, test } from './fixtures';

const photo = (page: Page) => page.locator('img[src^="blob:"]').first();

const storedPhotos = (page: Page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('petri-seen-photos-1');
        opening.onsuccess = () => {
          const counting = opening.result.transaction('photos').objectStore('photos').count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );

test('a private catch and its photo are readable offline, and leave the device with the account', async ({
  newUser,
  openAs,
  publishCatch,
}) => {
  const anna = await newUser();
  const pike = await publishCatch(anna, { visibility: 'private', notes: 'Under the willow' });
  const page = await openAs(anna, `/catch/${pike.id}`);
  await expect(photo(page)).toBeVisible();
  await expect.poll(() => storedPhotos(page)).toBeGreaterThan(0);

  await goOffline(page);
  await page.reload();
  await expect(page.getByText('Under the willow')).toBeVisible();
  await expect(photo(page)).toHaveJSProperty('naturalWidth', 800);

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL(/\/waters/);
  await expect.poll(() => storedPhotos(page)).toBe(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('willow');
  await page.goto(`/catch/${pike.id}`);
  await expect(page.getByText('No connection')).toBeVisible();
});
