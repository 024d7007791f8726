import { gt } from 'drizzle-orm';
import type { IngredientTable } from '@domain/ingredients/types';
import type { Database } from '../db/connection';
import { catalogueState, recipes } from '../db/schema';
import { iterateRecipeBatches } from '../recipes/queries';
import {
  loadIngredientCatalogue,
  type IngredientCatalogue,
} from './ingredientCatalogue';
import {
  appendRecipe,
  copyRecipes,
  createRecipeColumns,
  type RecipeColumns,
} from './recipeColumns';
import { createRecipeLookup, type RecipeLookup } from './recipeLookup';
import { createRecipeSearch, type SearchRecipes } from './recipeSearch';
import { buildSortOrders } from './sortOrders';

interface Revisions {
  revision: number;
  ingredientRevision: number;
}

/** An immutable in-memory index of the ingredients and published recipes. */
export interface Catalogue extends Revisions {
  ingredients: IngredientCatalogue;
  columns: RecipeColumns;
  recipesById: RecipeLookup;
  searchRecipes: SearchRecipes;
}

export type GetCatalogue = () => Promise<Catalogue>;

/** Reads only the rows that changed after `previous`, and copies the others. */
async function loadRecipeColumns(
  db: Database,
  table: IngredientTable,
  previous: Catalogue | undefined,
): Promise<RecipeColumns> {
  const columns = createRecipeColumns();
  const outdatedIds = new Set<string>();
  const isChanged = gt(recipes.revision, previous?.revision ?? -1);
  for await (const batch of iterateRecipeBatches(db, isChanged)) {
    for (const recipe of batch) {
      if (previous?.recipesById.has(recipe.id)) {
        outdatedIds.add(recipe.id);
      }
      if (recipe.status === 'published') {
        appendRecipe(columns, recipe, table);
      }
    }
  }
  if (previous) {
    copyRecipes(previous.columns, columns, outdatedIds);
  }
  return columns;
}

async function loadCatalogue(
  db: Database,
  revisions: Revisions,
  previous: Catalogue | undefined,
): Promise<Catalogue> {
  const ingredients =
    previous?.ingredientRevision === revisions.ingredientRevision
      ? previous.ingredients
      : await loadIngredientCatalogue(db);
  const columns = await loadRecipeColumns(db, ingredients.table, previous);
  const sortOrders = buildSortOrders(columns);
  return {
    ...revisions,
    ingredients,
    columns,
    recipesById: createRecipeLookup(columns, sortOrders.id),
    searchRecipes: createRecipeSearch(columns, sortOrders, ingredients.table),
  };
}

/**
 * Each call compares the cached revision with PostgreSQL's, so a write through
 * any server copy is visible to the next request on every copy. Call it before
 * a transaction, not inside one: it takes its own connection from the pool.
 */
export function createCatalogueCache(db: Database): GetCatalogue {
  const revisionQuery = db
    .select({
      revision: catalogueState.revision,
      ingredientRevision: catalogueState.ingredientRevision,
    })
    .from(catalogueState)
    .prepare('catalogue_revisions');
  let cached: Catalogue | undefined;
  let loading: Promise<Catalogue> | undefined;

  return async () => {
    const [revisions] = await revisionQuery.execute();
    if (!revisions) {
      throw new Error('catalogue_state has no row: content was never loaded');
    }
    while (!cached || cached.revision < revisions.revision) {
      loading ??= loadCatalogue(db, revisions, cached).finally(() => {
        loading = undefined;
      });
      cached = await loading;
    }
    return cached;
  };
}
