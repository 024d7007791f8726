import { skipToken, useQuery } from '@tanstack/react-query';
import { atom, useAtomValue } from 'jotai';
import type { NutrientKey } from '@domain/nutrition/nutrients';
import type { SuggestedSwap } from '@domain/plans/responses';
import { findBestSwap, rankSwapCandidates } from '@domain/plans/swaps';
import type { SlotAddress } from '@domain/plans/types';
import type { Recipe } from '@domain/recipes/types';
import { uidAtom } from '@/store/atoms/account';
import { isOfflineAtom } from '@/store/atoms/connection';
import { swapContextAtom } from '@/store/atoms/planner';
import { useRuntime } from './useRuntime';

const SERVER_WAIT_MS = 1500;

const canAskServerAtom = atom(
  get => get(uidAtom) !== null && !get(isOfflineAtom),
);

/** Rejects when `request` is slow, so a weak signal falls back to stored recipes. */
function limitWait<Result>(request: Promise<Result>): Promise<Result> {
  const timeout = new Promise<never>((_resolve, reject) =>
    setTimeout(
      () => reject(new Error(`No response in ${SERVER_WAIT_MS} ms`)),
      SERVER_WAIT_MS,
    ),
  );
  return Promise.race([request, timeout]);
}

function useWeekState() {
  const context = useAtomValue(swapContextAtom);
  const entries = context.meals.map(({ day, slot, recipeId, locked }) => ({
    day,
    slot,
    recipeId,
    locked,
  }));
  return {
    context,
    request: { entries, filters: context.filters },
    canAskServer: useAtomValue(canAskServerAtom),
  };
}

/** Requests the suggestions for a slot. A caller that ignores the result prefetches them. */
export function useSuggestionQuery({ day, slot }: SlotAddress) {
  const { api } = useRuntime();
  const { request, canAskServer } = useWeekState();
  return useQuery({
    queryKey: ['swapSuggestions', request, day, slot],
    queryFn: canAskServer
      ? () => limitWait(api.plans.suggestSwaps({ ...request, day, slot }))
      : skipToken,
  });
}

/** Undefined while loading. Offline, the suggestions come from stored recipes. */
export function useSwapSuggestions(address: SlotAddress): Recipe[] | undefined {
  const context = useAtomValue(swapContextAtom);
  const { data, isLoading } = useSuggestionQuery(address);
  if (isLoading) {
    return undefined;
  }
  return (
    data?.items ?? rankSwapCandidates({ ...context, address, limit: Infinity })
  );
}

export function useBestSwap(nutrient: NutrientKey): SuggestedSwap | null {
  const { api } = useRuntime();
  const { context, request, canAskServer } = useWeekState();
  const { data, isLoading } = useQuery({
    queryKey: ['bestSwap', request, nutrient],
    queryFn: canAskServer
      ? () => limitWait(api.plans.findBestSwap({ ...request, nutrient }))
      : skipToken,
  });
  if (isLoading) {
    return null;
  }
  const lockedSlots = context.meals.filter(({ locked }) => locked);
  return data ? data.swap : findBestSwap({ ...context, lockedSlots, nutrient });
}
