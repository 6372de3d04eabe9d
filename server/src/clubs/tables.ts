import { integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

export const clubs = pgTable(
  'clubs',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    region: text().notNull(),
    folded: text().notNull(),
    memberCount: integer().notNull().default(0),
  },
  (table) => [unique().on(table.folded, table.region)],
);
