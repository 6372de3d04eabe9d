import * as z from 'zod';
import { signedIn } from './accounts';
import { defineRoute } from './route';

/** Where the server sends the browser once the provider has answered. */
export const returnLinks = { web: '/federated', phone: 'petri://federated' } as const;

const provider = z.string().regex(/^[a-z0-9_]{1,40}$/);
const state = z.string().max(200);
const code = z.string().max(4000);

export const startFederated = defineRoute({
  method: 'POST',
  path: '/auth/federated/start',
  summary: "Begin a federated sign-in; gives the provider's page, with a single-use nonce in its address",
  access: 'public',
  body: z.object({
    provider,
    platform: z.enum(['web', 'phone']),
    /** PKCE, by the method S256. */
    codeChallenge: z.string().regex(/^[\w-]{43}$/),
  }),
  response: z.object({ url: z.string(), state: z.string() }),
});

export const returnFromProvider = defineRoute({
  method: 'GET',
  path: '/auth/federated/return/:provider',
  summary: 'The redirect address to register with a provider; leads on to the app',
  access: 'public',
  params: z.object({ provider }),
  query: z.object({ state: state.default(''), code: code.optional() }),
});

export const finishFederated = defineRoute({
  method: 'POST',
  path: '/auth/federated',
  summary: "Exchange a provider's code for a session; the first time, this creates the account",
  access: 'public',
  body: z.object({ provider, state, code, codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/) }),
  response: signedIn,
});
