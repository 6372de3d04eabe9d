import { addClub, joinClub } from '@petri/contract/clubs';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expect, test } from './fixtures';
import { drawPhoto } from './users';

async function write(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('Acceptance 11: members see a message live, and another club cannot open the chat', async ({
  newUser,
  openAs,
}) => {
  const [anna, ben, cleo] = [await newUser('Anna'), await newUser('Ben'), await newUser('Cleo')];
  async function found(founder: typeof ben) {
    const club = await founder.api(addClub, {
      body: { name: `AV ${randomUUID().slice(0, 8)} e. V.`, region: 'BB' },
    });
    await founder.api(joinClub, { params: { id: club.id } });
    return club;
  }
  const club = await found(ben);
  await found(cleo);
  const bens = await openAs(ben, `/club/${club.id}`);
  await expect(bens.getByText('No messages yet')).toBeVisible();

  const annas = await openAs(anna, '/clubs');
  await annas.getByLabel('Club name or state').fill(club.name);
  await annas.getByText(club.name).click();
  await annas.getByRole('button', { name: 'Set as my club' }).click();
  await write(annas, 'The pike are biting');
  await expect(bens.getByText('The pike are biting')).toBeVisible();
  await expect(bens.getByRole('link', { name: 'Profile of Anna' })).toBeVisible();

  await bens.getByRole('textbox', { name: 'Message' }).fill('Well done @an');
  await bens.getByRole('button', { name: '@Anna' }).click();
  const chooser = bens.waitForEvent('filechooser');
  await bens.getByRole('button', { name: 'Add photo' }).click();
  await (await chooser).setFiles({ name: 'pike.jpg', mimeType: 'image/jpeg', buffer: await drawPhoto() });
  await expect(bens.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await bens.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(annas.getByText('Well done @Anna')).toBeVisible();
  await expect(annas.getByRole('button', { name: 'Enlarge photo' })).toBeVisible();

  await annas.context().setOffline(true);
  await expect(annas.getByText(/^Offline/).last()).toBeAttached();
  await write(annas, 'Written without signal');
  await expect(annas.getByText('Not sent yet')).toBeVisible();
  await write(bens, 'Sent meanwhile');
  await annas.context().setOffline(false);
  await expect(annas.getByText('Sent meanwhile')).toHaveCount(1);
  await expect(bens.getByText('Written without signal')).toHaveCount(1);
  await expect(annas.getByText('Not sent yet')).toHaveCount(0);

  const cleos = await openAs(cleo, `/club/${club.id}`);
  await expect(cleos.getByText('Only members of this club can open its chat.')).toBeVisible();
  await expect(cleos.getByText('The pike are biting')).toHaveCount(0);
});
