import type { Database } from '../db/connection';
import { catalogueState } from '../db/schema';
import {
  loadIngredientCatalogue,
  type IngredientCatalogue,
} from './ingredientCatalogue';
import { loadRecipeIndex, type RecipeIndex } from './recipeIndex';

interface Revisions {
  revision: number;
  ingredientRevision: number;
}

/** An immutable in-memory index of the ingredients and published recipes. */
export interface Catalogue extends Revisions, RecipeIndex {
  ingredients: IngredientCatalogue;
}

/** `currentRevision` must have been read from PostgreSQL during this request. */
export type GetCatalogue = (currentRevision?: number) => Promise<Catalogue>;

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
  const recipeIndex = await loadRecipeIndex(db, ingredients.table, previous);
  return { ...revisions, ...recipeIndex, ingredients };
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

  return async currentRevision => {
    if (cached && cached.revision === currentRevision) {
      return cached;
    }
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
