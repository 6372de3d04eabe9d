import type { Page, PageQuery } from '@petri/contract/fields';
import type { Notification } from '@petri/contract/notifications';
import { and, desc, eq, getTableColumns, isNotNull, sql, type SQL } from 'drizzle-orm';
import { authorColumns } from '../accounts/profiles';
import { users } from '../accounts/tables';
import { catches } from '../catches/tables';
import { catchVisibleTo } from '../catches/visibility';
import { chatMessages } from '../chat/tables';
import { clubs } from '../clubs/tables';
import { forumPosts, forumThreads } from '../forum/tables';
import { isOpeningPost, threadVisibleTo } from '../forum/visibility';
import { notBlocked } from '../moderation/notBlocked';
import type { Database } from '../platform/database/database';
import { beyond, placeOf, toPage } from '../platform/database/paging';
import { orNotFound } from '../platform/errors';
import { comments, likes } from '../social/tables';
import { notifications } from './tables';

const { userId, actorId, refId, sourceId } = notifications;
const unreadCap = 100;

const stillShown = (table: typeof comments | typeof forumPosts | typeof chatMessages): SQL =>
  sql`exists (select from ${table} where ${table.id} = ${sourceId} and ${table.status} = 'visible')`;

const species = sql`select ${catches.species} from ${catches}
  where ${catches.id} = ${refId} and ${catchVisibleTo(userId)}`;

/** What a notification is about, or null when its cause is gone or its recipient may not see it now. */
const topic = sql<string>`(case ${notifications.type}
  when 'catch' then (${species})
  when 'like' then (${species}
    and exists (select from ${likes} where ${likes.catchId} = ${refId} and ${likes.userId} = ${actorId}))
  when 'comment' then (${species} and ${stillShown(comments)})
  when 'reply' then (
    select ${forumThreads.title} from ${forumThreads} join ${forumPosts} on ${isOpeningPost}
    where ${forumThreads.id} = ${refId} and ${threadVisibleTo(userId)} and ${stillShown(forumPosts)})
  when 'mention' then (
    select ${clubs.name} from ${clubs} join users member on member.club_id = ${clubs.id}
    where ${clubs.id} = ${refId} and member.id = ${userId} and ${stillShown(chatMessages)})
  end)`;

/** The one rule for pushing, listing and counting. */
export const stands = sql`(${isNotNull(topic)} and ${notBlocked(userId, actorId)})`;

async function readNotifications(
  db: Database,
  where: SQL | undefined,
  limit: number,
): Promise<Notification[]> {
  const rows = await db
    .select({ ...getTableColumns(notifications), actor: authorColumns, topic })
    .from(notifications)
    .innerJoin(users, eq(users.id, actorId))
    .where(and(where, stands))
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(limit);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function notificationsOf(
  db: Database,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Notification>> {
  const where = and(
    eq(userId, viewerId),
    beyond(notifications.createdAt, notifications.id, 'newest', placeOf(cursor)),
  );
  return toPage(await readNotifications(db, where, limit + 1), limit, (item) => item.createdAt);
}

export async function loadNotification(db: Database, viewerId: string, id: string): Promise<Notification> {
  return orNotFound((await readNotifications(db, and(eq(userId, viewerId), eq(notifications.id, id)), 1))[0]);
}

export function unreadOf(viewerId: string): SQL {
  return sql`${userId} = ${viewerId} and not ${notifications.read}`;
}

export async function unreadCount(db: Database, viewerId: string): Promise<number> {
  const unread = await db
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(unreadOf(viewerId), stands))
    .limit(unreadCap);
  return unread.length;
}
