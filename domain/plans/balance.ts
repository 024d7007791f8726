import { listUnique, sumBy } from '../collections';
import { getDailyShare, type NutrientKey } from '../nutrition/nutrients';
import { MEAL_SLOTS } from '../recipes/tags';
import type { Recipe } from '../recipes/types';
import {
  BALANCE_NUTRIENTS,
  GOAL_NUTRIENTS,
  type BalanceNutrient,
  type GoalNutrient,
} from './planNutrients';
import { WEEK_SLOTS } from './slots';
import type { Meal } from './types';

type MeasuredMeal = Meal<Pick<Recipe, 'nutrientsPerServing'>>;

export interface DayTotals {
  kcal: number;
  protein: number;
  /** True when `kcal` or `protein` is only a lower bound. */
  incomplete: boolean;
}

export interface NutrientBalance {
  /** Unrounded, in the nutrient's unit. */
  dailyAverage: number;
  /** `dailyAverage` as a fraction of the daily value. */
  share: number;
  /** True when figures are missing, so `share` is a lower bound, not a shortfall. */
  incomplete: boolean;
}

/** Figures for one person. Averages cover the days that have a meal. */
export interface WeekBalance {
  nutrients: Record<BalanceNutrient, NutrientBalance>;
  plantCount: number;
  /** Estimated kg CO₂e. */
  footprintKgPerDay: number;
  mealCount: number;
  /** True when a slot is empty. */
  partlyFilled: boolean;
  /** True when any of `nutrients` is incomplete. */
  nutrientsIncomplete: boolean;
  /** Lowest share first. Empty when `partlyFilled`; never an incomplete one. */
  lowNutrients: (GoalNutrient | 'vitaminB12')[];
  /** The first of `lowNutrients` that a swap can raise, which excludes B12. */
  weakestNutrient: GoalNutrient | null;
}

const LOW_PERCENT_THRESHOLD = 90;

function isMissing(recipe: Recipe, key: NutrientKey): boolean {
  return (
    recipe.nutrientsIncomplete || recipe.nutrientsPerServing[key] === undefined
  );
}

/** Sums one serving of each meal; an unknown amount adds nothing. */
export function sumNutrient(
  meals: readonly MeasuredMeal[],
  key: NutrientKey,
): number {
  return sumBy(meals, meal => meal.recipe.nutrientsPerServing[key] ?? 0);
}

function averagePerDay(total: number, meals: readonly MeasuredMeal[]): number {
  const dayCount = listUnique(meals.map(meal => meal.day)).length;
  return dayCount === 0 ? 0 : total / dayCount;
}

/** Returns the daily average of `key` as a fraction of its daily value. */
export function computeWeekShare(
  meals: readonly MeasuredMeal[],
  key: NutrientKey,
): number {
  return getDailyShare(key, averagePerDay(sumNutrient(meals, key), meals));
}

/** Rounds `share` to the whole percentage that screens display. */
export function roundToPercent(share: number): number {
  return Math.round(share * 100);
}

/** Totals one serving of each meal on `day`. */
export function computeDayTotals(
  meals: readonly Meal[],
  day: number,
): DayTotals {
  const dayMeals = meals.filter(meal => meal.day === day);
  return {
    kcal: sumNutrient(dayMeals, 'kcal'),
    protein: sumNutrient(dayMeals, 'protein'),
    incomplete: dayMeals.some(
      ({ recipe }) => isMissing(recipe, 'kcal') || isMissing(recipe, 'protein'),
    ),
  };
}

export function isLowShare(share: number): boolean {
  return roundToPercent(share) < LOW_PERCENT_THRESHOLD;
}

/**
 * Returns the week's share of `key` if every meal with a partial figure gave at
 * least a third of the daily value. Most weeks have such a meal (vinegar has no
 * B12 figure), so partial figures matter only where they can explain a low share.
 */
function computeOptimisticShare(
  meals: readonly Meal[],
  key: NutrientKey,
): number {
  const totalShare = sumBy(meals, ({ recipe }) => {
    const share = getDailyShare(key, recipe.nutrientsPerServing[key] ?? 0);
    return recipe.partialNutrients.includes(key)
      ? Math.max(share, 1 / MEAL_SLOTS.length)
      : share;
  });
  return averagePerDay(totalShare, meals);
}

function computeNutrientBalance(
  meals: readonly Meal[],
  key: NutrientKey,
): NutrientBalance {
  const share = computeWeekShare(meals, key);
  const isInconclusive =
    isLowShare(share) && !isLowShare(computeOptimisticShare(meals, key));
  return {
    dailyAverage: averagePerDay(sumNutrient(meals, key), meals),
    share,
    incomplete:
      isInconclusive || meals.some(meal => isMissing(meal.recipe, key)),
  };
}

function listLowNutrients(
  nutrients: WeekBalance['nutrients'],
): WeekBalance['lowNutrients'] {
  return [...GOAL_NUTRIENTS, 'vitaminB12' as const]
    .filter(key => !nutrients[key].incomplete)
    .filter(key => isLowShare(nutrients[key].share))
    .sort((left, right) => nutrients[left].share - nutrients[right].share);
}

export function computeWeekBalance(meals: readonly Meal[]): WeekBalance {
  const nutrients = Object.fromEntries(
    BALANCE_NUTRIENTS.map(key => [key, computeNutrientBalance(meals, key)]),
  ) as WeekBalance['nutrients'];
  const partlyFilled = meals.length < WEEK_SLOTS.length;
  const lowNutrients = partlyFilled ? [] : listLowNutrients(nutrients);
  const footprintKg = sumBy(meals, meal => meal.recipe.footprintKg);
  return {
    nutrients,
    plantCount: listUnique(meals.flatMap(meal => meal.recipe.plants)).length,
    footprintKgPerDay: averagePerDay(footprintKg, meals),
    mealCount: meals.length,
    partlyFilled,
    nutrientsIncomplete: BALANCE_NUTRIENTS.some(
      key => nutrients[key].incomplete,
    ),
    lowNutrients,
    weakestNutrient: lowNutrients.find(key => key !== 'vitaminB12') ?? null,
  };
}
