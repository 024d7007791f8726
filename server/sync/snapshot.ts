import type { Profile } from '@domain/account/types';
import { listUnique } from '@domain/collections';
import { LIMITS } from '@domain/limits';
import { meetsTimeLimit } from '@domain/plans/mealRules';
import { listLibraryIds } from '@domain/recipes/library';
import { MEAL_SLOTS } from '@domain/recipes/tags';
import type { Snapshot } from '@domain/sync/types';
import type { Catalogue } from '../catalogue/catalogueCache';
import { resolvePlanFilters } from '../catalogue/viewerFilters';
import type { Database } from '../db/connection';
import { readSlots } from '../plans/queries';
import { findRecipeVersions } from '../recipes/queries';
import { readLibrary } from '../saved/library';
import { readItemRecords } from '../shopping/queries';

const POOL_RECIPES_PER_MEAL = 10;

function listPoolRecipeIds(catalogue: Catalogue, profile: Profile): string[] {
  const filters = resolvePlanFilters(catalogue, profile);
  const recipes = MEAL_SLOTS.flatMap(slot =>
    catalogue
      .searchRecipes(
        { q: '', tag: slot, cursor: 0, limit: LIMITS.pageSize },
        filters,
      )
      .items.filter(({ plannable }) => meetsTimeLimit(plannable, slot))
      .slice(0, POOL_RECIPES_PER_MEAL),
  );
  return listUnique(recipes.map(({ id }) => id));
}

export async function readSnapshot(
  db: Database,
  catalogue: Catalogue,
  profile: Profile,
  weekStarts: string[],
): Promise<Omit<Snapshot, 'version'>> {
  const { uid } = profile;
  const [library, slots, items] = await Promise.all([
    readLibrary(db, uid),
    readSlots(db, uid, weekStarts),
    readItemRecords(db, uid, weekStarts),
  ]);
  const recipeIds = listUnique([
    ...listLibraryIds(library),
    ...slots.flatMap(({ recipeId }) => recipeId ?? []),
    ...listPoolRecipeIds(catalogue, profile),
  ]);
  return {
    profile,
    weekStarts,
    ...library,
    slots,
    items,
    recipeVersions: Object.fromEntries(
      await findRecipeVersions(db, recipeIds, uid),
    ),
    ingredientVersion: catalogue.ingredients.index.version,
  };
}
