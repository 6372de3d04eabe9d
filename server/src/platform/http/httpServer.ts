import fastifyMultipart from '@fastify/multipart';
import { getHealth, getOpenApi } from '@petri/contract/service';
import { sql } from 'drizzle-orm';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import type { Subject } from '../subject';
import { sendError } from './errorHandler';
import { openApiDocument } from './openApi';
import { Router } from './router';
import { addSecurityHeaders } from './securityHeaders';
import { serveWebApp } from './webApp';

const jsonBytes = 256 * 1024;

// Many clients name JSON as the type of a PUT or DELETE that has no body.
function acceptEmptyJson(fastify: FastifyInstance): void {
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null, undefined),
  );
}

// A proxy keeps its connections open, and one that was busy when the shutdown began would hold it up.
function closeConnectionsAtShutdown(fastify: FastifyInstance): void {
  let closing = false;
  fastify.addHook('preClose', async () => void (closing = true));
  fastify.addHook('onSend', (_request, reply, _payload, done) => {
    if (closing) reply.header('connection', 'close');
    done();
  });
}

export async function createHttpServer(context: AppContext, subjects: Subject[]): Promise<Router> {
  const fastify = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    // Addresses carry positions and search terms.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: jsonBytes,
    requestTimeout: 300_000,
    trustProxy: context.settings.TRUSTED_PROXIES ?? false,
    frameworkErrors: sendError,
  });
  fastify.setErrorHandler(sendError);
  addSecurityHeaders(fastify);
  acceptEmptyJson(fastify);
  closeConnectionsAtShutdown(fastify);
  await fastify.register(fastifyMultipart);

  const router = new Router(fastify, context);
  router.handle(getHealth, async () => {
    await context.db.execute(sql`select 1`);
    const parts = await Promise.all(subjects.map((subject) => subject.health?.(context)));
    const database = context.embedded ? 'embedded' : 'postgres';
    return Object.assign({ status: 'ok', mode: context.settings.PETRI_MODE, database }, ...parts);
  });
  let document: Record<string, unknown> | undefined;
  router.handle(getOpenApi, () => (document ??= openApiDocument(router.table)));
  for (const subject of subjects) await subject.routes?.(router, context);
  await serveWebApp(fastify);
  return router;
}
