import { gt } from 'drizzle-orm';
import type { IngredientTable } from '@domain/ingredients/types';
import type { Database } from '../db/connection';
import { recipes } from '../db/schema';
import { iterateRecipeBatches } from '../recipes/queries';
import {
  appendRecipe,
  createRecipeColumns,
  type RecipeColumns,
} from './recipeColumns';
import { createRecipeLookup, type RecipeLookup } from './recipeLookup';
import { createRecipeSearch, type SearchRecipes } from './recipeSearch';
import { buildSortOrders } from './sortOrders';

const MAX_ROWS_PER_RECIPE = 1.5;

export interface RecipeIndex {
  /** Shared with later indexes, which append rows but never change one. */
  columns: RecipeColumns;
  /** The other rows of `columns` hold edited or archived recipes, and are ignored. */
  liveIndexes: Uint32Array;
  recipesById: RecipeLookup;
  searchRecipes: SearchRecipes;
}

function isCompact({ columns, liveIndexes }: RecipeIndex): boolean {
  return columns.id.length <= MAX_ROWS_PER_RECIPE * liveIndexes.length;
}

/**
 * Appends the recipes that changed after `previous`. When too many of its rows
 * are outdated, it reads every recipe into new columns instead.
 */
export async function loadRecipeIndex(
  db: Database,
  table: IngredientTable,
  previous: (RecipeIndex & { revision: number }) | undefined,
): Promise<RecipeIndex> {
  const base = previous && isCompact(previous) ? previous : undefined;
  const columns = base?.columns ?? createRecipeColumns();
  const indexes = [...(base?.liveIndexes ?? [])];
  const outdatedIndexes = new Set<number>();
  const isChanged = gt(recipes.revision, base?.revision ?? -1);
  for await (const batch of iterateRecipeBatches(db, isChanged)) {
    for (const recipe of batch) {
      const outdated = base?.recipesById.get(recipe.id);
      if (outdated) {
        outdatedIndexes.add(outdated.index);
      }
      if (recipe.status === 'published') {
        indexes.push(appendRecipe(columns, recipe, table));
      }
    }
  }
  const liveIndexes = new Uint32Array(
    indexes.filter(index => !outdatedIndexes.has(index)),
  );
  const sortOrders = buildSortOrders(columns, liveIndexes);
  return {
    columns,
    liveIndexes,
    recipesById: createRecipeLookup(columns, sortOrders.id),
    searchRecipes: createRecipeSearch(columns, sortOrders, table),
  };
}
