import type { Recipe } from '@domain/recipes/types';
import {
  changeQueueAtom,
  snapshotAtom,
  storedRecipesAtom,
} from '@/store/atoms/localCopy';
import type { Store } from '@/store/types';

/** Adds those of `recipes` that are missing or newer than the stored copy. */
export function storeRecipes(store: Store, recipes: readonly Recipe[]): void {
  const stored = store.get(storedRecipesAtom);
  const entries = recipes
    .filter(
      ({ id, updatedAt }) => updatedAt > (stored.get(id)?.updatedAt ?? ''),
    )
    .map(recipe => [recipe.id, recipe] as const);
  if (entries.length > 0) {
    store.set(storedRecipesAtom, new Map([...stored, ...entries]));
  }
}

/** Runs when an account opens. Until then, Undo may still need a replaced recipe. */
export function removeUnusedRecipes(store: Store): void {
  const { slots, saves } = store.get(changeQueueAtom);
  const usedIds = new Set([
    ...Object.keys(store.get(snapshotAtom)?.recipeVersions ?? {}),
    ...[...slots, ...saves].map(({ recipeId }) => recipeId),
  ]);
  store.set(
    storedRecipesAtom,
    stored => new Map([...stored].filter(([id]) => usedIds.has(id))),
  );
}
