import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { formerUser, owningUser } from '../accounts/userColumns';
import { catches } from '../catches/tables';
import { contentStatuses, instant } from '../platform/database/columns';

const catchId = () =>
  uuid()
    .notNull()
    .references(() => catches.id, { onDelete: 'cascade' });

export const likes = pgTable(
  'likes',
  { catchId: catchId(), userId: owningUser(), createdAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.catchId, table.userId] }), index().on(table.userId)],
);

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey().defaultRandom(),
    catchId: catchId(),
    authorId: formerUser(),
    text: text().notNull(),
    status: text({ enum: contentStatuses }).notNull().default('visible'),
    hiddenReason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.catchId, table.createdAt, table.id), index().on(table.authorId)],
);
