import { useAtomValue, useStore } from 'jotai';
import { useDeferredValue, useMemo } from 'react';
import type { IngredientMatcher } from '@domain/parsing/matcher';
import {
  ingredientIndexAtom,
  ingredientMatcherAtom,
} from '@/store/atoms/ingredients';

/**
 * Returns the ids that `findIds`, which must be memoised, reads with the matcher.
 * Building the matcher is slow, so the first render gets none.
 */
export function useNamedFoods(
  findIds: (matcher: IngredientMatcher) => string[],
): string[] {
  const store = useStore();
  const index = useDeferredValue(useAtomValue(ingredientIndexAtom), null);
  return useMemo(
    () => (index ? findIds(store.get(ingredientMatcherAtom)) : []),
    [findIds, index, store],
  );
}
