import { addClub, joinClub } from '@petri/contract/clubs';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { openSocket } from '../server/testing/testSocket';
import { expect, test } from './fixtures';
import { drawPhoto, uploadPhoto, type User } from './users';

async function write(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

async function found(...members: [User, ...User[]]) {
  const club = await members[0].api(addClub, {
    body: { name: `AV ${randomUUID().slice(0, 8)} e. V.`, region: 'BB' },
  });
  for (const member of members) member.profile = await member.api(joinClub, { params: { id: club.id } });
  return club;
}

test('Acceptance 11: members see a message live, and another club cannot open the chat', async ({
  newUser,
  openAs,
}) => {
  const [anna, ben, cleo] = [await newUser('Anna'), await newUser('Ben'), await newUser('Cleo')];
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
  await expect(annas.getByText('Ben mentioned you in the club chat')).toBeVisible();
  await annas.getByRole('button', { name: 'Enlarge photo' }).click();
  await expect(annas.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 800);
  await annas.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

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

test('the view holds still while older messages of mixed height load', async ({
  baseURL,
  newUser,
  openAs,
}) => {
  const [anna, ben] = [await newUser('Anna'), await newUser('Ben')];
  const { id: groupId } = await found(anna, ben);
  const sender = await openSocket(baseURL!, ben.token);
  await sender.next('ready');
  sender.send({ type: 'join', groupId });
  await sender.next('join');
  for (let number = 1; number <= 75; number++) {
    const text = `Line ${number}.${' The pike stood by the reeds.'.repeat((number * 7) % 9)}`;
    const photoKey = number % 14 === 0 ? await uploadPhoto(ben) : null;
    sender.send({ type: 'message', message: { id: randomUUID(), groupId, text, photoKey, mentionIds: [] } });
    await sender.next('message');
  }
  sender.socket.terminate();

  const page = await openAs(anna, 'about:blank');
  const held: (() => void)[] = [];
  await page.routeWebSocket(/socket$/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => {
      if (String(frame).includes('beforeId')) held.push(() => server.send(frame));
      else server.send(frame);
    });
  });
  await page.goto(`/club/${groupId}`);
  const line = (number: number) => page.getByText(new RegExp(`^Line ${number}\\.`));
  const older = page.getByRole('button', { name: 'Load older messages' });
  await expect(line(75)).toBeInViewport();
  await page.mouse.move(200, 300);

  for (const oldest of [46, 16]) {
    await expect(async () => {
      await page.mouse.wheel(0, -4000);
      await expect(older).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass();
    await line(oldest).hover({ trial: true });
    const top = async () => (await line(oldest).boundingBox())!.y;
    const before = await top();
    await expect.poll(() => held.length).toBe(1);
    held.pop()!();
    await expect(line(oldest - 1)).toBeAttached();
    expect(await top()).toBeCloseTo(before, 0);
  }
  await expect(older).toHaveCount(0);

  const before = await line(16).boundingBox();
  await write(await openAs(ben, `/club/${groupId}`), 'Line 76.');
  await expect(line(76)).toBeAttached();
  expect(await line(16).boundingBox()).toEqual(before);
  await write(page, 'Line 77.');
  await expect(line(77)).toBeInViewport();
});

test('a typed and a waiting message outlive a restart that loses the cache', async ({ newUser, openAs }) => {
  const [anna, ben] = [await newUser('Anna'), await newUser('Ben')];
  const path = `/club/${(await found(anna, ben)).id}`;
  const page = await openAs(anna, path);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await write(page, 'Written without signal');
  await expect(page.getByText('Not sent yet')).toBeVisible();
  await page.getByRole('textbox', { name: 'Message' }).fill('Half a thought');

  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.addInitScript(() => localStorage.removeItem('queries'));
  await page.goto(path);
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Half a thought');
  await expect((await openAs(ben, path)).getByText('Written without signal')).toHaveCount(1);
});
