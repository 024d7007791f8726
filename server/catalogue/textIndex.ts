import { listUnique } from '@domain/collections';
import type { IngredientTable } from '@domain/ingredients/types';
import { foldText } from '@domain/text/foldText';
import { singularizeWord, tokenizeText } from '@domain/text/tokenize';
import { findCorrections } from '@domain/text/typos';
import type { IndexedRecipe } from './indexedRecipe';

// One title match outranks any realistic number of other matches.
const TITLE_WEIGHT = 100;
const TAG_WEIGHT = 4;
const INGREDIENT_WEIGHT = 2;
const WHOLE_WORD_FACTOR = 1.5;
const STOP_WORDS = new Set(['a', 'and', 'in', 'of', 'on', 'the', 'with']);

/** Indexes of the recipes that have a word, by the weight of the field. */
type Postings = Map<number, number[]>;

/** Returns each recipe's score. 0 means that a word of `query` has no match. */
export type ScoreRecipes = (query: string) => Uint16Array;

/** Plurals are indexed too, so that a half-typed "berrie" matches. */
function listIndexWords(text: string): string[] {
  return listUnique([...foldText(text).split(' '), ...tokenizeText(text)]);
}

function buildPostings(
  recipes: readonly IndexedRecipe[],
  table: IngredientTable,
) {
  const wordsByIngredientId = new Map(
    [...table].map(([id, { name, aliases }]) => [
      id,
      listIndexWords([name, ...aliases].join(' ')),
    ]),
  );
  const postingsByWord = new Map<string, Postings>();

  function addWords(words: string[], weight: number, recipeIndex: number) {
    for (const word of words) {
      const postings: Postings = postingsByWord.get(word) ?? new Map();
      const recipeIndexes = postings.get(weight) ?? [];
      recipeIndexes.push(recipeIndex);
      postings.set(weight, recipeIndexes);
      postingsByWord.set(word, postings);
    }
  }

  recipes.forEach(({ summary, lineIngredientIds }, index) => {
    const labels = [...summary.tags, summary.diet].join(' ');
    addWords(listIndexWords(summary.title), TITLE_WEIGHT, index);
    addWords(listIndexWords(labels), TAG_WEIGHT, index);
    for (const id of lineIngredientIds) {
      addWords(wordsByIngredientId.get(id) ?? [], INGREDIENT_WEIGHT, index);
    }
  });
  return postingsByWord;
}

function listQueryWords(query: string): string[] {
  const words = listUnique(foldText(query).split(' '));
  const significantWords = words.filter(word => !STOP_WORDS.has(word));
  return significantWords.length > 0 ? significantWords : words;
}

export function createTextIndex(
  recipes: readonly IndexedRecipe[],
  table: IngredientTable,
): ScoreRecipes {
  const postingsByWord = buildPostings(recipes, table);
  const vocabulary = [...postingsByWord.keys()];

  function scoreWord(typed: string): Uint16Array {
    const singular = singularizeWord(typed);
    const matches = vocabulary.filter(
      word => word === singular || word.startsWith(typed),
    );
    const words =
      matches.length > 0 ? matches : findCorrections(singular, vocabulary);
    const scores = new Uint16Array(recipes.length);
    for (const word of words) {
      const factor = word === singular ? WHOLE_WORD_FACTOR : 1;
      postingsByWord.get(word)?.forEach((recipeIndexes, weight) => {
        for (const index of recipeIndexes) {
          scores[index] = Math.max(scores[index] ?? 0, weight * factor);
        }
      });
    }
    return scores;
  }

  return query =>
    listQueryWords(query)
      .map(scoreWord)
      .reduce((totals, scores) =>
        totals.map((total, index) => {
          const score = scores[index] ?? 0;
          return total > 0 && score > 0 ? total + score : 0;
        }),
      );
}
