import { expect, it } from 'vitest';
import { useTestApp } from '../../testing/testApp';
import { fillDemo, sampleEmail, samplePassword } from './fillDemo';

const app = useTestApp({ PETRI_MODE: 'demo' });

it('makes sample accounts that match what the demo prints', { timeout: 240_000 }, async () => {
  await fillDemo(app.context, app.fastify);
  const profileOf = async (role) =>
    (await app.ok('POST', '/auth/login', { body: { email: sampleEmail(role), password: samplePassword } }))
      .profile;
  expect(await profileOf('newcomer')).toMatchObject({
    catchCount: 2,
    displayName: expect.stringContaining('Sample'),
  });
  expect(await profileOf('pro')).toMatchObject({ isPro: true });
});
