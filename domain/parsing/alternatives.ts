import { findDietClaims } from './dietClaims';
import type { FoodWords } from './foodWords';
import type { PhraseIndex } from './phraseIndex';
import { readUnit } from './readUnit';
import { splitSegments, type Segment } from './segments';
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
  /^(?:or |(?:cooked|boiled|fried|roasted|sauteed|brushed|dressed|marinated|stuffed|topped|tossed) (?:in|with) |(?=(?:regular|normal|ordinary) (?:is|are|will|work)\b))/;

/** Matches a note clause that allows another kind of the food, and captures that kind. */
const SUBSTITUTE_CLAUSE =
  /^(?:(?:you )?(?:can|could) (?:also )?(?:use|sub)|sub|substitute|swap (?:for|with)) (.+)$|^(.{1,30}?) (?:(?:will |would )?also work|(?:(?:will |would )?work|is fine)(?: \w+)? (?:too|as well))/;

/** Matches the condition in "or Greek if you like". */
const CONDITION = / (?:if|for|instead|when)\b.*/;

/** Drops the clauses from "such as" on, which list varieties. */
export function omitExamples(noteClauses: string[][]): string[][] {
  const exampleIndex = noteClauses.findIndex(([firstToken = '']) =>
    EXAMPLE_START.test(firstToken),
  );
  return noteClauses.slice(0, exampleIndex === -1 ? undefined : exampleIndex);
}

/** Lists the tokens of each food that a note offers or adds. */
export function listNoteFoods(
  index: PhraseIndex,
  noteClauses: string[][],
): Segment[] {
  return omitExamples(noteClauses)
    .map(tokens => tokens.join(' '))
    .filter(clause => FOOD_CLAUSE_START.test(clause))
    .map(clause =>
      clause.replace(FOOD_CLAUSE_START, '').replace(CONDITION, '').split(' '),
    )
    .flatMap(tokens => splitSegments(index, tokens))
    .filter(({ connector }) => connector === '' || connector === 'or');
}

/** Lists the tokens of each alternative and addition. */
function listOtherFoods(
  index: PhraseIndex,
  { segments, noteClauses }: FoodWords,
): string[][] {
  const nameFoods = segments.filter(
    ({ connector }) => connector === 'or' || connector === 'with',
  );
  return [...nameFoods, ...listNoteFoods(index, noteClauses)].map(
    ({ tokens }) => tokens,
  );
}

/** Returns the tokens of "AP" for "rice flour (AP works too)". */
function listSubstitutes(noteClauses: string[][]): string[][] {
  return noteClauses.flatMap(tokens => {
    const match = SUBSTITUTE_CLAUSE.exec(tokens.join(' '));
    const substitute = match?.[1] ?? match?.[2];
    return substitute ? [substitute.replace(CONDITION, '').split(' ')] : [];
  });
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
  const namesNoFood = index.findPhrases(tokens).length === 0;
  const prefix = namesNoFood && isConventional(tokens) ? [] : tokens;
  return [2, 1]
    .filter(length => prefix.length > 0 || length < nameTokens.length)
    .map(length => index.findExact([...prefix, ...nameTokens.slice(-length)]))
    .find(Boolean)?.id;
}

/** Returns the ids of the foods that alternatives refer to without naming them. */
export function listImpliedIds(index: PhraseIndex, words: FoodWords): string[] {
  const nameTokens = words.segments[0]?.tokens ?? [];
  return [
    ...listOtherFoods(index, words),
    ...listSubstitutes(words.noteClauses),
  ].flatMap(tokens => findImpliedId(index, tokens, nameTokens) ?? []);
}

/**
 * True for "tofu or wallaby" and "rice, cooked in stock": the unknown food may
 * be meat or an allergen.
 */
export function hasUnknownFood(index: PhraseIndex, words: FoodWords): boolean {
  const nameTokens = words.segments[0]?.tokens ?? [];
  const isSubstitute = findDietClaims(index, nameTokens).length > 0;
  return listOtherFoods(index, words)
    .filter(tokens => index.findPhrases(tokens).length === 0)
    .filter(tokens => !findImpliedId(index, tokens, nameTokens))
    .filter(tokens => findDietClaims(index, tokens).length === 0)
    .some(
      tokens => !isRemark(tokens) || (isSubstitute && isConventional(tokens)),
    );
}
