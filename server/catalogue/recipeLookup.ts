import { IndexedRecipe } from './indexedRecipe';
import type { RecipeColumns } from './recipeColumns';

export type RecipeLookup = Pick<
  ReadonlyMap<string, IndexedRecipe>,
  'get' | 'has'
>;

/** A binary search of `idOrder`, because a `Map` would keep every id on the heap. */
export function createRecipeLookup(
  columns: RecipeColumns,
  idOrder: Uint32Array,
): RecipeLookup {
  function findRecipe(id: string): IndexedRecipe | undefined {
    let low = 0;
    let high = idOrder.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      const index = idOrder[middle] ?? 0;
      const middleId = columns.id.getValue(index);
      if (middleId === id) {
        return new IndexedRecipe(columns, index);
      }
      if (middleId < id) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return undefined;
  }

  return { get: findRecipe, has: id => findRecipe(id) !== undefined };
}
