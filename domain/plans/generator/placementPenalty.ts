import { TAG_MISMATCH, type TagMismatch } from '../mealRules';
import type { Draft, DraftSlot } from './draft';

/** Each penalty exceeds the largest possible sum of those after it. */
const PENALTIES = {
  sameDayRepeat: 1e12,
  majorTagMismatch: 1e10,
  minorTagMismatch: 1e8,
  missingLeftover: 1e6,
  repeat: 1e4,
  unrequestedLeftover: 1e2,
  /** Times the squared count of a day's empty slots, which spreads them evenly. */
  emptySlots: 1,
};

function holdSameRecipe(left: DraftSlot, right: DraftSlot): boolean {
  return left.candidate !== null && left.candidate === right.candidate;
}

function getTagPenalty(mismatch: TagMismatch | undefined): number {
  if (!mismatch) {
    return 0;
  }
  return mismatch === TAG_MISMATCH.major
    ? PENALTIES.majorTagMismatch
    : PENALTIES.minorTagMismatch;
}

function getLunchPenalty(lunch: DraftSlot, isLeftover: boolean): number {
  const mismatches = lunch.candidate?.tagMismatches;
  const tagPenalty = getTagPenalty(mismatches?.lunch);
  if (lunch.pairedSlot === null) {
    return tagPenalty + (isLeftover ? PENALTIES.unrequestedLeftover : 0);
  }
  if (!isLeftover) {
    return tagPenalty + PENALTIES.missingLeftover;
  }
  // A leftover dinner needs no lunch tag.
  return mismatches?.dinner === TAG_MISMATCH.none ? 0 : tagPenalty;
}

/** Scores the placement rules, which rank below hard rules and above goals. */
export function computePlacementPenalty({ days, totals }: Draft): number {
  let penalty = 0;
  let repeatCount = totals.mealCount - totals.recipeCount;
  let previousDinner: DraftSlot | null = null;

  for (const { breakfast, lunch, dinner } of days) {
    if (
      holdSameRecipe(breakfast, lunch) ||
      holdSameRecipe(breakfast, dinner) ||
      holdSameRecipe(lunch, dinner)
    ) {
      penalty += PENALTIES.sameDayRepeat;
    }
    const isLeftover =
      previousDinner !== null && holdSameRecipe(previousDinner, lunch);
    if (isLeftover && lunch.pairedSlot !== null) {
      repeatCount -= 1;
    }
    const emptyCount =
      (breakfast.candidate ? 0 : 1) +
      (lunch.candidate ? 0 : 1) +
      (dinner.candidate ? 0 : 1);
    penalty +=
      getTagPenalty(breakfast.candidate?.tagMismatches.breakfast) +
      getLunchPenalty(lunch, isLeftover) +
      getTagPenalty(dinner.candidate?.tagMismatches.dinner) +
      PENALTIES.emptySlots * emptyCount * emptyCount;
    previousDinner = dinner;
  }
  return penalty + PENALTIES.repeat * repeatCount;
}
