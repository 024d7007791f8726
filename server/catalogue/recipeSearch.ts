import type { Page } from '@domain/api/types';
import { groupBy } from '@domain/collections';
import type { IngredientTable } from '@domain/ingredients/types';
import type { SearchFilters } from '@domain/recipes/filters';
import type { SearchQuery, SortOrder } from '@domain/recipes/schemas';
import { slicePage, type PageRequest } from '../http/pagination';
import { createFilterIndex } from './filterIndex';
import type { IndexedRecipe } from './indexedRecipe';
import { createTextIndex } from './textIndex';

export type SearchRecipes = (
  query: Pick<SearchQuery, 'q' | 'tag' | 'season' | 'sort'> & PageRequest,
  filters: SearchFilters,
) => Page<IndexedRecipe>;

type CompareRecipes = (left: IndexedRecipe, right: IndexedRecipe) => number;

function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** A stable bucket sort: thousands of matches share a few scores. */
function sortByScore(indexes: number[], scores: Uint16Array): number[] {
  const buckets = [...groupBy(indexes, index => scores[index] ?? 0)]
    .sort(([leftScore], [rightScore]) => rightScore - leftScore)
    .map(([, bucket]) => bucket);
  return ([] as number[]).concat(...buckets);
}

export function createRecipeSearch(
  recipes: readonly IndexedRecipe[],
  table: IngredientTable,
): SearchRecipes {
  const scoreRecipes = createTextIndex(recipes, table);
  const filterIndexes = createFilterIndex(recipes);
  const sortIndexes = (compare: CompareRecipes) =>
    recipes
      .map((recipe, index) => ({ recipe, index }))
      .sort((left, right) => compare(left.recipe, right.recipe))
      .map(({ index }) => index);
  const indexesByOrder: Record<SortOrder, number[]> = {
    featured: sortIndexes((left, right) => left.shuffleKey - right.shuffleKey),
    newest: sortIndexes((left, right) =>
      compareStrings(right.publishedAt, left.publishedAt),
    ),
    title: sortIndexes((left, right) =>
      compareStrings(left.foldedTitle, right.foldedTitle),
    ),
  };

  function listTextMatches(q: string, sort: SortOrder | undefined): number[] {
    const indexes = indexesByOrder[sort ?? 'featured'];
    if (q === '') {
      return indexes;
    }
    const scores = scoreRecipes(q);
    const matches = indexes.filter(index => scores[index] !== 0);
    return sort ? matches : sortByScore(matches, scores);
  }

  return (query, filters) => {
    const textMatches = listTextMatches(query.q, query.sort);
    const page = slicePage(filterIndexes(textMatches, query, filters), query);
    return {
      ...page,
      items: page.items.flatMap(index => recipes[index] ?? []),
    };
  };
}
