import * as z from 'zod';
import { perApp } from '../platform/context';
import { badSetting } from '../platform/errors';
import { readSettings, type Environment } from '../platform/settings';

export interface ProviderSettings {
  /** The middle of its settings' names, in lower case. */
  id: string;
  label: string;
  issuer: string;
  clientId: string;
  clientSecret: string | undefined;
  scopes: string;
}

export interface MailSettings {
  url: string;
  from: string;
}

export function isLoopback(url: string): boolean {
  return ['localhost', '127.0.0.1', '[::1]'].includes(new URL(url).hostname);
}

/** An address that secrets may be sent to. */
export const secureUrl = z
  .url({ protocol: /^https?$/, abort: true })
  .refine((url) => url.startsWith('https:') || isLoopback(url), 'expected an https:// address');

const generalSettings = z.object({
  PUBLIC_URL: secureUrl
    .refine((url) => new URL(url).pathname === '/', 'expected an address without a path')
    .transform((url) => new URL(url).origin)
    .optional(),
  SUPPORT_CONTACT: z.string().optional(),
});

const mailSettings = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string("expected the sender's address").includes('@'),
});

function readMail(env: Environment): MailSettings | undefined {
  if (!env.SMTP_URL) return undefined;
  const { SMTP_URL, MAIL_FROM } = readSettings(mailSettings, env);
  return { url: SMTP_URL, from: MAIL_FROM };
}

const providerSetting = /^OIDC_([A-Z0-9_]{1,40})_(?:ISSUER|CLIENT_ID|CLIENT_SECRET|LABEL|SCOPES)$/;

function readProvider(env: Environment, name: string): ProviderSettings {
  function read<Value>(part: string, rule: z.ZodType<Value>): Value {
    const key = `OIDC_${name}_${part}`;
    return readSettings(z.object({ [key]: rule }), env)[key] as Value;
  }
  const scopes = z.string().regex(/(^| )openid( |$)/, 'expected scopes that include openid');
  return {
    id: name.toLowerCase(),
    label: read('LABEL', z.string().default(name.charAt(0) + name.slice(1).toLowerCase())),
    issuer: read('ISSUER', secureUrl),
    clientId: read('CLIENT_ID', z.string()),
    clientSecret: read('CLIENT_SECRET', z.string().optional()),
    scopes: read('SCOPES', scopes.default('openid profile email')),
  };
}

function readProviders(env: Environment): ProviderSettings[] {
  const names = Object.keys(env).flatMap((key) => (env[key] && providerSetting.exec(key)?.[1]) || []);
  return [...new Set(names)].sort().map((name) => readProvider(env, name));
}

export const signInSettings = perApp(({ env, settings }) => {
  const { PUBLIC_URL, SUPPORT_CONTACT } = readSettings(generalSettings, env);
  const mail = readMail(env);
  const providers = readProviders(env);
  if (!PUBLIC_URL && (mail || providers.length > 0)) {
    throw badSetting('PUBLIC_URL', 'mail and federated sign-in need the address that users open');
  }
  return {
    /** Links never take the Host header, which a stranger can choose. */
    publicUrl: PUBLIC_URL ?? `http://localhost:${settings.PORT}`,
    supportContact: SUPPORT_CONTACT ?? null,
    mail,
    providers,
  };
});
