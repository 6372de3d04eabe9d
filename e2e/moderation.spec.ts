import { getMe } from '@petri/contract/accounts';
import { getCatch } from '@petri/contract/catches';
import { createReport } from '@petri/contract/moderation';
import { expect, test } from './fixtures';

test('three reports hide a catch; a moderator bans its owner and restores it', async ({
  newUser,
  openAs,
  publishCatch,
  petri,
}) => {
  const [anna, ben, carla, mia] = [
    await newUser('Anna'),
    await newUser('Ben'),
    await newUser('Carla'),
    await newUser('Mia'),
  ];
  const { id } = await publishCatch(anna);
  for (const reporter of [ben, carla])
    await reporter.api(createReport, { body: { targetType: 'catch', targetId: id, reason: 'Spam' } });
  await petri('moderator', 'add', mia.email);

  const catchPage = await openAs(await newUser('Dirk'), `/catch/${id}`);
  await catchPage.getByRole('button', { name: 'Report', exact: true }).click();
  await catchPage.getByLabel('What is wrong with it?').fill('Not their photo');
  await catchPage.getByRole('button', { name: 'Send report' }).click();
  await expect(catchPage.getByText('A moderator will look at it.')).toBeVisible();
  await expect(ben.api(getCatch, { params: { id } })).rejects.toMatchObject({ status: 404 });

  const page = await openAs(mia, '/moderation');
  await expect(page.getByText('3 reports')).toBeVisible();
  await page.getByRole('button', { name: 'Ban', exact: true }).first().click();
  await page.getByLabel('Reason, shown to the author').fill('Stolen photos');
  await page.getByRole('button', { name: 'Ban', exact: true }).last().click();
  await expect(page.getByText(/Banned until/)).toBeVisible();
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByText('3 reports')).toBeHidden();
  expect((await ben.api(getCatch, { params: { id } })).status).toBe('published');

  const settings = await openAs(anna, '/settings', { language: 'de' });
  await expect(settings.getByText(/gesperrt.*Stolen photos/)).toBeVisible();
});

test('an angler sends feedback and then deletes the account', async ({ newUser, openAs }) => {
  const anna = await newUser('Anna');
  const page = await openAs(anna, '/settings');
  await page.getByRole('button', { name: 'Send feedback' }).click();
  await page.getByLabel('Your idea, or what went wrong').fill('I have given up fishing.');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText('Thank you for your feedback.')).toBeVisible();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Your password').fill(anna.password);
  await page.getByRole('button', { name: 'Delete account' }).last().click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(page).toHaveURL(/\/waters/);
  await expect(anna.api(getMe, {})).rejects.toMatchObject({ status: 401 });
});
