import type { MealSlot } from '../../recipes/tags';
import type { KcalTargets } from '../kcalTargets';
import { getPairedAddress, mapMealSlots } from '../mealRules';
import { GOAL_NUTRIENTS } from '../planNutrients';
import { DAY_INDEXES, findAtSlot } from '../slots';
import type { SlotAddress } from '../types';
import type { Candidate } from './candidates';
import { MAX_RECIPES_PER_KEYWORD } from './weights';

export interface DraftSlot extends SlotAddress {
  candidate: Candidate | null;
  /** What the search may assign. Empty for a fixed slot. */
  options: readonly Candidate[];
  /** The other half of the leftover pair, when leftovers are on. */
  pairedSlot: DraftSlot | null;
  readonly targetKcal: number;
}

/** Running totals, so that a search step does not recount the whole week. */
interface DraftTotals {
  mealCount: number;
  recipeCount: number;
  goalShares: number[];
  sodiumShare: number;
  lastWeekMealCount: number;
  similarRecipeCount: number;
  perishableCount: number;
  baseCost: number;
}

/** The mutable week that the search works on. Change it by `assignCandidate`. */
export interface Draft {
  readonly days: readonly Record<MealSlot, DraftSlot>[];
  readonly slots: readonly DraftSlot[];
  readonly targetDayKcal: number;
  readonly totals: DraftTotals;
}

export function createDraft(targets: KcalTargets, leftovers: boolean): Draft {
  const days = DAY_INDEXES.map(day =>
    mapMealSlots<DraftSlot>(slot => ({
      day,
      slot,
      candidate: null,
      options: [],
      pairedSlot: null,
      targetKcal: targets.perMeal[slot],
    })),
  );
  const slots = days.flatMap(day => [day.breakfast, day.lunch, day.dinner]);
  for (const slot of slots) {
    const pairedAddress = getPairedAddress(slot);
    if (leftovers && pairedAddress) {
      slot.pairedSlot = findAtSlot(slots, pairedAddress) ?? null;
    }
  }
  return {
    days,
    slots,
    targetDayKcal: targets.perDay,
    totals: {
      mealCount: 0,
      recipeCount: 0,
      goalShares: GOAL_NUTRIENTS.map(() => 0),
      sodiumShare: 0,
      lastWeekMealCount: 0,
      similarRecipeCount: 0,
      perishableCount: 0,
      baseCost: 0,
    },
  };
}

function addRecipe(totals: DraftTotals, candidate: Candidate): void {
  totals.recipeCount += 1;
  for (const counter of candidate.perishableCounters) {
    counter.count += 1;
    if (counter.count === 1) {
      totals.perishableCount += 1;
    }
  }
  for (const counter of candidate.keywordCounters) {
    counter.count += 1;
    if (counter.count > MAX_RECIPES_PER_KEYWORD) {
      totals.similarRecipeCount += 1;
    }
  }
}

function removeRecipe(totals: DraftTotals, candidate: Candidate): void {
  totals.recipeCount -= 1;
  for (const counter of candidate.perishableCounters) {
    if (counter.count === 1) {
      totals.perishableCount -= 1;
    }
    counter.count -= 1;
  }
  for (const counter of candidate.keywordCounters) {
    if (counter.count > MAX_RECIPES_PER_KEYWORD) {
      totals.similarRecipeCount -= 1;
    }
    counter.count -= 1;
  }
}

function updateMealTotals(
  totals: DraftTotals,
  candidate: Candidate,
  delta: 1 | -1,
): void {
  candidate.useCount += delta;
  totals.mealCount += delta;
  totals.baseCost += delta * candidate.baseCost;
  totals.sodiumShare += delta * candidate.sodiumShare;
  totals.lastWeekMealCount += candidate.wasInLastWeek ? delta : 0;
  const { goalShares } = totals;
  for (let index = 0; index < goalShares.length; index++) {
    goalShares[index] =
      (goalShares[index] ?? 0) + delta * (candidate.goalShares[index] ?? 0);
  }
}

/** Puts `candidate` in `slot`, or empties it, without checking any rule. */
export function assignCandidate(
  { totals }: Draft,
  slot: DraftSlot,
  candidate: Candidate | null,
): void {
  const previous = slot.candidate;
  if (previous) {
    updateMealTotals(totals, previous, -1);
    if (previous.useCount === 0) {
      removeRecipe(totals, previous);
    }
  }
  slot.candidate = candidate;
  if (candidate) {
    updateMealTotals(totals, candidate, 1);
    if (candidate.useCount === 1) {
      addRecipe(totals, candidate);
    }
  }
}
