import { listUnique } from '../collections';
import { findCorrections } from '../text/typos';
import type { Phrase, PhraseIndex } from './phraseIndex';
import { QUALIFIERS } from './qualifiers';
import { readUnit } from './readUnit';
import { createTokenSet, isModifier } from './vocabulary';

/** Too many shorter words are one letter away from a food. */
const MIN_WORD_LENGTH = 5;
/** In a shorter word, another consonant makes another word: "grade" is not grape. */
const MIN_LENGTH_FOR_CONSONANT_CHANGE = 8;

/** Correctly spelled words of recipes that are close to the name of a food. */
const COMMON_WORDS = createTokenSet(
  'batter beard better burrito cross larger mandolin mandoline spine',
);

function listConsonants(word: string): string {
  return listUnique([...word.replace(/[aeiou]|y(?!$)/g, '')])
    .sort()
    .join('');
}

function listCorrections(index: PhraseIndex, token: string): string[] {
  if (
    token.length < MIN_WORD_LENGTH ||
    isModifier(token) ||
    QUALIFIERS.has(token) ||
    COMMON_WORDS.has(token) ||
    // Participles and adverbs name no food.
    /(?:ed|ing|ly)$/.test(token)
  ) {
    return [];
  }
  // Typists rarely miss the first letter.
  const vocabulary = index.listWordsByInitial(token.charAt(0));
  if (vocabulary.includes(token) || readUnit(token)) {
    return [];
  }
  return findCorrections(token, vocabulary).filter(
    correction =>
      token.length >= MIN_LENGTH_FOR_CONSONANT_CHANGE ||
      listConsonants(correction) === listConsonants(token),
  );
}

/** Finds the foods that misspelled words may name: sesame oil in "seasame oil". */
export function findMisspelledPhrases(
  index: PhraseIndex,
  tokens: readonly string[],
): Phrase[] {
  return tokens.flatMap((token, tokenIndex) =>
    listCorrections(index, token).flatMap(correction => {
      const correctedTokens = [...tokens];
      correctedTokens[tokenIndex] = correction;
      return index.findPhraseAt(correctedTokens, tokenIndex) ?? [];
    }),
  );
}
