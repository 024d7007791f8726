import { groupBy, indexById, listUnique } from '../collections';
import { tokenizeText } from '../text/tokenize';
import { findCorrections } from '../text/typos';
import { ALLERGEN_IDS } from './allergens';
import { expandLinks } from './links';
import type { IngredientSummary } from './types';

export interface IngredientSearch<Entry> {
  /** Best match first. Among equal matches, the widest family comes first. */
  search(query: string, limit: number): Entry[];
  /** Finds the ingredient whose name or alias is exactly `text`. */
  findByName(text: string): Entry | undefined;
}

const NO_MATCH = Infinity;

/** With a space before each word, a substring match starts at the start of a word. */
function padWord(word: string): string {
  return ` ${word}`;
}

function toPhrase(text: string): string {
  return tokenizeText(text).map(padWord).join('');
}

function includesAll(text: string, words: string[]): boolean {
  return words.every(word => text.includes(word));
}

/** A lower rank is a better match. */
function rankPhrase(
  phrase: string,
  isAlias: boolean,
  paddedWords: string[],
): number {
  const query = paddedWords.join('');
  if (phrase === query) {
    return 0;
  }
  if (phrase.endsWith(query)) {
    return 1;
  }
  if (phrase.startsWith(query)) {
    // An alias's first word says little: "pea" must not put jam ("peach preserves") before peach.
    const hasUntypedWord = phrase.split(' ').length > query.split(' ').length;
    return isAlias && hasUntypedWord ? 2 : 1;
  }
  return includesAll(phrase, paddedWords) ? 3 : NO_MATCH;
}

function sortWidestFirst<Entry extends IngredientSummary>(
  ingredients: readonly Entry[],
): Entry[] {
  const linkCounts = new Map<string, number>(
    ALLERGEN_IDS.map(id => [id, ingredients.length]),
  );
  const table = indexById(ingredients);
  const reachedIds = ingredients.flatMap(({ linkedIds }) =>
    expandLinks(linkedIds, table),
  );
  for (const id of reachedIds) {
    linkCounts.set(id, (linkCounts.get(id) ?? 0) + 1);
  }
  return [...ingredients].sort(
    (left, right) =>
      (linkCounts.get(right.id) ?? 0) - (linkCounts.get(left.id) ?? 0) ||
      left.name.length - right.name.length,
  );
}

export function createIngredientSearch<Entry extends IngredientSummary>(
  ingredients: readonly Entry[],
): IngredientSearch<Entry> {
  const entries = sortWidestFirst(ingredients).map(ingredient => {
    const phrases = [ingredient.name, ...ingredient.aliases].map(toPhrase);
    return { ingredient, phrases, fullText: phrases.join('') };
  });
  const entriesByPhrase = groupBy(
    entries.flatMap(({ ingredient, phrases }) =>
      phrases.map(phrase => ({ ingredient, phrase })),
    ),
    ({ phrase }) => phrase,
  );
  const vocabulary = listUnique(
    entries.flatMap(({ fullText }) => fullText.trim().split(' ')),
  );

  function correctWord(typed: string): string {
    return vocabulary.some(word => word.startsWith(typed))
      ? typed
      : (findCorrections(typed, vocabulary)[0] ?? typed);
  }

  return {
    search(query, limit) {
      const words = tokenizeText(query).map(correctWord);
      const paddedWords = words.map(padWord);
      // The substring test is cheap, and leaves few entries to rank.
      return entries
        .filter(({ fullText }) => includesAll(fullText, words))
        .map(({ ingredient, phrases }) => ({
          ingredient,
          rank: Math.min(
            ...phrases.map((text, index) =>
              rankPhrase(text, index > 0, paddedWords),
            ),
          ),
        }))
        .filter(({ rank }) => rank !== NO_MATCH)
        .sort((left, right) => left.rank - right.rank)
        .slice(0, limit)
        .map(({ ingredient }) => ingredient);
    },
    findByName(text) {
      return entriesByPhrase.get(toPhrase(text))?.[0].ingredient;
    },
  };
}
