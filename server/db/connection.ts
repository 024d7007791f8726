import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

/** A connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

/**
 * Drizzle does not release a pooled client when BEGIN fails, so lost connections
 * would exhaust the pool. This `transaction` acquires and releases the client.
 */
function createTransactionRunner(pool: Pool): Database['transaction'] {
  // Reused, because each instance converts every column name again.
  const databases = new WeakMap<PoolClient, Database>();
  return async (callback, config) => {
    const client = await pool.connect();
    try {
      const db = databases.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
      databases.set(client, db);
      return await db.transaction(callback, config);
    } finally {
      client.release();
    }
  };
}

export function connectDatabase(databaseUrl: string, logger?: Logger) {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // Without listeners, a lost connection would terminate the process.
  const logLostConnection = (error: Error) =>
    logger?.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', logLostConnection);
  pool.on('connect', client => client.on('error', logLostConnection));
  const db = drizzle(pool, DRIZZLE_CONFIG);
  db.transaction = createTransactionRunner(pool);
  return { pool, db };
}
