import * as z from 'zod';
import { languages } from './language';
import { defineRoute } from './route';

export const legalPages = ['imprint', 'privacy', 'terms'] as const;
export type LegalPage = (typeof legalPages)[number];

export const listLegalPages = defineRoute({
  method: 'GET',
  path: '/legal',
  summary: 'The legal pages that the operator has supplied',
  access: 'public',
  response: z.object({ pages: z.array(z.enum(legalPages)) }),
});

export const getLegalPage = defineRoute({
  method: 'GET',
  path: '/legal/:page',
  summary: 'A legal page as plain text, in the language of Accept-Language or else in the other one',
  access: 'public',
  params: z.object({ page: z.enum(legalPages) }),
  response: z.object({ text: z.string(), language: z.enum(languages) }),
});
