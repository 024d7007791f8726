import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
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
  return async (callback, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_CONFIG).transaction(
        callback,
        config,
      );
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
