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

const EXCHANGE_PROBABILITY = 0.2;
/** Small pools need moves that split a leftover pair to reach their best week. */
const SPLIT_PAIR_PROBABILITY = 0.1;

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
  openSlots: readonly DraftSlot[],
  random: Random,
): Move {
  const slot = pickItem(openSlots, random);
  const keepsPair = random() >= SPLIT_PAIR_PROBABILITY;
  if (random() >= EXCHANGE_PROBABILITY) {
    return createReplacement(slot, pickItem(slot.options, random), keepsPair);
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
