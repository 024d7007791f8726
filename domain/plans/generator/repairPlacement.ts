import { assignCandidate, type Draft, type DraftSlot } from './draft';
import {
  applyMove,
  keepsHardRules,
  proposeMove,
  revertMove,
  type MoveStrategy,
} from './moves';
import { computePlacementPenalty } from './placementPenalty';
import { pickItem, type Random } from './random';

const STEPS_PER_SLOT = 500;
/** The probability of accepting a higher penalty, to leave a local minimum. */
const UPHILL_PROBABILITY = 0.005;

/**
 * Minimises the placement penalty that the greedy fill leaves in a small pool.
 * It ignores the goals, which would block chains of moves that free a recipe.
 */
export function repairPlacement(
  draft: Draft,
  openSlots: readonly DraftSlot[],
  random: Random,
): void {
  const stepCount = STEPS_PER_SLOT * openSlots.length;
  // When every recipe is at its weekly cap, only exchanges are valid.
  const strategy: MoveStrategy = {
    pickOption: slot => pickItem(slot.options, random),
    exchangeProbability: 0.6,
    splitPairProbability: 0.7,
  };
  const takeSnapshot = () =>
    new Map(openSlots.map(slot => [slot, slot.candidate]));
  let penalty = computePlacementPenalty(draft);
  let bestPenalty = penalty;
  let bestSnapshot = takeSnapshot();

  for (let step = 0; step < stepCount && bestPenalty > 0; step++) {
    const move = proposeMove(openSlots, strategy, random);
    applyMove(draft, move);
    const newPenalty = keepsHardRules(move)
      ? computePlacementPenalty(draft)
      : null;
    if (
      newPenalty !== null &&
      (newPenalty <= penalty || random() < UPHILL_PROBABILITY)
    ) {
      penalty = newPenalty;
    } else {
      revertMove(draft, move);
    }
    if (penalty < bestPenalty) {
      bestPenalty = penalty;
      bestSnapshot = takeSnapshot();
    }
  }
  bestSnapshot.forEach((candidate, slot) =>
    assignCandidate(draft, slot, candidate),
  );
}
