import { visibilities } from '@petri/contract/catches';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { owningUser } from '../accounts/userColumns';
import { instant } from '../platform/database/columns';
import { waters } from '../waters/tables';

const offered = sql`status = 'published' and visibility <> 'private'`;

export const catches = pgTable(
  'catches',
  {
    id: uuid().primaryKey(),
    ownerId: owningUser(),
    waterId: uuid().references(() => waters.id),
    species: text().notNull(),
    lengthCm: doublePrecision(),
    weightKg: doublePrecision(),
    caughtAt: instant().notNull(),
    method: text(),
    bait: text(),
    notes: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    spotPublic: boolean().notNull().default(false),
    visibility: text({ enum: visibilities }).notNull().default('public'),
    status: text({ enum: ['published', 'hidden'] })
      .notNull()
      .default('published'),
    hiddenReason: text(),
    photoKeys: text().array().notNull(),
    likeCount: integer().notNull().default(0),
    commentCount: integer().notNull().default(0),
    revision: bigint({ mode: 'number' }).notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.ownerId, table.caughtAt, table.id),
    index('catches_offered_by_owner').on(table.ownerId, table.createdAt, table.id).where(offered),
    index('catches_offered_by_time').on(table.createdAt, table.id, table.ownerId).where(offered),
    index().on(table.waterId, table.caughtAt, table.id),
    check('catches_private_spot', sql`not (${table.spotPublic} and ${table.visibility} = 'private')`),
    check('catches_photos', sql`cardinality(${table.photoKeys}) between 1 and 5`),
  ],
);

/** Ids that a late upload must not bring back. */
export const deletedCatches = pgTable('deleted_catches', { id: uuid().primaryKey() });
