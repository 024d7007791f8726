import type { Ingredient } from '@domain/ingredients/types';
import type { IngredientLine } from '@domain/recipes/types';
import { buildIngredient } from '../recipes/builders';

export function createIngredient(
  id: string,
  overrides: Partial<Ingredient> = {},
): Ingredient {
  return buildIngredient(id, { nutrientsPer100g: {}, ...overrides });
}

export function createLine(
  ingredientId: string | null,
  grams = 100,
): IngredientLine {
  return {
    ingredientId,
    name: ingredientId ?? 'unmatched',
    quantity: grams,
    quantityMax: null,
    unit: 'g',
    aisle: 'other',
    note: '',
    text: '',
    mentionedIds: [],
  };
}
