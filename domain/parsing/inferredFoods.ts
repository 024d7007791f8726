import { listNoteFoods, omitExamples } from './alternatives';
import { findClassPhrases, findDishPhrases } from './dishWords';
import { findFlavourPhrases } from './flavours';
import type { FoodWords } from './foodWords';
import { findFreeTextPhrases, findGlossaryPhrases } from './glossaryTerms';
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

/** These bound the time spent on a very long line. */
const MAX_SEGMENT_COUNT = 30;
const MAX_CLAUSE_LENGTH = 60;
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

/** Skips the free text of a note, where "cut into batons" would suggest bacon. */
function listSegmentFoods(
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
      const isFoodName = foodSegments.includes(segment);
      // On its own in a note, a class noun is a part of the recipe: "oil (dressing)".
      const isFood = isServingList || connector !== '' || isFoodName;
      return [
        ...findDishPhrases(index, tokens),
        ...(isFood ? findClassPhrases(index, tokens) : []),
        ...(isFoodName ? findGlossaryPhrases(index, tokens) : []),
        ...findFlavourPhrases(index, tokens),
        ...findMisspelledPhrases(index, tokens),
      ].map(phrase => ({ tokens, phrase }));
    });
}

/** Lists the foods behind dishes, glossary terms, flavours and misspelled words. */
export function listInferredFoods(
  index: PhraseIndex,
  words: FoodWords,
): InferredFood[] {
  // A term can span segments: "toad in the hole".
  const nameTokens = words.segments
    .flatMap(({ connector, tokens }) => [connector, ...tokens])
    .filter(token => token !== '');
  const freeTextFoods = [nameTokens, ...words.noteClauses]
    .slice(0, MAX_SEGMENT_COUNT)
    .map(tokens => tokens.slice(0, MAX_CLAUSE_LENGTH))
    .flatMap(tokens =>
      findFreeTextPhrases(index, tokens).map(phrase => ({ tokens, phrase })),
    );
  return [...listSegmentFoods(index, words), ...freeTextFoods];
}
