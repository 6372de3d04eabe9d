import type { Page, PageQuery } from '@petri/contract/fields';
import type { ForumCategory, ForumPost, ForumThread } from '@petri/contract/forum';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { authorColumns } from '../accounts/profiles';
import { users } from '../accounts/tables';
import { notBlocked } from '../moderation/notBlocked';
import type { Database } from '../platform/database/database';
import { beyond, placeOf, toPage } from '../platform/database/paging';
import { orNotFound } from '../platform/errors';
import { forumPosts, forumThreads } from './tables';
import { isOpeningPost, postVisibleTo, threadStatus, threadVisibleTo } from './visibility';

async function readThreads(
  db: Database,
  viewerId: string,
  where: SQL | undefined,
  limit: number,
): Promise<ForumThread[]> {
  const rows = await db
    .select({
      ...getTableColumns(forumThreads),
      author: authorColumns,
      status: threadStatus,
      hiddenReason: sql<string | null>`coalesce(${forumThreads.hiddenReason}, ${forumPosts.hiddenReason})`,
      replyCount: sql<number>`(select count(*)::int from forum_posts reply
        where reply.thread_id = ${forumThreads.id} and reply.id <> reply.thread_id
          and reply.status = 'visible' and ${notBlocked(viewerId, sql`reply.author_id`)})`,
    })
    .from(forumThreads)
    .innerJoin(forumPosts, isOpeningPost)
    .leftJoin(users, eq(users.id, forumThreads.authorId))
    .where(and(where, threadVisibleTo(viewerId)))
    .orderBy(desc(forumThreads.lastPostAt), desc(forumThreads.id))
    .limit(limit);
  return rows.map((row) => ({
    ...row,
    lastPostAt: row.lastPostAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  }));
}

async function readPosts(
  db: Database,
  viewerId: string,
  where: SQL | undefined,
  limit: number,
): Promise<ForumPost[]> {
  const rows = await db
    .select({ ...getTableColumns(forumPosts), author: authorColumns })
    .from(forumPosts)
    .leftJoin(users, eq(users.id, forumPosts.authorId))
    .where(and(where, postVisibleTo(viewerId)))
    .orderBy(forumPosts.createdAt, forumPosts.id)
    .limit(limit);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function loadThread(db: Database, viewerId: string, id: string): Promise<ForumThread> {
  return orNotFound((await readThreads(db, viewerId, eq(forumThreads.id, id), 1))[0]);
}

export async function findOwnPost(
  db: Database,
  authorId: string,
  id: string,
): Promise<ForumPost | undefined> {
  return (await readPosts(db, authorId, and(eq(forumPosts.id, id), eq(forumPosts.authorId, authorId)), 1))[0];
}

export async function threadsOfCategory(
  db: Database,
  viewerId: string,
  { category, cursor, limit }: PageQuery & { category: ForumCategory },
): Promise<Page<ForumThread>> {
  const where = and(
    eq(forumThreads.category, category),
    beyond(forumThreads.lastPostAt, forumThreads.id, 'newest', placeOf(cursor)),
  );
  return toPage(await readThreads(db, viewerId, where, limit + 1), limit, (thread) => thread.lastPostAt);
}

export async function postsOfThread(
  db: Database,
  viewerId: string,
  threadId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ForumPost>> {
  await loadThread(db, viewerId, threadId);
  const where = and(
    eq(forumPosts.threadId, threadId),
    beyond(forumPosts.createdAt, forumPosts.id, 'oldest', placeOf(cursor, 'oldest')),
  );
  return toPage(await readPosts(db, viewerId, where, limit + 1), limit, (post) => post.createdAt);
}
