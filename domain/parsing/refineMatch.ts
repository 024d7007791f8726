import type { IngredientSummary } from '../ingredients/types';
import { COUNT_UNIT, type Unit } from '../ingredients/units';
import type { ParsedLine } from './parseLine';
import { findVariant, type PhraseIndex } from './phraseIndex';
import { createTokenSet } from './vocabulary';

/** A match by name alone, with the context that can make it more exact. */
export interface NameMatch {
  food: IngredientSummary;
  tokens: string[];
  noteClauses: string[][];
  line: ParsedLine;
}

const STATES = ['tinned', 'dried', 'cooked', 'ground'];
const SEASONING_UNITS: readonly Unit[] = ['tsp', 'pinch', 'dash'];
/** A teaspoon of one of these, with no other word, comes from the spice rack. */
const RACK_SEASONINGS = createTokenSet(`
  coriander ginger clove cardamom thyme rosemary basil sage parsley dill
  marjoram tarragon
`);
const FRESH_NOTE = /fresh|chop|grate|mince|crush|leaves/i;
const TINNED_NOTE = /(?:^|\d ?|\b(?:g|ml|oz|ounces?)\.? )(?:can|tin)s?(?:,|$)/i;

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
  return food.id === 'red-pepper' && SEASONING_UNITS.includes(line.unit)
    ? index.table.get('chilli-flakes')
    : undefined;
}

function refineByUnit(index: PhraseIndex, { tokens, line }: NameMatch) {
  if (line.unit === 'stick' || line.unit === 'cube' || line.unit === 'bag') {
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
  return clause.length === 0 || isPreparation
    ? undefined
    : index.findExact([...clause, ...tokens]);
}

function refineByState(index: PhraseIndex, { food, tokens, line }: NameMatch) {
  const isTinned = line.unit === 'can' || TINNED_NOTE.test(line.note);
  const state = isTinned
    ? 'tinned'
    : STATES.find(word => tokens.includes(word));
  if (!state || food.id.includes(state)) {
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

/** Uses a line's amount and note to choose between the forms of its food. */
export function refineMatch(
  index: PhraseIndex,
  match: NameMatch,
): IngredientSummary {
  return (
    refineByNote(index, match) ??
    refinePepper(index, match) ??
    refineByState(index, match) ??
    refineByUnit(index, match) ??
    match.food
  );
}
