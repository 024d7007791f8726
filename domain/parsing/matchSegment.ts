import type { IngredientSummary } from '../ingredients/types';
import { findDietClaims } from './dietClaims';
import { findVariant, type Phrase, type PhraseIndex } from './phraseIndex';
import { COLOURS, DESCRIPTORS, FORM_WORDS, createTokenSet } from './vocabulary';

/** More tokens than this are a sentence, not the name of a food. */
const MAX_TOKEN_COUNT = 16;

/** Nouns that the preceding word can turn into another food: "shea butter". */
const GENERIC_NOUNS = createTokenSet(`
  milk butter cream flour oil fat pepper bean nut seed water egg meat mince
  steak sauce paste powder juice syrup stock berry pea tea ice chip
`);

/** Foods whose name before another food is usually a flavour: "garlic naan". */
const FLAVOURS = createTokenSet(`
  vanilla garlic herb lemon lime orange chilli honey maple cinnamon basil
  rosemary sesame salt sugar
`);

export function isModifier(token: string): boolean {
  return (
    DESCRIPTORS.has(token) ||
    FORM_WORDS.has(token) ||
    COLOURS.has(token) ||
    /^[\d¼-¾]/.test(token)
  );
}

/** Returns the phrases that name a food, without "cloves" in "garlic cloves". */
export function findFoodPhrases(
  index: PhraseIndex,
  tokens: readonly string[],
): Phrase[] {
  return index.findPhrases(tokens).filter((phrase, phraseIndex, phrases) => {
    const previousEnd = phrases[phraseIndex - 1]?.end ?? -1;
    return (
      previousEnd < phrase.start ||
      !tokens
        .slice(previousEnd, phrase.end)
        .every(token => FORM_WORDS.has(token))
    );
  });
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
    ...claims.flatMap(claim => findVariant(index, claim.tokens, food) ?? []),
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
  const phrases = findFoodPhrases(index, tokens);
  const head = phrases.pop();
  if (
    !head ||
    tokens.length > MAX_TOKEN_COUNT ||
    !tokens.slice(head.end).every(isModifier)
  ) {
    return null;
  }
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
