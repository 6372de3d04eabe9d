import { hourMs } from '@petri/contract/berlinTime';
import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';
import * as z from 'zod';
import { perApp, type AppContext } from '../../platform/context';
import { secureUrl } from '../settings';

const timeoutMs = 8000;

const metadata = z.object({
  issuer: z.string(),
  authorization_endpoint: secureUrl,
  token_endpoint: secureUrl,
  jwks_uri: secureUrl,
  userinfo_endpoint: secureUrl.optional(),
  token_endpoint_auth_methods_supported: z.array(z.string()).default(['client_secret_basic']),
});

export type Discovery = z.output<typeof metadata> & { keys: JWTVerifyGetKey; expiresAt: number };

/** The provider's own verdict on a request, as opposed to an outage. */
export class ProviderRefusal extends Error {}

/** Calls an address from the operator's settings or the issuer's metadata, and follows no redirect from there. */
export async function askProvider(url: string, request?: RequestInit): Promise<unknown> {
  const response = await fetch(url, {
    ...request,
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (response.ok) return response.json();
  // Only OAuth's error code, since a description may quote the request.
  const reason = /"error"\s*:\s*"(\w+)"/.exec(await response.text())?.[1] ?? '';
  const Failure = reason === 'invalid_grant' ? ProviderRefusal : Error;
  throw new Failure(`${url} answered ${response.status} ${reason}`);
}

const known = perApp(() => new Map<string, Discovery>());

/** Read when first needed, so that a provider's outage never stops the server from starting. */
export async function discover(context: AppContext, issuer: string): Promise<Discovery> {
  const now = context.now().getTime();
  const cached = known(context).get(issuer);
  if (cached && cached.expiresAt > now) return cached;
  const found = metadata.parse(
    await askProvider(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`),
  );
  if (found.issuer !== issuer) throw new Error(`The provider calls itself ${found.issuer}, not ${issuer}`);
  const keys = createRemoteJWKSet(new URL(found.jwks_uri), { timeoutDuration: timeoutMs });
  const discovery = { ...found, keys, expiresAt: now + hourMs };
  known(context).set(issuer, discovery);
  return discovery;
}
