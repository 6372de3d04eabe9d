import type { ServerFrame } from '@petri/contract/socket';
import { and, desc, eq, gte, sql } from 'drizzle-orm';
import type { Viewer } from '../accounts/sessions';
import { stands } from '../notifications/reading';
import { notifications, pushRegistrations } from '../notifications/tables';
import { prepared } from '../platform/database/prepared';
import type { Peer } from './peer';

/** Older ones are in the list of notifications, and a flood of banners would help nobody. */
const mostResent = 20;
const mostRemembered = 3 * mostResent;
const pushedIds = new WeakMap<Peer, string[]>();

/** A push can come twice around a gap in the events: as its event, and from `resendMissedPushes`. */
export function sendUnlessRepeated(peer: Peer, frame: ServerFrame): void {
  if (frame.type === 'push' && frame.notificationId) {
    const pushed = pushedIds.get(peer) ?? [];
    if (pushed.includes(frame.notificationId)) return;
    pushedIds.set(peer, [frame.notificationId, ...pushed].slice(0, mostRemembered));
  }
  peer.send(frame);
}

const newestSince = prepared('notifications_since', (db) =>
  db
    .select({ id: notifications.id, read: notifications.read, stands })
    .from(notifications)
    .innerJoin(pushRegistrations, eq(pushRegistrations.sessionId, sql.placeholder('sessionId')))
    .where(
      and(
        eq(notifications.userId, sql.placeholder('userId')),
        gte(notifications.createdAt, sql`${sql.placeholder('since')}::timestamptz`),
        gte(notifications.createdAt, pushRegistrations.createdAt),
      ),
    )
    .orderBy(desc(notifications.createdAt))
    .limit(mostResent),
);

/** Sends the unread notifications that this socket should have been pushed while its node heard no events. */
export async function resendMissedPushes({ id: userId, sessionId }: Viewer, peer: Peer): Promise<void> {
  const newest = await newestSince(peer.context.db, {
    userId,
    sessionId,
    since: peer.openedAt.toISOString(),
  });
  for (const { id, read, stands: isShown } of newest.reverse()) {
    if (isShown && !read) sendUnlessRepeated(peer, { type: 'push', notificationId: id });
  }
}
