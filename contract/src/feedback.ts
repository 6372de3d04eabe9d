import * as z from 'zod';
import { pageOf, pageQuery, ref, text, time } from './fields';
import { mediaKey, uploadMedia } from './media';
import { author } from './profile';
import { defineRoute } from './route';

export const uploadScreenshot = defineRoute({
  ...uploadMedia,
  path: '/feedback/screenshot',
  summary: 'Upload a screenshot for feedback as the multipart field "file", also during a ban',
  allowBanned: true,
});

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
