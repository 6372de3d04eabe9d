import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { button, chooseImperialUnits, fillInPike, save, shown } from './catchSteps';
import { expect, goOffline, test } from './fixtures';
import { findWater } from './users';

const statistics = '/logbook?segment=statistics';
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
  await fillInPike(page);
  await save(page);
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
  const water = await findWater(anna.api, 'Müritz');
  const year = new Date().getFullYear() - 1;
  for (const hour of [20, 20, 21, 22, '06']) {
    const caughtAt = `${year}-07-01T${hour}:30:00+02:00`;
    await publishCatch(anna, { species: 'zander', caughtAt, waterId: water.id, weightKg: 2.5 });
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
  expect(csv).toContain(`01.07.${year};${water.name};Zander;;2,5;;\r\n`);
});

test('a new best is pointed out to its owner, in the chosen units', async ({
  newUser,
  openAs,
  publishCatch,
}) => {
  const anna = await newUser();
  await publishCatch(anna, { lengthCm: 50.8, weightKg: 4.536 });
  await publishCatch(anna, { species: 'perch' });
  const page = await openAs(anna, '/catch/new');
  await chooseImperialUnits(page);
  await fillInPike(page);
  await page.getByLabel('Length').fill('30');
  await page.getByLabel('Weight').fill('5');
  await save(page);
  await expect(page.getByText(/^Personal best! It beats your 20\sin\.$/)).toBeVisible();

  const other = await openAs(await newUser('Bernd'), new URL(page.url()).pathname);
  await expect(other.getByText(/^76\.2/)).toBeVisible();
  await expect(other.getByText('Personal best')).toBeHidden();

  await page.goto('/logbook');
  await button(page, /^2 Species 30 in Longest 10 lb Heaviest$/i).click();
  await expect(button(page, /^Pike Longest.*30\sin$/)).toBeVisible();
  await expect(button(page, /^Pike Heaviest.*10\slb$/)).toBeVisible();
});

test('charts of catches without weight, bait or water say so, and stay readable offline', async ({
  newUser,
  openAs,
  publishCatch,
}) => {
  const anna = await newUser();
  for (const facts of [{ weightKg: 2 }, {}, {}]) await publishCatch(anna, facts);
  const page = await openAs(anna, statistics);
  await expect(heading(page, 'By month')).toBeVisible();
  await goOffline(page);
  await page.reload();
  await expect(page.getByText('1 of 3 catches have a weight.')).toBeVisible();
  await expect(page.getByText('Add the bait to your catches')).toBeVisible();
  await expect(page.getByText('Add the water to your catches')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Catches by hour/ }).locator('svg[role=img]')).toBeVisible();

  await button(page, 'Species').click();
  await button(page, 'Pike').click();
  await expect(shown(page, 'No connection')).toBeVisible();
});

test('a tap beside a column lists its catches, and arrows step to the next', async ({
  newUser,
  openAs,
  publishCatch,
}) => {
  const anna = await newUser();
  const at = (hour: string) => `${new Date().getFullYear() - 1}-07-01T${hour}:30:00+02:00`;
  await publishCatch(anna, { species: 'perch', caughtAt: at('03') });
  for (const species of ['pike', 'zander']) await publishCatch(anna, { species, caughtAt: at('21') });
  const page = await openAs(anna, statistics);
  await expect(button(page, '21:00–22:00: 2 catches')).toBeVisible();

  await page
    .getByTestId('chart-surface')
    .first()
    .click({ position: { x: 70, y: 60 } });
  await expect(heading(page, '3:00–4:00')).toBeVisible();
  await expect(page.getByRole('link', { name: /2\d{3}/ })).toHaveText([/Perch/]);
  await button(page, 'Back').click();
  await button(page, 'Catches by hour: later').click();
  await button(page, '21:00–22:00: 2 catches').click();
  await expect(page.getByRole('link', { name: /Pike|Zander/ })).toHaveCount(2);
});
