import type { Recipe } from '@domain/recipes/types';
import type { recipes } from '../db/schema';
import { getPictureUrls, parsePictureId } from '../pictures/pictureUrls';

type RecipeRow = typeof recipes.$inferSelect;

export function toRecipe(row: RecipeRow): Recipe {
  return {
    id: row.id,
    source: row.source,
    ownerUid: row.ownerUid,
    title: row.title,
    description: row.description,
    ...getPictureUrls(row.pictureId),
    sourceUrl: row.sourceUrl,
    prepMinutes: row.prepMinutes,
    servings: row.servings,
    ingredients: row.ingredients,
    steps: row.steps,
    tags: row.tags,
    ...row.facts,
    status: row.status,
    publishedAt: row.publishedAt,
    updatedAt: row.updatedAt,
  };
}

export function toRecipeRow(
  recipe: Recipe,
  revision: number | null,
): RecipeRow {
  return {
    ...recipe,
    pictureId: parsePictureId(recipe.imageUrl),
    facts: {
      diet: recipe.diet,
      dietVerified: recipe.dietVerified,
      nutrientsPerServing: recipe.nutrientsPerServing,
      nutrientsIncomplete: recipe.nutrientsIncomplete,
      partialNutrients: recipe.partialNutrients,
      containedIds: recipe.containedIds,
      allergens: recipe.allergens,
      plants: recipe.plants,
      footprintKg: recipe.footprintKg,
    },
    revision: recipe.ownerUid === null ? revision : null,
  };
}
