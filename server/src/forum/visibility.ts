import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { notBlocked } from '../moderation/notBlocked';
import { forumPosts, forumThreads } from './tables';

type ViewerId = string | SQLWrapper;

/** A hidden post stays visible to its author, who is told why. */
export function postVisibleTo(viewerId: ViewerId): SQL {
  return sql`(${forumPosts.authorId} = ${viewerId}
    or (${forumPosts.status} = 'visible' and ${notBlocked(viewerId, forumPosts.authorId)}))`;
}

/** Joins a thread to its opening post, which the two rules below need. */
export const isOpeningPost = eq(forumPosts.id, forumThreads.id);

/** A thread is hidden along with its opening post. */
export const threadStatus = sql<(typeof forumThreads.$inferSelect)['status']>`
  case when ${forumPosts.status} = 'hidden' then 'hidden' else ${forumThreads.status} end`;

export function threadVisibleTo(viewerId: ViewerId): SQL {
  return sql`(${forumThreads.authorId} = ${viewerId}
    or (${threadStatus} <> 'hidden' and ${notBlocked(viewerId, forumThreads.authorId)}))`;
}
