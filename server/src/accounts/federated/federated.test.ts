import { displayName } from '@petri/contract/accounts';
import { minuteMs } from '@petri/contract/berlinTime';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { createHash, randomBytes } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startIdentityProvider } from '../../../testing/identityProvider';
import { useTestApp } from '../../../testing/testApp';
import { federatedAttempts, federatedIdentities, sessions, users } from '../tables';
import { displayNameFrom } from './identities';

const publicUrl = 'https://petri.example.org';
const providers = {
  verband: await startIdentityProvider({ publicUrl }),
  post: await startIdentityProvider({ publicUrl, name: 'POST', authMethod: 'client_secret_post' }),
  open: await startIdentityProvider({ publicUrl, name: 'OPEN', authMethod: 'none' }),
};
const { verband } = providers;
const app = useTestApp({
  PUBLIC_URL: publicUrl,
  OIDC_VERBAND_LABEL: 'Anglerverband',
  ...Object.assign({}, ...Object.values(providers).map(({ settings }) => settings)),
});

// The providers keep real time.
beforeEach(() => {
  app.clock.set(new Date());
  Object.assign(verband.hooks, { idToken: undefined, down: false });
});
afterAll(() => Promise.all(Object.values(providers).map((provider) => provider.close())));

/** Does what the app does up to its last call, and gives that call's body. */
async function visit(account, provider = 'verband', platform = 'web') {
  const codeVerifier = randomBytes(40).toString('hex');
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const { url } = await app.ok('POST', '/auth/federated/start', {
    body: { provider, platform, codeChallenge },
  });
  const back = await providers[provider].authorize(url, account);
  const { location } = (await app.fastify.inject(back.pathname + back.search)).headers;
  return { ...Object.fromEntries(new URL(location, publicUrl).searchParams), codeVerifier, location };
}
const finish = (body) => app.request('POST', '/auth/federated', { body });
const signIn = async (account, provider?) =>
  app.ok('POST', '/auth/federated', { body: await visit(account, provider) });
const register = (email) =>
  app.request('POST', '/auth/register', { body: { email, password: 'long enough', displayName: 'Other' } });

async function expectRefusal(body) {
  const counts = async () => [await app.db.$count(users), await app.db.$count(sessions)];
  const before = await counts();
  expect(await finish(body)).toMatchObject({ status: 401, body: { error: { code: 'sign_in_refused' } } });
  expect(await counts()).toEqual(before);
}

it('lists the providers without their secrets', async () => {
  expect((await app.ok('GET', '/auth/options')).providers).toEqual([
    { id: 'open', label: 'Open' },
    { id: 'post', label: 'Post' },
    { id: 'verband', label: 'Anglerverband' },
  ]);
});

it('makes an account at the first sign-in and finds it again, also after its address changed', async () => {
  const claims = {
    name: 'Anna Beispiel',
    given_name: 'Anna',
    email: 'Anna@example.org',
    email_verified: true,
  };
  verband.people.set('anna', claims);
  const first = await signIn('anna');
  expect(await app.ok('GET', '/me', { as: first })).toMatchObject({
    displayName: 'Anna',
    email: 'anna@example.org',
    hasPassword: false,
  });
  verband.people.set('anna', { ...claims, email: 'new@example.org' });
  expect((await signIn('anna')).profile.id).toBe(first.profile.id);
});

it('takes each way of proving the client, and keeps one subject of three issuers apart', async () => {
  const ids = new Set();
  for (const provider of Object.keys(providers)) ids.add((await signIn('same', provider)).profile.id);
  expect(ids.size).toBe(3);
});

it('leads a browser back to the web app and a phone to its own link', async () => {
  expect((await visit('anna')).location).toMatch(/^\/federated\?provider=verband&state=web\..+&code=/);
  const fromPhone = await visit('anna', 'verband', 'phone');
  expect(fromPhone.location).toMatch(/^petri:\/\/federated\?/);
  expect((await finish(fromPhone)).status).toBe(200);
});

it('makes one account when two devices sign in for the first time at once', async () => {
  const before = await app.db.$count(users);
  const answers = await Promise.all([await visit('twin'), await visit('twin')].map(finish));
  expect(answers.map(({ status }) => status)).toEqual([200, 200]);
  expect(answers[0].body.profile.id).toBe(answers[1].body.profile.id);
  expect(await app.db.$count(users)).toBe(before + 1);
});

it('deletes an account without a password, and starts afresh at the next sign-in', async () => {
  const first = await signIn('leaver');
  await app.ok('DELETE', '/account', { as: first });
  expect(await app.db.$count(federatedIdentities, eq(federatedIdentities.subject, 'leaver'))).toBe(0);
  expect((await signIn('leaver')).profile.id).not.toBe(first.profile.id);
});

