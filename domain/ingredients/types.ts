import type { FootprintClass } from '../nutrition/footprint';
import type { Nutrients } from '../nutrition/nutrients';
import type { Aisle } from './aisles';
import type { PieceUnit } from './units';

export const WATER_ID = 'water';

/** The fields of an ingredient that the phone stores. */
export interface IngredientSummary {
  id: string;
  name: string;
  plural: string | null;
  aliases: string[];
  aisle: Aisle;
  /** What this food contains or is a kind of. */
  linkedIds: string[];
  staple: boolean;
  /** True for an entry that only groups others, such as gluten. */
  family: boolean;
  containsMeat: boolean;
  containsFish: boolean;
  animalProduct: boolean;
}

/** Grams per piece unit; `each` is the weight of a plain count. */
export type PieceWeights = Partial<Record<PieceUnit | 'each', number>>;

export interface Ingredient extends IngredientSummary {
  fdcId: number | null;
  nutrientsPer100g: Nutrients;
  /** True when the nutrients come from a similar food or a mix of foods. */
  nutrientsEstimated: boolean;
  footprintClass: FootprintClass | null;
  /** The crop that this food counts as among a week's different plants. */
  plant: string | null;
  /** Grams per millilitre. */
  density: number | null;
  weights: PieceWeights;
}

export type IngredientTable<Entry extends IngredientSummary = Ingredient> =
  ReadonlyMap<string, Entry>;
