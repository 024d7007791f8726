import type { Page } from '@domain/api/types';
import type { IngredientTable } from '@domain/ingredients/types';
import type { SearchFilters } from '@domain/recipes/filters';
import type { SearchQuery } from '@domain/recipes/schemas';
import { createPage, type PageRequest } from '../http/pagination';
import { createFilterIndex } from './filterIndex';
import { IndexedRecipe } from './indexedRecipe';
import type { RecipeColumns } from './recipeColumns';
import type { SortOrders } from './sortOrders';
import { createTextIndex } from './textIndex';

interface RecipeQuery
  extends Pick<SearchQuery, 'q' | 'tag' | 'season'>, PageRequest {
  /** By default, the best text matches come first and ties are in featured order. */
  sort?: keyof SortOrders;
}

export type SearchRecipes = (
  query: RecipeQuery,
  filters: SearchFilters,
) => Page<IndexedRecipe>;

/** Returns the indexes of `order` whose score is not 0, as a view of `buffer`. */
function collectMatches(
  order: Uint32Array,
  scores: Uint16Array,
  buffer: Uint32Array,
): Uint32Array {
  let matchCount = 0;
  for (let offset = 0; offset < order.length; offset++) {
    const index = order[offset] ?? 0;
    // The next index overwrites a non-match, which avoids an unpredictable branch.
    buffer[matchCount] = index;
    matchCount += Number(scores[index] !== 0);
  }
  return buffer.subarray(0, matchCount);
}

/** Returns the `count` highest-scoring of `matches`. Ties keep their order. */
function selectBestMatches(
  matches: Uint32Array,
  scores: Uint16Array,
  count: number,
): number[] {
  // A bucket sort: thousands of matches share a few scores.
  const bucketsByScore: number[][] = [];
  for (let offset = 0; offset < matches.length; offset++) {
    const index = matches[offset] ?? 0;
    const bucket = (bucketsByScore[scores[index] ?? 0] ??= []);
    if (bucket.length < count) {
      bucket.push(index);
    }
  }
  return bucketsByScore.reverse().flat().slice(0, count);
}

export function createRecipeSearch(
  columns: RecipeColumns,
  sortOrders: SortOrders,
  table: IngredientTable,
): SearchRecipes {
  const writeTextScores = createTextIndex(columns, table);
  const applyFilters = createFilterIndex(columns);
  // A search is synchronous, so all searches can share these buffers.
  const scores = new Uint16Array(columns.id.length);
  const matchBuffer = new Uint32Array(columns.id.length);

  return (query, filters) => {
    const { q, sort, cursor, limit } = query;
    if (q === '') {
      scores.fill(1);
    } else {
      writeTextScores(scores, q);
    }
    applyFilters(scores, query, filters);

    const order = sortOrders[sort ?? 'featured'];
    const matches = collectMatches(order, scores, matchBuffer);
    const end = cursor + limit;
    const ranked =
      q === '' || sort ? matches : selectBestMatches(matches, scores, end);
    const items = Array.from(
      ranked.slice(cursor, end),
      index => new IndexedRecipe(columns, index),
    );
    return createPage(items, matches.length, query);
  };
}
