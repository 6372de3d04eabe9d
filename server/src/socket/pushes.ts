import type { ServerFrame } from '@petri/contract/socket';
import { and, desc, eq, gte } from 'drizzle-orm';
import type { Viewer } from '../accounts/sessions';
import { stands } from '../notifications/reading';
import { notifications, pushRegistrations } from '../notifications/tables';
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

/** Sends the unread notifications that this socket should have been pushed while its node heard no events. */
export async function resendMissedPushes(viewer: Viewer, peer: Peer): Promise<void> {
  const newest = await peer.context.db
    .select({ id: notifications.id, read: notifications.read, stands })
    .from(notifications)
    .innerJoin(pushRegistrations, eq(pushRegistrations.sessionId, viewer.sessionId))
    .where(
      and(
        eq(notifications.userId, viewer.id),
        gte(notifications.createdAt, peer.openedAt),
        gte(notifications.createdAt, pushRegistrations.createdAt),
      ),
    )
    .orderBy(desc(notifications.createdAt))
    .limit(mostResent);
  for (const { id, read, stands: isShown } of newest.reverse()) {
    if (isShown && !read) sendUnlessRepeated(peer, { type: 'push', notificationId: id });
  }
}
