import { readRuleMessage, type Language, type Wording } from '@petri/contract/language';
import { apiBase, type ParsedInput, type Route, type RouteOutput } from '@petri/contract/route';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { Viewer } from '../../accounts/sessions';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import { admit } from './guard';

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

export type Call<R extends Route> = ParsedInput<R> & {
  viewer: R['access'] extends 'public' ? Viewer | null : Viewer;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** Without a declared response, a handler returns nothing (204) or the bytes of a file. */
type Answer<R extends Route> = R extends { response: z.ZodType } ? RouteOutput<R> : unknown;

export function languageOf(request: FastifyRequest): Language {
  return /(?:^|,)\s*(de|en)\b/i.exec(request.headers['accept-language'] ?? '')?.[1]?.toLowerCase() === 'de'
    ? 'de'
    : 'en';
}

/** Checks input against a rule of the contract, and refuses with a message for each field. */
export function parseInput<Shape extends z.ZodType>(shape: Shape, value: unknown): z.output<Shape> {
  const result = shape.safeParse(value);
  if (result.success) return result.data;
  const fields = new Map<string, Wording>();
  for (const { path, message } of result.error.issues) {
    const field = String(path[0] ?? 'body');
    if (!fields.has(field))
      fields.set(field, { en: readRuleMessage(message, 'en'), de: readRuleMessage(message, 'de') });
  }
  const all = (language: Language): string =>
    [...new Set([...fields.values()].map((text) => text[language]))].join(' ');
  throw new ApiError(
    400,
    'invalid_input',
    { en: all('en'), de: all('de') },
    { fields: Object.fromEntries(fields) },
  );
}

export class Router {
  /** Every route that was added, for the OpenAPI document and for tests that must miss none. */
  readonly table: Route[] = [];

  constructor(
    readonly fastify: FastifyInstance,
    private readonly context: AppContext,
  ) {
    fastify.decorateRequest('viewer', null);
  }

  handle<R extends Route>(route: R, handler: (call: Call<R>) => Answer<R> | Promise<Answer<R>>): void {
    this.table.push(route);
    this.fastify.route({
      method: route.method,
      url: apiBase + route.path,
      // Before the body is read, so that a stranger cannot make the server take an upload.
      onRequest: async (request, reply) => {
        reply.header('cache-control', 'no-store');
        request.viewer = await admit(this.context, route, request);
      },
      handler: async (request, reply) => {
        const answer = await handler({
          params: route.params && parseInput(route.params, request.params),
          query: route.query && parseInput(route.query, request.query),
          body: route.body && parseInput(route.body, request.body ?? {}),
          viewer: request.viewer,
          request,
          reply,
        } as unknown as Call<R>);
        // Parsing drops every field that the contract does not name.
        if (route.response) return route.response.parse(answer);
        if (reply.hasHeader('content-type')) return reply.send(answer);
        return reply.code(reply.statusCode === 200 ? 204 : reply.statusCode).send();
      },
    });
  }
}
