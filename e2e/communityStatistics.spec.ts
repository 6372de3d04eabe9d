import { expect, test } from './fixtures';
import { findWater } from './users';

test('a guest sees the figures of a species from its tenth catch on', async ({
  newUser,
  openAs,
  publishCatch,
}) => {
  const anna = await newUser();
  const water = await findWater(anna.api, 'Staffelsee');
  // No other test catches this species or at this water, and all tests share one server.
  const burbot = { species: 'burbot', waterId: water.id };
  const shared = {
    ...burbot,
    bait: 'Blinker',
    method: 'ledgering',
    lat: 47.8712,
    lng: 12.4521,
    spotPublic: true,
  };
  for (let count = 0; count < 9; count++) await publishCatch(anna, count < 6 ? shared : burbot);

  const early = await openAs(null, '/species/burbot');
  await expect(early.getByText('Statistics need 10 catches')).toBeVisible();

  await publishCatch(anna, { ...burbot, bait: 'Omas Teig', visibility: 'private' });
  const page = await openAs(null, '/species/burbot', { language: 'de' });
  await expect(page.getByText('10 Fänge in den letzten 3 Jahren')).toBeVisible();
  await expect(page.getByText('Blinker')).toBeVisible();
  await expect(page.getByText('Sonstige')).toBeVisible();
  await expect(page.getByText('Omas Teig')).toHaveCount(0);
  await expect(page.getByText('Stelle 1 · 6 Fänge')).toBeVisible();
  await expect(page.getByRole('button', { name: `${water.name}, 10 Fänge` })).toBeVisible();
});
