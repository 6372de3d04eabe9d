import { notificationTypes } from '@petri/contract/notifications';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../accounts/tables';
import { owningUser } from '../accounts/userColumns';
import { instant } from '../platform/database/columns';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owningUser(),
    actorId: owningUser(),
    type: text({ enum: notificationTypes }).notNull(),
    refId: uuid().notNull(),
    /** The catch, comment, post or message that caused it. */
    sourceId: uuid().notNull(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('notifications_once').on(table.actorId, table.sourceId, table.type, table.userId),
    index().on(table.userId, table.createdAt, table.id),
    index('notifications_unread')
      .on(table.userId, table.refId)
      .where(sql`not ${table.read}`),
  ],
);

export const mutedNotifications = pgTable(
  'muted_notifications',
  { userId: owningUser(), type: text({ enum: notificationTypes }).notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.type] })],
);

export const pushRegistrations = pgTable('push_registrations', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull(),
  createdAt: instant().notNull(),
});
