import { getCatch } from '@petri/contract/catches';
import sharp from 'sharp';
import { button, catchesOf, chooseFiles, fillInPike, jpeg, save, shown } from './catchSteps';
import { expect, goOffline, test } from './fixtures';
import { drawPhoto, findWater } from './users';

test('Acceptance 2: a catch saved offline survives a reload and is published on reconnect', async ({
  newUser,
  openAs,
}) => {
  const anna = await newUser();
  const page = await openAs(anna, '/logbook');
  await expect(page.getByText('No catches yet')).toBeVisible();
  await goOffline(page);
  await button(page, 'Add catch').click();
  await fillInPike(page);
  await save(page);
  await expect(shown(page, /^Saved on this device/)).toBeVisible();

  await page.goto('/logbook');
  await page.reload();
  const row = page.getByRole('link', { name: /Pike/ });
  await expect(row).toContainText('Waiting');
  await expect(row.locator('img')).toHaveJSProperty('naturalWidth', 800);
  expect(await catchesOf(anna)).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'Not uploaded yet' })).toBeHidden();
  await expect(row).toBeVisible();
  expect(await catchesOf(anna)).toMatchObject([
    { species: 'pike', status: 'published', photoKeys: { length: 1 } },
  ]);
  await page.goto(`/angler/${anna.id}`);
  await expect(row).toBeVisible();
});

test('Acceptance 3: a length of 450 cm blocks the save and states the range', async ({ newUser, openAs }) => {
  const anna = await newUser();
  const page = await openAs(anna, '/catch/new');
  await fillInPike(page);
  await page.getByLabel('Length').fill('450');
  await button(page, 'Save catch').click();
  await expect(page.getByText('Length must be 1–300 cm.')).toBeVisible();
  await expect(page).toHaveURL('/catch/new');
  expect(await catchesOf(anna)).toEqual([]);

  await page.getByLabel('Length').fill('45');
  await page.getByLabel('Weight').fill('3,5');
  await save(page);
  await expect.poll(() => catchesOf(anna)).toMatchObject([{ lengthCm: 45, weightKg: 3.5 }]);
});

test('Acceptance 7: another angler sees the water of a private spot, and no coordinates', async ({
  newUser,
  openAs,
  publishCatch,
}) => {
  const [anna, bernd] = [await newUser('Anna'), await newUser('Bernd')];
  const water = await findWater(bernd.api, 'Müritz');
  const pike = await publishCatch(bernd, {
    waterId: water.id,
    lat: 53.41237,
    lng: 12.68914,
    spotPublic: false,
  });

  const owner = await openAs(bernd, `/catch/${pike.id}`);
  await expect(owner.getByText('53.41237, 12.68914')).toBeVisible();
  const page = await openAs(anna, `/catch/${pike.id}`);
  await expect(page.getByText(water.name)).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/53[.,]41|12[.,]68/);
  expect(await anna.api(getCatch, { params: { id: pike.id } })).toMatchObject({ lat: null, lng: null });
});

test('a portrait photo offers its time and position, and leaves upright, small and bare', async ({
  newUser,
  openAs,
}) => {
  const anna = await newUser();
  const year = new Date().getFullYear() - 1;
  const lying = await sharp(await drawPhoto(3000, 2000))
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD2: { DateTimeOriginal: `${year}:06:14 06:35:00` },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '52/1 30/1 0/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '13/1 15/1 0/1',
      },
    })
    .toBuffer();
  const page = await openAs(anna, '/catch/new');
  await chooseFiles(page, jpeg(lying));
  await button(page, 'Use 14 Jun, 06:35').click();
  await button(page, /^Use the photo's position/).click();
  await button(page, 'Pike').click();

  const kept = await button(page, 'Photo 1 of 1')
    .locator('img')
    .evaluate(async (image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight]);
  expect(kept).toEqual([1365, 2048]);
  await save(page);
  await expect
    .poll(() => catchesOf(anna))
    .toMatchObject([{ caughtAt: `${year}-06-14T04:35:00.000Z`, lat: 52.5, lng: 13.25 }]);
  const stored = await page.request.get(`/api/v1/media/${(await catchesOf(anna))[0]!.photoKeys[0]}`);
  const { width, height, exif } = await sharp(await stored.body()).metadata();
  expect({ width, height, exif }).toEqual({ width: 1365, height: 2048, exif: undefined });
});

