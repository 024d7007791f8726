import type { Unsubscribe } from '@/device/types';
import { uidAtom } from '@/store/atoms/account';
import { isConnectedAtom } from '@/store/atoms/connection';
import {
  changeQueueAtom,
  pendingChangeCountAtom,
} from '@/store/atoms/localCopy';
import { selectedWeekAtom } from '@/store/atoms/weeks';
import type { Store } from '@/store/types';
import type { Synchronize } from './synchronizer';

const EDIT_DELAY_MS = 250;
const POLL_INTERVAL_MS = 2500;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const MAX_POLLING_RETRY_DELAY_MS = 5000;

/** Decides when to sync: after edits, on reconnecting, and with back-off. */
export function createSyncScheduler(store: Store, synchronize: Synchronize) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let pollerCount = 0;
  let isStarted = false;

  function scheduleSync(delayMs = 0) {
    clearTimeout(timer);
    if (isStarted && store.get(isConnectedAtom)) {
      timer = setTimeout(
        () => synchronize().then(handleSuccess, handleFailure),
        delayMs,
      );
    }
  }

  function handleSuccess() {
    failureCount = 0;
    if (store.get(pendingChangeCountAtom) > 0) {
      scheduleSync(EDIT_DELAY_MS);
    } else if (pollerCount > 0) {
      scheduleSync(POLL_INTERVAL_MS);
    }
  }

  function handleFailure() {
    const maxDelayMs =
      pollerCount > 0 ? MAX_POLLING_RETRY_DELAY_MS : MAX_RETRY_DELAY_MS;
    scheduleSync(
      Math.min(maxDelayMs, FIRST_RETRY_DELAY_MS * 2 ** failureCount),
    );
    failureCount += 1;
  }

  function handleQueueChange() {
    if (store.get(pendingChangeCountAtom) > 0) {
      scheduleSync(EDIT_DELAY_MS);
    }
  }

  return {
    requestSync: () => scheduleSync(),
    start(): Unsubscribe {
      isStarted = true;
      scheduleSync();
      const subscriptions = [
        store.sub(changeQueueAtom, handleQueueChange),
        store.sub(isConnectedAtom, scheduleSync),
        store.sub(uidAtom, scheduleSync),
        store.sub(selectedWeekAtom, scheduleSync),
      ];
      return () => {
        // A scheduled sync still runs, so the last tick is sent before suspension.
        isStarted = false;
        subscriptions.forEach(unsubscribe => unsubscribe());
      };
    },
    /** Fetches other devices' edits every few seconds until stopped. */
    startPolling(): Unsubscribe {
      pollerCount += 1;
      scheduleSync();
      return () => {
        pollerCount -= 1;
      };
    },
  };
}
