import { and, eq, getTableColumns, isNull, or, sql } from 'drizzle-orm';
import { LIMITS } from '@domain/limits';
import { isWeekStart } from '@domain/plans/weekDates';
import { getItemWeekStart } from '@domain/shopping/deriveItems';
import type { ItemRecord } from '@domain/sync/types';
import { writeAccountData } from '../account/profiles';
import type { Database } from '../db/connection';
import { defineQuery, isInPlaceholder } from '../db/preparedQueries';
import { shoppingItems } from '../db/schema';
import { assertNoFieldErrors, listItemErrors } from '../http/errors';
import { upsertLatest } from '../sync/latestWins';

const getRecordsQuery = defineQuery(db => {
  const { uid, weekStart, ...recordColumns } = getTableColumns(shoppingItems);
  return db
    .select(recordColumns)
    .from(shoppingItems)
    .where(
      and(
        eq(uid, sql.placeholder('uid')),
        or(
          isInPlaceholder(weekStart, 'weekStarts'),
          and(isNull(weekStart), eq(recordColumns.removed, false)),
        ),
      ),
    )
    .prepare('shopping_items_by_weeks');
});

/** Reads the manual rows, and the ticks and clears of `weekStarts`. */
export function readItemRecords(
  db: Database,
  uid: string,
  weekStarts: string[],
): Promise<ItemRecord[]> {
  return getRecordsQuery(db).execute({ uid, weekStarts });
}

/** Applies all of `records` or none. */
export async function writeItemRecords(
  db: Database,
  uid: string,
  records: ItemRecord[],
): Promise<void> {
  assertNoFieldErrors(
    listItemErrors(
      'items',
      records,
      ({ id, manual }) => manual === isWeekStart(getItemWeekStart(id)),
      ({ id }) =>
        `id ${id} must start with a week if, and only if, manual is false`,
    ),
  );
  const rows = records.map(record => ({
    ...record,
    uid,
    weekStart: record.manual ? null : getItemWeekStart(record.id),
  }));
  const hasManualRecord = records.some(({ manual }) => manual);
  await writeAccountData(db, uid, async transaction => {
    // Only a manual record can exceed the limit.
    const readManualRecords = () =>
      hasManualRecord ? readItemRecords(transaction, uid, []) : [];
    const manualBefore = await readManualRecords();
    const existingIds = new Set(manualBefore.map(({ id }) => id));
    await upsertLatest(transaction, shoppingItems, ['uid', 'id'], rows);
    // Counted after the write, because an outdated change has no effect.
    const manualAfter = await readManualRecords();
    const excessCount = Math.max(
      0,
      manualAfter.length - LIMITS.manualItemCount,
    );
    const addedIds = manualAfter
      .map(({ id }) => id)
      .filter(id => !existingIds.has(id));
    const refusedIds = new Set(addedIds.slice(0, excessCount));
    assertNoFieldErrors(
      listItemErrors(
        'items',
        records,
        ({ id }) => refusedIds.has(id),
        () => `A list holds at most ${LIMITS.manualItemCount} manual items`,
      ),
    );
  });
}
