import type { MealSlot } from '../../recipes/tags';
import { MAX_USES_PER_WEEK, TAG_MISMATCH, meetsTimeLimit } from '../mealRules';
import { WEEK_SLOTS } from '../slots';
import type { Candidate } from './candidates';
import { assignCandidate, type Draft, type DraftSlot } from './draft';
import { computePlacementPenalty } from './placementPenalty';

/** Among this many options, one is unused whatever the other 20 slots hold. */
const SUFFICIENT_OPTION_COUNT = WEEK_SLOTS.length;

/**
 * Only dinner has a time limit, so every recipe that dinner takes is also valid
 * elsewhere. Filling dinners first therefore fills the most slots.
 */
const FILL_ORDER: readonly MealSlot[] = ['dinner', 'breakfast', 'lunch'];

/** Lists the candidates tagged for `slot`, then others if those can run out. */
export function listOptions(
  pool: readonly Candidate[],
  slot: MealSlot,
): Candidate[] {
  const allowed = pool.filter(({ recipe }) => meetsTimeLimit(recipe, slot));
  const tagged = allowed.filter(
    candidate => candidate.tagMismatches[slot] === TAG_MISMATCH.none,
  );
  if (tagged.length >= SUFFICIENT_OPTION_COUNT) {
    return tagged;
  }
  // Twice the sufficient count leaves the goals a choice among the fallbacks.
  return allowed
    .sort((left, right) => left.tagMismatches[slot] - right.tagMismatches[slot])
    .slice(0, 2 * SUFFICIENT_OPTION_COUNT);
}

function fillSlot(
  draft: Draft,
  slot: DraftSlot,
  pool: readonly Candidate[],
): void {
  const options = slot.options.slice(0, SUFFICIENT_OPTION_COUNT);
  const pairedCandidate = slot.pairedSlot?.candidate;
  if (
    pairedCandidate &&
    pool.includes(pairedCandidate) &&
    meetsTimeLimit(pairedCandidate.recipe, slot.slot)
  ) {
    options.push(pairedCandidate);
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
  pool: readonly Candidate[],
): void {
  for (const mealSlot of FILL_ORDER) {
    for (const slot of openSlots.filter(open => open.slot === mealSlot)) {
      fillSlot(draft, slot, pool);
    }
  }
}
