import type { Unsubscribe } from '@/device/types';
import { uidAtom } from '@/store/atoms/account';
import { isConnectedAtom } from '@/store/atoms/connection';
import {
  changeQueueAtom,
  pendingChangeCountAtom,
} from '@/store/atoms/localCopy';
import { unsentAisleOrderAtom } from '@/store/atoms/settings';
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

  function scheduleSync(delayMs: number) {
    if (!isStarted) {
      return;
    }
    clearTimeout(timer);
    if (store.get(isConnectedAtom)) {
      timer = setTimeout(runSync, delayMs);
    }
  }

  async function runSync() {
    const ownTimer = timer;
    const [{ status }] = await Promise.allSettled([synchronize()]);
    if (status === 'fulfilled') {
      failureCount = 0;
    }
    // A sync that was scheduled meanwhile keeps its delay, and schedules the next.
    if (timer !== ownTimer) {
      return;
    }
    if (status === 'rejected') {
      scheduleRetry();
    } else if (pollerCount > 0) {
      scheduleSync(POLL_INTERVAL_MS);
    }
  }

  function scheduleRetry() {
    const maxDelayMs =
      pollerCount > 0 ? MAX_POLLING_RETRY_DELAY_MS : MAX_RETRY_DELAY_MS;
    scheduleSync(
      Math.min(maxDelayMs, FIRST_RETRY_DELAY_MS * 2 ** failureCount),
    );
    failureCount += 1;
  }

  /** Syncs at once and restarts the back-off. */
  function requestSync() {
    failureCount = 0;
    scheduleSync(0);
  }

  function handleQueueChange() {
    if (
      store.get(pendingChangeCountAtom) > 0 ||
      store.get(unsentAisleOrderAtom)
    ) {
      scheduleSync(EDIT_DELAY_MS);
    }
  }

  return {
    requestSync,
    start(): Unsubscribe {
      isStarted = true;
      requestSync();
      const subscriptions = [
        store.sub(changeQueueAtom, handleQueueChange),
        store.sub(unsentAisleOrderAtom, handleQueueChange),
        store.sub(isConnectedAtom, requestSync),
        store.sub(uidAtom, requestSync),
        store.sub(selectedWeekAtom, requestSync),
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
      requestSync();
      return () => {
        pollerCount -= 1;
      };
    },
  };
}
