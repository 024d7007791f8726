import { indexById, sumBy } from '../collections';
import type { NutrientKey } from '../nutrition/nutrients';
import {
  matchesFilters,
  type FilterableRecipe,
  type SearchFilters,
} from '../recipes/filters';
import { MEAL_SLOTS } from '../recipes/tags';
import type { Recipe } from '../recipes/types';
import { computeWeekShare, roundToPercent, sumNutrient } from './balance';
import { computeKcalTargets, type KcalTargets } from './kcalTargets';
import {
  getPairedAddress,
  getTagMismatch,
  MAX_USES_PER_WEEK,
  meetsTimeLimit,
  TAG_MISMATCH,
} from './mealRules';
import { isGoalNutrient } from './planNutrients';
import { findAtSlot, isSameSlot } from './slots';
import type { Meal, SlotAddress } from './types';

/** Both `Recipe` and `PlannableRecipe` have these fields. */
export type SwappableRecipe = FilterableRecipe &
  Pick<Recipe, 'id' | 'tags' | 'nutrientsIncomplete'>;

interface SwapContext<Candidate> {
  candidates: readonly Candidate[];
  meals: readonly Meal<SwappableRecipe>[];
  filters: SearchFilters;
}

export interface NutrientSwap<Candidate> extends Meal<Candidate> {
  shareBefore: number;
  shareAfter: number;
}

// Ranking costs are in units of the day's relative kcal error.
const SAME_WEEK_COST = 0.15;
const SAME_DAY_COST = 1;
const UNKNOWN_KCAL_COST = 0.1;

/** The largest change that a nutrient swap makes, as a fraction of its day's kcal. */
const MAX_KCAL_CHANGE = 0.05;

/** Returns the kcal at `address` that put its day exactly on target. */
function getRemainingKcal(
  { day, slot }: SlotAddress,
  meals: readonly Meal<SwappableRecipe>[],
  targets: KcalTargets,
): number {
  const otherKcal = sumBy(
    MEAL_SLOTS.filter(otherSlot => otherSlot !== slot),
    otherSlot => {
      const meal = findAtSlot(meals, { day, slot: otherSlot });
      return (
        meal?.recipe.nutrientsPerServing.kcal ?? targets.perMeal[otherSlot]
      );
    },
  );
  return targets.perDay - otherKcal;
}

/** Suggests up to `limit` recipes for `address`, filled or empty, best first. */
export function rankSwapCandidates<Candidate extends SwappableRecipe>({
  candidates,
  meals,
  address,
  filters,
  limit,
}: SwapContext<Candidate> & {
  address: SlotAddress;
  limit: number;
}): Candidate[] {
  const currentId = findAtSlot(meals, address)?.recipe.id;
  const otherMeals = meals.filter(meal => !isSameSlot(meal, address));
  // Offline, a recipe can be listed twice: as saved and as planned.
  const pool = [...indexById(candidates).values()].filter(recipe =>
    matchesFilters(recipe, filters),
  );
  const targets = computeKcalTargets(pool, otherMeals, filters);
  const remainingKcal = getRemainingKcal(address, otherMeals, targets);

  function computeCost({ id, nutrientsPerServing: { kcal } }: Candidate) {
    const kcalCost =
      kcal === undefined
        ? UNKNOWN_KCAL_COST
        : Math.abs(kcal - remainingKcal) / targets.perDay;
    const repeatCost = sumBy(
      otherMeals.filter(meal => meal.recipe.id === id),
      meal => (meal.day === address.day ? SAME_DAY_COST : SAME_WEEK_COST),
    );
    return kcalCost + repeatCost;
  }

  return pool
    .filter(recipe => recipe.id !== currentId)
    .filter(recipe => meetsTimeLimit(recipe, address.slot))
    .map(recipe => ({
      recipe,
      mismatch: getTagMismatch(recipe, address.slot),
      cost: computeCost(recipe),
    }))
    .filter(({ mismatch }) => mismatch !== TAG_MISMATCH.major)
    .sort(
      (left, right) => left.mismatch - right.mismatch || left.cost - right.cost,
    )
    .slice(0, limit)
    .map(({ recipe }) => recipe);
}

