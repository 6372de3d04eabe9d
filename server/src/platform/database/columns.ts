import { sql, type AnyColumn, type SQL, type SQLWrapper } from 'drizzle-orm';
import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/** Milliseconds, as in JavaScript: with finer times a cursor would skip rows. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** A time as answers have it. Going through a Date would take the server several times as long. */
export function isoTime(time: SQLWrapper): SQL<string> {
  return sql`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

type JsonField = SQL | AnyColumn<{ dataType: 'string' | 'number' | 'boolean' | 'array' }>;

/** Many fields as one JSON value, which the server reads far faster than as many columns. Times need `isoTime`. */
export function jsonObject<Fields extends Record<string, JsonField>>(
  fields: Fields,
): SQL<SelectResultFields<Fields>> {
  const named = Object.entries(fields).map(([name, field]) => sql`${field} as ${sql.identifier(name)}`);
  return sql`(select row_to_json(fields) from (select ${sql.join(named, sql`, `)}) fields)`;
}

export const contentStatuses = ['visible', 'hidden'] as const;
