import {
  matchesNutrientRange,
  type BoundedNutrient,
} from '@domain/nutrition/nutrientRange';
import { DIETS, matchesDiet } from '@domain/recipes/diet';
import type { SearchFilters } from '@domain/recipes/filters';
import type { SearchQuery } from '@domain/recipes/schemas';
import type { IndexedRecipe } from './indexedRecipe';
import { buildPostings } from './postings';

/** Returns those of the recipe `indexes` that pass, in the same order. */
export type FilterIndexes = (
  indexes: readonly number[],
  query: Pick<SearchQuery, 'tag' | 'season'>,
  filters: SearchFilters,
) => number[];

/** Holds 0 at each index that is in all of `required` and none of `forbidden`. */
function countViolations(
  length: number,
  required: Uint32Array[],
  forbidden: Uint32Array[],
): Uint8Array {
  const counts = new Uint8Array(length).fill(required.length);
  for (const indexes of required) {
    for (const index of indexes) {
      counts[index] = (counts[index] ?? 0) - 1;
    }
  }
  for (const indexes of forbidden) {
    for (const index of indexes) {
      counts[index] = 1;
    }
  }
  return counts;
}

/**
 * Gives the results of `matchesFilters` from postings and columns, because a
 * scan of the recipe objects spends most of its time on CPU cache misses.
 */
export function createFilterIndex(
  recipes: readonly IndexedRecipe[],
): FilterIndexes {
  const rows = recipes.map(({ plannable }) => plannable);
  const byDiet = buildPostings(rows, row =>
    DIETS.filter(diet => matchesDiet(row, diet)),
  );
  const byContainedId = buildPostings(rows, row => row.containedIds);
  const byTag = buildPostings(rows, row => row.tags);
  const bySeason = buildPostings(recipes, recipe => recipe.peakSeasons);
  const listAmounts = (key: BoundedNutrient) =>
    rows.map(row => row.nutrientsPerServing[key]);
  const minutes = rows.map(row => row.prepMinutes);
  const kcal = listAmounts('kcal');
  const protein = listAmounts('protein');
  const carbs = listAmounts('carbs');
  const fat = listAmounts('fat');

  function isWithinLimits(index: number, filters: SearchFilters): boolean {
    const nutrients = {
      kcal: kcal[index],
      protein: protein[index],
      carbs: carbs[index],
      fat: fat[index],
    };
    return (
      (minutes[index] ?? 0) <= (filters.maxMinutes ?? Infinity) &&
      matchesNutrientRange(nutrients, filters)
    );
  }

  return (indexes, { tag, season }, filters) => {
    const required = [
      byDiet.getIndexes(filters.diet),
      ...(tag === undefined ? [] : [byTag.getIndexes(tag)]),
      ...(season === undefined ? [] : [bySeason.getIndexes(season)]),
    ];
    const forbidden = filters.excluded.map(byContainedId.getIndexes);
    const violationCounts = countViolations(
      recipes.length,
      required,
      forbidden,
    );
    const matches: number[] = [];
    for (const index of indexes) {
      if (violationCounts[index] === 0 && isWithinLimits(index, filters)) {
        matches.push(index);
      }
    }
    return matches;
  };
}
