import { generateWeek } from '@domain/plans/generator/generateWeek';
import type { PlannableRecipe } from '@domain/plans/plannable';
import { findAtSlot, getSlotIndex, WEEK_SLOTS } from '@domain/plans/slots';
import type { Meal, PlanEntry, TemplateEntry } from '@domain/plans/types';
import { matchesFilters, type SearchFilters } from '@domain/recipes/filters';
import type { Catalogue } from '../catalogue/catalogueCache';
import { toTemplateEntry } from './plannableMeals';
import { listPool } from './recipePools';

// Constant, so that a preview shows the replacements that loading makes.
const REPLACEMENT_SEED = 1;

export interface Adaptation {
  filters: SearchFilters;
  weekStart: string;
  servings: number;
  lockedMeals: Meal<PlannableRecipe>[];
}

export function toPlanEntry(
  meal: Meal<PlannableRecipe>,
  servings: number,
): PlanEntry {
  return { ...toTemplateEntry(meal), servings, locked: false, replaced: false };
}

/** Lists the meals of `template` that are published and pass `filters`. */
export function listAllowedMeals(
  catalogue: Catalogue,
  template: readonly TemplateEntry[],
  filters: SearchFilters,
): Meal<PlannableRecipe>[] {
  return template.flatMap(({ day, slot, recipeId }) => {
    const recipe = catalogue.recipesById.get(recipeId)?.plannable;
    return recipe && matchesFilters(recipe, filters)
      ? { day, slot, recipe }
      : [];
  });
}

/** Returns entries for the unlocked slots, replacing only disallowed meals. */
export function adaptTemplate(
  catalogue: Catalogue,
  template: readonly TemplateEntry[],
  { filters, weekStart, servings, lockedMeals }: Adaptation,
): PlanEntry[] {
  const keptMeals = listAllowedMeals(catalogue, template, filters).filter(
    meal => !findAtSlot(lockedMeals, meal),
  );
  const fixedMeals = [...lockedMeals, ...keptMeals];
  const isFull = WEEK_SLOTS.every(address => findAtSlot(fixedMeals, address));
  const replacements = isFull
    ? []
    : generateWeek({
        recipes: listPool(catalogue, filters),
        filters,
        weekStart,
        fixedMeals,
        recentRecipeIds: [],
        leftovers: false,
        seed: REPLACEMENT_SEED,
      });
  return [
    ...keptMeals.map(meal => toPlanEntry(meal, servings)),
    ...replacements.map(meal => ({
      ...toPlanEntry(meal, servings),
      replaced: true,
    })),
  ].sort((left, right) => getSlotIndex(left) - getSlotIndex(right));
}
