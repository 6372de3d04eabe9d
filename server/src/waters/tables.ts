import { waterTypes } from '@petri/contract/water';
import { sql } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { owningUser } from '../accounts/userColumns';
import { contentStatuses, instant } from '../platform/database/columns';

export const waters = pgTable(
  'waters',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    /** `foldText` of the name, for search and for telling duplicates. */
    folded: text().notNull(),
    type: text({ enum: waterTypes }).notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    region: text().notNull(),
    gaugeId: text(),
    /** Whose data this row came from. */
    credit: text(),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
  },
  (table) => [index().on(table.folded), index().on(table.lat, table.lng)],
);

const waterId = () =>
  uuid()
    .notNull()
    .references(() => waters.id, { onDelete: 'cascade' });

export const savedWaters = pgTable(
  'saved_waters',
  { userId: owningUser(), waterId: waterId(), createdAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.waterId] })],
);

export const reviews = pgTable(
  'reviews',
  {
    id: uuid().primaryKey().defaultRandom(),
    waterId: waterId(),
    authorId: owningUser(),
    stars: integer().notNull(),
    text: text().notNull(),
    status: text({ enum: contentStatuses }).notNull().default('visible'),
    hiddenReason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.authorId, table.waterId),
    index().on(table.waterId, table.createdAt, table.id),
    check('reviews_stars', sql`${table.stars} between 1 and 5`),
  ],
);

export const waterPhotos = pgTable(
  'water_photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    waterId: waterId(),
    uploaderId: owningUser(),
    key: text().notNull().unique(),
    status: text({ enum: contentStatuses }).notNull().default('visible'),
    hiddenReason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.waterId, table.createdAt, table.id), index().on(table.uploaderId)],
);

/** How many public catches of a species a water has. Written only by the database. */
export const waterSpecies = pgTable(
  'water_species',
  { waterId: uuid().notNull(), species: text().notNull(), count: integer().notNull() },
  (table) => [
    primaryKey({ columns: [table.waterId, table.species] }),
    index().on(table.species, table.waterId),
  ],
);

/** The database gives a species a new stamp whenever it gains or loses a water. */
export const speciesStamps = pgTable('species_stamps', {
  species: text().primaryKey(),
  stamp: uuid().notNull().defaultRandom(),
});
