import { expandLinks } from '../ingredients/links';
import type { IngredientSummary } from '../ingredients/types';
import { listImpliedIds } from './alternatives';
import { findDietClaims, isNegated } from './dietClaims';
import type { FoodWords } from './foodWords';
import { listInferredFoods } from './inferredFoods';
import { findFoodPhrases } from './matchSegment';
import { findVariant, type Phrase, type PhraseIndex } from './phraseIndex';
import { splitSegments, type Segment } from './segments';
import { createTokenSet, isModifier } from './vocabulary';

const PLANT_BASES = createTokenSet(`
  flax flaxseed linseed chia tofu soy oat pea hemp seed nut cashew macadamia
  walnut pecan pistachio shea
`);
const IMITATED_FOODS = createTokenSet('milk butter egg');
/** How many tokens before a food a claim such as "vegan" may start. */
const CLAIM_WINDOW = 6;

/** Returns the ids that an imitation of `food` is usually made of. */
function listImitationIds(index: PhraseIndex, food: IngredientSummary) {
  if (food.aisle === 'meat-and-fish') {
    return ['soy', 'wheat'].filter(id => index.table.has(id));
  }
  // Vegan ricotta has no entry, but vegan cheese has.
  return [food.id, ...food.linkedIds]
    .flatMap(id => index.table.get(id) ?? [])
    .filter(({ aisle }) => aisle === food.aisle)
    .flatMap(category => findVariant(index, ['vegan'], category)?.id ?? []);
}

/** Returns the food of `phrase`, or what remains of it under a diet claim. */
export function listPhraseIds(
  index: PhraseIndex,
  tokens: readonly string[],
  { ingredient, start }: Phrase,
): string[] {
  const prefix = tokens.slice(Math.max(0, start - CLAIM_WINDOW), start);
  // The claim in "if vegan skip the honey" does not describe the honey.
  const claims = findDietClaims(index, prefix).filter(
    claim =>
      claim.excludesFood(ingredient) &&
      prefix
        .slice(claim.end)
        .every(token => isModifier(token) || index.findExact([token])),
  );
  if (claims.length === 0) {
    return [ingredient.id];
  }
  const isAllowed = (id: string) => {
    const food = index.table.get(id);
    return food && !claims.some(claim => claim.excludesFood(food));
  };
  const remainingIds = expandLinks(ingredient.linkedIds, index.table).filter(
    isAllowed,
  );
  // Vegetarian Gruyère is still made of milk; vegan Gruyère is an imitation.
  const isImitation =
    ingredient.animalProduct &&
    !remainingIds.some(id => index.table.get(id)?.animalProduct);
  return isImitation
    ? [
        ...remainingIds,
        ...listImitationIds(index, ingredient).filter(isAllowed),
      ]
    : remainingIds;
}

/** True for the second word of "flax egg" and "macadamia milk". */
function isPlantImitation(tokens: readonly string[], { start, end }: Phrase) {
  return (
    PLANT_BASES.has(tokens[start - 1] ?? '') &&
    IMITATED_FOODS.has(tokens.slice(start, end).join(' '))
  );
}

function listSegmentIds(
  index: PhraseIndex,
  tokens: readonly string[],
  omitsHead: boolean,
) {
  return findFoodPhrases(index, tokens)
    .slice(0, omitsHead ? -1 : undefined)
    .filter(
      phrase => !isNegated(tokens, phrase) && !isPlantImitation(tokens, phrase),
    )
    .flatMap(phrase => listPhraseIds(index, tokens, phrase));
}

/** Reads "oyster" as a mushroom in "mushrooms (shiitake or oyster)". */
function completeKind(index: PhraseIndex, tokens: string[], noun: string) {
  const completed = [...tokens, noun];
  const [phrase] = index.findPhrases(completed).slice(-1);
  const category = index.findExact([noun]);
  const isKind =
    phrase &&
    category &&
    phrase.start < tokens.length &&
    phrase.end === completed.length &&
    category.aisle === 'produce' &&
    !isModifier(tokens[tokens.length - 1] ?? '') &&
    index.reachesId(phrase.ingredient, category.id);
  return isKind ? completed : tokens;
}

/** Leaves out the verb in "to sprinkle", which is also the name of a food. */
function omitVerbs(tokens: string[]): string[] {
  return tokens.filter(
    (token, tokenIndex) =>
      tokens[tokenIndex - 1] !== 'to' ||
      !/^(?:sprinkle|toast|wrap)$/.test(token),
  );
}

/**
 * Returns every food that a line names and does not rule out, apart from the
 * main noun of `matchedSegment`, which the match already accounts for.
 */
export function listMentionedIds(
  index: PhraseIndex,
  words: FoodWords,
  matchedSegment?: Segment,
): string[] {
  const { segments, noteClauses } = words;
  const noun = segments[segments.length - 1]?.tokens.slice(-1)[0] ?? '';
  const nameIds = segments.flatMap(segment =>
    listSegmentIds(index, segment.tokens, segment === matchedSegment),
  );
  const noteIds = noteClauses
    .flatMap(clause => splitSegments(index, omitVerbs(clause)))
    .flatMap(({ tokens }) =>
      listSegmentIds(index, completeKind(index, tokens, noun), false),
    );
  const inferredIds = listInferredFoods(index, words)
    .filter(({ tokens, phrase }) => !isNegated(tokens, phrase))
    .flatMap(({ tokens, phrase }) => listPhraseIds(index, tokens, phrase));
  return [
    ...nameIds,
    ...noteIds,
    ...listImpliedIds(index, words),
    ...inferredIds,
  ];
}
