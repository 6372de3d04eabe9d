import { searchWaters } from '@petri/contract/waters';
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { expect, goOffline, test } from './fixtures';
import { drawPhoto } from './users';

const statistics = '/logbook?segment=statistics';
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test('Acceptance 4: the third catch opens the charts in place of "2 of 3", also from the queue', async ({
  newUser,
  openAs,
  publishCatch,
}) => {
  const anna = await newUser();
  await publishCatch(anna);
  await publishCatch(anna, { species: 'perch' });
  const page = await openAs(anna, statistics);
  await expect(heading(page, '2 of 3 catches')).toBeVisible();

  await goOffline(page);
  await button(page, 'Log a catch').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await drawPhoto() });
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await button(page, 'Pike').click();
  await button(page, 'Save catch').click();
  await expect(page).toHaveURL(/\/catch\/[\da-f-]{36}$/);
  await button(page, 'Back').click();
  await expect(page.getByText('1 catch still waits to upload')).toBeVisible();
  await expect(heading(page, '2 of 3 catches')).toBeVisible();

  await page.context().setOffline(false);
  await expect(button(page, 'Pike, 2 catches, 67%')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Catches by hour/ }).locator('svg[role=img]')).toBeVisible();
  await expect(heading(page, 'Statistics unlocked')).toBeVisible();
  await expect(heading(page, '2 of 3 catches')).toBeHidden();

  await page.reload();
  await expect(heading(page, 'By species')).toBeVisible();
  await expect(heading(page, 'Statistics unlocked')).toBeHidden();
});

test('Acceptance 5: deleting one of three catches shows "2 of 3" again', async ({
  newUser,
  openAs,
  publishCatch,
}) => {
  const anna = await newUser();
  for (const species of ['pike', 'pike', 'perch']) await publishCatch(anna, { species });
  const page = await openAs(anna, statistics);
  await button(page, 'Perch, 1 catch, 33%').click();
  await page.getByRole('link', { name: /Perch/ }).click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Delete this catch?')).toBeVisible();
  await button(page, 'Delete').last().click();
  await expect(page.getByText('No catches match')).toBeVisible();
  await button(page, 'Back').click();

  await expect(heading(page, '2 of 3 catches')).toBeVisible();
  await expect(heading(page, 'By species')).toBeHidden();
  await expect(button(page, /^Yearly catch list/)).toBeVisible();
});

test('shows a finding, filters by species and exports the year', async ({
  newUser,
  openAs,
  publishCatch,
}) => {
  const anna = await newUser();
  const [water] = (await anna.api(searchWaters, { query: { q: 'Müritz' } })).items;
  const year = new Date().getFullYear() - 1;
  for (const hour of [20, 20, 21, 22, '06']) {
    const caughtAt = `${year}-07-01T${hour}:30:00+02:00`;
    await publishCatch(anna, { species: 'zander', caughtAt, waterId: water!.id, weightKg: 2.5 });
  }
  await publishCatch(anna, { caughtAt: `${year}-03-01T12:00:00Z` });
  const page = await openAs(anna, statistics);
  await expect(page.getByText('Zander: 4 of your 5 bit between 20:00 and 23:00.')).toBeVisible();

  await button(page, 'Species').click();
  await button(page, 'Pike').click();
  await expect(button(page, 'Pike, 1 catch, 100%')).toBeVisible();

  await button(page, /^Yearly catch list/).click();
  await expect(page.getByText(/^12\.5\skg · 5 of 6 weighed$/)).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, `Export ${year} as CSV`).click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\ufeffDate;Water;/);
  expect(csv).toContain(`01.07.${year};${water!.name};Zander;;2,5;;\r\n`);
});
