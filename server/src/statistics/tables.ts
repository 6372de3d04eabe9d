import { sql } from 'drizzle-orm';
import { index, integer, numeric, pgTable, smallint, text, unique, uuid } from 'drizzle-orm/pg-core';

/** Written only by the database. A row counts a species at an hour, or one month, bait, method or water. */
export const anglerCounts = pgTable(
  'angler_counts',
  {
    ownerId: uuid().notNull(),
    species: text(),
    hour: smallint(),
    month: smallint(),
    bait: text(),
    method: text(),
    waterId: uuid(),
    count: integer().notNull(),
    weighed: integer().notNull(),
    weightKg: numeric().notNull(),
  },
  ({ ownerId, species, hour, month, bait, method, waterId, count }) => [
    unique('angler_counts_group').on(ownerId, species, hour, month, bait, method, waterId).nullsNotDistinct(),
    index('angler_counts_emptied')
      .on(ownerId)
      .where(sql`${count} = 0`),
  ],
);
