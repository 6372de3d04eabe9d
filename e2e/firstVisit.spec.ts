import { readFile } from 'node:fs/promises';
import { brotliCompressSync } from 'node:zlib';
import { expect, test } from './fixtures';

test('Sign-in shows from at most 320 kB of script, without what other screens share', async ({ page }) => {
  const dist = (path: string) => readFile(new URL(`../mobile/dist${path}`, import.meta.url));
  const html = String(await dist('/index.html'));
  const first = [...html.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path!);
  expect(html).not.toMatch(/<script(?! src=)/);

  const files = await Promise.all(first.map(dist));
  expect(brotliCompressSync(Buffer.concat(files)).length).toBeLessThan(320_000);

  await page.route('**/_expo/**/*.js', (route) =>
    first.includes(new URL(route.request().url()).pathname) ? route.continue() : route.abort(),
  );
  await page.goto('/sign-in');
  await expect(page.getByLabel('Password', { exact: true })).toBeVisible();
});
