import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/**
 * True unless one of the two users blocks the other. A deleted (null) author is blocked by nobody.
 * The viewer's blocks are read once a statement, not once a row.
 */
export function notBlocked(viewerId: string | SQLWrapper, authorId: string | SQLWrapper): SQL {
  return sql`((${authorId} = any (array(
    select blocked_id from blocks where blocker_id = ${viewerId}
    union all select blocker_id from blocks where blocked_id = ${viewerId}))) is not true)`;
}
