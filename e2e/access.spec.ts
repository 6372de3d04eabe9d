import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './fixtures';

for (const path of ['/sign-in', '/register', '/settings', '/logbook', '/nowhere']) {
  test(`axe finds no serious fault on ${path}`, async ({ openAs }) => {
    const page = await openAs(null, path, { language: 'de', viewport: { width: 360, height: 640 } });
    await expect(page.getByRole('heading').first()).toBeVisible();
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
  });
}
