import type { Page } from '../api/types';
import type { BoundedNutrient } from '../nutrition/nutrientRange';
import type {
  IngredientLine,
  Recipe,
  RecipeFacts,
  RecipeSummary,
} from './types';

export type RelaxableFilter =
  'diet' | 'maxMinutes' | 'excluded' | BoundedNutrient;

/** The number of results that removing `filter` would give. */
export interface Relaxation {
  filter: RelaxableFilter;
  total: number;
}

export interface SearchPage extends Page<RecipeSummary> {
  /** Filled when `total` is 0. The diet comes last. */
  relaxations: Relaxation[];
}

export interface RecipeEstimate extends RecipeFacts {
  ingredients: IngredientLine[];
  /** Indexes of matched lines whose amount cannot be converted to grams. */
  unweighedIndexes: number[];
}

export interface ImportResult {
  recognised: boolean;
  draft: Recipe;
  /** Fields of `draft` that hold a default because the page states no value. */
  missingFields: ('servings' | 'prepMinutes')[];
}
