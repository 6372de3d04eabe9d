import { sql } from 'drizzle-orm';
import { check, index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { owningUser } from '../accounts/userColumns';
import { instant } from '../platform/database/columns';

export const follows = pgTable(
  'follows',
  { followerId: owningUser(), followeeId: owningUser(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index().on(table.followeeId, table.followerId),
    check('follows_not_self', sql`${table.followerId} <> ${table.followeeId}`),
  ],
);
