import * as z from 'zod';
import { id, idParams, pageOf, pageQuery, ref, text, time } from './fields';
import { author } from './profile';
import { defineRoute } from './route';

export const forumCategories = [
  'general',
  'predators',
  'coarse',
  'fly',
  'sea',
  'tackle',
  'waters',
  'beginners',
] as const;
export type ForumCategory = (typeof forumCategories)[number];

export const threadStatuses = ['open', 'locked', 'hidden'] as const;

const category = z.enum(forumCategories);

/** With an id of the sender's choosing, sending a post again does not store it twice. */
const postInput = z.object({ id: id.optional(), text: text(1, 5000) });

const written = {
  id: ref,
  /** Null once the account is deleted. */
  authorId: ref.nullable(),
  author: author.nullable(),
  hiddenReason: z.string().nullable(),
  createdAt: time,
};

const thread = z.object({
  ...written,
  category,
  title: z.string(),
  status: z.enum(threadStatuses),
  replyCount: z.number(),
  lastPostAt: time,
});
export type ForumThread = z.infer<typeof thread>;

const post = z.object({
  ...written,
  threadId: ref,
  text: z.string(),
  status: z.enum(['visible', 'hidden']),
});
export type ForumPost = z.infer<typeof post>;

export const listThreads = defineRoute({
  method: 'GET',
  path: '/forum/threads',
  summary: 'The threads of a category, latest post first',
  access: 'public',
  query: pageQuery.extend({ category }),
  response: pageOf(thread),
});

export const openThread = defineRoute({
  method: 'POST',
  path: '/forum/threads',
  summary: 'Open a thread with its first post',
  access: 'user',
  body: postInput.extend({ category, title: text(5, 120) }),
  response: thread,
});

export const getThread = defineRoute({
  method: 'GET',
  path: '/forum/threads/:id',
  summary: 'One thread',
  access: 'public',
  params: idParams,
  response: thread,
});

export const listPosts = defineRoute({
  method: 'GET',
  path: '/forum/threads/:id/posts',
  summary: "A thread's posts, oldest first",
  access: 'public',
  params: idParams,
  query: pageQuery,
  response: pageOf(post),
});

export const replyToThread = defineRoute({
  method: 'POST',
  path: '/forum/threads/:id/posts',
  summary: 'Reply to an open thread',
  access: 'user',
  params: idParams,
  body: postInput,
  response: post,
});

export const lockThread = defineRoute({
  method: 'PUT',
  path: '/forum/threads/:id/lock',
  summary: 'Lock a thread against replies, or open it again',
  access: 'moderator',
  params: idParams,
  body: z.object({ locked: z.boolean() }),
});
