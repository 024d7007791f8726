import { existsSync } from 'node:fs';
import { indexById } from '@domain/collections';
import {
  readIngredientRecords,
  readIngredients,
} from '../../server/content/readIngredients';
import { getPicturePath, readRecipes } from '../../server/content/readRecipes';
import { listIngredientErrors } from './ingredientRules';
import { listRecipeErrors } from './recipeRules';

export function listContentErrors(contentDirectory: string): string[] {
  const ingredients = readIngredients(contentDirectory);
  const table = indexById(ingredients);
  const catalogueUnits = new Map(
    readIngredientRecords(contentDirectory).flatMap(({ id, unit }) =>
      unit ? [[id, unit] as const] : [],
    ),
  );
  return [
    ...listIngredientErrors(ingredients, table),
    ...listRecipeErrors(readRecipes(contentDirectory, table), {
      table,
      catalogueUnits,
      hasPicture: id => existsSync(getPicturePath(contentDirectory, id)),
    }),
  ];
}
