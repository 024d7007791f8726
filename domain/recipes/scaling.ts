import type { IngredientLine } from './types';

export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 12;

function roundToTwoSignificantDigits(value: number): number {
  // The first pass removes float error, such as 0.35 * 3 = 1.0499999999999998.
  const [mantissa, exponent] = value.toExponential(10).split('e');
  const leadingDigits = Math.round(Number(`${mantissa}e1`));
  return Number(`${leadingDigits}e${Number(exponent) - 1}`);
}

/** Scales the original `line` of a recipe for `recipeServings` to `servings`. */
export function scaleLine(
  line: IngredientLine,
  recipeServings: number,
  servings: number,
): IngredientLine {
  if (servings === recipeServings) {
    return line;
  }
  const scaleQuantity = (quantity: number | null) =>
    quantity === null
      ? null
      : roundToTwoSignificantDigits((quantity * servings) / recipeServings);
  return {
    ...line,
    quantity: scaleQuantity(line.quantity),
    quantityMax: scaleQuantity(line.quantityMax),
  };
}
