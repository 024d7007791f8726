import { sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from './connection';

/** Returns a getter that calls `prepare` once per pool or transaction. */
export function defineQuery<Query>(
  prepare: (db: Database) => Query,
): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return db => {
    const query = queries.get(db) ?? prepare(db);
    queries.set(db, query);
    return query;
  };
}

/** Like `inArray`, but one statement serves arrays of every length. */
export function isInPlaceholder(column: Column, placeholderName: string): SQL {
  return sql`${column} = any(${sql.placeholder(placeholderName)})`;
}
