import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** Written only by the database. An empty `water` or `species` stands for all of them. */
export const catchCounts = pgTable(
  'catch_counts',
  {
    water: text().notNull(),
    species: text().notNull(),
    facet: text({ enum: ['bait', 'method', 'hour', 'month', 'spot', 'species', 'water'] }).notNull(),
    value: text().notNull(),
    count: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.water, table.species, table.facet, table.value] }),
    index().on(table.water, table.species, table.facet, table.count),
    index('catch_counts_emptied')
      .on(table.count)
      .where(sql`${table.count} = 0`),
  ],
);
