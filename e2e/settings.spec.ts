import { getMe } from '@petri/contract/accounts';
import { listFeedback } from '@petri/contract/feedback';
import { banAngler } from '@petri/contract/moderation';
import { addComment } from '@petri/contract/social';
import type { Page } from '@playwright/test';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from './fixtures';
import { startServer } from './server';
import { drawPhoto } from './users';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).last();

test('a banned angler sends feedback with a screenshot, downloads their data and deletes the account', async ({
  newUser,
  openAs,
  publishCatch,
  petri,
}) => {
  const [anna, mia] = [await newUser('Anna'), await newUser('Mia')];
  const [own, mias] = [await publishCatch(anna), await publishCatch(mia)];
  await anna.api(addComment, { params: { id: mias.id }, body: { text: 'Petri Heil!' } });
  await petri('moderator', 'add', mia.email);
  await mia.api(banAngler, {
    params: { id: anna.id },
    body: { until: '2999-01-01T00:00:00Z', reason: 'Spam' },
  });

  const page = await openAs(anna, '/settings');
  await button(page, 'Send feedback').click();
  await page.getByLabel('Your idea, or what went wrong').fill('I have given up fishing.');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add screenshot').click();
  await (await chooser).setFiles({ name: 'screen.jpg', mimeType: 'image/jpeg', buffer: await drawPhoto() });
  await expect(button(page, 'Remove screenshot')).toBeVisible();
  await button(page, 'Send').click();
  await expect(page.getByText('Thank you for your feedback.')).toBeVisible();
  const sent = (await mia.api(listFeedback, {})).items.find(({ author }) => author.id === anna.id);
  expect(sent).toMatchObject({ screenshotKey: expect.any(String), device: expect.stringContaining('web') });

  await button(page, 'Download my data').click();
  const download = page.waitForEvent('download');
  await button(page, 'Download').click();
  expect((await download).suggestedFilename()).toBe('petri-data.zip');
  // The zip is not compressed.
  const zip = await readFile(await (await download).path(), 'latin1');
  for (const text of [anna.email, 'Petri Heil!', `photos/${own.photoKeys[0]}.jpg`])
    expect(zip.includes(text), text).toBe(true);
  await button(page, 'Back').click();

  await button(page, 'Delete account').click();
  for (const password of ['not my password', anna.password]) {
    await page.getByLabel('Your password').fill(password);
    await button(page, 'Delete account').click();
    await button(page, 'Delete').click();
    await expect(
      page.getByText(password === anna.password ? 'Your account is deleted.' : 'The password is wrong.'),
    ).toBeVisible();
  }
  await expect(page).toHaveURL(/\/waters/);
  await expect(anna.api(getMe, {})).rejects.toMatchObject({ status: 401 });
  await page.goto(`/catch/${mias.id}`);
  await expect(page.getByText('Petri Heil!')).toBeVisible();
  await expect(page.getByText('Deleted user')).toBeVisible();
  await page.goto(`/catch/${own.id}`);
  await expect(page.getByText('Not found')).toBeVisible();
});

test("a guest reaches the operator's legal pages from sign-in, registration and settings", async ({
  openAs,
}, { outputDir }) => {
  await mkdir(outputDir, { recursive: true });
  await writeFile(
    join(outputDir, 'imprint.de.txt'),
    '# Anbieter\n<img src=x onerror=alert(1)> Beispiel e. V.',
  );
  await writeFile(join(outputDir, 'privacy.en.txt'), 'Sample privacy text');
  const server = await startServer({ LEGAL_DIR: outputDir });
  try {
    const page = await openAs(null, '/', { baseURL: server.url });
    for (const path of ['/sign-in', '/register', '/settings']) {
      await page.goto(path);
      await expect(page.getByRole('link')).toHaveText(['Imprint', 'Privacy notice']);
      await page.getByRole('link', { name: 'Imprint' }).click();
      await expect(page.getByRole('heading', { name: 'Anbieter', exact: true })).toBeVisible();
    }
    await expect(page.getByText('<img src=x onerror=alert(1)> Beispiel e. V.')).toBeVisible();
    await expect(page.getByText('only available in German')).toBeVisible();
    await page.close();
  } finally {
    await server.stop();
  }
});
