import type { IngredientSummary } from '../ingredients/types';
import { findDietClaims, isNegated } from './dietClaims';
import { isDishPrefix } from './dishWords';
import { findVariant, type Phrase, type PhraseIndex } from './phraseIndex';
import { createTokenSet, FORM_WORDS, isModifier } from './vocabulary';

/** More tokens than this are a sentence, not the name of a food. */
export const MAX_TOKEN_COUNT = 16;

/** Nouns that the preceding word can turn into another food: "shea butter". */
const GENERIC_NOUNS = createTokenSet(`
  milk butter cream flour oil fat pepper bean nut seed water egg meat mince
  steak sauce paste powder juice syrup stock berry pea tea ice chip cheese noodle
`);

/** Foods whose name before another food is usually a flavour: "garlic naan". */
const FLAVOURS = createTokenSet(`
  vanilla garlic herb lemon lime orange chilli honey maple cinnamon basil
  rosemary sesame salt sugar
`);

/** Descriptors that name another food when they come last: "lamb fat". */
const BY_PRODUCTS = createTokenSet('fat bone skin');
const SPICE_FORMS = createTokenSet('powder seasoning spice mix');

/** True when `food` followed by `suffix` is still that food. */
function isNeutralSuffix(suffix: string[], food: IngredientSummary): boolean {
  return (
    !BY_PRODUCTS.has(suffix.join(' ')) &&
    suffix.every(
      token =>
        isModifier(token) ||
        (food.aisle === 'spices' && SPICE_FORMS.has(token)),
    )
  );
}

/** Returns the phrases that name a food, without "cloves" in "garlic cloves". */
export function findFoodPhrases(
  index: PhraseIndex,
  tokens: readonly string[],
): Phrase[] {
  return index.findPhrases(tokens).filter((phrase, phraseIndex, phrases) => {
    const previous = phrases[phraseIndex - 1];
    if (!previous || previous.end < phrase.start) {
      return true;
    }
    const addsOnlyForm = tokens
      .slice(previous.end, phrase.end)
      .every(token => FORM_WORDS.has(token));
    // "Lettuce leaves" adds nothing to "butter lettuce", which it overlaps.
    const isSameFood =
      previous.end === phrase.start ||
      index.reachesId(previous.ingredient, phrase.ingredient.id);
    return !(addsOnlyForm && isSameFood);
  });
}

/** True for "garlic" and "herb cheese", which are one food: a flavoured cheese. */
export function isFlavourPair(
  index: PhraseIndex,
  tokens: readonly string[],
  nextTokens: readonly string[],
): boolean {
  const head = findFoodPhrases(index, nextTokens).pop();
  return (
    tokens.every(token => FLAVOURS.has(token) || isModifier(token)) &&
    FLAVOURS.has(nextTokens[0] ?? '') &&
    (head?.start ?? 0) > 0
  );
}

/** Joins `head` to words that stand apart from it: "red" in "red ripe chilli". */
function findSplitName(
  index: PhraseIndex,
  tokens: readonly string[],
  head: Phrase,
): IngredientSummary | undefined {
  const headTokens = tokens.slice(head.start, head.end);
  const otherTokens = [
    ...tokens.slice(0, head.start),
    ...tokens.slice(head.end),
  ];
  return [2, 1]
    .flatMap(length =>
      otherTokens.map((_, start) => otherTokens.slice(start, start + length)),
    )
    .map(prefix => index.findExact([...prefix, ...headTokens]))
    .find(ingredient => ingredient && ingredient !== head.ingredient);
}

/** Returns the one food that all `phrases` describe, or null if they conflict. */
function reconcilePhrases(
  index: PhraseIndex,
  tokens: readonly string[],
  phrases: readonly Phrase[],
  headFood: IngredientSummary,
): IngredientSummary | null {
  let food = headFood;
  for (const { ingredient, start, end } of phrases) {
    const isFlavour = tokens
      .slice(start, end)
      .every(token => FLAVOURS.has(token) || isModifier(token));
    if (index.reachesId(ingredient, food.id)) {
      // "Penne pasta" names a kind and then its category.
      food = ingredient;
    } else if (!isFlavour && !index.reachesId(food, ingredient.id)) {
      return null;
    }
  }
  return food;
}

/** Replaces `food` with its "vegan" or "gluten-free" entry where one is claimed. */
function applyDietClaims(
  index: PhraseIndex,
  tokens: readonly string[],
  food: IngredientSummary,
): IngredientSummary | null {
  const claims = findDietClaims(index, tokens);
  const candidates = [
    food,
    ...claims.flatMap(
      claim => findVariant(index, claim.namePrefix, food) ?? [],
    ),
  ];
  return (
    candidates.find(
      candidate => !claims.some(claim => claim.excludesFood(candidate)),
    ) ?? null
  );
}

/**
 * Matches the words for a single food. English puts the main noun last, so the
 * last phrase decides, and an unknown word after it leaves the food unmatched.
 */
export function matchSegment(
  index: PhraseIndex,
  tokens: readonly string[],
): IngredientSummary | null {
  const head = findFoodPhrases(index, tokens).pop();
  if (
    !head ||
    isNegated(tokens, head) ||
    tokens.length > MAX_TOKEN_COUNT ||
    isDishPrefix(tokens.slice(0, head.start), head.ingredient) ||
    !isNeutralSuffix(tokens.slice(head.end), head.ingredient)
  ) {
    return null;
  }
  const phrases = findFoodPhrases(index, tokens.slice(0, head.start)).filter(
    phrase => !isNegated(tokens, phrase),
  );
  const splitName = findSplitName(index, tokens, head);
  const previousToken = tokens[head.start - 1];
  const isUnknownCompound =
    GENERIC_NOUNS.has(tokens.slice(head.start, head.end).join(' ')) &&
    previousToken !== undefined &&
    !isModifier(previousToken) &&
    !phrases.some(
      phrase =>
        phrase.end === head.start &&
        index.reachesId(phrase.ingredient, head.ingredient.id),
    );
  if (isUnknownCompound && !splitName) {
    return null;
  }
  const food = reconcilePhrases(
    index,
    tokens,
    phrases,
    splitName ?? head.ingredient,
  );
  return food && applyDietClaims(index, tokens, food);
}
