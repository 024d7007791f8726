import { findExcludedId } from '../recipes/filters';
import type { Recipe } from '../recipes/types';
import type { SlotRecord } from '../sync/types';
import { getPairedAddress } from './mealRules';
import { findAtSlot, getSlotIndex } from './slots';
import type { PlanEntry } from './types';

export interface PlannedMeal extends PlanEntry {
  recipe: Recipe;
}

/** An entry whose recipe contains `excludedId`, which the user now excludes. */
export interface HiddenEntry extends PlanEntry {
  excludedId: string;
}

/** Lists the filled slots in chronological order. */
export function listPlanEntries(slots: readonly SlotRecord[]): PlanEntry[] {
  return slots
    .flatMap(({ day, slot, recipeId, servings, locked, replaced }) =>
      recipeId === null
        ? []
        : { day, slot, recipeId, servings, locked, replaced },
    )
    .sort((left, right) => getSlotIndex(left) - getSlotIndex(right));
}

/** Joins `entries` to their recipes and separates the excluded ones. */
export function resolveMeals(
  entries: readonly PlanEntry[],
  recipesById: ReadonlyMap<string, Recipe>,
  excludedIds: readonly string[],
): { meals: PlannedMeal[]; hiddenEntries: HiddenEntry[] } {
  const meals: PlannedMeal[] = [];
  const hiddenEntries: HiddenEntry[] = [];
  for (const entry of entries) {
    const recipe = recipesById.get(entry.recipeId);
    const excludedId = recipe && findExcludedId(recipe, excludedIds);
    if (excludedId) {
      hiddenEntries.push({ ...entry, excludedId });
    } else if (recipe) {
      meals.push({ ...entry, recipe });
    }
  }
  return { meals, hiddenEntries };
}

/** A dinner and the next day's lunch with the same recipe are cooked once. */
export function findLeftoverPartner<Entry extends PlanEntry>(
  entry: Entry,
  entries: readonly Entry[],
): Entry | undefined {
  const address = getPairedAddress(entry);
  const partner = address ? findAtSlot(entries, address) : undefined;
  return partner?.recipeId === entry.recipeId ? partner : undefined;
}

/** A dinner is cooked together with its leftover lunch. */
export function findServingsToCook(
  entry: PlanEntry,
  entries: readonly PlanEntry[],
): number {
  const lunch =
    entry.slot === 'dinner' ? findLeftoverPartner(entry, entries) : undefined;
  return entry.servings + (lunch?.servings ?? 0);
}

/** Leaves out what is cooked before `firstDay`, which includes that day's leftover lunch. */
export function listMealsCookedFrom(
  meals: readonly PlannedMeal[],
  firstDay: number,
): PlannedMeal[] {
  return meals.filter(meal => {
    const cookedMeal =
      (meal.slot === 'lunch' && findLeftoverPartner(meal, meals)) || meal;
    return cookedMeal.day >= firstDay;
  });
}
