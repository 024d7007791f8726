import type { Ingredient } from '@domain/ingredients/types';
import type { IngredientLine } from '@domain/recipes/types';

export function createIngredient(
  id: string,
  overrides: Partial<Ingredient> = {},
): Ingredient {
  return {
    id,
    name: id,
    plural: null,
    aliases: [],
    aisle: 'other',
    linkedIds: [],
    staple: false,
    family: false,
    containsMeat: false,
    containsFish: false,
    animalProduct: false,
    fdcId: null,
    nutrientsPer100g: {},
    nutrientsEstimated: false,
    footprintClass: null,
    plant: null,
    density: null,
    weights: {},
    ...overrides,
  };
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
