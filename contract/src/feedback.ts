import * as z from 'zod';
import { pageOf, pageQuery, ref, text, time } from './fields';
import { mediaKey } from './media';
import { author } from './profile';
import { defineRoute } from './route';

export const sendFeedback = defineRoute({
  method: 'POST',
  path: '/feedback',
  summary: 'Send feedback or a bug report to the operator',
  access: 'user',
  allowBanned: true,
  body: z.object({
    text: text(10, 2000),
    screenshotKey: mediaKey.nullish(),
    device: text(0, 300).default(''),
  }),
});

export const listFeedback = defineRoute({
  method: 'GET',
  path: '/moderation/feedback',
  summary: 'Feedback, newest first',
  access: 'moderator',
  query: pageQuery,
  response: pageOf(
    z.object({
      id: ref,
      author,
      text: z.string(),
      screenshotKey: z.string().nullable(),
      device: z.string(),
      createdAt: time,
    }),
  ),
});
