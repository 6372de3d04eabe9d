import type { Locator } from '@playwright/test';
import { expect, test } from './fixtures';

const coveredNames = (map: Locator) =>
  map.evaluate((element) => {
    const pins = [...element.querySelectorAll('[role=button] > div')].map((pin) =>
      pin.getBoundingClientRect(),
    );
    const isCovered = ({ left, right, top, bottom }: DOMRect) =>
      pins.some((pin) => pin.left < right && pin.right > left && pin.top < bottom && pin.bottom > top);
    return [...element.querySelectorAll('.map-label')]
      .filter((label) => isCovered(label.getBoundingClientRect()))
      .map((label) => label.textContent);
  });

test('a guest goes from the map to a card to the water', async ({ openAs }) => {
  const page = await openAs(null, '/waters', {
    permissions: ['geolocation'],
    geolocation: { latitude: 53.42, longitude: 12.7 },
  });
  const map = page.getByRole('region', { name: 'Map of waters' });
  const pin = map.getByRole('button', { name: 'Müritz', exact: true });
  await expect(pin).toBeVisible();

  await page.getByRole('button', { name: 'Canal', exact: true }).click();
  await expect(pin).toBeHidden();
  await page.getByRole('button', { name: 'Lake', exact: true }).click();
  await pin.click();

  const card = page.getByRole('region', { name: 'Müritz' });
  await expect(card).toContainText('Lake · Mecklenburg-Vorpommern');
  await card.getByRole('button', { name: 'View water' }).click();
  await expect(page).toHaveURL(/\/water\/[\da-f-]{36}/);
  await expect(page.getByRole('tab', { name: 'Reviews' })).toBeVisible();
});

test('without a location the map shows Germany, and a cluster zooms in', async ({ openAs }) => {
  const page = await openAs(null, '/waters', { language: 'de' });
  const map = page.getByRole('region', { name: 'Gewässerkarte' });
  const clusters = map.getByRole('button', { name: /^\d+ Gewässer$/ });
  await expect(clusters.first()).toBeVisible();
  const northAndSouth = /^(?=.*(Hamburg|Kiel|Rostock|Bremen))(?=.*(München|Freiburg|Stuttgart))/;
  await expect(map).toContainText(northAndSouth);
  await expect.poll(() => coveredNames(map)).toEqual([]);
  await clusters.first().click();
  await expect(map).not.toContainText(northAndSouth);
  await expect.poll(() => coveredNames(map)).toEqual([]);
});
