import { atom } from 'jotai';
import type { Timestamped } from '@domain/sync/types';
import { clockOffsetMsAtom } from '@/store/atoms/connection';
import { changeQueueAtom } from '@/store/atoms/localCopy';
import type { Store } from '@/store/types';

const MAX_SAMPLE_AGE_MS = 60_000;

export interface Clock {
  now(): number;
}

interface ClockSample {
  serverTimeMs: number;
  sentAtMs: number;
  receivedAtMs: number;
}

export const deviceClockAtom = atom<Clock>({ now: () => Date.now() });

/** The device time of the last sample. */
const sampledAtMsAtom = atom(-Infinity);

export function getDeviceTimeMs(store: Store): number {
  return store.get(deviceClockAtom).now();
}

export function getServerTimeMs(store: Store): number {
  return getDeviceTimeMs(store) + store.get(clockOffsetMsAtom);
}

/** True after a start, a minute without responses, or a change of the clock. */
export function isClockOffsetStale(store: Store): boolean {
  const ageMs = getDeviceTimeMs(store) - store.get(sampledAtMsAtom);
  return Math.abs(ageMs) > MAX_SAMPLE_AGE_MS;
}

/** A queued edit in the future was made after the device clock moved forward. */
function correctFutureTimestamps(store: Store, correctionMs: number): void {
  const nowMs = getServerTimeMs(store);
  const isInFuture = ({ changedAt }: Timestamped) =>
    Date.parse(changedAt) > nowMs;
  function correctChange<Change extends Timestamped>(change: Change): Change {
    const corrected = new Date(Date.parse(change.changedAt) + correctionMs);
    return isInFuture(change)
      ? { ...change, changedAt: corrected.toISOString() }
      : change;
  }
  store.set(changeQueueAtom, ({ saves, slots, items }) => ({
    saves: saves.map(correctChange),
    slots: slots.map(correctChange),
    items: items.map(correctChange),
  }));
}

/**
 * The server read its clock between sending and receiving, which bounds the true
 * offset. Clamping to these bounds never increases the error of the estimate,
 * however slow the response.
 */
export function observeServerTime(store: Store, sample: ClockSample): void {
  const minOffsetMs = sample.serverTimeMs - sample.receivedAtMs;
  const maxOffsetMs = sample.serverTimeMs - sample.sentAtMs;
  const previousMs = store.get(clockOffsetMsAtom);
  const offsetMs = Math.max(minOffsetMs, Math.min(previousMs, maxOffsetMs));
  store.set(clockOffsetMsAtom, offsetMs);
  store.set(sampledAtMsAtom, sample.sentAtMs);
  if (previousMs - offsetMs > MAX_SAMPLE_AGE_MS) {
    correctFutureTimestamps(store, offsetMs - previousMs);
  }
}