/** True when `recipeId` at `address` is one half of a leftover pair. */
function formsLeftoverPair(
  recipeId: string,
  address: SlotAddress,
  meals: readonly Meal<SwappableRecipe>[],
): boolean {
  const pairedAddress = getPairedAddress(address);
  return (
    pairedAddress !== null &&
    findAtSlot(meals, pairedAddress)?.recipe.id === recipeId
  );
}

function canReplaceMeal(
  meal: Meal<SwappableRecipe>,
  recipe: SwappableRecipe,
  meals: readonly Meal<SwappableRecipe>[],
): boolean {
  if (!recipe.tags.includes(meal.slot) || !meetsTimeLimit(recipe, meal.slot)) {
    return false;
  }
  const uses = meals.filter(other => other.recipe.id === recipe.id);
  const dayMeals = meals.filter(other => other.day === meal.day);
  const kcalChange = getNutrientChange(meal.recipe, recipe, 'kcal') ?? Infinity;
  return (
    Math.abs(kcalChange) <= MAX_KCAL_CHANGE * sumNutrient(dayMeals, 'kcal') &&
    uses.length < MAX_USES_PER_WEEK &&
    uses.every(use => use.day !== meal.day) &&
    !formsLeftoverPair(recipe.id, meal, meals)
  );
}

/** Returns null when the amount of `key` in either recipe is unknown. */
function getNutrientChange(
  before: SwappableRecipe,
  after: SwappableRecipe,
  key: NutrientKey,
): number | null {
  const amountBefore = before.nutrientsPerServing[key];
  const amountAfter = after.nutrientsPerServing[key];
  const isIncomplete = before.nutrientsIncomplete || after.nutrientsIncomplete;
  return isIncomplete || amountBefore === undefined || amountAfter === undefined
    ? null
    : amountAfter - amountBefore;
}

/**
 * Finds the replacement of one meal that adds the most of `nutrient`. Returns
 * null when none raises the displayed percentage or `nutrient` is not a goal.
 */
export function findBestSwap<Candidate extends SwappableRecipe>({
  candidates,
  meals,
  lockedSlots,
  nutrient,
  filters,
}: SwapContext<Candidate> & {
  lockedSlots: readonly SlotAddress[];
  nutrient: NutrientKey;
}): NutrientSwap<Candidate> | null {
  if (!isGoalNutrient(nutrient)) {
    return null;
  }
  const pool = candidates.filter(recipe => matchesFilters(recipe, filters));
  const replaceableMeals = meals
    .filter(meal => findAtSlot(lockedSlots, meal) === undefined)
    .filter(meal => !formsLeftoverPair(meal.recipe.id, meal, meals));

  let bestMeal: Meal<Candidate> | null = null;
  let bestGain = 0;
  for (const meal of replaceableMeals) {
    for (const recipe of pool) {
      const gain = getNutrientChange(meal.recipe, recipe, nutrient) ?? 0;
      if (gain > bestGain && canReplaceMeal(meal, recipe, meals)) {
        bestMeal = { day: meal.day, slot: meal.slot, recipe };
        bestGain = gain;
      }
    }
  }
  if (bestMeal === null) {
    return null;
  }

  const newMeal = bestMeal;
  const mealsAfter = meals.map(meal =>
    isSameSlot(meal, newMeal) ? newMeal : meal,
  );
  const shareBefore = computeWeekShare(meals, nutrient);
  const shareAfter = computeWeekShare(mealsAfter, nutrient);
  return roundToPercent(shareAfter) > roundToPercent(shareBefore)
    ? { ...newMeal, shareBefore, shareAfter }
    : null;
}
