import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { acquirePlus, type PlusAction } from '@/services/acquirePlus';
import { uidAtom } from '@/store/atoms/account';
import { applyProfile } from '@/sync/applyProfile';
import { useRuntime } from './useRuntime';

export function usePurchases(onSuccess: (action: PlusAction) => void) {
  const { api, store, device, createSubscriptions } = useRuntime();
  const uid = useAtomValue(uidAtom);
  const subscriptions = useMemo(
    () => (uid ? createSubscriptions?.(uid, device.storage) : undefined),
    [createSubscriptions, device, uid],
  );
  return {
    canPurchase: subscriptions !== undefined,
    offers: useQuery({
      queryKey: ['offers'],
      queryFn: subscriptions ? () => subscriptions.getOffers() : skipToken,
    }),
    acquisition: useMutation({
      async mutationFn(action: PlusAction) {
        applyProfile(
          store,
          await acquirePlus(api.account, subscriptions, action),
        );
      },
      onSuccess: (_result, action) => onSuccess(action),
    }),
  };
}
