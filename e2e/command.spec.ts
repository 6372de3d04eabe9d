import { expect, test } from '@playwright/test';
import { runPetri } from './server';

test('the petri command reaches the running server, and a second server is refused', async ({ request }) => {
  const folder = process.env.E2E_DATA_DIR!;
  const account = { email: 'operator-test@example.org', password: 'long enough', displayName: 'Sample' };
  const { token } = await (
    await request.post(`${process.env.E2E_URL}/api/v1/auth/register`, { data: account })
  ).json();

  await runPetri(folder, ['pro', 'grant', account.email, '--until', '2099-01-01T00:00:00Z']);
  const me = await request.get(`${process.env.E2E_URL}/api/v1/me`, {
    headers: { authorization: `Bearer ${token}` },
  });
  expect(await me.json()).toMatchObject({ isPro: true });

  await expect(
    runPetri(folder, ['pro', 'grant', 'nobody@example.org', '--until', '2099-01-01T00:00:00Z']),
  ).rejects.toThrow(/No account/);
  await expect(runPetri(folder, ['serve'])).rejects.toThrow(/in use by another Petri process/);
});
