import { listUnique } from '../collections';
import type { IngredientSummary } from '../ingredients/types';
import { hasUnknownFood } from './alternatives';
import { isDishNote, listDishFormIds, listLoafIds } from './dishWords';
import { readFoodWords } from './foodWords';
import { isFlavourPair, matchSegment, MAX_TOKEN_COUNT } from './matchSegment';
import { listMentionedIds } from './mentions';
import type { ParsedLine } from './parseLine';
import { createPhraseIndex, type PhraseIndex } from './phraseIndex';
import { disambiguateFood, selectFoodForm } from './refineMatch';
import type { Segment } from './segments';
import { listStepOnlyIds, type RecipeText } from './stepFoods';
import { hasGlossaryAddition, hasUnknownWord } from './unknownWords';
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
  listStepOnlyIds(recipe: RecipeText): string[];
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

/** True for "marinated tofu", "carrots or glazed parsnips" and "beans in sauce". */
function hasUnknownQualifier(index: PhraseIndex, segments: Segment[]): boolean {
  return segments
    .filter(
      ({ connector, tokens }) =>
        connector === 'in' || index.findPhrases(tokens).length > 0,
    )
    .some(
      ({ tokens }) =>
        tokens.length > MAX_TOKEN_COUNT || hasUnknownWord(index, tokens),
    );
}

/** Returns the word after the food's name. In "1 banana loaf" it was read as the unit. */
function getFormWord(
  index: PhraseIndex,
  { tokens }: Segment,
  { unit }: ParsedLine,
): string {
  if (unit === 'loaf') {
    return unit;
  }
  const lastIndex = tokens.length - 1;
  return index.findPhraseAt(tokens, lastIndex) ? '' : (tokens[lastIndex] ?? '');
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
      mentionedIds: listUnique([
        ...listMentionedIds(index, words),
        ...listLoafIds(index, line),
      ]),
    };
  }
  const { tokens } = first;
  const food = disambiguateFood(index, {
    food: namedFood,
    tokens,
    noteClauses,
    line,
  });
  const form = selectFoodForm(index, { food, tokens, noteClauses, line });
  const dishIds = listDishFormIds(index, food, getFormWord(index, first, line));
  const isUncertain =
    dishIds.length > 0 ||
    noteClauses.some(isDishNote) ||
    hasGlossaryAddition(index, tokens, food) ||
    hasUnknownQualifier(index, words.segments);
  const ingredient = isUncertain ? null : form;
  const namedIds = [
    food.id,
    (form ?? food).id,
    ...dishIds,
    ...listMentionedIds(index, words, first),
  ];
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
    listStepOnlyIds: recipe => listStepOnlyIds(index, recipe),
  };
}
