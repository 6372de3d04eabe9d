import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { button, catchesOf, chooseFiles, chooseImperialUnits, jpeg, save, shown } from './catchSteps';
import { expect, goOffline, test } from './fixtures';
import { drawPhoto, uploadPhoto } from './users';

test('no field moves when photos and their time arrive', async ({ newUser, openAs }) => {
  const page = await openAs(await newUser(), '/catch/new');
  const places = () => Promise.all([button(page, 'Pike').boundingBox(), button(page, /^Bait/).boundingBox()]);
  const before = await places();
  const dated = await sharp(await drawPhoto())
    .withExif({ IFD2: { DateTimeOriginal: `${new Date().getFullYear() - 1}:06:14 06:35:00` } })
    .toBuffer();
  await chooseFiles(page, ...Array(5).fill(jpeg(dated)));
  await expect(button(page, 'Photo 5 of 5')).toBeVisible();
  await expect(button(page, 'Use 14 Jun, 06:35')).toBeVisible();
  expect(await places()).toEqual(before);
});

test('an edit in pounds leaves an untouched weight exact', async ({ newUser, openAs, publishCatch }) => {
  const anna = await newUser();
  const { id } = await publishCatch(anna, { weightKg: 3.47 });
  const page = await openAs(anna, `/catch/${id}`);
  await chooseImperialUnits(page);
  await button(page, 'Edit').click();
  await expect(page.getByLabel('Weight')).toHaveValue('7.65');
  await page.getByLabel('Length').fill('30');
  await save(page);
  await expect.poll(() => catchesOf(anna)).toMatchObject([{ weightKg: 3.47, lengthCm: 76.2 }]);
});

test('discarding an edit that removed a photo says what may be lost', async ({
  newUser,
  openAs,
  publishCatch,
}) => {
  const anna = await newUser();
  const photoKeys = [await uploadPhoto(anna), await uploadPhoto(anna)];
  const { id } = await publishCatch(anna, { photoKeys });
  const page = await openAs(anna, `/catch/${id}`);
  await button(page, 'Edit').click();
  await goOffline(page);
  await button(page, 'Remove photo').click();
  await save(page);
  await button(page, 'Discard').click();
  await expect(page.getByText(/the photo that you removed cannot be brought back/)).toBeVisible();
  await button(page, 'Discard').last().click();

  // This edit never left the device, so nothing is lost.
  await expect(shown(page, '1 / 2')).toBeVisible();
  await page.context().setOffline(false);
  expect(await catchesOf(anna)).toMatchObject([{ photoKeys }]);
});

test('the logbook keeps its place and loads no more pages while a catch covers it', async ({
  newUser,
  openAs,
  publishCatch,
}) => {
  const anna = await newUser();
  const first = await publishCatch(anna);
  const page = await openAs(anna, '/weather', { serviceWorkers: 'block' });
  let pages = 0;
  await page.route('**/anglers/*/catches*', (route) => {
    const items = Array.from({ length: 30 }, (_, at) => ({
      ...first,
      id: randomUUID(),
      lengthCm: pages * 30 + at + 1,
    }));
    return route.fulfill({ json: { items, nextCursor: String(++pages) } });
  });
  await page.route(/\/api\/v1\/catches\/[\w-]+$/, (route) => route.fulfill({ json: first }));
  await page.getByRole('link', { name: 'Logbook' }).click();
  const row = page.getByRole('link', { name: / 7\scm/ });
  await row.scrollIntoViewIfNeeded();
  const place = await row.boundingBox();
  await row.click();
  await expect(shown(page, 'Visible to')).toBeVisible();
  await button(page, 'Back').click();
  await expect.poll(() => row.boundingBox()).toEqual(place);
  expect(pages).toBe(1);
});
