import { expect, it } from 'vitest';
import { signInSettings } from './settings';

const read = (env) => signInSettings({ env, settings: { PORT: 8080 } });
const PUBLIC_URL = 'https://petri.example.org';
const provider = { OIDC_MY_CLUB_ISSUER: 'https://id.example.org', OIDC_MY_CLUB_CLIENT_ID: 'petri' };
const mail = { SMTP_URL: 'smtp://mail.example.org', MAIL_FROM: 'petri@example.org' };

it('finds a provider by its settings, and none by empty ones', () => {
  expect(read({ PUBLIC_URL, ...provider, OIDC_UNUSED_ISSUER: '' }).providers).toMatchObject([
    { id: 'my_club', issuer: 'https://id.example.org', scopes: 'openid profile email' },
  ]);
});

it.each([
  ['PUBLIC_URL', provider],
  ['PUBLIC_URL', mail],
  ['PUBLIC_URL', { PUBLIC_URL: 'petri.example.org' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'http://petri.example.org' }],
  ['PUBLIC_URL', { PUBLIC_URL: `${PUBLIC_URL}/app` }],
  ['MAIL_FROM', { PUBLIC_URL, SMTP_URL: mail.SMTP_URL }],
  ['SMTP_URL', { PUBLIC_URL, ...mail, SMTP_URL: 'mail.example.org:587' }],
  ['OIDC_MY_CLUB_ISSUER', { PUBLIC_URL, OIDC_MY_CLUB_CLIENT_ID: 'petri' }],
  ['OIDC_MY_CLUB_ISSUER', { PUBLIC_URL, ...provider, OIDC_MY_CLUB_ISSUER: 'http://id.example.org' }],
  ['OIDC_MY_CLUB_CLIENT_ID', { PUBLIC_URL, ...provider, OIDC_MY_CLUB_CLIENT_ID: '' }],
  ['OIDC_MY_CLUB_SCOPES', { PUBLIC_URL, ...provider, OIDC_MY_CLUB_SCOPES: 'email' }],
])('stops the start and names %s for %o', (name, env) => {
  expect(() => read(env)).toThrow(`Setting ${name}:`);
});
