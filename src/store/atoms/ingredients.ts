import { atom } from 'jotai';
import { indexById } from '@domain/collections';
import { createIngredientSearch } from '@domain/ingredients/ingredientSearch';
import { createIngredientMatcher } from '@domain/parsing/matcher';
import type { IngredientIndex } from '@domain/sync/types';

/** Null until the first download. */
export const ingredientIndexAtom = atom<IngredientIndex | null>(null);

const ingredientsAtom = atom(get => get(ingredientIndexAtom)?.items ?? []);

export const ingredientTableAtom = atom(get => indexById(get(ingredientsAtom)));
export const ingredientSearchAtom = atom(get =>
  createIngredientSearch(get(ingredientsAtom)),
);
export const ingredientMatcherAtom = atom(get =>
  createIngredientMatcher(get(ingredientsAtom)),
);
