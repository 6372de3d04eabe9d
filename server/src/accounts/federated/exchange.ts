import { jwtVerify, type JWTPayload } from 'jose';
import * as z from 'zod';
import type { AppContext } from '../../platform/context';
import { hashToken } from '../sessions';
import type { ProviderSettings } from '../settings';
import { askProvider, discover, ProviderRefusal, type Discovery } from './discovery';

const clockDriftSeconds = 60;

const tokenAnswer = z.object({ id_token: z.string(), access_token: z.string() });

interface Grant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
  nonceHash: string;
}

export interface Identity {
  issuer: string;
  subject: string;
  /** What the provider says about the person. It may cost a request, and only a new account needs it. */
  claims(): Promise<JWTPayload>;
}

function tokenRequest(
  { clientId, clientSecret }: ProviderSettings,
  discovery: Discovery,
  grant: Grant,
): RequestInit {
  const headers = new Headers({ accept: 'application/json' });
  const body = new URLSearchParams({
    grant_type: 'authorization_code',
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: grant.redirectUri,
  });
  if (clientSecret && discovery.token_endpoint_auth_methods_supported.includes('client_secret_basic')) {
    headers.set('authorization', `Basic ${btoa([clientId, clientSecret].map(encodeURIComponent).join(':'))}`);
  } else {
    body.set('client_id', clientId);
    if (clientSecret) body.set('client_secret', clientSecret);
  }
  return { method: 'POST', headers, body };
}

/** Redeems a code at the provider, and verifies the ID token that it gives. */
export async function exchangeCode(
  context: AppContext,
  provider: ProviderSettings,
  grant: Grant,
): Promise<Identity> {
  const { issuer, clientId } = provider;
  const discovery = await discover(context, issuer);
  const tokens = tokenAnswer.parse(
    await askProvider(discovery.token_endpoint, tokenRequest(provider, discovery, grant)),
  );
  // A key set holds public keys only, so an unsigned token or one with a shared secret finds no key.
  const { payload } = await jwtVerify(tokens.id_token, discovery.keys, {
    issuer,
    audience: clientId,
    requiredClaims: ['exp'],
    clockTolerance: clockDriftSeconds,
    currentDate: context.now(),
  });
  const { sub: subject, azp = clientId, nonce } = payload;
  if (typeof subject !== 'string' || !subject) throw new ProviderRefusal('The ID token has no subject');
  if (azp !== clientId) throw new ProviderRefusal('The ID token was issued to another client');
  if (typeof nonce !== 'string' || hashToken(nonce) !== grant.nonceHash) {
    throw new ProviderRefusal("The ID token does not carry this attempt's nonce");
  }

  // In the code flow, a provider may leave name and e-mail address out of the ID token.
  async function claims(): Promise<JWTPayload> {
    if (!discovery.userinfo_endpoint) return payload;
    try {
      const headers = { authorization: `Bearer ${tokens.access_token}` };
      const answer = await askProvider(discovery.userinfo_endpoint, { headers });
      return { ...z.looseObject({ sub: z.literal(subject) }).parse(answer), ...payload };
    } catch (err) {
      context.log.warn({ err, provider: provider.id }, 'could not read the user info of a provider');
      return payload;
    }
  }
  return { issuer, subject, claims };
}
