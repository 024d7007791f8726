import { atom } from 'jotai';
import type { FailureKind } from '@/services/requestError';

/** What the operating system reports. */
export const isConnectedAtom = atom(true);

/** Why the last sync failed, or null if it succeeded. */
export const syncFailureAtom = atom<FailureKind | null>(null);

/** Also true for a connection that is reported but carries no traffic. */
export const isOfflineAtom = atom(get => {
  const failure = get(syncFailureAtom);
  return (
    !get(isConnectedAtom) || failure === 'offline' || failure === 'timeout'
  );
});

/** Server time minus device time. */
export const clockOffsetMsAtom = atom(0);
