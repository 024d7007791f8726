import {
  EMPTY_NUTRIENT_RANGE,
  matchesNutrientRange,
  type NutrientRange,
} from '../nutrition/nutrientRange';
import { matchesDiet, type Diet } from './diet';
import type { RelaxableFilter } from './responses';
import type { Recipe } from './types';

export const QUICK_MINUTES = 30;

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

export const NO_FILTERS: SearchFilters = {
  ...EMPTY_NUTRIENT_RANGE,
  diet: 'flexitarian',
  maxMinutes: null,
  excluded: [],
};

/** Returns `filters` without `filter`. `requiredExcluded` is never removed. */
export function removeFilter(
  filters: SearchFilters,
  filter: RelaxableFilter,
  requiredExcluded: string[],
): SearchFilters {
  switch (filter) {
    case 'diet':
    case 'maxMinutes':
      return { ...filters, [filter]: NO_FILTERS[filter] };
    case 'excluded':
      return { ...filters, excluded: requiredExcluded };
    default:
      return { ...filters, [`${filter}Min`]: null, [`${filter}Max`]: null };
  }
}
