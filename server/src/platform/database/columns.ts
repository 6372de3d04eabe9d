import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Milliseconds, as in JavaScript: with finer times a cursor would skip rows. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** A time as answers have it. Going through a Date would take the server several times as long. */
export function isoTime(time: SQLWrapper): SQL<string> {
  return sql`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export const contentStatuses = ['visible', 'hidden'] as const;
