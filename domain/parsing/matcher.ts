import type { IngredientSummary } from '../ingredients/types';
import { readFoodWords } from './foodWords';
import { isModifier, matchSegment } from './matchSegment';
import { listMentionedIds } from './mentions';
import type { ParsedLine } from './parseLine';
import { createPhraseIndex, type PhraseIndex } from './phraseIndex';
import { refineMatch } from './refineMatch';
import { tokenizeFood } from './vocabulary';

export interface IngredientMatcher {
  getIngredient(id: string): IngredientSummary | null;
  /** Returns the ingredient whose name, plural or alias is the whole `text`. */
  findByName(text: string): IngredientSummary | null;
  /** Returns the first food of `line`, or null when that is uncertain. */
  matchLine(line: ParsedLine): IngredientSummary | null;
  /** Returns the id of every food in the name and note of `line`. */
  listMentionedIds(line: ParsedLine): string[];
}

function matchLine(
  index: PhraseIndex,
  line: ParsedLine,
): IngredientSummary | null {
  const { segments, noteClauses } = readFoodWords(index, line);
  // "Fresh" in "fresh or frozen peas" is a segment that names no food.
  const [first, ...others] = segments.filter(
    ({ tokens }) =>
      !tokens.every(isModifier) || index.findPhrases(tokens).length > 0,
  );
  const food = first && matchSegment(index, first.tokens);
  // An unknown food that is added, not offered instead, may be an animal's.
  const hasUnknownAddition = others.some(
    ({ connector, tokens }) =>
      connector === 'and' && !matchSegment(index, tokens),
  );
  return food && !hasUnknownAddition
    ? refineMatch(index, { food, tokens: first.tokens, noteClauses, line })
    : null;
}

export function createIngredientMatcher(
  ingredients: readonly IngredientSummary[],
): IngredientMatcher {
  const index = createPhraseIndex(ingredients);
  return {
    getIngredient: id => index.table.get(id) ?? null,
    findByName: text => index.findExact(tokenizeFood(text)) ?? null,
    matchLine: line => matchLine(index, line),
    listMentionedIds: line =>
      listMentionedIds(index, readFoodWords(index, line)),
  };
}
