import type { IngredientSummary } from '../ingredients/types';

export const DIETS = ['vegetarian', 'vegan', 'flexitarian'] as const;

export type Diet = (typeof DIETS)[number];

/** A diet allows every recipe whose rank is at most its own. */
export const DIET_RANKS: Record<Diet, number> = {
  vegan: 0,
  vegetarian: 1,
  flexitarian: 2,
};

/** True when `diet` allows a food that `other` does not. */
export function isWiderDiet(diet: Diet, other: Diet): boolean {
  return DIET_RANKS[diet] > DIET_RANKS[other];
}

export function deriveDiet(ingredients: readonly IngredientSummary[]): Diet {
  if (ingredients.some(food => food.containsMeat || food.containsFish)) {
    return 'flexitarian';
  }
  return ingredients.some(food => food.animalProduct) ? 'vegetarian' : 'vegan';
}

/** An unverified recipe ranks as flexitarian: its unmatched line may be meat. */
export function getDietRank(recipe: {
  diet: Diet;
  dietVerified: boolean;
}): number {
  return DIET_RANKS[recipe.dietVerified ? recipe.diet : 'flexitarian'];
}

export function matchesDiet(
  recipe: { diet: Diet; dietVerified: boolean },
  diet: Diet,
): boolean {
  return getDietRank(recipe) <= DIET_RANKS[diet];
}
