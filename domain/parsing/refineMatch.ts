import type { IngredientSummary } from '../ingredients/types';
import { COUNT_UNIT, type Unit } from '../ingredients/units';
import type { ParsedLine } from './parseLine';
import { findVariant, listNames, type PhraseIndex } from './phraseIndex';
import { createTokenSet, tokenizeFood } from './vocabulary';

/** A match by name alone, with the context that can make it more exact. */
export interface NameMatch {
  food: IngredientSummary;
  tokens: string[];
  noteClauses: string[][];
  line: ParsedLine;
}

const PRESERVED_STATES = ['pickled', 'preserved', 'candied', 'dried'];
const STATES = [
  ...PRESERVED_STATES,
  'tinned',
  'cooked',
  'steamed',
  'boiled',
  'ground',
];
/** Units that are part of some names: "cinnamon stick", "stock cube". */
const NAMING_UNITS: readonly Unit[] = ['stick', 'cube', 'bag', 'ear'];
const SEASONING_UNITS: readonly Unit[] = ['tsp', 'pinch', 'dash'];
/** A teaspoon of one of these, with no other word, comes from the spice rack. */
const RACK_SEASONINGS = createTokenSet(`
  coriander ginger clove cardamom thyme rosemary basil sage parsley dill
  marjoram tarragon
`);
const FRESH_NOTE = /fresh|chop|grate|mince|crush|leaves/i;
const TINNED_NOTE = /(?:^|\d ?|\b(?:g|ml|oz|ounces?)\.? )(?:can|tin)s?(?:,|$)/i;

function isTinned(line: ParsedLine): boolean {
  return line.unit === 'can' || TINNED_NOTE.test(line.note);
}

/** Returns a state that the line gives and no name of the matched food does. */
function findState({ food, tokens }: NameMatch): string | undefined {
  return STATES.find(
    state =>
      tokens.includes(state) &&
      !listNames(food).some(name => tokenizeFood(name).includes(state)),
  );
}

/** "Chopped tomatoes" come in a tin, unless they are fresh, counted or spooned. */
function refineTomato(index: PhraseIndex, { tokens, line }: NameMatch) {
  const name = tokens.join(' ');
  const isFresh =
    /^(?:(?:finely|roughly|fresh|ripe|chopped|diced) )+tomato$/.test(name) &&
    (/fresh|ripe/.test(name) ||
      [COUNT_UNIT, 'cup', 'tbsp'].includes(line.unit)) &&
    !/\b(?:can|tin)|\d/i.test(line.note);
  return isFresh ? index.table.get('tomato') : undefined;
}

/** "Pepper" is a spice or a vegetable, and only the amount tells which. */
function refinePepper(index: PhraseIndex, { food, tokens, line }: NameMatch) {
  const isCounted = line.unit === COUNT_UNIT && line.quantity !== null;
  const isVegetable =
    isCounted ||
    /slice|dice|chop|seeded/i.test(line.name + line.note) ||
    /peppers\b/i.test(line.name);
  if (food.id === 'black-pepper' && !tokens.includes('black') && isVegetable) {
    return index.table.get('bell-pepper');
  }
  return food.id === 'red-pepper' &&
    !isVegetable &&
    !tokens.includes('bell') &&
    SEASONING_UNITS.includes(line.unit)
    ? index.table.get('chilli-flakes')
    : undefined;
}

/** Their tokens are equal, but only American "chili powder" is a mild blend. */
function refineChilliPowder(index: PhraseIndex, { tokens, line }: NameMatch) {
  const id = /chili/i.test(line.name) ? 'mild-chilli-powder' : 'chilli-powder';
  return tokens.join(' ') === 'chilli powder' ? index.table.get(id) : undefined;
}

function refineByUnit(index: PhraseIndex, { tokens, line }: NameMatch) {
  if (NAMING_UNITS.includes(line.unit)) {
    return index.findExact([...tokens, line.unit]);
  }
  const isFromRack =
    SEASONING_UNITS.includes(line.unit) &&
    RACK_SEASONINGS.has(tokens.join(' ')) &&
    !FRESH_NOTE.test(line.note);
  return isFromRack
    ? (index.findExact(['ground', ...tokens]) ??
        index.findExact(['dried', ...tokens]))
    : undefined;
}

/** Reads a name that continues in the note: "flour, wholemeal". */
function refineByNote(index: PhraseIndex, { tokens, noteClauses }: NameMatch) {
  const [clause = []] = noteClauses;
  // "Tomatoes, diced" are fresh, although "diced tomatoes" come in a tin.
  const isPreparation = clause.some(
    token =>
      /ed$/.test(token) && !/^(?:dried|tinned|smoked|unsalted)$/.test(token),
  );
  const hasAlternatives = noteClauses.some(words => words.includes('or'));
  return clause.length === 0 || isPreparation || hasAlternatives
    ? undefined
    : index.findExact([...clause, ...tokens]);
}

function refineByState(index: PhraseIndex, match: NameMatch) {
  const { food } = match;
  const state = isTinned(match.line) ? 'tinned' : findState(match);
  if (!state) {
    return undefined;
  }
  // Cooking triples the weight of a grain, so "cooked penne" is cooked pasta.
  const categories =
    state === 'cooked' && food.aisle === 'grains'
      ? food.linkedIds
          .flatMap(id => index.table.get(id) ?? [])
          .filter(({ aisle }) => aisle === 'grains')
      : [];
  return [food, ...categories]
    .map(candidate => findVariant(index, [state], candidate))
    .find(Boolean);
}

/** In American lines, tinned or leftover "chili" is a meat stew. */
function isChilliStew({ food, tokens, line }: NameMatch): boolean {
  return (
    food.id === 'chilli' &&
    (isTinned(line) || tokens.includes('tinned') || tokens.includes('leftover'))
  );
}

/** Uses a line's note and amount to tell apart foods that share a name. */
export function disambiguateFood(
  index: PhraseIndex,
  match: NameMatch,
): IngredientSummary {
  return (
    refineByNote(index, match) ??
    refinePepper(index, match) ??
    refineTomato(index, match) ??
    refineChilliPowder(index, match) ??
    match.food
  );
}

/**
 * Chooses between the fresh, dried, tinned and cooked entries of a food.
 * Returns null for preserved produce that the table lacks.
 */
export function selectFoodForm(
  index: PhraseIndex,
  match: NameMatch,
): IngredientSummary | null {
  const isOtherProduct =
    match.food.aisle === 'produce' &&
    PRESERVED_STATES.includes(findState(match) ?? '');
  return (
    refineByState(index, match) ??
    refineByUnit(index, match) ??
    (isOtherProduct || isChilliStew(match) ? null : match.food)
  );
}
