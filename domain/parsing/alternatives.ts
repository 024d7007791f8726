import { findDietClaims } from './dietClaims';
import type { FoodWords } from './foodWords';
import type { PhraseIndex } from './phraseIndex';
import { readUnit } from './readUnit';
import { splitSegments } from './segments';
import { createTokenSet, isModifier } from './vocabulary';

/** Words that ask for the food which a substitute imitates: "or regular". */
const CONVENTIONAL_WORDS = createTokenSet(
  'regular normal ordinary standard real plain traditional conventional',
);

/** Words that name no further food: "or more, to taste", "with their juice". */
const REMARK_WORDS = createTokenSet(`
  more less fewer smaller larger bigger enough so to as if similar other another
  alternative equivalent something anything whatever whichever your their its
  both combination mix mixture omit skip leave none make see
  juice liquid brine puree
`);

/** Words that can precede a food or a remark: "or use a splash of". */
const FILLER_WORDS = createTokenSet('use sub substitute just even one an of x');

/** Matches the first token of a list of varieties: "such as Merlot, or Rioja". */
const EXAMPLE_START = /^(?:such|like)$/;

/** Matches a note clause that offers or adds a food, up to where that food starts. */
const FOOD_CLAUSE_START =
  /^(?:or |(?:cooked|boiled|fried|roasted) (?:in|with) |(?=(?:regular|normal|ordinary) (?:is|are|will|work)\b))/;

/** Lists the tokens of each food that a note offers or adds. */
function listNoteFoods(index: PhraseIndex, noteClauses: string[][]) {
  const exampleIndex = noteClauses.findIndex(([firstToken = '']) =>
    EXAMPLE_START.test(firstToken),
  );
  return noteClauses
    .slice(0, exampleIndex === -1 ? undefined : exampleIndex)
    .map(tokens => tokens.join(' '))
    .filter(clause => FOOD_CLAUSE_START.test(clause))
    .map(clause => clause.replace(FOOD_CLAUSE_START, '').split(' '))
    .flatMap(tokens => splitSegments(index, tokens))
    .filter(({ connector }) => connector === '' || connector === 'or');
}

/** Lists the alternatives and additions that contain no name from the table. */
function listUnnamedFoods(
  index: PhraseIndex,
  { segments, noteClauses }: FoodWords,
): string[][] {
  const nameFoods = segments.filter(
    ({ connector }) => connector === 'or' || connector === 'with',
  );
  return [...nameFoods, ...listNoteFoods(index, noteClauses)]
    .map(({ tokens }) => tokens)
    .filter(tokens => index.findPhrases(tokens).length === 0);
}

function isConventional(tokens: string[]): boolean {
  return tokens.some(token => CONVENTIONAL_WORDS.has(token));
}

function isRemark(tokens: string[]): boolean {
  const firstWord = tokens.find(
    token =>
      REMARK_WORDS.has(token) ||
      !(isModifier(token) || FILLER_WORDS.has(token) || readUnit(token)),
  );
  return firstWord === undefined || REMARK_WORDS.has(firstWord);
}

/**
 * Completes `tokens` with the ending of `nameTokens`: "oat milk (or regular)"
 * gives milk, and "soya yoghurt or Greek" gives Greek yoghurt.
 */
function findImpliedId(
  index: PhraseIndex,
  tokens: string[],
  nameTokens: string[],
): string | undefined {
  const prefix = isConventional(tokens) ? [] : tokens;
  return [2, 1]
    .filter(length => prefix.length > 0 || length < nameTokens.length)
    .map(length => index.findExact([...prefix, ...nameTokens.slice(-length)]))
    .find(Boolean)?.id;
}

/** Returns the ids of the foods that alternatives refer to without naming them. */
export function listImpliedIds(index: PhraseIndex, words: FoodWords): string[] {
  const nameTokens = words.segments[0]?.tokens ?? [];
  return listUnnamedFoods(index, words).flatMap(
    tokens => findImpliedId(index, tokens, nameTokens) ?? [],
  );
}

/**
 * True for "tofu or wallaby" and "rice, cooked in stock": the unknown food may
 * be meat or an allergen.
 */
export function hasUnknownFood(index: PhraseIndex, words: FoodWords): boolean {
  const nameTokens = words.segments[0]?.tokens ?? [];
  const isSubstitute = findDietClaims(index, nameTokens).length > 0;
  return listUnnamedFoods(index, words)
    .filter(tokens => !findImpliedId(index, tokens, nameTokens))
    .filter(tokens => findDietClaims(index, tokens).length === 0)
    .some(
      tokens => !isRemark(tokens) || (isSubstitute && isConventional(tokens)),
    );
}
