import * as z from 'zod';
import { id, idParams, pageOf, pageQuery, ref, text, time, timeInput } from './fields';
import { author } from './profile';
import { defineRoute } from './route';

export const targetTypes = [
  'catch',
  'comment',
  'review',
  'waterPhoto',
  'post',
  'message',
  'profile',
] as const;
export type TargetType = (typeof targetTypes)[number];

const target = z.object({ targetType: z.enum(targetTypes), targetId: id });
export type Target = z.infer<typeof target>;

const reason = text(1, 500);

export const createReport = defineRoute({
  method: 'POST',
  path: '/reports',
  summary: 'Report something that the caller can see',
  access: 'user',
  body: target.extend({ reason }),
  response: z.object({ id: ref, state: z.string() }),
});

export const blockAngler = defineRoute({
  method: 'PUT',
  path: '/anglers/:id/block',
  summary: 'Block an angler, which ends follows both ways',
  access: 'user',
  params: idParams,
});

export const unblockAngler = defineRoute({ ...blockAngler, method: 'DELETE', summary: 'Lift a block' });

export const listBlocked = defineRoute({
  method: 'GET',
  path: '/me/blocked',
  summary: 'The anglers whom the caller blocks',
  access: 'user',
  query: pageQuery,
  response: pageOf(author),
});

const moderationCase = target.extend({
  id: ref,
  createdAt: time,
  reportCount: z.number(),
  reasons: z.array(z.string()),
  /** Null once it is deleted. */
  content: z
    .object({
      text: z.string(),
      photoKeys: z.array(z.string()),
      status: z.string(),
      hiddenReason: z.string().nullable(),
      threadId: ref.nullable(),
      threadLocked: z.boolean(),
      author: author.extend({ bannedUntil: time.nullable() }).nullable(),
    })
    .nullable(),
});
export type ModerationCase = z.infer<typeof moderationCase>;

export const listCases = defineRoute({
  method: 'GET',
  path: '/moderation/cases',
  summary: 'Reported content that waits for a decision or was acted on, newest first',
  access: 'moderator',
  query: pageQuery.extend({ state: z.enum(['open', 'actioned']).default('open') }),
  response: pageOf(moderationCase),
});

export const hideContent = defineRoute({
  method: 'POST',
  path: '/moderation/hide',
  summary: 'Hide content and close its reports; a profile loses its name and picture',
  access: 'moderator',
  body: target.extend({ reason }),
});

export const restoreContent = defineRoute({
  method: 'POST',
  path: '/moderation/restore',
  summary: 'Dismiss the reports and show the content again',
  access: 'moderator',
  body: target,
});

export const banAngler = defineRoute({
  method: 'PUT',
  path: '/moderation/bans/:id',
  summary: 'Ban an angler from writing until a time',
  access: 'moderator',
  params: idParams,
  body: z.object({ until: timeInput, reason }),
});

const ban = author.extend({ until: time, reason: z.string().nullable() });

export const listBans = defineRoute({
  method: 'GET',
  path: '/moderation/bans',
  summary: 'The anglers who are banned now, the first to return first',
  access: 'moderator',
  query: pageQuery,
  response: pageOf(ban),
});

export const liftBan = defineRoute({
  method: 'DELETE',
  path: '/moderation/bans/:id',
  summary: 'End a ban',
  access: 'moderator',
  params: idParams,
});
