import type { IngredientTable } from '@domain/ingredients/types';
import { matchesFilters, type SearchFilters } from '@domain/recipes/filters';
import type { SearchQuery, SortOrder } from '@domain/recipes/schemas';
import type { IndexedRecipe } from './indexedRecipe';
import { createTextIndex } from './textIndex';

export type SearchRecipes = (
  query: Pick<SearchQuery, 'q' | 'tag' | 'season' | 'sort'>,
  filters: SearchFilters,
) => IndexedRecipe[];

type CompareRecipes = (left: IndexedRecipe, right: IndexedRecipe) => number;

function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

export function createRecipeSearch(
  recipes: readonly IndexedRecipe[],
  table: IngredientTable,
): SearchRecipes {
  const scoreRecipes = createTextIndex(recipes, table);
  const sortEntries = (compare: CompareRecipes) =>
    recipes
      .map((recipe, index) => ({ recipe, index }))
      .sort((left, right) => compare(left.recipe, right.recipe));
  const entriesByOrder = {
    featured: sortEntries((left, right) => left.shuffleKey - right.shuffleKey),
    newest: sortEntries((left, right) =>
      compareStrings(right.publishedAt, left.publishedAt),
    ),
    title: sortEntries((left, right) =>
      compareStrings(left.foldedTitle, right.foldedTitle),
    ),
  } satisfies Record<SortOrder, unknown>;

  return ({ q, tag, season, sort }, filters) => {
    const scores = q === '' ? undefined : scoreRecipes(q);
    const matches = entriesByOrder[sort ?? 'featured'].filter(
      ({ recipe, index }) =>
        scores?.[index] !== 0 &&
        matchesFilters(recipe.plannable, filters) &&
        (tag === undefined || recipe.summary.tags.includes(tag)) &&
        (season === undefined || recipe.peakSeasons.includes(season)),
    );
    if (scores && sort === undefined) {
      matches.sort(
        (left, right) => (scores[right.index] ?? 0) - (scores[left.index] ?? 0),
      );
    }
    return matches.map(({ recipe }) => recipe);
  };
}
