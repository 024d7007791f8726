import type { IngredientSummary } from './types';
import { COUNT_UNIT, type Unit } from './units';

/** Chooses singular or plural: "1 onion", "3 onions", "300 g onions". */
export function getDisplayName(
  ingredient: Pick<IngredientSummary, 'name' | 'plural'>,
  quantity: number | null,
  unit: Unit,
): string {
  const isSingular = unit === COUNT_UNIT && (quantity ?? 1) <= 1;
  return isSingular ? ingredient.name : (ingredient.plural ?? ingredient.name);
}
