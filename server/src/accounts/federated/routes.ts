import { minuteMs } from '@petri/contract/berlinTime';
import { finishFederated, returnFromProvider, returnLinks, startFederated } from '@petri/contract/federated';
import { apiBase, routePath } from '@petri/contract/route';
import { and, eq, gt } from 'drizzle-orm';
import { errors } from 'jose';
import type { AppContext } from '../../platform/context';
import { ApiError, orNotFound } from '../../platform/errors';
import type { Router } from '../../platform/http/router';
import { spend, type RateLimit } from '../../platform/rateLimit';
import { hashToken, newToken } from '../sessions';
import { signInSettings, type ProviderSettings } from '../settings';
import { signIn } from '../signingIn';
import { federatedAttempts } from '../tables';
import { discover, ProviderRefusal } from './discovery';
import { exchangeCode } from './exchange';
import { accountOf } from './identities';

/** Long enough to make an account at the provider on the way. */
const attemptMs = 30 * minuteMs;
const callsPerAddress: RateLimit = { name: 'federated', max: 600, windowMs: 15 * minuteMs };

function refused(): ApiError {
  return new ApiError(401, 'sign_in_refused', {
    en: 'The sign-in has expired or could not be confirmed. Please start again.',
    de: 'Die Anmeldung ist abgelaufen oder ließ sich nicht bestätigen. Bitte fang noch einmal an.',
  });
}

export function federatedRoutes(router: Router, context: AppContext): void {
  const { db } = context;
  const { providers, publicUrl } = signInSettings(context);
  const providerOf = (id: string): ProviderSettings => orNotFound(providers.find((one) => one.id === id));
  // One address for each provider, so that one cannot pass off another's code as its own.
  const redirectUri = ({ id }: ProviderSettings): string =>
    publicUrl + apiBase + routePath(returnFromProvider, { provider: id });

  /** The operator reads the cause in the log; the user learns whether to start again or to wait. */
  function explain({ id, label }: ProviderSettings, err: unknown): never {
    context.log.warn({ err, provider: id }, 'a federated sign-in failed');
    const badToken = err instanceof errors.JOSEError && !(err instanceof errors.JWKSTimeout);
    if (badToken || err instanceof ProviderRefusal) throw refused();
    throw new ApiError(502, 'provider_unavailable', {
      en: `Signing in with ${label} does not work right now. Try again later.`,
      de: `Die Anmeldung mit ${label} klappt gerade nicht. Versuche es später wieder.`,
    });
  }

  router.handle(startFederated, async ({ body, request }) => {
    const provider = providerOf(body.provider);
    await spend(context, callsPerAddress, request.ip);
    const discovery = await discover(context, provider.issuer).catch((err: unknown) =>
      explain(provider, err),
    );
    // The state names the platform, so that even an expired attempt finds its way back.
    const state = `${body.platform}.${newToken()}`;
    const nonce = newToken();
    await db.insert(federatedAttempts).values({
      stateHash: hashToken(state),
      provider: provider.id,
      nonceHash: hashToken(nonce),
      codeChallenge: body.codeChallenge,
      expiresAt: new Date(context.now().getTime() + attemptMs),
    });
    const url = new URL(discovery.authorization_endpoint);
    const parameters = {
      response_type: 'code',
      client_id: provider.clientId,
      redirect_uri: redirectUri(provider),
      scope: provider.scopes,
      state,
      nonce,
      code_challenge: body.codeChallenge,
      code_challenge_method: 'S256',
    };
    for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
    return { url: url.href, state };
  });

  // Large providers take only https:// as a redirect address, so phones come back through here too.
  router.handle(returnFromProvider, ({ params, query: { state, code }, reply }) => {
    const link = state.startsWith('phone.') ? returnLinks.phone : returnLinks.web;
    const answer = new URLSearchParams({ provider: params.provider, state, ...(code && { code }) });
    reply.code(303).header('location', `${link}?${answer}`);
  });

  router.handle(finishFederated, async ({ body, request }) => {
    const provider = providerOf(body.provider);
    await spend(context, callsPerAddress, request.ip);
    const [attempt] = await db
      .delete(federatedAttempts)
      .where(
        and(
          eq(federatedAttempts.stateHash, hashToken(body.state)),
          eq(federatedAttempts.provider, provider.id),
          // Checked here as well, because a provider may ignore PKCE.
          eq(federatedAttempts.codeChallenge, hashToken(body.codeVerifier)),
          gt(federatedAttempts.expiresAt, context.now()),
        ),
      )
      .returning();
    if (!attempt) throw refused();
    const grant = { ...body, redirectUri: redirectUri(provider), nonceHash: attempt.nonceHash };
    const identity = await exchangeCode(context, provider, grant).catch((err: unknown) =>
      explain(provider, err),
    );
    const userId = await accountOf(context, identity);
    return signIn(context, async () => userId);
  });
}
