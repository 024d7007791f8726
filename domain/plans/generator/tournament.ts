import type { Candidate } from './candidates';
import type { Draft, DraftSlot } from './draft';
import { getSlotKcal } from './goalCost';
import { pickItem, type Random } from './random';
import { GOAL_WEIGHTS } from './weights';

const MAX_TOURNAMENT_SIZE = 12;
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
export function pickByTournament(
  draft: Draft,
  slot: DraftSlot,
  random: Random,
): Candidate {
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
