import {
  matchesNutrientRange,
  type NutrientRange,
} from '../nutrition/nutrientRange';
import { matchesDiet, type Diet } from './diet';
import type { Recipe } from './types';

export interface SearchFilters extends NutrientRange {
  diet: Diet;
  maxMinutes: number | null;
  /** Excluded ingredient ids. */
  excluded: string[];
}

export type FilterableRecipe = Pick<
  Recipe,
  | 'diet'
  | 'dietVerified'
  | 'prepMinutes'
  | 'containedIds'
  | 'nutrientsPerServing'
>;

/** Returns the first of `excludedIds` that `recipe` contains. */
export function findExcludedId(
  recipe: Pick<Recipe, 'containedIds'>,
  excludedIds: readonly string[],
): string | undefined {
  return excludedIds.find(id => recipe.containedIds.includes(id));
}

export function matchesFilters(
  recipe: FilterableRecipe,
  filters: SearchFilters,
): boolean {
  return (
    matchesDiet(recipe, filters.diet) &&
    recipe.prepMinutes <= (filters.maxMinutes ?? Infinity) &&
    findExcludedId(recipe, filters.excluded) === undefined &&
    matchesNutrientRange(recipe.nutrientsPerServing, filters)
  );
}
