import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { uidAtom } from '@/store/atoms/account';
import { isConnectedAtom } from '@/store/atoms/connection';
import { nowAtom } from '@/store/atoms/weeks';
import { useIsForeground } from './useIsForeground';
import { useRuntime } from './useRuntime';

const CLOCK_INTERVAL_MS = 60_000;

/** Connects connectivity, the foreground state and the date to sync and queries. */
export function useAppLifecycle(): void {
  const { device, store, scheduler } = useRuntime();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();

  useEffect(
    () =>
      device.subscribeToConnectivity(isConnected => {
        store.set(isConnectedAtom, isConnected);
        onlineManager.setOnline(isConnected);
      }),
    [device, store],
  );

  // Cached responses belong to the account that requested them.
  useEffect(() => {
    let previousUid = store.get(uidAtom);
    return store.sub(uidAtom, () => {
      // A guest's responses are public, so they can stay on screen while they reload.
      void (previousUid
        ? queryClient.resetQueries()
        : queryClient.invalidateQueries());
      previousUid = store.get(uidAtom);
    });
  }, [store, queryClient]);

  useEffect(() => {
    focusManager.setFocused(isForeground);
    if (!isForeground) {
      return;
    }
    const updateNow = () => store.set(nowAtom, new Date());
    updateNow();
    const timer = setInterval(updateNow, CLOCK_INTERVAL_MS);
    const stopScheduler = scheduler.start();
    return () => {
      clearInterval(timer);
      stopScheduler();
    };
  }, [isForeground, scheduler, store]);
}
