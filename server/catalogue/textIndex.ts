import { groupBy, listUnique } from '@domain/collections';
import type { IngredientTable } from '@domain/ingredients/types';
import { foldText } from '@domain/text/foldText';
import { singularizeWord } from '@domain/text/tokenize';
import { findCorrections } from '@domain/text/typos';
import { buildPostings, type Postings } from './postings';
import type { RecipeColumns } from './recipeColumns';

// One title match outranks any realistic number of other matches.
const TITLE_WEIGHT = 100;
const TAG_WEIGHT = 4;
const INGREDIENT_WEIGHT = 2;
const WHOLE_WORD_FACTOR = 1.5;
const STOP_WORDS = new Set(['a', 'and', 'in', 'of', 'on', 'the', 'with']);

/** The recipes that have `word` in one title word, tag or ingredient. */
interface Occurrence {
  word: string;
  weight: number;
  recipeIndexes: Uint32Array;
}

/** Writes each recipe's score. 0 means that a word of `query` has no match. */
export type WriteTextScores = (scores: Uint16Array, query: string) => void;

/** Plurals are indexed too, so that a half-typed "berrie" matches. */
function listIndexWords(text: string): string[] {
  const words = foldText(text).split(' ');
  return listUnique([...words, ...words.map(singularizeWord)]);
}

function listOccurrences(
  postings: Postings,
  weight: number,
  getText = (key: string) => key,
): Occurrence[] {
  return postings.keys.flatMap(key =>
    listIndexWords(getText(key)).map(word => ({
      word,
      weight,
      recipeIndexes: postings.getIndexes(key),
    })),
  );
}

function groupOccurrencesByWord(
  columns: RecipeColumns,
  table: IngredientTable,
) {
  function joinIngredientNames(id: string): string {
    const { name = '', aliases = [] } = table.get(id) ?? {};
    return [name, ...aliases].join(' ');
  }

  const byTitleWord = buildPostings(columns.titleWords);
  const byLabel = buildPostings(columns.labels);
  const byIngredientId = buildPostings(columns.lineIngredientIds);
  return groupBy(
    [
      ...listOccurrences(byTitleWord, TITLE_WEIGHT),
      ...listOccurrences(byLabel, TAG_WEIGHT),
      ...listOccurrences(
        byIngredientId,
        INGREDIENT_WEIGHT,
        joinIngredientNames,
      ),
    ],
    ({ word }) => word,
  );
}

function listQueryWords(query: string): string[] {
  const words = listUnique(foldText(query).split(' '));
  const significantWords = words.filter(word => !STOP_WORDS.has(word));
  return significantWords.length > 0 ? significantWords : words;
}

function raiseScores(scores: Uint16Array, indexes: Uint32Array, score: number) {
  for (let offset = 0; offset < indexes.length; offset++) {
    const index = indexes[offset] ?? 0;
    scores[index] = Math.max(scores[index] ?? 0, score);
  }
}

/** Adds `scores` to `totals` in place. A 0 in either gives 0. */
function accumulateScores(totals: Uint16Array, scores: Uint16Array) {
  for (let index = 0; index < totals.length; index++) {
    const total = totals[index] ?? 0;
    const score = scores[index] ?? 0;
    totals[index] = total > 0 && score > 0 ? total + score : 0;
  }
}

export function createTextIndex(
  columns: RecipeColumns,
  table: IngredientTable,
): WriteTextScores {
  const occurrencesByWord = groupOccurrencesByWord(columns, table);
  const vocabulary = [...occurrencesByWord.keys()];
  const wordsByInitial = groupBy(vocabulary, word => word[0]);
  const wordScores = new Uint16Array(columns.id.length);

  function writeWordScores(scores: Uint16Array, typed: string): void {
    const singular = singularizeWord(typed);
    // Punctuation folds to '', which is a prefix of every word.
    const candidates =
      typed === '' ? vocabulary : (wordsByInitial.get(typed[0]) ?? []);
    const matches = candidates.filter(
      word => word === singular || word.startsWith(typed),
    );
    const words =
      matches.length > 0 ? matches : findCorrections(singular, vocabulary);
    scores.fill(0);
    for (const word of words) {
      const factor = word === singular ? WHOLE_WORD_FACTOR : 1;
      for (const { recipeIndexes, weight } of occurrencesByWord.get(word) ??
        []) {
        raiseScores(scores, recipeIndexes, weight * factor);
      }
    }
  }

  return (scores, query) => {
    const [firstWord = '', ...otherWords] = listQueryWords(query);
    writeWordScores(scores, firstWord);
    for (const word of otherWords) {
      writeWordScores(wordScores, word);
      accumulateScores(scores, wordScores);
    }
  };
}
