import { proProducts, providers, purchaseStatuses } from '@petri/contract/billing';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { formerUser, owningUser } from '../accounts/userColumns';
import { instant } from '../platform/database/columns';

/** The newest `Statement` about each transaction, and whose it is. */
export const purchases = pgTable(
  'purchases',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: formerUser(),
    product: text({ enum: proProducts }).notNull(),
    provider: text({ enum: providers }).notNull(),
    transactionId: text().notNull(),
    subscriptionId: text().notNull(),
    replaces: text(),
    status: text({ enum: purchaseStatuses }).notNull(),
    periodEnd: instant().notNull(),
    statedAt: instant().notNull(),
    recheckAt: instant(),
  },
  (table) => [
    unique().on(table.provider, table.transactionId),
    index().on(table.userId),
    index().on(table.subscriptionId),
    index().on(table.replaces),
    index().on(table.recheckAt),
    index()
      .on(table.periodEnd)
      .where(sql`${table.status} = 'active'`),
  ],
);

/** The sandbox store's own books, one row a period. They grant nothing until a receipt is validated. */
export const sandboxOrders = pgTable(
  'sandbox_orders',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owningUser(),
    subscriptionId: uuid().notNull().defaultRandom(),
    product: text({ enum: proProducts }).notNull(),
    expiresAt: instant().notNull(),
    revokedAt: instant(),
  },
  (table) => [index().on(table.userId, table.expiresAt)],
);
