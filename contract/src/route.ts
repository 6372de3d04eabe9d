import type * as z from 'zod';

export const apiBase = '/api/v1';

/** Who may call a route. `public` routes still learn who is signed in. */
type Access = 'public' | 'user' | 'pro' | 'moderator';

/** A route, declared once for the server, the app's client and the OpenAPI document. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `apiBase`, with `:name` parameters. */
  path: string;
  summary: string;
  access: Access;
  /** A ban refuses every write by a signed-in user, except on routes that set this. */
  allowBanned?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without one the route answers 204, or a file that its handler sends. */
  response?: z.ZodType;
}

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

type InputPart = 'params' | 'query' | 'body';
type PartsOf<R extends Route> = Extract<keyof R, InputPart>;

/** What a client sends. */
export type RouteInput<R extends Route> = { [Part in PartsOf<R>]: z.input<R[Part]> };
/** What a handler receives after validation. */
export type ParsedInput<R extends Route> = { [Part in PartsOf<R>]: z.output<R[Part]> };
/** What a client receives. */
export type RouteOutput<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : undefined;

/** The path of a route with its parameters filled in. */
export function routePath(route: Route, params: Record<string, string | number> = {}): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
