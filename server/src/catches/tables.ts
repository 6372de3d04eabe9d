import { berlinZone } from '@petri/contract/berlinTime';
import { visibilities } from '@petri/contract/catches';
import { sql, type SQL } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { owningUser } from '../accounts/userColumns';
import { instant } from '../platform/database/columns';
import { waters } from '../waters/tables';

const localPart = (part: string): SQL =>
  sql.raw(`date_part('${part}', caught_at at time zone '${berlinZone}')`);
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
    /** In Germany. Stored, because converting thousands of times is most of the work of statistics. */
    localHour: smallint().notNull().generatedAlwaysAs(localPart('hour')),
    /** The year times 12, plus the month from 0. */
    localMonth: smallint()
      .notNull()
      .generatedAlwaysAs(sql`${localPart('year')} * 12 + ${localPart('month')} - 1`),
  },
  (table) => [
    index().on(table.ownerId, table.caughtAt, table.id),
    index('catches_offered_by_owner').on(table.ownerId, table.createdAt, table.id).where(offered),
    index('catches_offered_by_time').on(table.createdAt, table.id, table.ownerId).where(offered),
    index().on(table.waterId, table.caughtAt, table.id),
    index('catches_longest')
      .on(table.ownerId, table.species, table.lengthCm.desc().nullsFirst(), table.caughtAt, table.id)
      .where(sql`length_cm is not null`),
    index('catches_heaviest')
      .on(table.ownerId, table.species, table.weightKg.desc().nullsFirst(), table.caughtAt, table.id)
      .where(sql`weight_kg is not null`),
    check('catches_private_spot', sql`not (${table.spotPublic} and ${table.visibility} = 'private')`),
    check('catches_photos', sql`cardinality(${table.photoKeys}) between 1 and 5`),
  ],
);

/** Ids that a late upload must not bring back. */
export const deletedCatches = pgTable('deleted_catches', { id: uuid().primaryKey() });
