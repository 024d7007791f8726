import { listNoteFoods, omitExamples } from './alternatives';
import { findClassPhrases, findDishPhrases } from './dishWords';
import { findFlavourPhrases } from './flavours';
import type { FoodWords } from './foodWords';
import { MAX_TOKEN_COUNT } from './matchSegment';
import { findMisspelledPhrases } from './misspellings';
import type { Phrase, PhraseIndex } from './phraseIndex';
import { splitSegments } from './segments';
import { isModifier } from './vocabulary';

/** A food that `tokens` suggest without spelling out its name. */
interface InferredFood {
  tokens: string[];
  phrase: Phrase;
}

/** Bounds the time spent on a very long line. */
const MAX_SEGMENT_COUNT = 30;
/** Matches the words around the food in "plus a few anchovies to serve". */
const LIST_ITEM_FRAME = /^plus |\ba few |(?:^| )(?:to|for|if) .*/g;
const SERVING_CLAUSE = /\b(?:to serve|for serving)$/;

/** Lists the parts of a note that can be items of a list: one unknown word at most. */
function listNoteItems(index: PhraseIndex, noteClauses: string[][]) {
  const countUnknownWords = (tokens: string[]) =>
    tokens.filter(
      (token, tokenIndex) =>
        !isModifier(token) && !index.findPhraseAt(tokens, tokenIndex),
    ).length;
  return omitExamples(noteClauses)
    .slice(0, MAX_SEGMENT_COUNT)
    .filter(tokens => tokens.length <= MAX_TOKEN_COUNT)
    .map(tokens => tokens.join(' ').replace(LIST_ITEM_FRAME, '').split(' '))
    .flatMap(tokens => splitSegments(index, tokens))
    .filter(({ tokens }) => countUnknownWords(tokens) <= 1);
}

/**
 * Lists the foods behind dishes, flavours and misspelled words. It skips the
 * free text of a note, where "cut into batons" would suggest bacon.
 */
export function listInferredFoods(
  index: PhraseIndex,
  { segments, noteClauses }: FoodWords,
): InferredFood[] {
  const foodSegments = [...segments, ...listNoteFoods(index, noteClauses)];
  const isServingList = noteClauses.some(tokens =>
    SERVING_CLAUSE.test(tokens.join(' ')),
  );
  return [...foodSegments, ...listNoteItems(index, noteClauses)]
    .slice(0, MAX_SEGMENT_COUNT)
    .filter(({ tokens }) => tokens.length <= MAX_TOKEN_COUNT)
    .flatMap(segment => {
      const { connector, tokens } = segment;
      // On its own in a note, a class noun is a part of the recipe: "oil (dressing)".
      const isFood =
        isServingList || connector !== '' || foodSegments.includes(segment);
      return [
        ...findDishPhrases(index, tokens),
        ...(isFood ? findClassPhrases(index, tokens) : []),
        ...findFlavourPhrases(index, tokens),
        ...findMisspelledPhrases(index, tokens),
      ].map(phrase => ({ tokens, phrase }));
    });
}
