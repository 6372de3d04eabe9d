import { and, eq, inArray, not } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { follows } from '../anglers/tables';
import { catches } from '../catches/tables';
import type { AppContext } from '../platform/context';
import type { Database } from '../platform/database/database';
import { comments } from '../social/tables';
import type { Cause } from './causes';
import { push } from './push';
import { stands } from './reading';
import { mutedNotifications, notifications } from './tables';

/** Recipients in one transaction, so that an angler with many followers holds up nobody. */
const batchSize = 100;

interface News {
  type: Cause['type'];
  actorId: string;
  refId: string;
  sourceId: string;
  recipientIds: string[];
}

/** Who did what, and whom it concerns. Undefined when the cause has been deleted since. */
async function newsOf(db: Database, cause: Cause): Promise<News | undefined> {
  if ('recipientIds' in cause) return cause;
  const { type } = cause;
  if (cause.type === 'comment') {
    const [found] = await db
      .select({ actorId: comments.authorId, refId: catches.id, ownerId: catches.ownerId })
      .from(comments)
      .innerJoin(catches, eq(catches.id, comments.catchId))
      .where(eq(comments.id, cause.commentId));
    if (!found?.actorId) return undefined;
    return {
      type,
      actorId: found.actorId,
      refId: found.refId,
      sourceId: cause.commentId,
      recipientIds: [found.ownerId],
    };
  }

  const [found] = await db
    .select({ ownerId: catches.ownerId })
    .from(catches)
    .where(eq(catches.id, cause.catchId));
  if (!found) return undefined;
  const about = { type, refId: cause.catchId, sourceId: cause.catchId };
  if (cause.type === 'like') return { ...about, actorId: cause.actorId, recipientIds: [found.ownerId] };
  const followers = await db
    .select({ id: follows.followerId })
    .from(follows)
    .where(eq(follows.followeeId, found.ownerId));
  return { ...about, actorId: found.ownerId, recipientIds: followers.map(({ id }) => id) };
}

/** Leaves out the actor, deleted accounts and those who turned this type off. */
async function willingRecipients(tx: Database, { type, actorId, recipientIds }: News): Promise<string[]> {
  const found = await tx
    .select({ id: users.id, muted: mutedNotifications.type })
    .from(users)
    .leftJoin(
      mutedNotifications,
      and(eq(mutedNotifications.userId, users.id), eq(mutedNotifications.type, type)),
    )
    .where(inArray(users.id, [actorId, ...recipientIds]));
  if (!found.some(({ id }) => id === actorId)) return [];
  return found.filter(({ id, muted }) => id !== actorId && !muted).map(({ id }) => id);
}

async function tell(tx: Database, news: News, createdAt: Date): Promise<void> {
  const userIds = await willingRecipients(tx, news);
  if (userIds.length === 0) return;
  const added = await tx
    .insert(notifications)
    .values(userIds.map((userId) => ({ ...news, userId, createdAt })))
    .onConflictDoNothing()
    .returning({ id: notifications.id });
  const isAdded = inArray(
    notifications.id,
    added.map(({ id }) => id),
  );
  // No row stays for what may not be seen, so that it can still notify once it may.
  await tx.delete(notifications).where(and(isAdded, not(stands)));
  await push(tx, await tx.select().from(notifications).where(isAdded));
}

/** Safe to repeat: a row is unique for its cause, and only a new row is pushed. */
export async function notify({ db, now }: AppContext, cause: Cause): Promise<void> {
  const news = await newsOf(db, cause);
  if (!news) return;
  for (let start = 0; start < news.recipientIds.length; start += batchSize) {
    const recipientIds = news.recipientIds.slice(start, start + batchSize);
    await db.transaction((tx) => tell(tx, { ...news, recipientIds }, now()));
  }
}
