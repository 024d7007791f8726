import type { Aisle } from '../ingredients/aisles';
import type { Unit } from '../ingredients/units';

/** What a list row and its stored record have in common. */
export interface ItemFields {
  id: string;
  name: string;
  quantity: number | null;
  unit: Unit;
  aisle: Aisle;
  checked: boolean;
  manual: boolean;
}

export interface ShoppingItem extends ItemFields {
  ingredientId: string | null;
  staple: boolean;
  /** How much the row grew since it was ticked or cleared. */
  extraQuantity: number | null;
  /** Set when `quantity` covers only some days. A tick records this amount, so ticks stay comparable. */
  weekQuantity?: number | null;
  /** Distinct titles of the recipes that need the row. */
  recipeTitles: string[];
}
