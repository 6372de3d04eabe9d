import type { NotNull } from 'drizzle-orm';
import { uuid, type PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';
import { users } from './tables';

/** The user of a row that is deleted with the account. */
export function owningUser(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

/** The user of a row that outlives the account, without the link. */
export function formerUser(): PgUUIDBuilderInitial<''> {
  return uuid().references(() => users.id, { onDelete: 'set null' });
}
