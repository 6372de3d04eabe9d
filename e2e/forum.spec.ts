import { openThread } from '@petri/contract/forum';
import { expect, test } from './fixtures';

test('an angler opens a thread, another replies, and a guest reads both', async ({ newUser, openAs }) => {
  const anna = await openAs(await newUser('Anna'), '/forum/tackle');
  const write = () => anna.getByRole('button', { name: 'New thread' }).first().click();
  await write();
  await anna.getByRole('textbox', { name: 'Your post' }).fill('Braid or mono?');
  await anna.getByRole('button', { name: 'Back' }).last().click();
  await write();
  await expect(anna.getByRole('textbox', { name: 'Your post' })).toHaveValue('Braid or mono?');
  await anna.getByRole('button', { name: 'Publish' }).click();
  await expect(anna.getByText('Enter 5–120 characters.')).toBeVisible();
  await anna.getByRole('textbox', { name: 'Title' }).fill('Line for perch');
  await anna.getByRole('button', { name: 'Publish' }).click();
  await expect(anna).toHaveURL(/forum\/thread/);

  const bernd = await openAs(await newUser('Bernd'), anna.url());
  await bernd.getByRole('textbox', { name: 'Your reply' }).fill('Thin braid.');
  await bernd.getByRole('button', { name: 'Send' }).click();
  await expect(bernd.getByRole('textbox', { name: 'Your reply' })).toHaveValue('');
  await expect(bernd.getByText('Thin braid.')).toBeVisible();

  const guest = await openAs(null, '/forum/tackle');
  await guest
    .getByRole('button', { name: /Line for perch.*1 reply/ })
    .first()
    .click();
  await expect(guest.getByText('Braid or mono?')).toBeVisible();
  await expect(guest.getByText('Thin braid.')).toBeVisible();
  await expect(guest.getByRole('button', { name: 'Sign in to reply' })).toBeVisible();
});

test('a sent reply comes into view below a long post', async ({ newUser, openAs }) => {
  const anna = await newUser();
  const body = { category: 'general', title: 'A long story', text: 'Nothing bit.\n'.repeat(80) } as const;
  const page = await openAs(anna, `/forum/thread/${(await anna.api(openThread, { body })).id}`);
  const reply = page.getByRole('textbox', { name: 'Your reply' });
  await reply.fill('And then one did.');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(reply).toHaveValue('');
  await expect(page.getByText('And then one did.')).toBeInViewport();
});
