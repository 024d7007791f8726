import { eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
  type Profile,
  type Role,
} from '@domain/account/types';
import { hashPassword } from '../auth/passwords';
import type { Database } from '../db/connection';
import { profiles } from '../db/schema';
import { getCurrentTimestamp } from '../db/schema/columns';
import { HttpError } from '../http/errors';

export type ProfileRow = typeof profiles.$inferSelect;

export function toProfile(row: ProfileRow): Profile {
  const expiresAt = row.entitlementExpiresAt;
  const active = expiresAt !== null && expiresAt > getCurrentTimestamp();
  return {
    uid: row.uid,
    email: row.email ?? '',
    role: row.role,
    diet: row.diet,
    excludedIngredientIds: row.excludedIngredientIds,
    householdSize: row.householdSize,
    nutrientDefaults: row.nutrientDefaults,
    aisleOrder: row.aisleOrder,
    tier: active ? 'plus' : 'standard',
    trialUsed: row.trialUsed,
    entitlement: { active, period: row.entitlementPeriod, expiresAt },
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}

export async function findProfileRowByEmail(
  db: Database,
  email: string,
): Promise<ProfileRow | undefined> {
  const [row] = await db
    .select()
    .from(profiles)
    .where(eq(profiles.email, email));
  return row;
}

/** Returns undefined when the address is already registered. */
export async function insertProfile(
  db: Database,
  { email, password }: { email: string; password: string },
  preferences: Partial<Preferences> = {},
): Promise<ProfileRow | undefined> {
  const passwordHash = await hashPassword(password);
  const [row] = await db
    .insert(profiles)
    .values({ ...DEFAULT_PREFERENCES, ...preferences, email, passwordHash })
    .onConflictDoNothing()
    .returning();
  return row;
}

/** Also increments the revision, so that the account's devices sync. */
async function writeProfileRow(
  db: Database,
  uid: string,
  changes: PgUpdateSetSource<typeof profiles>,
): Promise<Profile> {
  const [row] = await db
    .update(profiles)
    .set({ ...changes, revision: sql`${profiles.revision} + 1` })
    .where(eq(profiles.uid, uid))
    .returning();
  if (!row) {
    throw new HttpError('unauthenticated', 'The account no longer exists');
  }
  return toProfile(row);
}

export function patchProfile(
  db: Database,
  uid: string,
  changes: Partial<ProfileRow>,
): Promise<Profile> {
  // PostgreSQL's clock, so that `updatedAt` is ordered across server copies.
  return writeProfileRow(db, uid, {
    ...changes,
    updatedAt: sql`clock_timestamp()`,
  });
}

/**
 * Runs `write` in a transaction that holds the profile's row lock. This
 * serialises an account's writes, so limits hold under concurrent requests.
 */
export function writeAccountData<Result>(
  db: Database,
  uid: string,
  write: (transaction: Database, profile: Profile) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async transaction =>
    write(transaction, await writeProfileRow(transaction, uid, {})),
  );
}

/** Returns false when `email` has no account. */
export async function setRole(
  db: Database,
  email: string,
  role: Role,
): Promise<boolean> {
  const row = await findProfileRowByEmail(db, email);
  if (row) {
    await patchProfile(db, row.uid, { role });
  }
  return row !== undefined;
}
