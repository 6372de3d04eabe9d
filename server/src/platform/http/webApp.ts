import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { webAppFolder } from '../../paths';
import { notFound } from '../errors';

const hashedName = /[.-][0-9a-f]{32}[.@]/;

/** Serves the built web app, and its page for every link into it. */
export async function serveWebApp(fastify: FastifyInstance): Promise<void> {
  await fastify.register(fastifyStatic, {
    root: webAppFolder,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) => {
      response.setHeader(
        'cache-control',
        hashedName.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  fastify.setNotFoundHandler((request, reply) => {
    const isPage = ['GET', 'HEAD'].includes(request.method) && !/^\/(api|_expo|assets)\//.test(request.url);
    if (!isPage) throw notFound();
    return reply.sendFile('index.html');
  });
}
