import { atom } from 'jotai';
import { findExcludedId } from '@domain/recipes/filters';
import { listLibraryIds } from '@domain/recipes/library';
import type { Recipe } from '@domain/recipes/types';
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
  const recipes = get(libraryIdsAtom).flatMap(
    id => get(storedRecipesAtom).get(id) ?? [],
  );
  const isHidden = (recipe: Recipe) =>
    findExcludedId(recipe, get(excludedIdsAtom)) !== undefined;
  return {
    visibleRecipes: recipes.filter(recipe => !isHidden(recipe)),
    hiddenRecipes: recipes.filter(isHidden),
  };
});

export const isLibraryStoredAtom = atom(
  get => get(uidAtom) === null || get(ownRecipeIdsAtom) !== undefined,
);
