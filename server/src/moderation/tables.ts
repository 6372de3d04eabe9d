import { index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { owningUser } from '../accounts/userColumns';
import { instant } from '../platform/database/columns';

export const blocks = pgTable(
  'blocks',
  { blockerId: owningUser(), blockedId: owningUser(), createdAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] }), index().on(table.blockedId)],
);
