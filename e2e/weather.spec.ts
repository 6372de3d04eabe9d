import { hourMs } from '@petri/contract/berlinTime';
import { triggerSandboxEvent } from '@petri/contract/billing';
import { saveWater } from '@petri/contract/waters';
import { startOfHour } from '@petri/contract/weather';
import type { Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { weatherCsv } from '../server/testing/weatherCsv';
import { expect, goOffline, test as base } from './fixtures';
import { inDays } from './time';
import { findWater } from './users';

const waterName = 'Chiemsee';
const paidRequest = /\/api\/v1\/waters\/.*\/(weather|forecast|levels)/;

const test = base.extend<{ waterId: string }>({
  /** A starter water with 72 hours of weather, so that 48 remain when the hour turns during a test. */
  async waterId({ guestApi, petri }, use, testInfo) {
    const { id, lat, lng } = await findWater(guestApi, waterName);
    const from = new Date(startOfHour(Date.now()) - hourMs).toISOString();
    const file = testInfo.outputPath('weather.csv');
    await writeFile(file, weatherCsv({ lat, lng, from, hours: 72 }));
    await petri('import', 'weather', file);
    await use(id);
  },
});

const prompt = (page: Page) => page.getByRole('heading', { name: 'Fishing weather with Pro' });
const card = (page: Page) => page.getByRole('link', { name: new RegExp(waterName) });
const hourRows = (page: Page) =>
  page
    .getByRole('table', { name: 'Hourly forecast' })
    .getByRole('row')
    .filter({ has: page.getByRole('rowheader') });

test('Acceptance 8: without Pro the Weather tab shows the prompt and requests no forecast', async ({
  newUser,
  openAs,
  waterId,
}) => {
  const anna = await newUser();
  await anna.api(saveWater, { params: { id: waterId } });
  const page = await openAs(anna, '/feed');
  const requests: string[] = [];
  page.context().on('request', (request) => requests.push(request.url()));

  await page.getByRole('link', { name: 'Weather' }).click();
  await expect(prompt(page)).toBeVisible();
  const waterLoaded = page.waitForResponse(`**/api/v1/waters/${waterId}`);
  await page.goto(`/weather/${waterId}`);
  await waterLoaded;
  await expect(prompt(page)).toBeVisible();
  expect(requests.filter((url) => url.includes('/api/'))).not.toEqual([]);
  expect(requests.filter((url) => paidRequest.test(url))).toEqual([]);
});

test('Acceptance 9: a Pro angler sees 48 hours of five values and the sun times of a saved water', async ({
  newUser,
  openAs,
  petri,
  waterId,
}) => {
  const anna = await newUser();
  await petri('pro', 'grant', anna.email, '--until', inDays(30));
  const page = await openAs(anna, '/weather');
  await page.getByRole('button', { name: 'Find a water' }).click();
  await page.getByLabel('Name of the water').fill('chiemsee');
  await page.getByRole('button', { name: `Save ${waterName} to My waters` }).click();
  await expect(page.getByRole('button', { name: `Remove ${waterName}` })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await card(page).click();

  await expect(page).toHaveURL(`/weather/${waterId}`);
  await expect(hourRows(page)).toHaveCount(48);
  await expect(hourRows(page).last().getByRole('cell')).toHaveText(['14', '0.4', '18', '75', '1012']);
  const sun = page.getByRole('table', { name: 'Sun and twilight' });
  await expect(sun.getByRole('columnheader')).toHaveText(['Dawn', 'Sunrise', 'Sunset', 'Dusk']);
  await expect(sun.getByRole('row').nth(1).getByRole('cell')).toHaveText(Array(4).fill(/^\d\d:\d\d$/));

  await page.getByTestId('chart-surface').click();
  const middleHour = await hourRows(page).nth(24).getByRole('rowheader').innerText();
  const hourBefore = await hourRows(page).nth(23).getByRole('rowheader').innerText();
  await expect(
    page.getByRole('status').filter({ hasText: new RegExp(`${middleHour}|${hourBefore}`) }),
  ).toBeVisible();
});

test('offline, the saved forecast shows with its time, and is hidden after 48 hours', async ({
  newUser,
  openAs,
  petri,
  waterId,
}) => {
  const anna = await newUser();
  await petri('pro', 'grant', anna.email, '--until', inDays(30));
  const page = await openAs(anna, `/weather/${waterId}`);
  await expect(hourRows(page)).toHaveCount(48);
  await goOffline(page);
  await page.reload();
  await expect(page.getByText(/Saved forecast, as of/)).toBeVisible();
  await expect(hourRows(page).first()).toBeVisible();

  await page.clock.setFixedTime(Date.now() + 49 * hourMs);
  await page.reload();
  await expect(page.getByText('The saved forecast is out of date')).toBeVisible();
  await expect(hourRows(page)).toHaveCount(0);
});

test('buy, weather, expiry, prompt, restore', async ({ newUser, openAs, waterId }) => {
  const anna = await newUser();
  await anna.api(saveWater, { params: { id: waterId } });
  const page = await openAs(anna, '/weather');
  const openPro = () => page.getByRole('button', { name: 'See Petri Pro' }).click();
  const back = () => page.getByRole('button', { name: 'Back', exact: true }).last().click();

  await openPro();
  await page.getByRole('button', { name: 'Buy Pro' }).click();
  await page.getByRole('button', { name: 'Approve payment' }).click();
  await expect(page.getByText('Pro is active until')).toBeVisible();
  await back();
  await card(page).click();
  await expect(hourRows(page)).toHaveCount(48);

  await anna.api(triggerSandboxEvent, { body: { event: 'expire' } });
  await page.getByRole('button', { name: 'Refresh' }).last().click();
  await expect(prompt(page)).toBeVisible();
  await expect(hourRows(page)).toHaveCount(0);

  await anna.api(triggerSandboxEvent, { body: { event: 'renew' } });
  await openPro();
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByText('Your purchase is restored.')).toBeVisible();
  await back();
  await expect(hourRows(page)).toHaveCount(48);
});
