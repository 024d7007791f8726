import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { splitIntoChunks } from '@domain/collections';
import type { Database } from './connection';

// Keeps a statement below PostgreSQL's limit of 65,535 parameters.
const ROWS_PER_STATEMENT = 500;

/** Inserts `rows`. A row whose `keyColumns` exist is replaced if `condition` holds. */
export async function upsertRows<Table extends PgTable>(
  db: Database,
  table: Table,
  keyColumns: PgColumn[],
  rows: Table['$inferInsert'][],
  condition?: SQL,
): Promise<void> {
  // Assigning a key column would take a row lock that blocks foreign key checks.
  const valueColumns = Object.entries(getTableColumns(table)).filter(
    ([, column]) => !keyColumns.includes(column),
  );
  const proposedValues = Object.fromEntries(
    valueColumns.map(([key, column]) => {
      const name = column.keyAsName ? toSnakeCase(key) : column.name;
      return [key, sql`excluded.${sql.identifier(name)}`];
    }),
  );
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await db.insert<PgTable>(table).values(chunk).onConflictDoUpdate({
      target: keyColumns,
      set: proposedValues,
      setWhere: condition,
    });
  }
}
