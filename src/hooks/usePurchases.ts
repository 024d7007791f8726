import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { acquirePlus, type PlusAction } from '@/services/acquirePlus';
import { applyProfile } from '@/sync/applyProfile';
import { useRuntime } from './useRuntime';
import { useSubscriptions } from './useSubscriptions';

export function usePurchases(onSuccess: (action: PlusAction) => void) {
  const { api, store } = useRuntime();
  const subscriptions = useSubscriptions();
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
