import type { MealSlot } from '../../recipes/tags';
import { getTagMismatch, meetsTimeLimit } from '../mealRules';
import type { PlannableRecipe } from '../plannable';
import { WEEK_SLOTS } from '../slots';

/** Among this many options, one is unused whatever the other 20 slots hold. */
export const SUFFICIENT_OPTION_COUNT = WEEK_SLOTS.length;

/** The search has too few steps to benefit from more options than this. */
const MAX_OPTION_COUNT = 300;

/** Lists recipes tagged for `slot`, followed by others if those can run out. */
export function listOptions(
  shuffledPool: readonly PlannableRecipe[],
  slot: MealSlot,
): PlannableRecipe[] {
  const allowed = shuffledPool.filter(recipe => meetsTimeLimit(recipe, slot));
  const tagged = allowed.filter(recipe => recipe.tags.includes(slot));
  if (tagged.length >= SUFFICIENT_OPTION_COUNT) {
    return tagged.slice(0, MAX_OPTION_COUNT);
  }
  // Twice the sufficient count leaves the goals a choice among the fallbacks.
  return allowed
    .sort(
      (left, right) => getTagMismatch(left, slot) - getTagMismatch(right, slot),
    )
    .slice(0, 2 * SUFFICIENT_OPTION_COUNT);
}
