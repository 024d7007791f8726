import { MAX_USES_PER_WEEK, meetsTimeLimit } from '../mealRules';
import type { Candidate } from './candidates';
import { assignCandidate, type Draft, type DraftSlot } from './draft';
import { getSlotKcal } from './goalCost';
import { pickItem, type Random } from './random';
import { GOAL_WEIGHTS } from './weights';

interface Change {
  slot: DraftSlot;
  before: Candidate | null;
  after: Candidate | null;
}

/** Changes that the search accepts or reverts together. No move removes a meal. */
export type Move = readonly Change[];

const EXCHANGE_PROBABILITY = 0.2;
/** Small pools need moves that split a leftover pair to reach their best week. */
const SPLIT_PAIR_PROBABILITY = 0.1;
const MAX_TOURNAMENT_SIZE = 8;
/** Exceeds the other terms of the estimate, so that an unused recipe wins. */
const REPEAT_COST = 1000;

/** A cheap, read-only estimate of the cost of `candidate` in `slot`. */
function estimateCost(
  draft: Draft,
  slot: DraftSlot,
  candidate: Candidate,
): number {
  const kcalChange =
    ((candidate.kcal ?? slot.targetKcal) - getSlotKcal(slot)) /
    draft.targetDayKcal;
  let newPerishableCount = 0;
  for (const counter of candidate.perishableCounters) {
    newPerishableCount += counter.count === 0 ? 1 : 0;
  }
  return (
    REPEAT_COST * candidate.useCount +
    GOAL_WEIGHTS.kcalError * kcalChange * kcalChange +
    GOAL_WEIGHTS.perishable * newPerishableCount +
    candidate.baseCost
  );
}

/**
 * Tournament selection, because the search rejects nearly all uniform picks.
 * The size is random and may be 1, so that every option stays reachable.
 */
function pickOption(draft: Draft, slot: DraftSlot, random: Random): Candidate {
  const rivalCount = Math.floor(random() * MAX_TOURNAMENT_SIZE);
  let bestOption = pickItem(slot.options, random);
  let bestCost = estimateCost(draft, slot, bestOption);
  for (let round = 0; round < rivalCount; round++) {
    const option = pickItem(slot.options, random);
    const cost = estimateCost(draft, slot, option);
    if (cost < bestCost) {
      bestOption = option;
      bestCost = cost;
    }
  }
  return bestOption;
}

function createChange(slot: DraftSlot, after: Candidate | null): Change {
  return { slot, before: slot.candidate, after };
}

function getOpenPairedSlot({ pairedSlot }: DraftSlot): DraftSlot | null {
  return pairedSlot && pairedSlot.options.length > 0 ? pairedSlot : null;
}

function createReplacement(
  slot: DraftSlot,
  candidate: Candidate | null,
  keepsPair: boolean,
): Move {
  const pairedSlot = keepsPair ? getOpenPairedSlot(slot) : null;
  return pairedSlot && candidate
    ? [createChange(slot, candidate), createChange(pairedSlot, candidate)]
    : [createChange(slot, candidate)];
}

/** Proposes another recipe for one slot, or an exchange between two slots. */
export function proposeMove(
  draft: Draft,
  openSlots: readonly DraftSlot[],
  random: Random,
): Move {
  const slot = pickItem(openSlots, random);
  const keepsPair = random() >= SPLIT_PAIR_PROBABILITY;
  if (random() >= EXCHANGE_PROBABILITY) {
    return createReplacement(slot, pickOption(draft, slot, random), keepsPair);
  }
  const otherSlot = pickItem(openSlots, random);
  return [
    ...createReplacement(slot, otherSlot.candidate, keepsPair),
    ...createReplacement(otherSlot, slot.candidate, keepsPair),
  ];
}

export function applyMove(draft: Draft, move: Move): void {
  for (const { slot, after } of move) {
    assignCandidate(draft, slot, after);
  }
}

export function revertMove(draft: Draft, move: Move): void {
  for (const { slot, before } of move) {
    assignCandidate(draft, slot, before);
  }
}

/** Checks the weekly cap and the dinner time limit after `move` was applied. */
export function keepsHardRules(move: Move): boolean {
  return move.every(
    ({ slot, after }) =>
      after === null ||
      (after.useCount <= MAX_USES_PER_WEEK &&
        meetsTimeLimit(after.recipe, slot.slot)),
  );
}
