import { followAngler } from '@petri/contract/anglers';
import { expect, test } from './fixtures';

test('Acceptance 6: a follower gets a push for a public catch, and finds it in the list', async ({
  newUser,
  openAs,
  publishCatch,
}) => {
  const [anna, bernd] = [await newUser('Anna'), await newUser('Bernd')];
  await anna.api(followAngler, { params: { id: bernd.profile.id } });

  const page = await openAs(anna, 'about:blank');
  const registered = page.waitForResponse('**/push/registration');
  const connected = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await page.goto('/notifications');
  await Promise.all([registered, connected]);
  await expect(page.getByText('Nothing new')).toBeVisible();

  await publishCatch(bernd, { species: 'zander', visibility: 'private' });
  const pike = await publishCatch(bernd, { species: 'pike' });
  await expect(page.getByRole('status').filter({ hasText: 'Bernd shared a catch' })).toContainText('Pike');

  const item = page.getByRole('button', { name: /Bernd shared a catch.*Pike ·/ });
  await expect(item).toContainText('New');
  await expect(page.getByText(/Zander/)).toHaveCount(0);
  await item.click();
  await expect(page).toHaveURL(new RegExp(`/catch/${pike.id}`));
  await page.goBack();
  await expect(item).not.toContainText('New');
});

test('a notification toggle is kept', async ({ newUser, openAs }) => {
  const anna = await newUser();
  const page = await openAs(anna, '/settings/notifications');
  const saved = page.waitForResponse('**/notifications/settings/like');
  await page.getByRole('switch', { name: 'Likes' }).click();
  await saved;
  const otherDevice = await openAs(anna, '/settings/notifications');
  await expect(otherDevice.getByRole('switch', { name: 'Comments' })).toBeChecked();
  await expect(otherDevice.getByRole('switch', { name: 'Likes' })).not.toBeChecked();
});
