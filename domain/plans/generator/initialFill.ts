import type { MealSlot } from '../../recipes/tags';
import { MAX_USES_PER_WEEK, meetsTimeLimit } from '../mealRules';
import type { Candidate } from './candidates';
import { assignCandidate, type Draft, type DraftSlot } from './draft';
import { findPairCompletion } from './moves';
import { SUFFICIENT_OPTION_COUNT } from './options';
import { computePlacementPenalty } from './placementPenalty';

/**
 * Only dinner has a time limit, so every recipe that dinner takes is also valid
 * elsewhere. Filling dinners first therefore fills the most slots.
 */
const FILL_ORDER: readonly MealSlot[] = ['dinner', 'breakfast', 'lunch'];

function fillSlot(draft: Draft, slot: DraftSlot): void {
  const options = slot.options.slice(0, SUFFICIENT_OPTION_COUNT);
  const pairCompletion = findPairCompletion(slot);
  if (pairCompletion && meetsTimeLimit(pairCompletion.recipe, slot.slot)) {
    options.push(pairCompletion);
  }

  let bestCandidate: Candidate | null = null;
  let bestPenalty = Infinity;
  const available = options.filter(
    ({ useCount }) => useCount < MAX_USES_PER_WEEK,
  );
  for (const candidate of available) {
    assignCandidate(draft, slot, candidate);
    const penalty = computePlacementPenalty(draft);
    if (penalty < bestPenalty) {
      bestCandidate = candidate;
      bestPenalty = penalty;
    }
  }
  assignCandidate(draft, slot, bestCandidate);
}

/** Greedily fills as many of `openSlots` as the hard rules allow. */
export function fillOpenSlots(
  draft: Draft,
  openSlots: readonly DraftSlot[],
): void {
  for (const mealSlot of FILL_ORDER) {
    for (const slot of openSlots.filter(open => open.slot === mealSlot)) {
      fillSlot(draft, slot);
    }
  }
}