test('a HEIC, a damaged file and a sixth photo are each named, and the rest is taken', async ({
  newUser,
  openAs,
}) => {
  const page = await openAs(await newUser(), '/catch/new');
  const heic = {
    name: 'IMG_1.HEIC',
    mimeType: '',
    buffer: Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
  };
  const good = jpeg(await drawPhoto());
  await chooseFiles(page, heic, jpeg(Buffer.from('not a photo')), ...Array(6).fill(good));
  await expect(page.getByText(/in HEIC format/)).toBeVisible();
  await expect(page.getByText(/damaged or not a photo/)).toBeVisible();
  await expect(page.getByText(/holds 5 photos/)).toBeVisible();
  await expect(button(page, /^Photo \d of 5$/)).toHaveCount(5);
});

test('an unsaved form comes back after a reload and is not sent', async ({ newUser, openAs }) => {
  const anna = await newUser();
  const page = await openAs(anna, '/catch/new');
  await fillInPike(page);
  await page.getByLabel('Notes').fill('Under the willow');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Under the willow'));
  await page.reload();
  await expect(page.getByLabel('Notes')).toHaveValue('Under the willow');
  await expect(button(page, 'Photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 800);
  expect(await catchesOf(anna)).toEqual([]);
});

test('the nearest water can be chosen offline, and a second catch takes three taps', async ({
  newUser,
  openAs,
}) => {
  const anna = await newUser();
  const water = await findWater(anna.api, 'Müritz');
  const geolocation = { latitude: water.lat, longitude: water.lng };
  const page = await openAs(anna, '/catch/new', { geolocation, permissions: ['geolocation'] });
  await expect(button(page, water.name)).toBeVisible();
  await goOffline(page);
  await fillInPike(page);
  await button(page, /^Water/).click();
  await button(page, 'Nearest water').click();
  await button(page, new RegExp(`^${water.name}.*0 km`))
    .first()
    .click();
  await save(page);

  await page.goto('/catch/new');
  await fillInPike(page);
  await button(page, water.name).click();
  await save(page);
  await page.context().setOffline(false);
  await expect.poll(() => catchesOf(anna)).toMatchObject([{ waterId: water.id }, { waterId: water.id }]);
});

test('an edit reorders the photos, and Delete asks first', async ({ newUser, openAs }) => {
  const anna = await newUser();
  const page = await openAs(anna, '/catch/new');
  await chooseFiles(page, jpeg(await drawPhoto()), jpeg(await drawPhoto(400, 600)));
  await expect(button(page, 'Photo 2 of 2')).toBeVisible();
  await button(page, 'Pike').click();
  await save(page);
  await expect(button(page, 'Delete')).toBeVisible();
  const [first, second] = (await catchesOf(anna))[0]!.photoKeys;

  await button(page, 'Edit').click();
  await button(page, 'Move photo back').click();
  await save(page);
  await expect.poll(() => catchesOf(anna)).toMatchObject([{ photoKeys: [second, first] }]);

  await button(page, 'Delete').click();
  await expect(page.getByText('Delete this catch?')).toBeVisible();
  expect(await catchesOf(anna)).toHaveLength(1);
  await button(page, 'Delete').last().click();
  await expect.poll(() => catchesOf(anna)).toEqual([]);
  await expect(page.getByText('No catches yet')).toBeVisible();
});

test('two tabs show the same draft and upload it once', async ({ newUser, openAs }) => {
  const anna = await newUser();
  const page = await openAs(anna, '/catch/new');
  const other = await page.context().newPage();
  await other.goto('/logbook');
  await expect(other.getByText('No catches yet')).toBeVisible();
  const uploads: string[] = [];
  page
    .context()
    .on('request', (request) => void (request.url().endsWith('/media') && uploads.push(request.url())));
  await goOffline(page);
  await fillInPike(page);
  await save(page);
  const row = other.getByRole('link', { name: /Pike/ });
  await expect(row).toContainText('Waiting');

  await page.context().setOffline(false);
  await expect(other.getByRole('heading', { name: 'Not uploaded yet' })).toBeHidden();
  await expect(row).toBeVisible();
  await expect(button(page, 'Delete')).toBeVisible();
  expect(await catchesOf(anna)).toHaveLength(1);
  expect(uploads).toHaveLength(1);
});

test('a refused catch shows its reason, and Discard removes it', async ({ newUser, openAs }) => {
  const anna = await newUser();
  const page = await openAs(anna, '/catch/new', { serviceWorkers: 'block' });
  const refusal = { error: { code: 'invalid', message: 'Not today.' } };
  await page.route('**/api/v1/media', (route) => route.fulfill({ status: 400, json: refusal }));
  await fillInPike(page);
  await save(page);
  await expect(page.getByText('Not published: Not today.')).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  await button(page, 'Discard').click();
  await expect(page.getByText('Discard this catch?')).toBeVisible();
  await button(page, 'Discard').last().click();
  await expect(page.getByText('No catches yet')).toBeVisible();
  expect(await catchesOf(anna)).toEqual([]);
});
