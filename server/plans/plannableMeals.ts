import { indexById } from '@domain/collections';
import {
  toPlannableRecipe,
  type PlannableRecipe,
} from '@domain/plans/plannable';
import type { Meal, TemplateEntry } from '@domain/plans/types';
import type { Catalogue } from '../catalogue/catalogueCache';
import type { Database } from '../db/connection';
import { findRecipes } from '../recipes/queries';

export function toTemplateEntry(meal: Meal<PlannableRecipe>): TemplateEntry {
  return { day: meal.day, slot: meal.slot, recipeId: meal.recipe.id };
}

/** Resolves `entries`, including own and archived recipes, which are not indexed. */
export async function loadPlannableMeals(
  db: Database,
  { recipesById, ingredients }: Catalogue,
  uid: string,
  entries: readonly TemplateEntry[],
): Promise<Meal<PlannableRecipe>[]> {
  const ids = entries.map(({ recipeId }) => recipeId);
  const plannableById = indexById(
    ids.flatMap(id => recipesById.get(id)?.plannable ?? []),
  );
  const unindexedIds = ids.filter(id => !plannableById.has(id));
  for (const recipe of await findRecipes(db, unindexedIds, uid)) {
    plannableById.set(recipe.id, toPlannableRecipe(recipe, ingredients.table));
  }
  return entries.flatMap(({ day, slot, recipeId }) => {
    const recipe = plannableById.get(recipeId);
    return recipe ? { day, slot, recipe } : [];
  });
}
