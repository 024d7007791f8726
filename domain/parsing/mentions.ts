import { listUnique } from '../collections';
import { expandLinks } from '../ingredients/links';
import { findDietClaims } from './dietClaims';
import type { FoodWords } from './foodWords';
import { findFoodPhrases, isModifier } from './matchSegment';
import type { Phrase, PhraseIndex } from './phraseIndex';
import { splitSegments } from './segments';
import { createTokenSet } from './vocabulary';

const NEGATING_PREFIXES = createTokenSet('no not non without');
const NEGATING_SUFFIXES = createTokenSet(
  'free style less replacer alternative',
);
/** How many tokens before a food a claim such as "vegan" may start. */
const CLAIM_WINDOW = 6;

function isNegated(tokens: readonly string[], { start, end }: Phrase): boolean {
  const isFreeRange = tokens[end + 1] === 'range';
  return (
    NEGATING_PREFIXES.has(tokens[start - 1] ?? '') ||
    (NEGATING_SUFFIXES.has(tokens[end] ?? '') && !isFreeRange)
  );
}

/** Returns the food of `phrase`, or what remains of it under a diet claim. */
function listPhraseIds(
  index: PhraseIndex,
  tokens: readonly string[],
  { ingredient, start }: Phrase,
): string[] {
  const prefix = tokens.slice(Math.max(0, start - CLAIM_WINDOW), start);
  // The claim in "if vegan skip the honey" does not describe the honey.
  const claims = findDietClaims(index, prefix).filter(
    claim =>
      claim.excludesFood(ingredient) &&
      prefix
        .slice(claim.end)
        .every(token => isModifier(token) || index.findExact([token])),
  );
  if (claims.length === 0) {
    return [ingredient.id];
  }
  // Vegetarian Gruyère is still made of milk.
  return expandLinks(ingredient.linkedIds, index.table).filter(id => {
    const linkedFood = index.table.get(id);
    return linkedFood && !claims.some(claim => claim.excludesFood(linkedFood));
  });
}

function listSegmentIds(index: PhraseIndex, tokens: readonly string[]) {
  return findFoodPhrases(index, tokens)
    .filter(phrase => !isNegated(tokens, phrase))
    .flatMap(phrase => listPhraseIds(index, tokens, phrase));
}

/** Reads "oyster" as a mushroom in "mushrooms (shiitake or oyster)". */
function completeKind(index: PhraseIndex, tokens: string[], noun: string) {
  const completed = [...tokens, noun];
  const phrase = index.findPhrases(completed).pop();
  const category = index.findExact([noun]);
  const isKind =
    phrase &&
    category &&
    phrase.start < tokens.length &&
    phrase.end === completed.length &&
    category.aisle === 'produce' &&
    index.reachesId(phrase.ingredient, category.id);
  return isKind ? completed : tokens;
}

/** Returns every food that a line names, unless the line rules it out. */
export function listMentionedIds(
  index: PhraseIndex,
  { segments, noteClauses }: FoodWords,
): string[] {
  const noun = segments[segments.length - 1]?.tokens.slice(-1)[0] ?? '';
  const noteTokenLists = noteClauses
    .flatMap(clause => splitSegments(index, clause))
    .map(({ tokens }) => completeKind(index, tokens, noun));
  return listUnique(
    [...segments.map(({ tokens }) => tokens), ...noteTokenLists].flatMap(
      tokens => listSegmentIds(index, tokens),
    ),
  );
}
