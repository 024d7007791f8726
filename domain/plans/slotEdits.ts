import { MIN_SERVINGS } from '../recipes/scaling';
import type { SlotRecord } from '../sync/types';
import { findLeftoverPartner } from './plannedMeals';
import { findAtSlot, WEEK_SLOTS } from './slots';
import type { PlanEntry, SlotAddress } from './types';

/** The new content of one slot. */
export type SlotEdit = Omit<SlotRecord, 'weekStart' | 'changedAt'>;

/** Puts `meal` at `address`, or empties the slot when `meal` is undefined. */
export function createSlotEdit(
  { day, slot }: SlotAddress,
  meal?: Partial<PlanEntry>,
): SlotEdit {
  return {
    day,
    slot,
    recipeId: meal?.recipeId ?? null,
    servings: meal?.servings ?? MIN_SERVINGS,
    locked: meal?.locked ?? false,
    replaced: meal?.replaced ?? false,
  };
}

/** Makes the week equal to `entries`, except at `lockedSlots`. */
export function listSlotReplacements(
  entries: readonly PlanEntry[],
  lockedSlots: readonly SlotAddress[],
): SlotEdit[] {
  return WEEK_SLOTS.filter(address => !findAtSlot(lockedSlots, address)).map(
    address => createSlotEdit(address, findAtSlot(entries, address)),
  );
}

/** Moves the meal at `source` to `target`, and any meal there to `source`. */
export function listExchangeEdits(
  entries: readonly PlanEntry[],
  source: SlotAddress,
  target: SlotAddress,
): SlotEdit[] {
  return [
    createSlotEdit(source, findAtSlot(entries, target)),
    createSlotEdit(target, findAtSlot(entries, source)),
  ];
}

/** Swapping a dinner also swaps its leftover lunch, unless that is locked. */
export function listSwappedSlots(
  entries: readonly PlanEntry[],
  address: SlotAddress,
): SlotAddress[] {
  const entry = findAtSlot(entries, address);
  const lunch = entry?.slot === 'dinner' && findLeftoverPartner(entry, entries);
  return lunch && !lunch.locked ? [address, lunch] : [address];
}
