import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { notBlocked } from '../moderation/notBlocked';

/** Who sees a review or a picture: its author, and others unless it is hidden or a block stands between. */
export function shownToViewer(authorId: SQLWrapper, status: SQLWrapper): SQL {
  const viewerId = sql.placeholder('viewerId');
  return sql`(${authorId} = ${viewerId} or (${status} = 'visible' and ${notBlocked(viewerId, authorId)}))`;
}

export function toContribution<Row extends { status: string; createdAt: Date }>(
  row: Row,
): Omit<Row, 'createdAt'> & { hidden: boolean; createdAt: string } {
  return { ...row, hidden: row.status !== 'visible', createdAt: row.createdAt.toISOString() };
}
