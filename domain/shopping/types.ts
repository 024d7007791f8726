import type { Aisle } from '../ingredients/aisles';
import type { Unit } from '../ingredients/units';

export interface ShoppingItem {
  id: string;
  ingredientId: string | null;
  name: string;
  quantity: number | null;
  unit: Unit;
  aisle: Aisle;
  checked: boolean;
  manual: boolean;
  staple: boolean;
  /** How much the row grew since it was ticked or cleared. */
  extraQuantity: number | null;
  /** Distinct titles of the recipes that need the row. */
  recipeTitles: string[];
}
