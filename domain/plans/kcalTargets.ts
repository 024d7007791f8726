import { sumBy } from '../collections';
import { getDailyGoals, type NutrientRange } from '../nutrition/nutrientRange';
import { NUTRIENTS } from '../nutrition/nutrients';
import { MEAL_SLOTS, type MealSlot } from '../recipes/tags';
import type { Recipe } from '../recipes/types';
import { mapMealSlots } from './mealRules';
import type { Meal } from './types';

type SizedRecipe = Pick<Recipe, 'tags' | 'nutrientsPerServing'>;

export interface KcalTargets {
  perDay: number;
  /** Splits `perDay`. It substitutes for an empty slot or unknown kcal. */
  perMeal: Record<MealSlot, number>;
}

/** Fewer planned meals than this are too small a sample of the week's sizes. */
const MIN_SAMPLE_SIZE = 3;
const DEFAULT_MEAL_KCAL = NUTRIENTS.kcal.dailyValue / MEAL_SLOTS.length;

function hasKcal(recipe: SizedRecipe): boolean {
  return (recipe.nutrientsPerServing.kcal ?? 0) > 0;
}

function getMeanKcal(recipes: readonly SizedRecipe[]): number | null {
  const total = sumBy(recipes, recipe => recipe.nutrientsPerServing.kcal ?? 0);
  return recipes.length === 0 ? null : total / recipes.length;
}

function estimateMealKcal(
  slot: MealSlot,
  pool: readonly SizedRecipe[],
  meals: readonly Meal<SizedRecipe>[],
): number {
  const plannedRecipes = meals
    .filter(meal => meal.slot === slot)
    .map(meal => meal.recipe)
    .filter(hasKcal);
  const sample =
    plannedRecipes.length >= MIN_SAMPLE_SIZE
      ? plannedRecipes
      : pool.filter(recipe => recipe.tags.includes(slot) && hasKcal(recipe));
  return (
    getMeanKcal(sample) ??
    getMeanKcal(pool.filter(hasKcal)) ??
    DEFAULT_MEAL_KCAL
  );
}

/**
 * With both kcal bounds, a day aims at three times their midpoint. Otherwise it
 * aims at the mean size of `meals`, or of `pool` while few meals are planned.
 */
export function computeKcalTargets(
  pool: readonly SizedRecipe[],
  meals: readonly Meal<SizedRecipe>[],
  range: NutrientRange,
): KcalTargets {
  const estimates = mapMealSlots(slot => estimateMealKcal(slot, pool, meals));
  const estimatedDayKcal = sumBy(MEAL_SLOTS, slot => estimates[slot]);
  const perDay = getDailyGoals(range).kcal ?? estimatedDayKcal;
  return {
    perDay,
    perMeal: mapMealSlots(
      slot => (estimates[slot] * perDay) / estimatedDayKcal,
    ),
  };
}
