import { apiBase } from '@petri/contract/route';
import { randomUUID } from 'node:crypto';

/** Like the test app's `request`, but over HTTP to a server process, which may move. */
export function apiAt(origin: () => string) {
  return async (
    method: string,
    path: string,
    { as, body }: { as?: { token: string }; body?: unknown } = {},
  ) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(origin() + apiBase + path, {
      method,
      headers: {
        ...(as && { authorization: `Bearer ${as.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gaveJson = response.headers.get('content-type')?.startsWith('application/json');
    const { status, headers } = response;
    return { status, headers, body: gaveJson ? JSON.parse(bytes.toString()) : bytes };
  };
}

export async function registerAt(request: ReturnType<typeof apiAt>) {
  const account = { email: `${randomUUID()}@example.org`, password: randomUUID(), displayName: 'Sample' };
  const { token, profile } = (await request('POST', '/auth/register', { body: account })).body;
  return {
    id: profile.id as string,
    email: account.email,
    password: account.password,
    token: token as string,
  };
}

export type Account = Awaited<ReturnType<typeof registerAt>>;

/** The calls to one server process. `ok` expects success and gives the body. */
export function httpClient(origin: string) {
  const request = apiAt(() => origin);
  const ok = async (...[method, path, options]: Parameters<typeof request>) => {
    const { status, body } = await request(method, path, options);
    if (status >= 300) throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  };
  return { request, ok, register: () => registerAt(request) };
}