describe('an e-mail address', () => {
  it("that someone else registered first never joins the two people's accounts", async () => {
    const squatter = (await register('victim@example.org')).body;
    verband.people.set('victim', { email: 'victim@example.org', email_verified: true });
    const victim = await signIn('victim');
    expect(victim.profile.id).not.toBe(squatter.profile.id);
    expect(victim.profile.email).toBeNull();
    const body = { email: 'victim@example.org', password: 'long enough' };
    expect((await app.ok('POST', '/auth/login', { body })).profile.id).toBe(squatter.profile.id);

    await app.petri('moderator', 'add', victim.profile.id);
    expect((await app.ok('GET', '/me', { as: victim })).role).toBe('moderator');
    expect((await app.ok('GET', '/me', { as: squatter })).role).toBe('angler');
  });

  it('of a federated account cannot be registered afterwards', async () => {
    verband.people.set('early', { email: 'early@example.org', email_verified: true });
    await signIn('early');
    expect((await register('early@example.org')).body.error.code).toBe('email_taken');
  });

  it('that the provider has not verified is not kept', async () => {
    verband.people.set('claimer', { email: 'free@example.org', email_verified: false });
    expect((await signIn('claimer')).profile.email).toBeNull();
  });
});

describe('an ID token', () => {
  const resigned =
    (changes, key = verband.privateKey, header = {}) =>
    (issued) =>
      new SignJWT({ ...decodeJwt(issued), ...changes })
        .setProtectedHeader({ ...decodeProtectedHeader(issued), ...header })
        .sign(key);

  it('that is signed again without a change is accepted', async () => {
    verband.hooks.idToken = resigned({});
    expect((await finish(await visit('mallory'))).status).toBe(200);
  });

  it.each([
    ['from the wrong issuer', resigned({ iss: providers.post.issuer })],
    ['for the wrong audience', resigned({ aud: 'another-app' })],
    ['issued to another client', resigned({ aud: ['petri', 'another-app'], azp: 'another-app' })],
    ['that has expired', resigned({ exp: Math.floor(Date.now() / 1000) - 120 })],
    ['that never expires', resigned({ exp: undefined })],
    ['without a nonce', resigned({ nonce: undefined })],
    ['without a subject', resigned({ sub: undefined })],
    ['without a signature', (issued) => new UnsecuredJWT(decodeJwt(issued)).encode()],
    ['signed with a shared secret', resigned({}, randomBytes(32), { alg: 'HS256' })],
    [
      "signed with a stranger's key",
      async (issued) => resigned({}, (await generateKeyPair('RS256')).privateKey)(issued),
    ],
  ])('%s is refused', async (_name, forge) => {
    verband.hooks.idToken = forge;
    await expectRefusal(await visit('mallory'));
  });

  it('that is replayed is refused, in its own attempt and in a new one', async () => {
    let first;
    verband.hooks.idToken = (issued) => (first ??= issued);
    const body = await visit('mallory');
    expect((await finish(body)).status).toBe(200);
    await expectRefusal(body);
    await expectRefusal(await visit('mallory'));
  });
});

describe('an attempt', () => {
  it('needs the verifier of the device that began it, and outlives a wrong one', async () => {
    const body = await visit('anna');
    await expectRefusal({ ...body, codeVerifier: 'x'.repeat(43) });
    expect((await finish(body)).status).toBe(200);
  });

  it("takes neither another provider's answer nor another attempt's code", async () => {
    const [mine, other] = [await visit('anna'), await visit('anna', 'post')];
    await expectRefusal({ ...mine, provider: 'post', code: other.code });
    await expectRefusal({ ...mine, code: (await visit('mallory')).code });
  });

  it('ends after half an hour, and is then cleared away', async () => {
    verband.hooks.idToken = () => expect.fail('The code was redeemed');
    const body = await visit('anna');
    app.clock.advance(31 * minuteMs);
    await expectRefusal(body);
    app.clock.advance(1440 * minuteMs);
    await app.runJobs();
    expect(await app.db.$count(federatedAttempts)).toBe(0);
  });

  it('can name only a provider that is configured', async () => {
    const start = (provider) =>
      app.request('POST', '/auth/federated/start', {
        body: { provider, platform: 'web', codeChallenge: 'x'.repeat(43) },
      });
    expect((await start('unknown')).status).toBe(404);
    expect((await start(verband.issuer)).status).toBe(400);
  });

  it('names the provider when that is down, and logs no code', async () => {
    const body = await visit('anna');
    verband.hooks.down = true;
    const { status, body: answer } = await finish(body);
    expect([status, answer.error.message]).toEqual([502, expect.stringContaining('Anglerverband')]);
    expect(app.logLines.join()).toContain('answered 503');
    expect(app.logLines.join()).not.toContain(body.code);
  });
});

it('makes a valid name that is no e-mail address from any claims', () => {
  const claim = fc.oneof(fc.anything(), fc.emailAddress(), fc.string({ unit: 'binary', maxLength: 40 }));
  fc.assert(
    fc.property(claim, claim, (given_name, name) => {
      const chosen = displayNameFrom({ given_name, name });
      expect(displayName.parse(chosen)).toBe(chosen);
      expect(chosen).not.toContain('@');
    }),
    { seed: 7 },
  );
});
