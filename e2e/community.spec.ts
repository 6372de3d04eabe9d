import { editProfile, followAngler, listTowns } from '@petri/contract/anglers';
import { getCatch } from '@petri/contract/catches';
import { likeCatch } from '@petri/contract/social';
import { randomUUID } from 'node:crypto';
import { expect, goOffline, test } from './fixtures';

test('Acceptance 1: an empty feed leads to Angler search, and following fills it', async ({
  newUser,
  openAs,
  publishCatch,
}) => {
  const name = `Ben ${randomUUID().slice(0, 8)}`;
  await publishCatch(await newUser(name));
  const page = await openAs(await newUser(), '/feed');
  await expect(page.getByText('Follow anglers to see their catches')).toBeVisible();

  await page.getByRole('button', { name: 'Angler search' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('link', { name }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Unfollow' })).toBeVisible();
  await page.goBack();
  await page.goBack();
  await expect(page.getByRole('button', { name: 'Like, 0' })).toBeVisible();
});

test('Acceptance 12: tapping Like twice restores the count', async ({ newUser, openAs, publishCatch }) => {
  const [anna, ben, carla] = await Promise.all([newUser(), newUser('Ben'), newUser('Carla')]);
  const params = { id: (await publishCatch(ben)).id };
  await carla.api(likeCatch, { params });
  await anna.api(followAngler, { params: { id: ben.id } });
  const stored = async () => (await ben.api(getCatch, { params })).likeCount;
  const page = await openAs(anna, '/feed');

  await page.getByRole('button', { name: 'Like, 1' }).click();
  await expect.poll(stored).toBe(2);
  await page.getByRole('button', { name: 'Remove like, 2' }).click();
  await expect.poll(stored).toBe(1);
  await expect(page.getByRole('button', { name: 'Like, 1', exact: true })).toBeVisible();

  await page.route('**/like', (route) => route.abort());
  await page.getByRole('button', { name: 'Like, 1' }).click();
  await expect(page.getByText('No connection')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Like, 1', exact: true })).toBeVisible();
});

test('an angler writes and deletes a comment', async ({ newUser, openAs, publishCatch }) => {
  const pike = await publishCatch(await newUser('Ben'));
  const page = await openAs(await newUser(), `/catch/${pike.id}`);
  await page.getByRole('textbox', { name: 'Write a comment' }).fill('Petri Heil!');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Petri Heil!')).toBeVisible();
  await page.getByRole('button', { name: 'Delete comment' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No comments yet.')).toBeVisible();
});

test('an angler changes name and home town', async ({ newUser, openAs }) => {
  const anna = await newUser();
  const page = await openAs(anna, `/angler/${anna.id}`);
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Anna Havel');
  await page.getByRole('textbox', { name: 'Home town' }).fill('Potsd');
  await page.getByText('Potsdam', { exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Anna Havel' })).toBeVisible();
  await expect(page.getByText('Potsdam, Brandenburg')).toBeVisible();
});

test('the feed is readable offline, and its comment button leads to the field', async ({
  newUser,
  openAs,
  publishCatch,
}) => {
  const [anna, ben] = [await newUser(), await newUser('Ben')];
  await publishCatch(ben, { notes: 'By the old lock' });
  await anna.api(followAngler, { params: { id: ben.id } });
  const page = await openAs(anna, '/feed');
  await page.getByRole('button', { name: 'Comment, 0' }).click();
  await expect(page.getByRole('textbox', { name: 'Write a comment' })).toBeFocused();
  await expect(page.getByRole('textbox', { name: 'Write a comment' })).toBeInViewport();

  await page.goBack();
  const entry = page.getByRole('link', { name: /Pike.*By the old lock/ });
  await expect(entry.locator('img')).toBeVisible();
  await goOffline(page);
  await page.reload();
  await expect(entry.locator('img')).toBeVisible();
});

test('Nearby lists anglers by the distance between towns, and falls back to the home town', async ({
  newUser,
  openAs,
}) => {
  const mark = randomUUID().slice(0, 8);
  async function livingIn(town: string) {
    const user = await newUser(`${mark} ${town}`);
    const [home] = (await user.api(listTowns, { query: { q: town } })).items;
    user.profile = await user.api(editProfile, { body: { homeTownId: home!.id } });
    return user;
  }
  const anna = await livingIn('Passau');
  for (const town of ['Rostock', 'Stralsund', 'Regen']) await livingIn(town);
  async function nearby(options = {}) {
    const page = await openAs(anna, '/anglers', options);
    await page.getByRole('textbox', { name: 'Name' }).fill(mark);
    await page.getByRole('button', { name: 'Nearby' }).click();
    return page.getByRole('link', { name: mark });
  }

  const inStralsund = { permissions: ['geolocation'], geolocation: { latitude: 54.31, longitude: 13.08 } };
  const found = await nearby(inStralsund);
  // The list recycles its rows, so their order shows on screen and not in the document.
  const fromTop = () =>
    found.evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.textContent)
        .join(' | '),
    );
  await expect.poll(fromTop).toMatch(/^[^|]*Stralsund · same town \|[^|]*Rostock · about \d\d km$/);
  await expect(await nearby()).toHaveText([/Regen · about \d\d km/]);
});
