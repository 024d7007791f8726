import { randomInt } from 'node:crypto';
import type { PlannableRecipe } from '@domain/plans/plannable';
import type { SearchFilters } from '@domain/recipes/filters';
import type { Catalogue } from '../catalogue/catalogueCache';

// The generator reads its whole pool, but keeps at most 300 options per meal.
const MAX_POOL_SIZE = 1500;

/** Lists the recipes that pass `filters` in id order, so that a seed gives one week. */
export function listPool(
  { searchRecipes }: Catalogue,
  filters: SearchFilters,
): PlannableRecipe[] {
  const { items } = searchRecipes(
    { q: '', sort: 'id', cursor: 0, limit: Infinity },
    filters,
  );
  return items.map(({ plannable }) => plannable);
}

/** Lists the recipes that pass `filters`, or a random sample if there are too many. */
export function samplePool(
  { searchRecipes }: Catalogue,
  filters: SearchFilters,
): PlannableRecipe[] {
  // The featured order is pseudo-random, so each of its pages is a sample.
  const readPage = (cursor: number, limit: number) =>
    searchRecipes({ q: '', sort: 'featured', cursor, limit }, filters);
  const excessCount = Math.max(0, readPage(0, 0).total - MAX_POOL_SIZE);
  const { items } = readPage(randomInt(excessCount + 1), MAX_POOL_SIZE);
  return items.map(({ plannable }) => plannable);
}
