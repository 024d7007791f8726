import { MEAL_SLOTS } from '../recipes/tags';
import { DAYS_PER_WEEK, type SlotAddress } from './types';

export const DAY_INDEXES = Array.from(
  { length: DAYS_PER_WEEK },
  (_, day) => day,
);

/** The 21 slots of a week in chronological order. */
export const WEEK_SLOTS: readonly SlotAddress[] = DAY_INDEXES.flatMap(day =>
  MEAL_SLOTS.map(slot => ({ day, slot })),
);

/** Returns the index of `address` in `WEEK_SLOTS`. */
export function getSlotIndex({ day, slot }: SlotAddress): number {
  return day * MEAL_SLOTS.length + MEAL_SLOTS.indexOf(slot);
}

export function isSameSlot(left: SlotAddress, right: SlotAddress): boolean {
  return left.day === right.day && left.slot === right.slot;
}

export function findAtSlot<Item extends SlotAddress>(
  items: readonly Item[],
  address: SlotAddress,
): Item | undefined {
  return items.find(item => isSameSlot(item, address));
}
