import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { idOrGuest, type Viewer } from '../accounts/sessions';
import { notBlocked } from '../moderation/notBlocked';

/** Who sees a review or a picture: its author, and others unless it is hidden or a block stands between. */
export function shownTo(viewer: Viewer | null, authorId: SQLWrapper, status: SQLWrapper): SQL {
  const viewerId = idOrGuest(viewer);
  return sql`(${authorId} = ${viewerId} or (${status} = 'visible' and ${notBlocked(viewerId, authorId)}))`;
}

export function toContribution<Row extends { status: string; createdAt: Date }>(
  row: Row,
): Omit<Row, 'createdAt'> & { hidden: boolean; createdAt: string } {
  return { ...row, hidden: row.status !== 'visible', createdAt: row.createdAt.toISOString() };
}
