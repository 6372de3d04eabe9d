import type { Route } from '@petri/contract/route';
import axios, { AxiosError, type AxiosAdapter } from 'axios';

interface Request {
  url: string;
  query: unknown;
  body: unknown;
  headers: Record<string, unknown>;
}
type Handler = (request: Request) => unknown;

class Refusal {
  constructor(
    readonly status: number,
    readonly error: object,
  ) {}
}

const handlers = new Map<Route, Handler>();
let fallback: AxiosAdapter | undefined;
afterEach(() => {
  handlers.clear();
  fallback = undefined;
});

/** Sends what has no answer to a real server, for the rest of the test. */
export function otherwiseAsk(server: AxiosAdapter): void {
  fallback = server;
}

/** Answers a route for the rest of the test. A route without an answer fails as if there were no signal. */
export function answer(route: Route, handler: Handler): jest.Mock {
  const calls = jest.fn(handler);
  handlers.set(route, calls);
  return calls;
}

/** What a handler returns to answer with an error. */
export function refusal(status: number, code: string, message = code, fields?: object): Refusal {
  return new Refusal(status, { code, message, fields });
}

axios.defaults.adapter = async (config) => {
  const { url = '', method = '', params, data, headers } = config;
  const [, handler] =
    [...handlers].find(
      ([route]) =>
        route.method === method.toUpperCase() &&
        new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(url),
    ) ?? [];
  if (!handler && fallback) return fallback(config);
  if (!handler) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  const body = typeof data === 'string' ? JSON.parse(data) : data;
  const result = await handler({ url, query: params, body, headers: headers.toJSON() });
  const response = { config, headers: {}, statusText: '' };
  if (result instanceof Refusal) return { ...response, status: result.status, data: { error: result.error } };
  return { ...response, status: result === undefined ? 204 : 200, data: result };
};
