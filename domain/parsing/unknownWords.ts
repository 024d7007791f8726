import type { IngredientSummary } from '../ingredients/types';
import { findDietClaims } from './dietClaims';
import { findGlossaryTerms } from './glossaryTerms';
import type { PhraseIndex } from './phraseIndex';
import { QUALIFIERS } from './qualifiers';
import { readUnit } from './readUnit';
import { isModifier } from './vocabulary';

const ADVERB = /^.{3,}ly$/;

function isNeutralWord(token: string, tokenIndex: number): boolean {
  return (
    isModifier(token) ||
    QUALIFIERS.has(token) ||
    // "Lemon-flavoured" says what it adds, and "flavoured" alone does not.
    (token === 'flavour' && tokenIndex > 0) ||
    ADVERB.test(token) ||
    readUnit(token) !== null
  );
}

/** True for "marinated tofu" and "Zorba potatoes": the first word may add any food. */
export function hasUnknownWord(
  index: PhraseIndex,
  tokens: readonly string[],
): boolean {
  const isInClaim = (tokenIndex: number) =>
    findDietClaims(index, tokens).some(
      claim =>
        claim.end - claim.tokens.length <= tokenIndex && tokenIndex < claim.end,
    );
  const isInGlossaryTerm = (tokenIndex: number) =>
    findGlossaryTerms(index, tokens).some(
      ({ start, end }) => start <= tokenIndex && tokenIndex < end,
    );
  return tokens.some(
    (token, tokenIndex) =>
      !index.findPhraseAt(tokens, tokenIndex) &&
      !isNeutralWord(token, tokenIndex) &&
      !isInClaim(tokenIndex) &&
      !isInGlossaryTerm(tokenIndex),
  );
}

/** True for "agedashi tofu", which is more than `food`, and false for "albacore tuna". */
export function hasGlossaryAddition(
  index: PhraseIndex,
  tokens: readonly string[],
  food: IngredientSummary,
): boolean {
  return findGlossaryTerms(index, tokens).some(({ ids }) =>
    ids.some(id => !index.reachesId(food, id)),
  );
}
