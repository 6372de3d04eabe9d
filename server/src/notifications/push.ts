import { eq, inArray } from 'drizzle-orm';
import { sessions } from '../accounts/tables';
import type { AppContext } from '../platform/context';
import type { Database } from '../platform/database/database';
import { sendToUsers } from '../socket/sending';
import { pushRegistrations } from './tables';

export async function recordRegistration(
  { db, now }: AppContext,
  sessionId: string,
  token: string,
): Promise<void> {
  await db
    .insert(pushRegistrations)
    .values({ sessionId, token, createdAt: now() })
    .onConflictDoUpdate({ target: pushRegistrations.sessionId, set: { token } });
}

/** Reaches the running apps of those users who have registered one, when the transaction commits. */
export async function push(tx: Database, added: { id: string; userId: string }[]): Promise<void> {
  const registered = await tx
    .selectDistinct({ userId: sessions.userId })
    .from(sessions)
    .innerJoin(pushRegistrations, eq(pushRegistrations.sessionId, sessions.id))
    .where(
      inArray(
        sessions.userId,
        added.map(({ userId }) => userId),
      ),
    );
  const reachable = new Set(registered.map(({ userId }) => userId));
  for (const { id, userId } of added) {
    if (reachable.has(userId)) await sendToUsers(tx, [userId], { type: 'push', notificationId: id });
  }
}
