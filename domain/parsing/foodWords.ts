import { findDietClaims } from './dietClaims';
import type { ParsedLine } from './parseLine';
import type { PhraseIndex } from './phraseIndex';
import { completeSegment, splitSegments, type Segment } from './segments';
import { tokenizeFood } from './vocabulary';

/** A line's name and note as tokens. */
export interface FoodWords {
  /** The foods in the name, each completed with any ending that they share. */
  segments: Segment[];
  /** The note, split at punctuation. */
  noteClauses: string[][];
}

const MAX_ENDING_COUNT = 3;
/** "Non-vegan pesto" is pesto. */
const NEGATED_CLAIM = /\bnon[- ]?veg(?:an|etarian)\b/gi;
const CLAUSE_SEPARATOR = /[,;:.!?()—]| [-–] /;

/** Returns "vegetable stock" for the note of "chicken, beef or vegetable stock". */
function findListEnding(index: PhraseIndex, noteClauses: string[][]): string[] {
  const clause = noteClauses.find(tokens => tokens.length > 1) ?? [];
  const isListEnd =
    clause.indexOf('or') === 1 ||
    (clause[0] === 'or' && clause !== noteClauses[0]);
  return isListEnd ? (splitSegments(index, clause).pop()?.tokens ?? []) : [];
}

export function readFoodWords(
  index: PhraseIndex,
  { name, note }: Pick<ParsedLine, 'name' | 'note'>,
): FoodWords {
  const noteClauses = note
    .split(CLAUSE_SEPARATOR)
    .map(tokenizeFood)
    .filter(tokens => tokens.length > 0);
  // "Butter (vegan)" is vegan butter; "butter (vegan if needed)" is not.
  const claimClause = noteClauses.find(
    tokens => findDietClaims(index, tokens)[0]?.tokens.length === tokens.length,
  );
  const segments = splitSegments(index, [
    ...(claimClause ?? []),
    ...tokenizeFood(name.replace(NEGATED_CLAIM, '')),
  ]);
  const endings = [
    ...segments
      .filter(({ connector }) => connector === 'or' || connector === 'and')
      .slice(0, MAX_ENDING_COUNT)
      .map(({ tokens }) => tokens),
    findListEnding(index, noteClauses),
  ];
  return {
    segments: segments.map(({ connector, tokens }) => ({
      connector,
      tokens:
        endings
          .map(ending => completeSegment(index, tokens, ending))
          .find(Boolean) ?? tokens,
    })),
    noteClauses,
  };
}
