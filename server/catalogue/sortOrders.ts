import { crc32 } from 'node:zlib';
import type { SortOrder } from '@domain/recipes/schemas';
import type { RecipeColumns } from './recipeColumns';

/** The row index of every published recipe, in each order. */
export type SortOrders = Record<SortOrder | 'id', Uint32Array>;

const ASCENDING = 1;
const DESCENDING = -1;

export function buildSortOrders(
  { id, publishedAt, titleWords }: RecipeColumns,
  liveIndexes: Uint32Array,
): SortOrders {
  /** Returns a stably sorted copy of `indexes`. */
  function sortIndexes(
    indexes: Uint32Array,
    getKey: (index: number) => string | number,
    direction = ASCENDING,
  ): Uint32Array {
    const keys = Array.from({ length: id.length }, (_, index) => getKey(index));
    return indexes.slice().sort((leftIndex, rightIndex) => {
      const left = keys[leftIndex] ?? '';
      const right = keys[rightIndex] ?? '';
      if (left === right) {
        return 0;
      }
      return left > right ? direction : -direction;
    });
  }

  // Ties stay in id order, so that every server copy orders them the same way.
  const idOrder = sortIndexes(liveIndexes, index => id.getValue(index));
  return {
    id: idOrder,
    // A stable pseudo-random order that mixes cuisines and meals.
    featured: sortIndexes(idOrder, index => crc32(id.getValue(index))),
    newest: sortIndexes(
      idOrder,
      index => publishedAt.getValue(index),
      DESCENDING,
    ),
    title: sortIndexes(idOrder, index => titleWords.getValue(index).join(' ')),
  };
}
