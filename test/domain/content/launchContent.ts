import { indexById } from '@domain/collections';
import { readIngredients } from '../../../server/content/readIngredients';
import { readRecipes } from '../../../server/content/readRecipes';

export const CONTENT_DIRECTORY = 'content';

export const ingredients = readIngredients(CONTENT_DIRECTORY);
export const ingredientTable = indexById(ingredients);
export const recipes = readRecipes(CONTENT_DIRECTORY, ingredientTable);
