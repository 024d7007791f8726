import { sumBy } from '../../collections';
import type { Draft, DraftSlot } from './draft';
import { computeGoalCost } from './goalCost';
import {
  applyMove,
  keepsHardRules,
  proposeMove,
  revertMove,
  type MoveStrategy,
} from './moves';
import { computePlacementPenalty } from './placementPenalty';
import type { Random } from './random';
import { pickByTournament } from './tournament';

// A step count instead of a timeout keeps the result a function of the seed.
const MAX_STEPS_PER_SLOT = 900;
const STEPS_PER_OPTION = 30;
// Temperatures are in the units of `GOAL_WEIGHTS`.
const START_TEMPERATURE = 1.5;
const END_TEMPERATURE = 0.2;

/**
 * Improves the `openSlots` of a filled draft by simulated annealing. The goal
 * cost may rise on the way; the placement penalty never does.
 */
export function annealDraft(
  draft: Draft,
  openSlots: readonly DraftSlot[],
  random: Random,
): void {
  const optionCount = sumBy(openSlots, slot => slot.options.length);
  const stepCount = Math.min(
    MAX_STEPS_PER_SLOT * openSlots.length,
    STEPS_PER_OPTION * optionCount,
  );
  const coolingFactor =
    (END_TEMPERATURE / START_TEMPERATURE) ** (1 / stepCount);
  const strategy: MoveStrategy = {
    pickOption: slot => pickByTournament(draft, slot, random),
    exchangeProbability: 0.35,
    splitPairProbability: 0.1,
  };
  let temperature = START_TEMPERATURE;
  let penalty = computePlacementPenalty(draft);
  let cost = computeGoalCost(draft);

  for (let step = 0; step < stepCount; step++) {
    const move = proposeMove(openSlots, strategy, random);
    applyMove(draft, move);
    const newCost = computeGoalCost(draft);
    const isCostAccepted = random() < Math.exp((cost - newCost) / temperature);
    // With no penalty left to remove, the cost alone can reject a move.
    const isViable = (isCostAccepted || penalty > 0) && keepsHardRules(move);
    const newPenalty = isViable ? computePlacementPenalty(draft) : Infinity;

    if (newPenalty < penalty || (newPenalty === penalty && isCostAccepted)) {
      penalty = newPenalty;
      cost = newCost;
    } else {
      revertMove(draft, move);
    }
    temperature *= coolingFactor;
  }
}
