import { sql } from 'drizzle-orm';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { owningUser } from '../accounts/userColumns';
import { instant } from '../platform/database/columns';

/** Deleting a row, by cascade too, queues the removal of its files. */
export const media = pgTable(
  'media',
  {
    key: text().primaryKey(),
    ownerId: owningUser(),
    /** With `refId`, what the photo belongs to. Null until it is attached. */
    purpose: text({ enum: ['catch', 'avatar', 'water', 'chat', 'feedback'] }),
    refId: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.refId),
    index('media_unattached')
      .on(table.createdAt)
      .where(sql`${table.purpose} is null`),
  ],
);
