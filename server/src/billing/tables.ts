import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { formerUser } from '../accounts/userColumns';
import { instant } from '../platform/database/columns';

export const purchases = pgTable(
  'purchases',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: formerUser(),
    product: text({ enum: ['pro_month', 'pro_year'] }).notNull(),
    provider: text().notNull(),
    transactionId: text().notNull(),
    status: text({ enum: ['pending', 'active', 'expired', 'refunded'] }).notNull(),
    periodEnd: instant().notNull(),
  },
  (table) => [unique().on(table.provider, table.transactionId), index().on(table.userId)],
);
