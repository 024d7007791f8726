import { MAX_USES_PER_WEEK, meetsTimeLimit } from '../mealRules';
import type { Candidate } from './candidates';
import { assignCandidate, type Draft, type DraftSlot } from './draft';
import { pickItem, type Random } from './random';

interface Change {
  slot: DraftSlot;
  before: Candidate | null;
  after: Candidate | null;
}

/** Changes that the search accepts or reverts together. No move removes a meal. */
export type Move = readonly Change[];

export interface MoveStrategy {
  pickOption: (slot: DraftSlot) => Candidate;
  exchangeProbability: number;
  /** The probability that a move changes only one half of a leftover pair. */
  splitPairProbability: number;
}

const JOIN_PAIR_PROBABILITY = 0.1;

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

/** Returns the candidate that would complete the leftover pair of `slot`. */
export function findPairCompletion(slot: DraftSlot): Candidate | null {
  const candidate = slot.pairedSlot?.candidate;
  return candidate?.isInPool && candidate !== slot.candidate ? candidate : null;
}

/** Proposes a leftover, another recipe for a slot, or an exchange of two slots. */
export function proposeMove(
  openSlots: readonly DraftSlot[],
  { pickOption, exchangeProbability, splitPairProbability }: MoveStrategy,
  random: Random,
): Move {
  const slot = pickItem(openSlots, random);
  const pairCompletion = findPairCompletion(slot);
  if (pairCompletion && random() < JOIN_PAIR_PROBABILITY) {
    return [createChange(slot, pairCompletion)];
  }
  const keepsPair = random() >= splitPairProbability;
  if (random() >= exchangeProbability) {
    return createReplacement(slot, pickOption(slot), keepsPair);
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
