import type { Aisle } from '../ingredients/aisles';
import type { IngredientSummary } from '../ingredients/types';
import type { Phrase, PhraseIndex } from './phraseIndex';
import { createTokenSet } from './vocabulary';

/** Words such as "vegan" or "egg-free", which rule foods out. */
export interface DietClaim {
  tokens: string[];
  /** The words that start the name of a food which meets the claim. */
  namePrefix: string[];
  /** The index of the token after the claim. */
  end: number;
  excludesFood(ingredient: IngredientSummary): boolean;
}

const ANIMAL = 'animal';
const FLESH = 'flesh';

/** What each claim rules out: ANIMAL, FLESH or an ingredient id. */
const EXCLUSIONS_BY_CLAIM = new Map(
  Object.entries({
    vegan: ANIMAL,
    'plant based': ANIMAL,
    plantbased: ANIMAL,
    vegetarian: FLESH,
    veggie: FLESH,
    meatless: FLESH,
    'meat free': FLESH,
    fishless: FLESH,
    'fish free': FLESH,
    'rennet free': FLESH,
    'gelatine free': FLESH,
    mock: FLESH,
    faux: FLESH,
    'dairy free': 'milk',
    'milk free': 'milk',
    'non dairy': 'milk',
    nondairy: 'milk',
    eggless: 'egg',
    'egg free': 'egg',
    gf: 'gluten',
    'gluten free': 'gluten',
    'grain free': 'gluten',
    'wheat free': 'wheat',
    'nut free': 'tree-nuts',
    'peanut free': 'peanut',
    'soy free': 'soy',
  }),
);

const FIRST_CLAIM_TOKENS = new Set(
  [...EXCLUSIONS_BY_CLAIM.keys()].map(claim => claim.split(' ')[0]),
);

const NEGATING_PREFIXES = createTokenSet('no not non without');
const NEGATING_SUFFIXES = createTokenSet('free less replacer alternative');
/** "Chicken-style" is an imitation, but "teriyaki-style" has the sauce in it. */
const IMITATED_AISLES: readonly Aisle[] = ['meat-and-fish', 'chilled'];

/** True for the food in "egg-free", "chicken-style" and "not peanut oil". */
export function isNegated(
  tokens: readonly string[],
  { ingredient, start, end }: Phrase,
): boolean {
  const isFreeRange = tokens[end + 1] === 'range';
  return (
    NEGATING_PREFIXES.has(tokens[start - 1] ?? '') ||
    (tokens[end] === 'style' && IMITATED_AISLES.includes(ingredient.aisle)) ||
    (NEGATING_SUFFIXES.has(tokens[end] ?? '') && !isFreeRange)
  );
}

function isExcluded(
  index: PhraseIndex,
  ingredient: IngredientSummary,
  exclusion: string,
): boolean {
  if (exclusion === ANIMAL) {
    return ingredient.animalProduct;
  }
  return exclusion === FLESH
    ? ingredient.containsMeat || ingredient.containsFish
    : index.reachesId(ingredient, exclusion);
}

export function findDietClaims(
  index: PhraseIndex,
  tokens: readonly string[],
): DietClaim[] {
  // Several rules ask this of every line, and few lines make a claim.
  if (!tokens.some(token => FIRST_CLAIM_TOKENS.has(token))) {
    return [];
  }
  return tokens.flatMap((token, start) => {
    const end = start + (EXCLUSIONS_BY_CLAIM.has(token) ? 1 : 2);
    const claimTokens = tokens.slice(start, end);
    const exclusion = EXCLUSIONS_BY_CLAIM.get(claimTokens.join(' '));
    if (!exclusion || /^no[nt]$/.test(tokens[start - 1] ?? '')) {
      return [];
    }
    const excludesFood = (ingredient: IngredientSummary) =>
      isExcluded(index, ingredient, exclusion);
    const namePrefix = exclusion === ANIMAL ? ['vegan'] : claimTokens;
    return { tokens: claimTokens, namePrefix, end, excludesFood };
  });
}
