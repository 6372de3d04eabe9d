import { expect, goOffline, test } from './fixtures';
import { drawPhoto, findWater } from './users';

test('Acceptance 10: a water without a gauge says that it has no level data', async ({
  guestApi,
  newUser,
  openAs,
}) => {
  const water = await findWater(guestApi, 'Walchensee');
  expect(water.gaugeId).toBeNull();
  const page = await openAs(await newUser(), `/water/${water.id}`);
  await page.getByRole('tab', { name: 'Levels' }).click();
  await expect(page.getByText('No level data for this water')).toBeVisible();
});

test('a guest finds a water despite a typo, and finds it again offline', async ({ openAs }) => {
  const page = await openAs(null, '/waters?segment=search');
  const field = page.getByLabel('Water or town');
  const result = page.getByRole('button', { name: /^Müritz Lake/ });
  await field.fill('Mürits');
  await result.click();
  await expect(page.getByText('Species caught')).toBeVisible();

  await goOffline(page);
  await page.goto('/waters?segment=search');
  await expect(page.getByText('Last viewed', { exact: true })).toBeVisible();
  await field.fill('Chiemsee');
  await expect(page.getByText('No water found')).toBeVisible();
  await field.fill('Muerits');
  await result.click();
  await expect(page.getByRole('heading', { name: 'Müritz' })).toBeVisible();
});

test('an angler reviews a water, edits the review and saves the water', async ({
  guestApi,
  newUser,
  openAs,
}) => {
  const water = await findWater(guestApi, 'Ammersee');
  const page = await openAs(await newUser(), `/water/${water.id}?tab=reviews`);
  const save = page.getByRole('button', { name: 'Save', exact: true });
  await page.getByRole('button', { name: 'Write a review' }).click();
  await page.getByLabel('Your experience').fill('Clear water');
  await save.click();
  await expect(page.getByText('Choose 1–5 stars.')).toBeVisible();
  await page.getByRole('radio', { name: '2 of 5 stars' }).click();
  await save.click();
  await expect(save).toBeHidden();

  await page.getByRole('button', { name: 'Edit your review' }).click();
  await expect(page.getByLabel('Your experience')).toHaveValue('Clear water');
  await page.getByRole('radio', { name: '4 of 5 stars' }).click();
  await save.click();
  await expect(page.getByRole('img', { name: '4 of 5 stars' })).toBeVisible();
  await expect(page.getByText('4.0', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Save Ammersee to My waters' }).click();
  await expect(page.getByRole('button', { name: /^Remove Ammersee/ })).toBeVisible();
  await page.goto('/waters?segment=saved');
  await expect(page.getByRole('button', { name: /^Ammersee Lake/ })).toBeVisible();
});

test("an added picture and a public catch's species show in the water's row", async ({
  newUser,
  openAs,
  publishCatch,
}) => {
  const anna = await newUser();
  const water = await findWater(anna.api, 'Kochelsee');
  await publishCatch(anna, { waterId: water.id, species: 'tench' });
  const page = await openAs(anna, `/water/${water.id}`);
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a picture' }).click();
  await (await chooser).setFiles({ name: 'shore.jpg', mimeType: 'image/jpeg', buffer: await drawPhoto() });
  await expect(page.getByRole('button', { name: 'Enlarge picture' })).toBeVisible();

  const guest = await openAs(null, '/waters?segment=search');
  await guest.getByLabel('Water or town').fill('Kochelsee');
  await expect(guest.getByRole('button', { name: /^Kochelsee Lake.*Tench/ }).locator('img')).toBeVisible();

  await guest.goto(`/water/${water.id}?tab=weather`);
  await expect(guest.getByRole('tab', { name: 'Weather' })).toBeInViewport({ ratio: 0.9 });
});
