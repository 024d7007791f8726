import { listUnique } from '../collections';
import type { IngredientSummary } from '../ingredients/types';
import { hasUnknownFood } from './alternatives';
import { readFoodWords } from './foodWords';
import { isFlavourPair, matchSegment } from './matchSegment';
import { listMentionedIds } from './mentions';
import type { ParsedLine } from './parseLine';
import { createPhraseIndex, type PhraseIndex } from './phraseIndex';
import { disambiguateFood, selectFoodForm } from './refineMatch';
import type { Segment } from './segments';
import { isModifier, tokenizeFood } from './vocabulary';

export interface LineMatch {
  /** The first food of the line, or null when that is uncertain. */
  ingredient: IngredientSummary | null;
  /** The other foods in the line's name and note. */
  mentionedIds: string[];
}

export interface IngredientMatcher {
  getIngredient(id: string): IngredientSummary | null;
  /** Returns the ingredient whose name, plural or alias is the whole `text`. */
  findByName(text: string): IngredientSummary | null;
  matchLine(line: ParsedLine): LineMatch;
}

/** Leaves out "fresh" in "fresh or frozen peas", which names no food. */
function listFoodSegments(index: PhraseIndex, segments: Segment[]): Segment[] {
  return segments.filter(({ tokens }, segmentIndex) => {
    const next = segments[segmentIndex + 1];
    if (
      next?.connector === 'and' &&
      isFlavourPair(index, tokens, next.tokens)
    ) {
      return false;
    }
    return (
      !next || !tokens.every(isModifier) || index.findPhrases(tokens).length > 0
    );
  });
}

/** True for "rice and wallaby": the unknown food may be meat or an allergen. */
function hasUnknownAddition(index: PhraseIndex, segments: Segment[]): boolean {
  return segments.some(
    ({ connector, tokens }) =>
      connector === 'and' &&
      !matchSegment(index, tokens) &&
      !tokens.every(isModifier),
  );
}

function matchName(
  index: PhraseIndex,
  tokens: string[],
  [firstClause = []]: string[][],
) {
  // "Stock (vegetable)" is complete only with its note, and "6 cloves" are whole.
  return (
    matchSegment(index, tokens) ??
    index.findExact([...firstClause, ...tokens]) ??
    index.findExact(['whole', ...tokens])
  );
}

function matchLine(index: PhraseIndex, line: ParsedLine): LineMatch {
  const words = readFoodWords(index, line);
  const { noteClauses } = words;
  const [first, ...others] = listFoodSegments(index, words.segments);
  const namedFood = first && matchName(index, first.tokens, noteClauses);
  if (
    !namedFood ||
    hasUnknownAddition(index, others) ||
    hasUnknownFood(index, words)
  ) {
    return {
      ingredient: null,
      mentionedIds: listUnique(listMentionedIds(index, words)),
    };
  }
  const context = { tokens: first.tokens, noteClauses, line };
  const food = disambiguateFood(index, { ...context, food: namedFood });
  const ingredient = selectFoodForm(index, { ...context, food });
  const namedIds = [food.id, ...listMentionedIds(index, words, first)];
  return {
    ingredient,
    mentionedIds: listUnique(namedIds).filter(id => id !== ingredient?.id),
  };
}

export function createIngredientMatcher(
  ingredients: readonly IngredientSummary[],
): IngredientMatcher {
  const index = createPhraseIndex(ingredients);
  return {
    getIngredient: id => index.table.get(id) ?? null,
    findByName: text => index.findExact(tokenizeFood(text)) ?? null,
    matchLine: line => matchLine(index, line),
  };
}
