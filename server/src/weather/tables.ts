import { boolean, doublePrecision, index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';
import type { Series } from './series';

/** One row holds a place's whole forecast, so that no reader ever sees half of one. */
export const weatherPoints = pgTable(
  'weather_points',
  {
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** Part of the key, so that made-up weather never replaces or joins real weather. */
    sample: boolean().notNull(),
    name: text(),
    credit: text(),
    asOf: instant().notNull(),
    endsAt: instant().notNull(),
    /** Of the forecast as its file gave it, to tell a repeated import from a correction. */
    digest: text().notNull(),
    series: jsonb().$type<Series>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.lat, table.lng, table.sample] }), index().on(table.asOf)],
);

/** When each file without a time of issue was first imported. */
export const undatedWeatherFiles = pgTable('undated_weather_files', {
  digest: text().primaryKey(),
  firstImportedAt: instant().notNull(),
});

/** A single row, through which all server processes agree on who reads the source, and when. */
export const weatherRefresh = pgTable('weather_refresh', {
  only: boolean().primaryKey().default(true),
  dueAt: instant().notNull(),
  running: boolean().notNull(),
  failed: boolean().notNull().default(false),
});
