import { roles } from '@petri/contract/profile';
import { sql } from 'drizzle-orm';
import { check, doublePrecision, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { clubs } from '../clubs/tables';
import { instant } from '../platform/database/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().unique(),
    passwordHash: text(),
    displayName: text().notNull(),
    /** `foldText` of the display name, for search. */
    foldedName: text().notNull(),
    avatarKey: text(),
    homeRegion: text(),
    homeLat: doublePrecision(),
    homeLng: doublePrecision(),
    clubId: uuid().references(() => clubs.id, { onDelete: 'set null' }),
    catchCount: integer().notNull().default(0),
    proUntil: instant(),
    proGrantUntil: instant(),
    role: text({ enum: roles }).notNull().default('angler'),
    bannedUntil: instant(),
    banReason: text(),
    /** Why a moderator last reset the name and picture. */
    profileResetReason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.clubId),
    index('users_by_home').on(table.homeLat, table.homeLng, table.catchCount, table.id),
    index('users_by_catch_count').on(table.catchCount, table.id, table.foldedName),
    index('users_folded_name_trigrams').using('gin', table.foldedName.op('gin_trgm_ops')),
    index('users_banned')
      .on(table.bannedUntil, table.id)
      .where(sql`${table.bannedUntil} is not null`),
    check('users_catch_count', sql`${table.catchCount} >= 0`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Who someone is at an OpenID Connect provider. */
export const federatedIdentities = pgTable(
  'federated_identities',
  {
    issuer: text().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.issuer, table.subject] }), index().on(table.userId)],
);

/** A federated sign-in between its start and the provider's answer. */
export const federatedAttempts = pgTable('federated_attempts', {
  stateHash: text().primaryKey(),
  provider: text().notNull(),
  nonceHash: text().notNull(),
  codeChallenge: text().notNull(),
  expiresAt: instant().notNull(),
});

export const passwordResets = pgTable(
  'password_resets',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
