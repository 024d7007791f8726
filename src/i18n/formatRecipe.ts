import {
  BOUNDED_NUTRIENTS,
  type NutrientRange,
} from '@domain/nutrition/nutrientRange';
import { NUTRIENTS, type NutrientKey } from '@domain/nutrition/nutrients';
import { isWiderDiet, type Diet } from '@domain/recipes/diet';
import type { RecipeSummary } from '@domain/recipes/types';
import { i18n } from '.';
import { formatMinutes } from './formatDate';
import { formatKnownNumber, markLowerBound } from './formatNumber';
import { joinParts } from './formatText';

export function formatNutrient(
  key: NutrientKey,
  amount: number | undefined,
  isLowerBound = false,
): string {
  const value = formatKnownNumber(amount);
  return amount === undefined
    ? value
    : `${markLowerBound(value, isLowerBound)} ${NUTRIENTS[key].unit}`;
}

/** An own recipe may state no time. */
export function formatRecipeTime({
  prepMinutes,
}: RecipeSummary): string | null {
  return prepMinutes > 0 ? formatMinutes(prepMinutes) : null;
}

export function formatRecipeEnergy(recipe: RecipeSummary): string | null {
  const { kcal } = recipe.nutrientsPerServing;
  return kcal === undefined
    ? null
    : formatNutrient('kcal', kcal, recipe.nutrientsIncomplete);
}

export function formatTimeAndEnergy(recipe: RecipeSummary): string {
  return joinParts([formatRecipeTime(recipe), formatRecipeEnergy(recipe)]);
}

/** Undefined when `recipe` is known to suit `diet`. */
export function formatDietWarning(
  recipe: RecipeSummary,
  diet: Diet,
): string | undefined {
  if (isWiderDiet(recipe.diet, diet)) {
    return i18n.t('planner.outsideDiet', {
      diet: i18n.t(`diets.${diet}.name`).toLowerCase(),
    });
  }
  return recipe.dietVerified ? undefined : i18n.t('planner.unchecked');
}

export function formatServings(count: number): string {
  return i18n.t('recipe.servingCount', { count });
}

function formatBounds(min: number | null, max: number | null): string | null {
  if (min === null) {
    return max === null ? null : `≤ ${max}`;
  }
  return max === null ? `≥ ${min}` : `${min}–${max}`;
}

/** "400–600 kcal", "≥ 30 g protein". */
export function listBoundLabels(range: NutrientRange): string[] {
  return BOUNDED_NUTRIENTS.flatMap(nutrient => {
    const amount = formatBounds(
      range[`${nutrient}Min`],
      range[`${nutrient}Max`],
    );
    return amount ? i18n.t(`amounts.${nutrient}`, { amount }) : [];
  });
}
