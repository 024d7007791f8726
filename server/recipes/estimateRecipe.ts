import { resolveIngredientLine } from '@domain/parsing/resolveLine';
import { deriveRecipeFacts } from '@domain/recipes/deriveFacts';
import type { RecipeEstimate } from '@domain/recipes/responses';
import type { EstimateRequest } from '@domain/recipes/schemas';
import type { IngredientLine } from '@domain/recipes/types';
import { weighLine } from '@domain/recipes/weighLine';
import type { IngredientCatalogue } from '../catalogue/ingredientCatalogue';

/** True when `line` is matched but adds no nutrients although it should. */
export function isUnweighed(
  line: IngredientLine,
  { table }: IngredientCatalogue,
): boolean {
  const ingredient = table.get(line.ingredientId ?? '');
  if (!ingredient) {
    return false;
  }
  const grams = weighLine(line, ingredient);
  return (
    grams === null ||
    (grams > 0 && ingredient.nutrientsPer100g.kcal === undefined)
  );
}

export function estimateRecipe(
  { lines, servings, corrections }: EstimateRequest,
  catalogue: IngredientCatalogue,
): RecipeEstimate {
  const chosenIds = new Map(
    corrections.map(({ text, ingredientId }) => [text, ingredientId]),
  );
  const ingredients = lines.map(text =>
    resolveIngredientLine(text, catalogue.matcher, chosenIds.get(text)),
  );
  // A blank line keeps its index in the response, but is not an unmatched food.
  const nonBlankLines = ingredients.filter(({ text }) => text !== '');
  return {
    ingredients,
    ...deriveRecipeFacts(nonBlankLines, servings, catalogue.table),
    unweighedIndexes: ingredients.flatMap((line, index) =>
      isUnweighed(line, catalogue) ? index : [],
    ),
  };
}
