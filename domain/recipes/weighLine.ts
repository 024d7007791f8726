import { convertToGrams } from '../ingredients/grams';
import { WATER_ID, type Ingredient } from '../ingredients/types';
import { COUNT_UNIT, isMassUnit } from '../ingredients/units';
import type { IngredientLine } from './types';

const DISCRETIONARY_AMOUNT =
  /to taste|as needed|optional|garnish|greas|dust|sprinkl/i;
const SINGLE_ITEM =
  /(?:^|\b(?:of|from) )an? (?!few|little|bit|couple|drizzle|squeeze|touch|lot)/i;
/** A 400 g tin of pulses holds 240 g once drained. */
const DRAINED_SHARE = 0.6;

function isDiscretionary(line: IngredientLine, ingredient: Ingredient) {
  return (
    ingredient.aisle === 'spices' ||
    ingredient.id === WATER_ID ||
    DISCRETIONARY_AMOUNT.test(line.text)
  );
}

/** True when `line` states the size of a whole tin and says to drain it. */
function includesDrainedLiquid({ unit, unitSize, text }: IngredientLine) {
  return (
    (unit === 'can' ? unitSize !== undefined : isMassUnit(unit)) &&
    /\b(?:tin|can)s?\b/i.test(text) &&
    /\b(?:drained|rinsed)\b/i.test(text) &&
    !/(?:not|\d ?g|oz) drained|drained weight/i.test(text)
  );
}

/**
 * Returns the grams that `line` adds to a recipe: 0 for "salt to taste", the
 * midpoint for a range, and null when the amount cannot be converted. A size
 * that the line states takes precedence over the table's weights.
 */
export function weighLine(
  line: IngredientLine,
  ingredient: Ingredient,
): number | null {
  const hasAmount =
    line.quantity !== null ||
    line.unit !== COUNT_UNIT ||
    line.unitSize !== undefined ||
    (SINGLE_ITEM.test(line.text) && 'each' in ingredient.weights);
  if (!hasAmount) {
    return isDiscretionary(line, ingredient) ? 0 : null;
  }
  // "Pinch of salt" and "a lemon" have no quantity.
  const quantity = line.quantity ?? 1;
  const midpoint = (quantity + (line.quantityMax ?? quantity)) / 2;
  const { unitSize } = line;
  const statedGrams =
    unitSize &&
    convertToGrams(midpoint * unitSize.quantity, unitSize.unit, ingredient);
  const grams = statedGrams ?? convertToGrams(midpoint, line.unit, ingredient);
  return grams !== null && includesDrainedLiquid(line)
    ? grams * DRAINED_SHARE
    : grams;
}
