import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { EntitlementPeriod, Role } from '@domain/account/types';
import type { Aisle } from '@domain/ingredients/aisles';
import type { NutrientRange } from '@domain/nutrition/nutrientRange';
import type { Diet } from '@domain/recipes/diet';
import { getCurrentTimestamp, isoTimestamp } from './columns';

export const profiles = pgTable('profiles', {
  uid: uuid().primaryKey().defaultRandom(),
  /** Null once the account is deleted, which frees the address at once. */
  email: text().unique(),
  passwordHash: text().notNull(),
  role: text().$type<Role>().notNull().default('member'),
  diet: text().$type<Diet>().notNull(),
  excludedIngredientIds: text().array().notNull(),
  householdSize: integer().notNull(),
  nutrientDefaults: jsonb().$type<NutrientRange>().notNull(),
  aisleOrder: text().array().$type<Aisle[]>().notNull().default([]),
  trialUsed: boolean().notNull().default(false),
  entitlementPeriod: text().$type<EntitlementPeriod>(),
  entitlementExpiresAt: isoTimestamp(),
  /** Incremented by every write to the account's synced data. */
  revision: integer().notNull().default(0),
  createdAt: isoTimestamp().notNull().$defaultFn(getCurrentTimestamp),
  updatedAt: isoTimestamp()
    .notNull()
    .default(sql`clock_timestamp()`),
  deletedAt: isoTimestamp(),
});

/** Account removal relies on this cascade. */
export function createOwnerColumn() {
  return uuid().references(() => profiles.uid, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    uid: createOwnerColumn().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  table => [index('sessions_uid_index').on(table.uid)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** Hash of the token that this one was issued for. */
    parentHash: text(),
  },
  table => [index('refresh_tokens_session_index').on(table.sessionId)],
);

export const passwordResets = pgTable('password_resets', {
  uid: createOwnerColumn().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});

/** Binds a store subscription to the first account that presents it. */
export const purchases = pgTable('purchases', {
  subscriptionId: text().primaryKey(),
  uid: createOwnerColumn().notNull(),
});

/** The layout that rate-limiter-flexible's PostgreSQL store expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
