import type { Page, PageQuery } from '@petri/contract/fields';
import type { Notification } from '@petri/contract/notifications';
import { and, desc, eq, getTableColumns, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { authorColumns } from '../accounts/profiles';
import { users } from '../accounts/tables';
import { catches } from '../catches/tables';
import { catchVisibleTo } from '../catches/visibility';
import { chatMessages } from '../chat/tables';
import { clubs } from '../clubs/tables';
import { forumPosts, forumThreads } from '../forum/tables';
import { isOpeningPost, threadVisibleTo } from '../forum/visibility';
import { notBlocked } from '../moderation/notBlocked';
import { isoTime } from '../platform/database/columns';
import type { Database } from '../platform/database/database';
import { beyond, readPage } from '../platform/database/paging';
import { prepared } from '../platform/database/prepared';
import { orNotFound } from '../platform/errors';
import { comments, likes } from '../social/tables';
import { notifications } from './tables';

const { userId, actorId, refId, sourceId } = notifications;
const unreadCap = 100;

const stillShown = (table: typeof comments | typeof forumPosts | typeof chatMessages): SQL =>
  sql`exists (select from ${table} where ${table.id} = ${sourceId} and ${table.status} = 'visible')`;

/** What a notification is about, or null when its cause is gone or its recipient may not see it now. */
function topicFor(recipient: SQLWrapper): SQL<string> {
  return sql`(case when ${notBlocked(recipient, actorId)} then case ${notifications.type}
    when 'reply' then (
      select ${forumThreads.title} from ${forumThreads} join ${forumPosts} on ${isOpeningPost}
      where ${forumThreads.id} = ${refId} and ${threadVisibleTo(recipient)} and ${stillShown(forumPosts)})
    when 'mention' then (
      select ${clubs.name} from ${clubs} join users member on member.club_id = ${clubs.id}
      where ${clubs.id} = ${refId} and member.id = ${recipient} and ${stillShown(chatMessages)})
    else (
      select ${catches.species} from ${catches}
      where ${catches.id} = ${refId} and ${catchVisibleTo(recipient)} and case ${notifications.type}
        when 'like' then exists (select from ${likes} where ${likes.catchId} = ${refId} and ${likes.userId} = ${actorId})
        when 'comment' then ${stillShown(comments)}
        else true end)
    end end)`;
}

/** The one rule for pushing, listing and counting. */
export const stands = isNotNull(topicFor(userId));

const viewer = sql.placeholder('viewerId');
const topic = sql<string>`about.topic`;
// The offset keeps the planner from working the topic out twice, for the filter and for the answer.
const about = sql`lateral (select ${topicFor(viewer)} as topic offset 0) about`;

const notificationsWhere = (name: string, where: SQL) =>
  prepared(name, (db) =>
    db
      .select({
        ...getTableColumns(notifications),
        actor: authorColumns,
        topic,
        createdAt: isoTime(notifications.createdAt),
      })
      .from(notifications)
      .innerJoin(about, isNotNull(topic))
      .innerJoin(users, eq(users.id, actorId))
      .where(and(eq(userId, viewer), where))
      .orderBy(desc(notifications.createdAt), desc(notifications.id))
      .limit(sql.placeholder('limit')),
  );

const readList = notificationsWhere(
  'notifications',
  beyond(notifications.createdAt, notifications.id, 'newest'),
);
const readOne = notificationsWhere('notification_by_id', eq(notifications.id, sql.placeholder('id')));

export function notificationsOf(
  db: Database,
  viewerId: string,
  page: PageQuery,
): Promise<Page<Notification>> {
  return readPage(page, 'createdAt', (place) => readList(db, { ...place, viewerId }));
}

export async function loadNotification(db: Database, viewerId: string, id: string): Promise<Notification> {
  return orNotFound((await readOne(db, { viewerId, id, limit: 1 }))[0]);
}

export function unreadOf(viewerId: string | SQLWrapper): SQL {
  return sql`${userId} = ${viewerId} and not ${notifications.read}`;
}

const readUnread = prepared('unread_notifications', (db) =>
  db
    .select({ id: notifications.id })
    .from(notifications)
    .innerJoin(about, isNotNull(topic))
    .where(unreadOf(viewer))
    .limit(unreadCap),
);

export async function unreadCount(db: Database, viewerId: string): Promise<number> {
  return (await readUnread(db, { viewerId })).length;
}
