import { targetTypes } from '@petri/contract/moderation';
import { index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { formerUser, owningUser } from '../accounts/userColumns';
import { instant } from '../platform/database/columns';

export const blocks = pgTable(
  'blocks',
  { blockerId: owningUser(), blockedId: owningUser(), createdAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] }), index().on(table.blockedId)],
);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    targetType: text({ enum: targetTypes }).notNull(),
    targetId: uuid().notNull(),
    reporterId: formerUser(),
    reason: text().notNull(),
    state: text({ enum: ['open', 'actioned', 'dismissed'] })
      .notNull()
      .default('open'),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.targetId, table.targetType, table.reporterId),
    index().on(table.state, table.createdAt, table.id),
    index().on(table.reporterId),
  ],
);
