import type { MealSlot } from '../recipes/tags';
import type { Recipe } from '../recipes/types';
import { DAYS_PER_WEEK, type SlotAddress } from './types';

export const MAX_USES_PER_WEEK = 2;
const MAX_DINNER_MINUTES = 45;

/** How far a recipe's meal tags are from a slot; lower is better. */
export const TAG_MISMATCH = {
  none: 0,
  /** A lunch at dinner, a dinner at lunch, or an untagged recipe at either. */
  minor: 1,
  /** Another recipe at breakfast, or a breakfast at lunch or dinner. */
  major: 2,
} as const;

export type TagMismatch = (typeof TAG_MISMATCH)[keyof typeof TAG_MISMATCH];

export function getTagMismatch(
  { tags }: Pick<Recipe, 'tags'>,
  slot: MealSlot,
): TagMismatch {
  if (tags.includes(slot)) {
    return TAG_MISMATCH.none;
  }
  const isBreakfastOnly =
    tags.includes('breakfast') &&
    !tags.includes('lunch') &&
    !tags.includes('dinner');
  return slot === 'breakfast' || isBreakfastOnly
    ? TAG_MISMATCH.major
    : TAG_MISMATCH.minor;
}

export function meetsTimeLimit(
  recipe: Pick<Recipe, 'prepMinutes'>,
  slot: MealSlot,
): boolean {
  return slot !== 'dinner' || recipe.prepMinutes <= MAX_DINNER_MINUTES;
}

/**
 * Returns the slot that can form a leftover pair with `address`: the next
 * lunch for a dinner, the previous dinner for a lunch, within the same week.
 */
export function getPairedAddress({
  day,
  slot,
}: SlotAddress): SlotAddress | null {
  if (slot === 'dinner' && day < DAYS_PER_WEEK - 1) {
    return { day: day + 1, slot: 'lunch' };
  }
  if (slot === 'lunch' && day > 0) {
    return { day: day - 1, slot: 'dinner' };
  }
  return null;
}

export function mapMealSlots<Value>(
  getValue: (slot: MealSlot) => Value,
): Record<MealSlot, Value> {
  return {
    breakfast: getValue('breakfast'),
    lunch: getValue('lunch'),
    dinner: getValue('dinner'),
  };
}
