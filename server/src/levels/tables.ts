import { boolean, date, doublePrecision, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';

/** What is known of a gauge beside its readings. Readings need no row here. */
export const gauges = pgTable('gauges', {
  /** The official number. */
  id: text().primaryKey(),
  waterName: text(),
  lat: doublePrecision(),
  lng: doublePrecision(),
  /** Its readings were made up for the demo. */
  sample: boolean().notNull().default(false),
});

export const gaugeReadings = pgTable(
  'gauge_readings',
  {
    gaugeId: text().notNull(),
    measuredAt: instant().notNull(),
    levelCm: doublePrecision(),
    waterTempC: doublePrecision(),
  },
  (table) => [primaryKey({ columns: [table.gaugeId, table.measuredAt] })],
);

/** Means by German calendar day, so that a new reading never makes years of readings be read again. */
export const gaugeDays = pgTable(
  'gauge_days',
  {
    gaugeId: text().notNull(),
    day: date().notNull(),
    meanLevelCm: doublePrecision().notNull(),
    /** In how many hours of the day the gauge was read. */
    hours: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.gaugeId, table.day] })],
);

export const gaugeAverages = pgTable(
  'gauge_averages',
  {
    gaugeId: text().notNull(),
    month: integer().notNull(),
    meanLevelCm: doublePrecision().notNull(),
    firstYear: integer().notNull(),
    lastYear: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.gaugeId, table.month] })],
);
