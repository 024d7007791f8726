import type { Aisle } from '../ingredients/aisles';
import type { AllergenId } from '../ingredients/allergens';
import type { Measure, Unit } from '../ingredients/units';
import type { NutrientKey, Nutrients } from '../nutrition/nutrients';
import type { Diet } from './diet';

export const CONTENT_STATUSES = ['draft', 'published', 'archived'] as const;

export type ContentStatus = (typeof CONTENT_STATUSES)[number];
export type RecipeSource = 'catalogue' | 'imported' | 'own';

export interface IngredientLine {
  /** Null when the line matches no ingredient. */
  ingredientId: string | null;
  name: string;
  quantity: number | null;
  /** The upper end of a range such as "2-3". */
  quantityMax: number | null;
  unit: Unit;
  /** The size of one `unit`, where stated: 400 g in "2 x 400 g tins". */
  unitSize?: Measure;
  aisle: Aisle;
  /** Preparation, such as "finely chopped". */
  note: string;
  /** The line as it was written. */
  text: string;
  /** Other foods that `text` names, such as lard in "oil or lard". */
  mentionedIds: string[];
}

export interface Step {
  order: number;
  text: string;
  timerSeconds: number | null;
  timerLabel: string | null;
  /** Indexes into `Recipe.ingredients`. */
  lineIndexes: number[];
}

/** Everything that is computed from a recipe's lines. */
export interface RecipeFacts {
  diet: Diet;
  /** False when a line is unmatched, so `diet` may be too lenient. */
  dietVerified: boolean;
  nutrientsPerServing: Nutrients;
  /** True when a line is missing from `nutrientsPerServing`. */
  nutrientsIncomplete: boolean;
  /** Lower bounds: a weighed ingredient has no figure for these nutrients. */
  partialNutrients: NutrientKey[];
  /** Every ingredient id that the lines name or reach through links. */
  containedIds: string[];
  allergens: AllergenId[];
  plants: string[];
  /** Estimated kg CO₂e per serving. */
  footprintKg: number;
}

export interface Recipe extends RecipeFacts {
  id: string;
  source: RecipeSource;
  ownerUid: string | null;
  title: string;
  description: string;
  imageUrl: string | null;
  thumbnailUrl: string | null;
  sourceUrl: string | null;
  prepMinutes: number;
  servings: number;
  ingredients: IngredientLine[];
  steps: Step[];
  tags: string[];
  status: ContentStatus;
  publishedAt: string | null;
  updatedAt: string;
}

/** A recipe in a list. Its `nutrientsPerServing` holds kcal and the macros. */
export type RecipeSummary = Pick<
  Recipe,
  | 'id'
  | 'source'
  | 'title'
  | 'imageUrl'
  | 'thumbnailUrl'
  | 'diet'
  | 'dietVerified'
  | 'prepMinutes'
  | 'servings'
  | 'tags'
  | 'nutrientsPerServing'
  | 'nutrientsIncomplete'
>;
