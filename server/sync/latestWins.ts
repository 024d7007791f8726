import { sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Timestamped } from '@domain/sync/types';
import type { Database } from '../db/connection';
import { getCurrentTimestamp } from '../db/schema/columns';
import { upsertRows } from '../db/upsert';

const MAX_CLOCK_SKEW_MS = 10 * 60 * 1000;

/** A timestamp from an uncorrected fast clock would block every later edit. */
function clampTimestamp(changedAt: string): string {
  return Date.parse(changedAt) > Date.now() + MAX_CLOCK_SKEW_MS
    ? getCurrentTimestamp()
    : changedAt;
}

/**
 * Writes each row unless the stored one has the same or a later `changedAt`.
 * Repeated and reordered requests therefore give the same result.
 */
export function upsertLatest<
  Key extends string,
  Table extends PgTable & Record<Key | 'changedAt', PgColumn>,
>(
  db: Database,
  table: Table,
  keyNames: Key[],
  rows: (Table['$inferInsert'] & Record<Key, unknown> & Timestamped)[],
): Promise<void> {
  // One statement cannot write a key twice, so only the latest is kept.
  const latestByKey = new Map(
    [...rows]
      .sort(
        (left, right) =>
          Date.parse(left.changedAt) - Date.parse(right.changedAt),
      )
      .map(row => [
        JSON.stringify(keyNames.map(name => row[name])),
        { ...row, changedAt: clampTimestamp(row.changedAt) },
      ]),
  );
  return upsertRows(
    db,
    table,
    keyNames.map(name => table[name]),
    [...latestByKey.values()],
    sql`${table.changedAt} < excluded.changed_at`,
  );
}
