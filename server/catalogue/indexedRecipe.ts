import { crc32 } from 'node:zlib';
import { WATER_ID, type IngredientTable } from '@domain/ingredients/types';
import {
  toPlannableRecipe,
  type PlannableRecipe,
} from '@domain/plans/plannable';
import { summarizeRecipe } from '@domain/recipes/summary';
import { listPeakSeasons, type Season } from '@domain/recipes/tags';
import type { Recipe, RecipeSummary } from '@domain/recipes/types';
import { foldText } from '@domain/text/foldText';

/** What search and planning need of a published catalogue recipe. */
export interface IndexedRecipe {
  id: string;
  plannable: PlannableRecipe;
  summary: RecipeSummary;
  /** Ingredients that the lines name directly. */
  lineIngredientIds: string[];
  peakSeasons: Season[];
  foldedTitle: string;
  publishedAt: string;
  /** A stable pseudo-random sort key that mixes cuisines and meals. */
  shuffleKey: number;
}

export function toIndexedRecipe(
  recipe: Recipe,
  table: IngredientTable,
): IndexedRecipe {
  // Reusing the table's strings stores each id once across all recipes.
  const internId = (id: string | null) => table.get(id ?? '')?.id ?? [];
  const containedIds = recipe.containedIds.flatMap(internId);
  return {
    id: recipe.id,
    plannable: toPlannableRecipe({ ...recipe, containedIds }, table),
    summary: summarizeRecipe(recipe),
    // Water's aliases, such as "pasta water", would match unrelated dishes.
    lineIngredientIds: recipe.ingredients
      .filter(line => line.ingredientId !== WATER_ID)
      .flatMap(line => internId(line.ingredientId)),
    peakSeasons: listPeakSeasons(recipe.tags),
    foldedTitle: foldText(recipe.title),
    publishedAt: recipe.publishedAt ?? '',
    shuffleKey: crc32(recipe.id),
  };
}
