import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { formerUser } from '../accounts/userColumns';
import { clubs } from '../clubs/tables';
import { media } from '../media/tables';
import { contentStatuses, instant } from '../platform/database/columns';

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: uuid().primaryKey(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    sequence: integer().notNull(),
    senderId: formerUser(),
    text: text(),
    photoKey: text().references(() => media.key, { onDelete: 'set null' }),
    mentionIds: uuid().array().notNull().default([]),
    status: text({ enum: contentStatuses }).notNull().default('visible'),
    hiddenReason: text(),
    sentAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.clubId, table.sequence),
    index().on(table.senderId),
    index().on(table.photoKey),
  ],
);
