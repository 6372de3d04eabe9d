import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import * as z from 'zod';
import { refusal } from './refusals';

export const serviceAccount = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});

export interface GooglePlayAccess {
  apiUrl: string;
  packageName: string;
  account: z.output<typeof serviceAccount>;
}

/** Calls a path below the app's `purchases/` and gives the JSON answer. */
export type PurchasesApi = (method: 'GET' | 'POST', path: string, now: Date) => Promise<unknown>;

const scope = 'https://www.googleapis.com/auth/androidpublisher';
const timeoutMs = 10_000;
const grant = z.object({ access_token: z.string(), expires_in: z.number() });
// Google's answers to a token that is malformed, of another app, unknown or long expired.
const badTokenStatuses = [400, 404, 410];

async function requestGrant({ account }: GooglePlayAccess, now: Date): Promise<z.output<typeof grant>> {
  const assertion = await new SignJWT({ scope })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + 600_000))
    .sign(account.private_key);
  const response = await fetch(account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) throw new Error(`The service account was refused: ${await response.text()}`);
  return grant.parse(await response.json());
}

export function createPurchasesApi(access: GooglePlayAccess): PurchasesApi {
  const base = new URL(`/androidpublisher/v3/applications/${access.packageName}/purchases/`, access.apiUrl);
  let held: { token: string; renewAt: number } | undefined;

  async function send(method: string, path: string, now: Date): Promise<{ status: number; text: string }> {
    if (!held || held.renewAt <= now.getTime()) {
      const { access_token: token, expires_in: seconds } = await requestGrant(access, now);
      held = { token, renewAt: now.getTime() + (seconds * 1000) / 2 };
    }
    const response = await fetch(new URL(path, base), {
      method,
      headers: { authorization: `Bearer ${held.token}`, 'content-type': 'application/json' },
      body: method === 'POST' ? '{}' : undefined,
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.status === 401) held = undefined;
    return { status: response.status, text: await response.text() };
  }

  return async (method, path, now) => {
    const { status, text } = await send(method, path, now).catch((cause: unknown) => {
      throw refusal('store_unreachable', cause);
    });
    if (status < 300) return JSON.parse(text || '{}');
    const cause = new Error(`Google Play answered ${status}: ${text}`);
    throw refusal(badTokenStatuses.includes(status) ? 'receipt_invalid' : 'store_unreachable', cause);
  };
}
