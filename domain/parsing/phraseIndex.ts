import { groupBy, indexById, listUnique } from '../collections';
import { expandLinks } from '../ingredients/links';
import type { IngredientSummary, IngredientTable } from '../ingredients/types';
import { AMBIGUOUS_FAMILY_IDS, listDefaultMembers } from './defaultMembers';
import { tokenizeFood } from './vocabulary';

/** The tokens from `start` up to `end` that name `ingredient`. */
export interface Phrase {
  ingredient: IngredientSummary;
  start: number;
  end: number;
}

export interface PhraseIndex {
  table: IngredientTable<IngredientSummary>;
  /** Returns the ingredient whose name, plural or alias is exactly `tokens`. */
  findExact(tokens: readonly string[]): IngredientSummary | undefined;
  /** Returns, in order, every phrase that is not part of a longer one. */
  findPhrases(tokens: readonly string[]): readonly Phrase[];
  /** Returns the phrase that includes the token at `tokenIndex`. */
  findPhraseAt(
    tokens: readonly string[],
    tokenIndex: number,
  ): Phrase | undefined;
  /** Lists the words of all names that start with the letter `initial`. */
  listWordsByInitial(initial: string): readonly string[];
  /** True when `ingredient` is, contains or is a kind of the food `id`. */
  reachesId(ingredient: IngredientSummary, id: string): boolean;
}

const MAX_PHRASE_LENGTH = 7;

export function listNames(ingredient: IngredientSummary): string[] {
  const { name, plural, aliases } = ingredient;
  return plural ? [name, plural, ...aliases] : [name, ...aliases];
}

/** Keys have no spaces, so "bread crumbs" finds "breadcrumbs". */
function createKeyBuilder(
  keysByWord: Map<string, string>,
): (name: string) => string {
  return name => {
    let key = '';
    for (const word of name.split(' ')) {
      const wordKey = keysByWord.get(word) ?? tokenizeFood(word).join('');
      keysByWord.set(word, wordKey);
      key += wordKey;
    }
    return key;
  };
}

export function createPhraseIndex(
  ingredients: readonly IngredientSummary[],
): PhraseIndex {
  // A later entry replaces an earlier one that has the same id or name.
  const entries = [...ingredients, ...listDefaultMembers(ingredients)];
  const table = indexById(entries);
  // Names share most of their words, and tokenising dominates the build time.
  const keysByWord = new Map<string, string>();
  const getKey = createKeyBuilder(keysByWord);
  const ingredientsByKey = new Map<string, IngredientSummary>();
  const namedEntries = entries.filter(
    ({ id }) => !AMBIGUOUS_FAMILY_IDS.has(id),
  );
  for (const ingredient of namedEntries) {
    for (const name of listNames(ingredient)) {
      ingredientsByKey.set(getKey(name), ingredient);
    }
  }
  ingredientsByKey.delete('');
  const wordsByInitial = groupBy(listUnique([...keysByWord.values()]), word =>
    word.charAt(0),
  );

  function scanPhrases(tokens: readonly string[]): Phrase[] {
    const phrases: Phrase[] = [];
    let coveredEnd = 0;
    for (let start = 0; start < tokens.length; start += 1) {
      const maxEnd = Math.min(tokens.length, start + MAX_PHRASE_LENGTH);
      let longest: Phrase | undefined;
      let key = '';
      for (let end = start + 1; end <= maxEnd; end += 1) {
        key += tokens[end - 1];
        const ingredient = ingredientsByKey.get(key);
        longest = ingredient ? { ingredient, start, end } : longest;
      }
      if (longest && longest.end > coveredEnd) {
        phrases.push(longest);
        coveredEnd = longest.end;
      }
    }
    return phrases;
  }

  // The rules for one line ask many times for the phrases of the same tokens.
  let lastTokens: readonly string[] = [];
  let lastPhrases: readonly Phrase[] = [];

  function findPhrases(tokens: readonly string[]): readonly Phrase[] {
    if (tokens !== lastTokens) {
      lastTokens = tokens;
      lastPhrases = scanPhrases(tokens);
    }
    return lastPhrases;
  }

  return {
    table,
    findPhrases,
    findPhraseAt: (tokens, tokenIndex) =>
      findPhrases(tokens).find(
        ({ start, end }) => start <= tokenIndex && tokenIndex < end,
      ),
    listWordsByInitial: initial => wordsByInitial.get(initial) ?? [],
    findExact: tokens => ingredientsByKey.get(tokens.join('')),
    reachesId: (ingredient, id) =>
      expandLinks([ingredient.id], table).includes(id),
  };
}

/** Finds `prefix` before any name of `ingredient`: "dried" and "garbanzos". */
export function findVariant(
  index: PhraseIndex,
  prefix: readonly string[],
  ingredient: IngredientSummary,
): IngredientSummary | undefined {
  return listNames(ingredient)
    .map(name => index.findExact([...prefix, ...tokenizeFood(name)]))
    .find(Boolean);
}
