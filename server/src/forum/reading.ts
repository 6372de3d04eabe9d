import type { Page, PageQuery } from '@petri/contract/fields';
import type { ForumCategory, ForumPost, ForumThread } from '@petri/contract/forum';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { authorColumns } from '../accounts/profiles';
import { users } from '../accounts/tables';
import { notBlocked } from '../moderation/notBlocked';
import { isoTime } from '../platform/database/columns';
import type { Database } from '../platform/database/database';
import { beyond, readPage } from '../platform/database/paging';
import { prepared } from '../platform/database/prepared';
import { orNotFound } from '../platform/errors';
import { forumPosts, forumThreads } from './tables';
import { isOpeningPost, postVisibleTo, threadStatus, threadVisibleTo } from './visibility';

const [viewer, wanted] = [sql.placeholder('viewerId'), sql.placeholder('id')];

const threadsWhere = (name: string, where: SQL | undefined) =>
  prepared(name, (db) =>
    db
      .select({
        ...getTableColumns(forumThreads),
        author: authorColumns,
        status: threadStatus,
        hiddenReason: sql<string | null>`coalesce(${forumThreads.hiddenReason}, ${forumPosts.hiddenReason})`,
        replyCount: sql<number>`(select count(*)::int from forum_posts reply
          where reply.thread_id = ${forumThreads.id} and reply.id <> reply.thread_id
            and reply.status = 'visible' and ${notBlocked(viewer, sql`reply.author_id`)})`,
        lastPostAt: isoTime(forumThreads.lastPostAt),
        createdAt: isoTime(forumThreads.createdAt),
      })
      .from(forumThreads)
      .innerJoin(forumPosts, isOpeningPost)
      .leftJoin(users, eq(users.id, forumThreads.authorId))
      .where(and(where, threadVisibleTo(viewer)))
      .orderBy(desc(forumThreads.lastPostAt), desc(forumThreads.id))
      .limit(sql.placeholder('limit')),
  );

const postsWhere = (name: string, where: SQL | undefined) =>
  prepared(name, (db) =>
    db
      .select({
        ...getTableColumns(forumPosts),
        author: authorColumns,
        createdAt: isoTime(forumPosts.createdAt),
      })
      .from(forumPosts)
      .leftJoin(users, eq(users.id, forumPosts.authorId))
      .where(and(where, postVisibleTo(viewer)))
      .orderBy(forumPosts.createdAt, forumPosts.id)
      .limit(sql.placeholder('limit')),
  );

const readThread = threadsWhere('thread_by_id', eq(forumThreads.id, wanted));
const readThreads = threadsWhere(
  'threads_of_category',
  and(
    eq(forumThreads.category, sql.placeholder('category')),
    beyond(forumThreads.lastPostAt, forumThreads.id, 'newest'),
  ),
);
const readOwnPost = postsWhere('own_post', and(eq(forumPosts.id, wanted), eq(forumPosts.authorId, viewer)));
const readPosts = postsWhere(
  'posts_of_thread',
  and(eq(forumPosts.threadId, wanted), beyond(forumPosts.createdAt, forumPosts.id, 'oldest')),
);

export async function loadThread(db: Database, viewerId: string, id: string): Promise<ForumThread> {
  return orNotFound((await readThread(db, { viewerId, id, limit: 1 }))[0]);
}

export async function findOwnPost(
  db: Database,
  authorId: string,
  id: string,
): Promise<ForumPost | undefined> {
  return (await readOwnPost(db, { viewerId: authorId, id, limit: 1 }))[0];
}

export function threadsOfCategory(
  db: Database,
  viewerId: string,
  { category, ...page }: PageQuery & { category: ForumCategory },
): Promise<Page<ForumThread>> {
  return readPage(page, 'lastPostAt', (place) => readThreads(db, { ...place, viewerId, category }));
}

export async function postsOfThread(
  db: Database,
  viewerId: string,
  id: string,
  page: PageQuery,
): Promise<Page<ForumPost>> {
  await loadThread(db, viewerId, id);
  return readPage(page, 'createdAt', (place) => readPosts(db, { ...place, viewerId, id }), 'oldest');
}
