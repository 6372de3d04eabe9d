import * as z from 'zod';
import { catchPage } from './catches';
import { id, idParams, pageOf, pageQuery, ref, text, time } from './fields';
import { author } from './profile';
import { defineRoute } from './route';

export const getFeed = defineRoute({
  method: 'GET',
  path: '/feed',
  summary: 'The catches of followed anglers, last published first',
  access: 'user',
  query: pageQuery,
  response: catchPage,
});

const likeState = z.object({ likeCount: z.number(), likedByMe: z.boolean() });
export type LikeState = z.infer<typeof likeState>;

const like = { path: '/catches/:id/like', access: 'user', params: idParams, response: likeState } as const;
export const likeCatch = defineRoute({ ...like, method: 'PUT', summary: 'Like a catch' });
export const unlikeCatch = defineRoute({ ...like, method: 'DELETE', summary: 'Take a like back' });

const catchComment = z.object({
  id: ref,
  catchId: ref,
  authorId: ref.nullable(),
  author: author.nullable(),
  text: z.string(),
  /** A hidden comment goes to its author only. */
  status: z.enum(['visible', 'hidden']),
  hiddenReason: z.string().nullable(),
  createdAt: time,
});
export type CatchComment = z.infer<typeof catchComment>;

export const listComments = defineRoute({
  method: 'GET',
  path: '/catches/:id/comments',
  summary: 'The comments on a catch, newest first',
  access: 'public',
  params: idParams,
  query: pageQuery,
  response: pageOf(catchComment),
});

export const addComment = defineRoute({
  method: 'POST',
  path: '/catches/:id/comments',
  summary: 'Comment on a catch; with an id of your own, sending it again adds nothing',
  access: 'user',
  params: idParams,
  body: z.object({ id: id.optional(), text: text(1, 500) }),
  response: catchComment,
});

export const deleteComment = defineRoute({
  method: 'DELETE',
  path: '/comments/:id',
  summary: 'Delete your own comment',
  access: 'user',
  params: idParams,
});
