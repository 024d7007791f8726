import { LIMITS } from '../limits';
import type { Profile } from './types';

/** Counts by how many recipes `recipeCount` exceeds the limit of `tier`. */
export function countRecipesOverLimit(
  tier: Profile['tier'],
  recipeCount: number,
): number {
  return tier === 'plus'
    ? 0
    : Math.max(0, recipeCount - LIMITS.standardRecipeCount);
}
