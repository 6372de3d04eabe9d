import * as z from 'zod';
import { defineRoute } from './route';

export const getHealth = defineRoute({
  method: 'GET',
  path: '/health',
  summary: 'Whether the server reaches its database, and how old its data is',
  access: 'public',
  response: z.looseObject({
    status: z.literal('ok'),
    mode: z.enum(['real', 'demo', 'test']),
    database: z.enum(['embedded', 'postgres']),
  }),
});

export const getOpenApi = defineRoute({
  method: 'GET',
  path: '/openapi.json',
  summary: 'This document',
  access: 'public',
  response: z.looseObject({}),
});
