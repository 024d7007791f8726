import type { Ingredient } from './types';
import {
  COUNT_UNIT,
  GRAMS_PER_MASS_UNIT,
  MILLILITRES_PER_VOLUME_UNIT,
  isMassUnit,
  isVolumeUnit,
  type Unit,
} from './units';

function getGramsPerUnit(unit: Unit, ingredient: Ingredient): number | null {
  if (isMassUnit(unit)) {
    return GRAMS_PER_MASS_UNIT[unit];
  }
  if (isVolumeUnit(unit)) {
    return ingredient.density === null
      ? null
      : MILLILITRES_PER_VOLUME_UNIT[unit] * ingredient.density;
  }
  return ingredient.weights[unit === COUNT_UNIT ? 'each' : unit] ?? null;
}

/** Returns null when `ingredient` has no density or piece weight for `unit`. */
export function convertToGrams(
  quantity: number,
  unit: Unit,
  ingredient: Ingredient,
): number | null {
  const gramsPerUnit = getGramsPerUnit(unit, ingredient);
  return gramsPerUnit === null ? null : quantity * gramsPerUnit;
}
