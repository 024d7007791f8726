import { RequestError } from '@/services/requestError';
import type { SyncApi } from '@/services/syncApi';
import { uidAtom } from '@/store/atoms/account';
import { syncFailureAtom } from '@/store/atoms/connection';
import {
  changeQueueAtom,
  pendingChangeCountAtom,
} from '@/store/atoms/localCopy';
import type { Store } from '@/store/types';
import { dequeueChanges } from './changeQueue';
import { listChanges } from './collections';
import { pullIngredientIndex, pullSnapshot } from './pullSnapshot';
import { pushAisleOrder } from './pushAisleOrder';
import { pushChanges, type OnRefused } from './pushChanges';
import { isClockOffsetStale } from './serverClock';
import { createTaskQueue } from './taskQueue';

/** Resolves after a complete push and pull that started after the call. */
export type Synchronize = () => Promise<void>;

export function createSynchronizer(
  store: Store,
  api: SyncApi,
  onRefused: OnRefused,
): Synchronize {
  const undoChanges: OnRefused = (refused, error) => {
    // A newer edit may have replaced a refused change while it was in flight.
    const queued = listChanges(store.get(changeQueueAtom));
    const undone = refused.filter(change => queued.includes(change));
    if (undone.length > 0) {
      // First, so that typed text is stored before the queue drops it.
      onRefused(undone, error);
      dequeueChanges(store, undone);
    }
  };

  async function synchronizeAccount() {
    if (store.get(pendingChangeCountAtom) > 0 && isClockOffsetStale(store)) {
      await api.sampleServerTime();
    }
    const queue = store.get(changeQueueAtom);
    await pushChanges(api, queue, undoChanges);
    await pullSnapshot(store, api);
    // A change leaves the queue only once the snapshot includes its outcome.
    dequeueChanges(store, listChanges(queue));
    await pushAisleOrder(store, api);
  }

  async function runOnce() {
    const uid = store.get(uidAtom);
    try {
      if (uid) {
        await synchronizeAccount();
      }
      // Last, so that this large download never delays a tick.
      await pullIngredientIndex(store, api);
      store.set(syncFailureAtom, null);
    } catch (error) {
      // Signing out aborts the run, which is no failure to report.
      const isAborted = store.get(uidAtom) !== uid;
      store.set(
        syncFailureAtom,
        error instanceof RequestError && !isAborted ? error.kind : null,
      );
      throw error;
    }
  }

  // Runs never overlap, so an older snapshot cannot arrive after a newer one.
  const enqueueRun = createTaskQueue();
  let queuedRun: Promise<void> | undefined;
  return () => {
    queuedRun ??= enqueueRun(() => {
      queuedRun = undefined;
      return runOnce();
    });
    return queuedRun;
  };
}
