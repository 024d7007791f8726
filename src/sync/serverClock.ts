import { clockOffsetMsAtom } from '@/store/atoms/connection';
import type { Store } from '@/store/types';

interface ClockSample {
  serverTimeMs: number;
  sentAtMs: number;
  receivedAtMs: number;
}

/**
 * The server read its clock between sending and receiving. An offset within that
 * interval is kept, so a slow response cannot degrade a good estimate.
 */
export function observeServerTime(store: Store, sample: ClockSample): void {
  const minOffsetMs = sample.serverTimeMs - sample.receivedAtMs;
  const maxOffsetMs = sample.serverTimeMs - sample.sentAtMs;
  const offsetMs = store.get(clockOffsetMsAtom);
  if (offsetMs < minOffsetMs || offsetMs > maxOffsetMs) {
    store.set(clockOffsetMsAtom, Math.round((minOffsetMs + maxOffsetMs) / 2));
  }
}

export function getServerTimeMs(store: Store): number {
  return Date.now() + store.get(clockOffsetMsAtom);
}
