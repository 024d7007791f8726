import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Pool } from 'pg';
import { MIGRATIONS_DIRECTORY } from '../paths';

const STARTUP_LOCK_ID = 568_243;

export function migrateDatabase(db: NodePgDatabase): Promise<void> {
  return migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
}

/** Serialises `task` across server copies that start on one database. */
export async function runWithStartupLock<Result>(
  pool: Pool,
  task: () => Promise<Result>,
): Promise<Result> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query('select pg_advisory_lock($1)', [STARTUP_LOCK_ID]);
    return await task();
  } finally {
    // Destroying the connection releases its lock.
    lockClient.release(true);
  }
}
