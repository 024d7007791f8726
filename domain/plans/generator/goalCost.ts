import { MEAL_SLOTS } from '../../recipes/tags';
import type { Draft, DraftSlot } from './draft';
import { GOAL_WEIGHTS, MAX_LAST_WEEK_MEALS } from './weights';

function getExcess(value: number, limit: number): number {
  return value > limit ? value - limit : 0;
}

/** An empty or unknown meal counts as on target, so the others do not grow. */
export function getSlotKcal(slot: DraftSlot): number {
  return slot.candidate?.kcal ?? slot.targetKcal;
}

function computeKcalCost({ days, targetDayKcal }: Draft): number {
  let squaredErrorSum = 0;
  for (const { breakfast, lunch, dinner } of days) {
    const kcal =
      getSlotKcal(breakfast) + getSlotKcal(lunch) + getSlotKcal(dinner);
    const error = kcal / targetDayKcal - 1;
    squaredErrorSum += error * error;
  }
  return GOAL_WEIGHTS.kcalError * squaredErrorSum;
}

function computeNutrientCost({ totals }: Draft): number {
  const dayCount = totals.mealCount / MEAL_SLOTS.length;
  let shortfall = 0;
  for (const share of totals.goalShares) {
    shortfall += getExcess(1, share / dayCount);
  }
  return (
    GOAL_WEIGHTS.nutrientShortfall * shortfall +
    GOAL_WEIGHTS.sodiumExcess * getExcess(totals.sodiumShare / dayCount, 1)
  );
}

/** Measures how far a draft with at least one meal is from the goals. */
export function computeGoalCost(draft: Draft): number {
  const { totals } = draft;
  const lastWeekExcess = getExcess(
    totals.lastWeekMealCount,
    MAX_LAST_WEEK_MEALS,
  );
  return (
    computeKcalCost(draft) +
    computeNutrientCost(draft) +
    GOAL_WEIGHTS.lastWeekExcess * lastWeekExcess +
    GOAL_WEIGHTS.similarRecipe * totals.similarRecipeCount +
    GOAL_WEIGHTS.perishable * totals.perishableCount +
    totals.baseCost
  );
}
