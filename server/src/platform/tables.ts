import { index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { sql } from 'drizzle-orm';
import { instant } from './database/columns';

export const jobs = pgTable(
  'jobs',
  {
    id: text()
      .primaryKey()
      .default(sql`gen_random_uuid()::text`),
    name: text().notNull(),
    payload: jsonb().notNull().default({}),
    /** The default means at once, whatever any clock says. */
    runAt: instant()
      .notNull()
      .default(sql`'epoch'`),
    attempts: integer().notNull().default(0),
  },
  (table) => [index().on(table.runAt)],
);

export const rateCounters = pgTable('rate_counters', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetAt: instant().notNull(),
});

/** Single values that the server keeps for itself. */
export const serverValues = pgTable('server_values', {
  name: text().primaryKey(),
  value: text().notNull(),
});
