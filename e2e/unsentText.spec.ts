import { openThread, listPosts } from '@petri/contract/forum';
import { expect, test } from './fixtures';
import { findWater } from './users';

test('a thread, a comment and a review that were not sent are there after a restart', async ({
  newUser,
  openAs,
  publishCatch,
}) => {
  const anna = await newUser();
  const page = await openAs(anna, '/forum/new?category=fly');
  const field = (name: string) => page.getByRole('textbox', { name });
  await field('Title').fill('Dry fly in March');
  await page.reload();
  await expect(field('Title')).toHaveValue('Dry fly in March');

  await page.goto(`/catch/${(await publishCatch(anna)).id}`);
  await field('Write a comment').fill('Released again');
  await page.reload();
  await expect(field('Write a comment')).toHaveValue('Released again');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(field('Write a comment')).toHaveValue('');
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain(':comment:');

  const water = await findWater(anna.api, 'Tegernsee');
  await page.goto(`/water/${water.id}?tab=reviews`);
  await page.getByRole('button', { name: 'Write a review' }).click();
  await field('Your experience').fill('Cold and clear');
  await page.reload();
  await page.getByRole('button', { name: 'Finish your review' }).click();
  await expect(field('Your experience')).toHaveValue('Cold and clear');
});

test('a reply whose answer was lost is stored once, also when sent again after a restart', async ({
  newUser,
  openAs,
}) => {
  const anna = await newUser();
  const { id } = await anna.api(openThread, {
    body: { category: 'sea', title: 'Cod in May', text: 'Where?' },
  });
  const page = await openAs(anna, `/forum/thread/${id}`, { serviceWorkers: 'block' });
  const reply = page.getByRole('textbox', { name: 'Your reply' });
  await reply.fill('Off Fehmarn');
  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('No connection')).toBeVisible();

  await page.reload();
  await expect(reply).toHaveValue('Off Fehmarn');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(reply).toHaveValue('');
  expect((await anna.api(listPosts, { params: { id }, query: {} })).items).toHaveLength(2);
});

test('profile changes are kept until they are saved or discarded', async ({ newUser, openAs }) => {
  const page = await openAs(await newUser('Anna'), '/profile/edit');
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('Anna Havel');
  await page.getByRole('textbox', { name: 'Home town' }).fill('Potsd');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Choose a town from the list.')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Your changes from last time are not saved yet.')).toBeVisible();
  await expect(name).toHaveValue('Anna Havel');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).not.toHaveURL(/edit/);
  await page.goto('/profile/edit');
  await expect(name).toHaveValue('Anna');
});
