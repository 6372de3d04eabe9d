import { exportJWK, generateKeyPair } from 'jose';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import Provider from 'oidc-provider';

interface Options {
  /** Petri's origin. */
  publicUrl: string;
  /** The middle of the provider's settings. */
  name?: string;
  authMethod?: 'client_secret_basic' | 'client_secret_post' | 'none';
}

const page = `<!doctype html><html lang="en"><title>Sample provider</title><link rel="icon" href="data:,">
<form><label>Account <input name="account"></label><button>Allow</button><button name="deny" value="1">Deny</button></form>`;

/** A real OpenID Connect provider on loopback, which lets anyone in under the account that they name. */
export async function startIdentityProvider({
  publicUrl,
  name = 'VERBAND',
  authMethod = 'client_secret_basic',
}: Options) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const { privateKey } = await generateKeyPair('RS256', { extractable: true });
  const secret = authMethod === 'none' ? undefined : 'a secret: with+odd%characters';
  const people = new Map<string, object>();
  const hooks: { idToken?: (issued: string) => string | Promise<string>; down?: boolean } = {};

  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: 'petri',
        client_secret: secret,
        token_endpoint_auth_method: authMethod,
        redirect_uris: [`${publicUrl}/api/v1/auth/federated/return/${name.toLowerCase()}`],
      },
    ],
    clientAuthMethods: [authMethod],
    pkce: { required: () => true },
    jwks: { keys: [await exportJWK(privateKey)] },
    cookies: { keys: ['sample'] },
    features: { devInteractions: { enabled: false } },
    claims: { email: ['email', 'email_verified'], profile: ['name', 'given_name'] },
    ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
    findAccount: (_request, sub) => ({ accountId: sub, claims: () => ({ sub, ...people.get(sub) }) }),
  });

  async function decide(request) {
    const { params } = await provider.interactionDetails(request.req, request.res);
    if (request.query.deny) return { error: 'access_denied' };
    const accountId = request.query.account;
    const grant = new provider.Grant({ accountId, clientId: params.client_id });
    grant.addOIDCScope(params.scope);
    return { login: { accountId }, consent: { grantId: await grant.save() } };
  }

  provider.use(async (request, next) => {
    if (hooks.down) {
      request.status = 503;
    } else if (!request.path.startsWith('/interaction/')) {
      await next();
      if (request.body?.id_token && hooks.idToken)
        request.body.id_token = await hooks.idToken(request.body.id_token);
    } else if (request.querystring) {
      request.redirect(await provider.interactionResult(request.req, request.res, await decide(request)));
    } else {
      request.body = page;
    }
  });
  server.on('request', provider.callback());

  /** Walks the provider's pages like a fresh browser, and gives the address that it then redirects to. */
  async function authorize(start: string, account: string) {
    const cookies = new Map<string, string>();
    let url = new URL(start);
    while (url.origin === issuer) {
      if (url.pathname.startsWith('/interaction/')) url.searchParams.set('account', account);
      const headers = { cookie: [...cookies.values()].join('; ') };
      const response = await fetch(url, { redirect: 'manual', headers });
      for (const cookie of response.headers.getSetCookie())
        cookies.set(cookie.split('=')[0]!, cookie.split(';')[0]!);
      const [location, body] = [response.headers.get('location'), await response.text()];
      if (!location) throw new Error(`The provider answered ${response.status}: ${body}`);
      url = new URL(location, url);
    }
    return url;
  }

  return {
    issuer,
    privateKey,
    /** Claims by account. */
    people,
    /** Ways to misbehave: to swap the ID token, or to be unreachable. */
    hooks,
    authorize,
    settings: {
      [`OIDC_${name}_ISSUER`]: issuer,
      [`OIDC_${name}_CLIENT_ID`]: 'petri',
      [`OIDC_${name}_CLIENT_SECRET`]: secret ?? '',
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
