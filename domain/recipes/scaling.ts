import type { IngredientLine, Recipe } from './types';

export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 12;

function roundToTwoSignificantDigits(value: number): number {
  // The first pass removes float error, such as 0.35 * 3 = 1.0499999999999998.
  const [mantissa, exponent] = value.toExponential(10).split('e');
  const leadingDigits = Math.round(Number(`${mantissa}e1`));
  return Number(`${leadingDigits}e${Number(exponent) - 1}`);
}

/** Scales from the original amounts, which stay exact at the recipe's own servings. */
export function scaleLines(
  recipe: Pick<Recipe, 'ingredients' | 'servings'>,
  servings: number,
): IngredientLine[] {
  if (servings === recipe.servings) {
    return recipe.ingredients;
  }
  const scaleQuantity = (quantity: number | null) =>
    quantity === null
      ? null
      : roundToTwoSignificantDigits((quantity * servings) / recipe.servings);
  return recipe.ingredients.map(line => ({
    ...line,
    quantity: scaleQuantity(line.quantity),
    quantityMax: scaleQuantity(line.quantityMax),
  }));
}
