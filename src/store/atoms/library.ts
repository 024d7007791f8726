import { atom } from 'jotai';
import { findExcludedId } from '@domain/recipes/filters';
import { listLibraryIds } from '@domain/recipes/library';
import { excludedIdsAtom, uidAtom } from './account';
import { recordAtoms, snapshotAtom, storedRecipesAtom } from './localCopy';

const ownRecipeIdsAtom = atom(get => get(snapshotAtom)?.ownRecipeIds);

/** Saved, imported and own recipes. */
export const libraryIdsAtom = atom(get =>
  listLibraryIds({
    saves: [...get(recordAtoms.saves).values()],
    ownRecipeIds: get(ownRecipeIdsAtom) ?? [],
  }),
);

export const libraryAtom = atom(get => {
  const entries = get(libraryIdsAtom)
    .flatMap(id => get(storedRecipesAtom).get(id) ?? [])
    .map(recipe => ({
      recipe,
      excludedId: findExcludedId(recipe, get(excludedIdsAtom)),
    }));
  return {
    visibleRecipes: entries.flatMap(({ recipe, excludedId }) =>
      excludedId ? [] : recipe,
    ),
    hiddenEntries: entries.flatMap(({ recipe, excludedId }) =>
      excludedId ? { recipe, excludedId } : [],
    ),
  };
});

export const isLibraryStoredAtom = atom(
  get => get(uidAtom) === null || get(ownRecipeIdsAtom) !== undefined,
);
