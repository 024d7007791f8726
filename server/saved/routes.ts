import type { Profile } from '@domain/account/types';
import { findExcludedId } from '@domain/recipes/filters';
import { listLibraryIds } from '@domain/recipes/library';
import { summarizeRecipe } from '@domain/recipes/summary';
import { saveChangesSchema } from '@domain/sync/schemas';
import { requireProfile } from '../auth/authentication';
import type { Database } from '../db/connection';
import { parseBody } from '../http/input';
import { createRouter } from '../http/router';
import { findRecipes } from '../recipes/queries';
import type { Services } from '../services';
import { applySaveChanges } from './applySaveChanges';
import { readLibrary } from './library';

async function listSavedRecipes(db: Database, profile: Profile) {
  const { uid, excludedIngredientIds } = profile;
  const library = await readLibrary(db, uid);
  const savedAtById = new Map(
    library.saves.map(({ recipeId, changedAt }) => [recipeId, changedAt]),
  );
  const libraryRecipes = await findRecipes(db, listLibraryIds(library), uid);
  const items = libraryRecipes.map(recipe => ({
    uid,
    recipeId: recipe.id,
    savedAt: savedAtById.get(recipe.id) ?? recipe.updatedAt,
    excludedId: findExcludedId(recipe, excludedIngredientIds),
    recipe: summarizeRecipe(recipe),
  }));
  return {
    items: items.filter(({ excludedId }) => excludedId === undefined),
    hiddenItems: items.filter(({ excludedId }) => excludedId !== undefined),
    total: items.length,
  };
}

export function createSavedRoutes({ db }: Services) {
  return createRouter()
    .get('/', async context =>
      context.json(await listSavedRecipes(db, requireProfile(context))),
    )
    .put('/', async context => {
      const { uid } = requireProfile(context);
      const { items } = await parseBody(context, saveChangesSchema);
      return context.json({ total: await applySaveChanges(db, uid, items) });
    });
}
