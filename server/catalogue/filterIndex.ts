import { BOUNDED_NUTRIENTS } from '@domain/nutrition/nutrientRange';
import type { SearchFilters } from '@domain/recipes/filters';
import type { SearchQuery } from '@domain/recipes/schemas';
import type { DictionaryColumn } from './columns/dictionaryColumn';
import { buildPostings } from './postings';
import type { RecipeColumns } from './recipeColumns';

/** Sets the score of each recipe that fails `query` or `filters` to 0. */
export type ApplyFilters = (
  scores: Uint16Array,
  query: Pick<SearchQuery, 'tag' | 'season'>,
  filters: SearchFilters,
) => void;

function rejectIndexes(scores: Uint16Array, indexes: Uint32Array): void {
  for (let offset = 0; offset < indexes.length; offset++) {
    scores[indexes[offset] ?? 0] = 0;
  }
}

/** `keptIndexes` must be ascending. */
function rejectOtherIndexes(
  scores: Uint16Array,
  keptIndexes: Uint32Array,
): void {
  let gapStart = 0;
  for (let offset = 0; offset < keptIndexes.length; offset++) {
    const keptIndex = keptIndexes[offset] ?? 0;
    for (let index = gapStart; index < keptIndex; index++) {
      scores[index] = 0;
    }
    gapStart = keptIndex + 1;
  }
  scores.fill(0, gapStart);
}

/** `min` and `max` are inclusive. An unknown amount fails any bound. */
function rejectOutOfBounds(
  scores: Uint16Array,
  amounts: DictionaryColumn<number | undefined>,
  min: number,
  max: number,
): void {
  if (min === -Infinity && max === Infinity) {
    return;
  }
  // A factor per distinct amount spares the scan an unpredictable branch.
  const factors = amounts.dictionary.map(amount =>
    amount !== undefined && amount >= min && amount <= max ? 1 : 0,
  );
  const codes = amounts.codes.getArray();
  for (let index = 0; index < scores.length; index++) {
    scores[index] = (scores[index] ?? 0) * (factors[codes[index] ?? 0] ?? 0);
  }
}

/** Gives the results of `matchesFilters` with one pass for each filter that is set. */
export function createFilterIndex(columns: RecipeColumns): ApplyFilters {
  const byUnsuitableDiet = buildPostings(columns.unsuitableDiets);
  const byContainedId = buildPostings(columns.containedIds);
  const byTag = buildPostings(columns.tags);
  const bySeason = buildPostings(columns.peakSeasons);

  return (scores, { tag, season }, filters) => {
    rejectIndexes(scores, byUnsuitableDiet.getIndexes(filters.diet));
    for (const id of filters.excluded) {
      rejectIndexes(scores, byContainedId.getIndexes(id));
    }
    if (tag !== undefined) {
      rejectOtherIndexes(scores, byTag.getIndexes(tag));
    }
    if (season !== undefined) {
      rejectOtherIndexes(scores, bySeason.getIndexes(season));
    }
    rejectOutOfBounds(
      scores,
      columns.prepMinutes,
      -Infinity,
      filters.maxMinutes ?? Infinity,
    );
    for (const key of BOUNDED_NUTRIENTS) {
      rejectOutOfBounds(
        scores,
        columns.nutrientsPerServing.amounts[key],
        filters[`${key}Min`] ?? -Infinity,
        filters[`${key}Max`] ?? Infinity,
      );
    }
  };
}
