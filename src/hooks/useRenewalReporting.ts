import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { submitRenewal } from '@/services/acquirePlus';
import { profileAtom } from '@/store/atoms/account';
import { isConnectedAtom } from '@/store/atoms/connection';
import { useIsForeground } from './useIsForeground';
import { useRuntime } from './useRuntime';
import { useSubscriptions } from './useSubscriptions';

/** Reports a renewal whenever the app becomes active, so a failed attempt repeats. */
export function useRenewalReporting(): void {
  const { api, store, scheduler } = useRuntime();
  const subscriptions = useSubscriptions();
  const isForeground = useIsForeground();
  const isConnected = useAtomValue(isConnectedAtom);
  useEffect(() => {
    const profile = store.get(profileAtom);
    if (subscriptions && profile && isForeground && isConnected) {
      void Promise.allSettled([
        submitRenewal(api.account, subscriptions, profile),
      ]).then(scheduler.requestSync);
    }
  }, [api, isConnected, isForeground, scheduler, store, subscriptions]);
}
