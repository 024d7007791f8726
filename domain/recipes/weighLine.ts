import { convertToGrams } from '../ingredients/grams';
import { WATER_ID, type Ingredient } from '../ingredients/types';
import { COUNT_UNIT } from '../ingredients/units';
import type { IngredientLine } from './types';

const DISCRETIONARY_AMOUNT =
  /to taste|as needed|optional|garnish|greas|dust|sprinkl/i;

function isDiscretionary(line: IngredientLine, ingredient: Ingredient) {
  return (
    ingredient.aisle === 'spices' ||
    ingredient.id === WATER_ID ||
    DISCRETIONARY_AMOUNT.test(line.text)
  );
}

/**
 * Returns the grams that `line` adds to a recipe: 0 for "salt to taste", the
 * midpoint for a range, and null when the amount cannot be converted.
 */
export function weighLine(
  line: IngredientLine,
  ingredient: Ingredient,
): number | null {
  if (line.quantity === null && line.unit === COUNT_UNIT) {
    return isDiscretionary(line, ingredient) ? 0 : null;
  }
  // "Pinch of salt" has a unit and no quantity.
  const quantity = line.quantity ?? 1;
  const midpoint = (quantity + (line.quantityMax ?? quantity)) / 2;
  return convertToGrams(midpoint, line.unit, ingredient);
}
