import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import type { Logger } from 'pino';

/** A connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;

export function connectDatabase(databaseUrl: string, logger?: Logger) {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // Without listeners, a lost connection would terminate the process.
  const logLostConnection = (error: Error) =>
    logger?.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', logLostConnection);
  pool.on('connect', client => client.on('error', logLostConnection));
  return { pool, db: drizzle(pool, { casing: 'snake_case' }) };
}
