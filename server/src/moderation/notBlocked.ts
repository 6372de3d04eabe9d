import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** True unless one of the two users blocks the other. A deleted (null) author is blocked by nobody. */
export function notBlocked(viewerId: string | SQLWrapper, authorId: string | SQLWrapper): SQL {
  return sql`not exists (
    select from blocks
    where (blocks.blocker_id = ${viewerId} and blocks.blocked_id = ${authorId})
       or (blocks.blocked_id = ${viewerId} and blocks.blocker_id = ${authorId}))`;
}
