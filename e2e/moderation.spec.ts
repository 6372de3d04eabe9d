import { getCatch } from '@petri/contract/catches';
import { addClub, joinClub } from '@petri/contract/clubs';
import { openThread, replyToThread } from '@petri/contract/forum';
import { createReport, type Target } from '@petri/contract/moderation';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { test as base, expect } from './fixtures';
import type { User } from './users';

const test = base.extend<{ moderator: User }>({
  moderator: async ({ newUser, petri }, use) => {
    const mia = await newUser('Mia');
    await petri('moderator', 'add', mia.email);
    await use(mia);
  },
});

const button = (scope: Pick<Page, 'getByRole'>, name: string) =>
  scope.getByRole('button', { name, exact: true });
const uniqueName = (name: string) => `${name} ${randomUUID().slice(0, 8)}`;
const report = (user: User, target: Target) =>
  user.api(createReport, { body: { ...target, reason: 'Spam' } });
/** All tests share one server, and so one queue. */
const entryOf = (page: Page, { profile }: User) => page.getByRole('group', { name: profile.displayName });

async function reportOnScreen(page: Page) {
  await button(page, 'Report').click();
  await page.getByLabel('What is wrong with it?').fill('Not their photo');
  await button(page, 'Send report').click();
  await expect(page.getByText('A moderator will look at it.')).toBeVisible();
}

async function decide(page: Page, author: User, action: string, reason: string) {
  await button(entryOf(page, author), action).click();
  await page.getByLabel('Reason, shown to the author').fill(reason);
  await button(page.getByRole('dialog'), action).click();
  await expect(page.getByLabel('Reason, shown to the author')).toBeHidden();
}

test('three reports hide a catch, its owner learns why, and a moderator restores it', async ({
  newUser,
  openAs,
  publishCatch,
  moderator,
}) => {
  const [anna, ben] = [await newUser(uniqueName('Anna')), await newUser('Ben')];
  const { id } = await publishCatch(anna);
  for (const reporter of [ben, await newUser('Carla')])
    await report(reporter, { targetType: 'catch', targetId: id });
  const readers = await openAs(await newUser('Dirk'), `/catch/${id}`);
  await reportOnScreen(readers);
  await expect(readers.getByText('Not found')).toBeVisible();
  const owners = await openAs(anna, `/catch/${id}`);
  await expect(owners.getByText(/until a moderator/)).toBeVisible();

  const page = await openAs(moderator, '/moderation');
  await expect(entryOf(page, anna)).toContainText(/3 reports.*Hidden.*Pike.*Not their photo/s);
  await decide(page, anna, 'Keep hidden', 'Stolen photo');
  await owners.reload();
  await expect(owners.getByText(/Stolen photo/)).toBeVisible();

  await page.getByRole('tab', { name: 'Hidden' }).click();
  await button(entryOf(page, anna), 'Restore').click();
  await expect(entryOf(page, anna)).toBeHidden();
  expect((await ben.api(getCatch, { params: { id } })).status).toBe('published');
  await readers.reload();
  await expect(button(readers, 'Report')).toBeVisible();
});

test('a banned angler reads, is told why a reply is refused, and writes again once the ban is lifted', async ({
  newUser,
  openAs,
  moderator,
}) => {
  const [anna, ben] = [await newUser(uniqueName('Anna')), await newUser('Ben')];
  const { id } = await ben.api(openThread, {
    body: { category: 'general', title: 'Which line?', text: 'Braid?' },
  });
  const post = await anna.api(replyToThread, { params: { id }, body: { text: 'What a stupid question.' } });
  await report(ben, { targetType: 'post', targetId: post.id });
  const annas = await openAs(anna, `/forum/thread/${id}`);

  const page = await openAs(moderator, '/moderation');
  await decide(page, anna, 'Ban', 'Insults');
  await annas.getByLabel('Your reply').fill('And another thing');
  await button(annas, 'Send').click();
  await expect(annas.getByText(/You are banned until.*Insults/).first()).toBeVisible();
  await expect(annas.getByText('Braid?')).toBeVisible();
  const settings = await openAs(anna, '/settings', { language: 'de' });
  await expect(settings.getByText(/gesperrt.*Insults/)).toBeVisible();

  await button(entryOf(page, anna), 'Lock thread').click();
  await button(entryOf(page, anna), 'Unlock thread').click();
  await expect(button(entryOf(page, anna), 'Lock thread')).toBeVisible();
  await button(entryOf(page, anna), 'Dismiss').click();
  await expect(entryOf(page, anna)).toBeHidden();
  await page.getByRole('tab', { name: 'Bans' }).click();
  await button(entryOf(page, anna), 'Lift ban').click();
  await expect(entryOf(page, anna)).toBeHidden();
  await button(annas, 'Send').click();
  await expect(annas.getByLabel('Your reply')).toHaveValue('');
});

test('an open chat loses a hidden message and those of a blocked angler', async ({
  newUser,
  openAs,
  moderator,
}) => {
  const [anna, ben] = [await newUser(uniqueName('Anna')), await newUser('Ben')];
  const { id } = await anna.api(addClub, { body: { name: uniqueName('AV'), region: 'BB' } });
  for (const member of [anna, ben]) await member.api(joinClub, { params: { id } });
  const [annas, bens] = [await openAs(anna, `/club/${id}`), await openAs(ben, `/club/${id}`)];
  async function write(text: string) {
    await annas.getByRole('textbox', { name: 'Message' }).fill(text);
    await button(annas, 'Send').click();
    await expect(bens.getByText(text)).toBeVisible();
  }
  await write('Buy cheap reels');
  await reportOnScreen(bens);
  const moderators = await openAs(moderator, '/moderation');
  await decide(moderators, anna, 'Hide', 'Advertising');
  await expect(bens.getByText('Buy cheap reels')).toBeHidden();
  await expect(annas.getByText(/Advertising/)).toBeVisible();

  await write('Cheap rods too');
  await reportOnScreen(bens);
  await bens.context().setOffline(true);
  await expect(bens.getByText(/^Offline/).last()).toBeAttached();
  await moderators.reload();
  await decide(moderators, anna, 'Hide', 'More of it');
  await bens.context().setOffline(false);
  await expect(bens.getByText('Cheap rods too')).toBeHidden();

  await write('Who reported me?');
  await bens.getByRole('link', { name: /Profile of Anna/ }).click();
  await button(bens, 'Block').click();
  await button(bens.getByRole('dialog'), 'Block').click();
  await expect(bens.getByText('No messages yet')).toBeVisible();

  await bens.goto('/settings/blocked');
  await button(bens, 'Unblock').click();
  await expect(bens.getByText('Nobody blocked')).toBeVisible();
});

test('an angler whose name a moderator removed is told why, until they choose another', async ({
  newUser,
  openAs,
  moderator,
}) => {
  const anna = await newUser(uniqueName('Rude'));
  await reportOnScreen(await openAs(await newUser('Ben'), `/angler/${anna.id}`));
  await decide(await openAs(moderator, '/moderation'), anna, 'Remove name and picture', 'Offensive name');

  const page = await openAs(anna, '/settings');
  await expect(page.getByText(/Offensive name/)).toBeVisible();
  await button(page, 'Edit profile').click();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Angler');
  await page.getByLabel('Name', { exact: true }).fill('Anna');
  await button(page, 'Save').click();
  await expect(page.getByText(/Offensive name/)).toHaveCount(0);
});
