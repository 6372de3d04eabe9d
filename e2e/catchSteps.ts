import { listAnglerCatches } from '@petri/contract/catches';
import type { Page } from '@playwright/test';
import { expect } from './fixtures';
import { drawPhoto, type User } from './users';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
export const catchesOf = async (user: User) =>
  (await user.api(listAnglerCatches, { params: { id: user.id } })).items;
export const jpeg = (buffer: Buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

export async function chooseFiles(page: Page, ...files: ReturnType<typeof jpeg>[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (await chooser).setFiles(files);
}

export async function fillInPike(page: Page) {
  await chooseFiles(page, jpeg(await drawPhoto()));
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await button(page, 'Pike').click();
}

export async function save(page: Page) {
  await button(page, 'Save catch').click();
  await expect(page).toHaveURL(/\/catch\/[\da-f-]{36}$/);
}

export async function chooseImperialUnits(page: Page) {
  const preferences = JSON.stringify({ state: { units: 'imperial' }, version: 1 });
  await page.evaluate((stored) => localStorage.setItem('preferences', stored), preferences);
  await page.reload();
}
