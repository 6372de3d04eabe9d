import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

export const clubs = pgTable(
  'clubs',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    region: text().notNull(),
    /** `clubKey` of the name. */
    folded: text().notNull(),
    memberCount: integer().notNull().default(0),
    /** The sequence of the chat's newest message. */
    lastSequence: integer().notNull().default(0),
  },
  (table) => [
    unique().on(table.folded, table.region),
    index('clubs_folded_trigrams').using('gin', table.folded.op('gin_trgm_ops')),
    index().on(table.region),
  ],
);
