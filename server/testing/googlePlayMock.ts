import { generateKeyPairSync } from 'node:crypto';
import Fastify from 'fastify';
import { compactVerify } from 'jose';

/** Google's token endpoint and the two calls of the Play Developer API that we use, on loopback. */
export async function startGooglePlayMock(packageName: string) {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const subscriptions = new Map<string, Record<string, unknown>>();
  const outage = { reads: false, acknowledgements: false };
  const app = Fastify({ forceCloseConnections: true });

  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_, body, done) =>
    done(null, Object.fromEntries(new URLSearchParams(body as string))),
  );
  app.post<{ Body: Record<string, string> }>('/token', async ({ body }, reply) => {
    const { payload } = await compactVerify(body.assertion!, publicKey, { algorithms: ['RS256'] });
    const claims = JSON.parse(Buffer.from(payload).toString());
    const granted =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      claims.aud === `${url}/token` &&
      claims.scope.endsWith('/auth/androidpublisher');
    return granted ? { access_token: 'granted', expires_in: 3599 } : reply.code(400).send();
  });

  await app.register(
    async (api) => {
      api.addHook('onRequest', async (request, reply) => {
        if (request.headers.authorization !== 'Bearer granted') return reply.code(401).send();
        if (request.method === 'GET' ? outage.reads : outage.acknowledgements) return reply.code(503).send();
      });
      api.get<{ Params: { token: string } }>(
        '/subscriptionsv2/tokens/:token',
        async ({ params }, reply) => subscriptions.get(params.token) ?? reply.code(400).send(),
      );
      api.post<{ Params: { call: string } }>(
        '/subscriptions/:product/tokens/:call',
        async (request, reply) => {
          const [token, action] = request.params.call.split(':');
          if (action !== 'acknowledge') return reply.code(404).send();
          subscriptions.get(token!)!.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
          return reply.code(204).send();
        },
      );
    },
    { prefix: `/androidpublisher/v3/applications/${packageName}/purchases` },
  );

  const url: string = await app.listen({ host: '127.0.0.1', port: 0 });
  const serviceAccount = {
    type: 'service_account',
    client_email: 'billing@example.org',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  };
  return { url, serviceAccount, subscriptions, outage, close: () => app.close() };
}
