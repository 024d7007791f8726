import { createEditTimestamp } from '@domain/sync/timestamps';
import type { Timestamped } from '@domain/sync/types';
import { changeQueueAtom, recordAtoms } from '@/store/atoms/localCopy';
import type { Store } from '@/store/types';
import {
  getRecordKey,
  indexLatestRecords,
  type CollectionName,
  type RecordEdit,
  type RecordTypes,
} from './collections';
import { getServerTimeMs } from './serverClock';

/** Applies `edits` on the device at once, and queues them for the server. */
export function enqueueEdits<Name extends CollectionName>(
  store: Store,
  name: Name,
  edits: RecordEdit<Name>[],
): void {
  const nowMs = getServerTimeMs(store);
  const currentRecords = store.get(recordAtoms[name]);
  const changes = edits.map(edit => {
    const previous = currentRecords.get(getRecordKey(name, edit));
    return { ...edit, changedAt: createEditTimestamp(nowMs, previous) };
  }) as RecordTypes[Name][];
  store.set(changeQueueAtom, queue => ({
    ...queue,
    [name]: [...indexLatestRecords(name, queue[name], changes).values()],
  }));
}

/** Removes exactly these records. A newer edit of the same key stays queued. */
export function dequeueChanges(
  store: Store,
  changes: readonly Timestamped[],
): void {
  if (changes.length === 0) {
    return;
  }
  const settledChanges = new Set(changes);
  const removeSettled = <Change extends Timestamped>(queued: Change[]) =>
    queued.length === 0
      ? queued
      : queued.filter(change => !settledChanges.has(change));
  store.set(changeQueueAtom, ({ saves, slots, items }) => ({
    saves: removeSettled(saves),
    slots: removeSettled(slots),
    items: removeSettled(items),
  }));
}
