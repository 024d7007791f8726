import { gt } from 'drizzle-orm';
import type { PlannableRecipe } from '@domain/plans/plannable';
import type { Database } from '../db/connection';
import { catalogueState, recipes } from '../db/schema';
import { iterateRecipeBatches } from '../recipes/queries';
import { toIndexedRecipe, type IndexedRecipe } from './indexedRecipe';
import {
  loadIngredientCatalogue,
  type IngredientCatalogue,
} from './ingredientCatalogue';
import { createRecipeSearch, type SearchRecipes } from './recipeSearch';

interface Revisions {
  revision: number;
  ingredientRevision: number;
}

/** An immutable in-memory index of the ingredients and published recipes. */
export interface Catalogue extends Revisions {
  ingredients: IngredientCatalogue;
  recipesById: ReadonlyMap<string, IndexedRecipe>;
  plannableRecipes: PlannableRecipe[];
  searchRecipes: SearchRecipes;
}

export type GetCatalogue = () => Promise<Catalogue>;

/** Reads only the rows that changed after `previous`. */
async function loadCatalogue(
  db: Database,
  revisions: Revisions,
  previous: Catalogue | undefined,
): Promise<Catalogue> {
  const ingredients =
    previous?.ingredientRevision === revisions.ingredientRevision
      ? previous.ingredients
      : await loadIngredientCatalogue(db);
  const recipesById = new Map(previous?.recipesById);
  const isChanged = gt(recipes.revision, previous?.revision ?? -1);
  for await (const batch of iterateRecipeBatches(db, isChanged)) {
    for (const recipe of batch) {
      if (recipe.status === 'published') {
        recipesById.set(recipe.id, toIndexedRecipe(recipe, ingredients.table));
      } else {
        recipesById.delete(recipe.id);
      }
    }
  }
  // Sorted by id, so that every server copy orders ties the same way.
  const indexedRecipes = [...recipesById.values()].sort((left, right) =>
    left.id < right.id ? -1 : 1,
  );
  return {
    ...revisions,
    ingredients,
    recipesById,
    plannableRecipes: indexedRecipes.map(({ plannable }) => plannable),
    searchRecipes: createRecipeSearch(indexedRecipes, ingredients.table),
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
