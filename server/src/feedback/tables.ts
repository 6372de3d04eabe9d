import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { owningUser } from '../accounts/userColumns';
import { instant } from '../platform/database/columns';

export const feedback = pgTable(
  'feedback',
  {
    id: uuid().primaryKey(),
    userId: owningUser(),
    text: text().notNull(),
    screenshotKey: text(),
    device: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.createdAt, table.id), index().on(table.userId)],
);
