import { createHttp } from '@/services/http';
import { RequestError } from '@/services/requestError';
import { createSyncApi } from '@/services/syncApi';
import type { SendRequest } from '@/services/transport';
import { uidAtom } from '@/store/atoms/account';
import { syncFailureAtom } from '@/store/atoms/connection';
import { changeQueueAtom } from '@/store/atoms/localCopy';
import type { Store } from '@/store/types';
import { dequeueChanges } from './changeQueue';
import { pullIngredientIndex, pullSnapshot } from './pullSnapshot';
import { pushChanges, type OnRefused } from './pushChanges';

/** Resolves after a complete push and pull that started after the call. */
export type Synchronize = () => Promise<void>;

/** Fails once `uid` has signed out, so no data crosses between accounts. */
function restrictToAccount(
  send: SendRequest,
  store: Store,
  uid: string,
): SendRequest {
  function assertSameAccount() {
    if (store.get(uidAtom) !== uid) {
      throw new Error(`Account ${uid} signed out during a sync`);
    }
  }
  return async <Body>(config: Parameters<SendRequest>[0]) => {
    assertSameAccount();
    const body = await send<Body>(config);
    assertSameAccount();
    return body;
  };
}

export function createSynchronizer(
  store: Store,
  send: SendRequest,
  onRefused: OnRefused,
): Synchronize {
  async function synchronizeAccount(uid: string) {
    const api = createSyncApi(createHttp(restrictToAccount(send, store, uid)));
    const queue = store.get(changeQueueAtom);
    await pushChanges(api, queue, (changes, error) => {
      dequeueChanges(store, changes);
      onRefused(changes, error);
    });
    await pullSnapshot(store, api);
    // A change leaves the queue only once the snapshot includes its outcome.
    dequeueChanges(store, [...queue.saves, ...queue.slots, ...queue.items]);
  }

  async function runOnce() {
    const uid = store.get(uidAtom);
    try {
      await (uid
        ? synchronizeAccount(uid)
        : pullIngredientIndex(store, createSyncApi(createHttp(send))));
      store.set(syncFailureAtom, null);
    } catch (error) {
      store.set(
        syncFailureAtom,
        error instanceof RequestError ? error.kind : null,
      );
      throw error;
    }
  }

  // Runs never overlap, so an older snapshot cannot arrive after a newer one.
  let previousRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | undefined;
  return () => {
    if (!queuedRun) {
      queuedRun = previousRun.then(() => {
        queuedRun = undefined;
        return runOnce();
      });
      previousRun = Promise.allSettled([queuedRun]);
    }
    return queuedRun;
  };
}
