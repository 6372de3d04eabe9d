import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Milliseconds, as in JavaScript: with finer times a cursor would skip rows. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

export const contentStatuses = ['visible', 'hidden'] as const;
