import { indexById } from '@domain/collections';
import type { Ingredient } from '@domain/ingredients/types';
import { deriveRecipeFacts } from '@domain/recipes/deriveFacts';
import type { IngredientLine, Recipe } from '@domain/recipes/types';
import { listContentErrors } from '../../../scripts/contentRules/contentErrors';
import { listIngredientErrors } from '../../../scripts/contentRules/ingredientRules';
import {
  listRecipeErrors,
  type RecipeRuleContext,
} from '../../../scripts/contentRules/recipeRules';
import {
  CONTENT_DIRECTORY,
  ingredients,
  ingredientTable,
} from './launchContent';

const CONTEXT: RecipeRuleContext = {
  table: ingredientTable,
  catalogueUnits: new Map(),
  hasPicture: () => true,
};

function createLine(ingredientId: string, grams: number): IngredientLine {
  return {
    ingredientId,
    name: ingredientId,
    quantity: grams,
    quantityMax: null,
    unit: 'g',
    aisle: 'other',
    note: '',
    text: ingredientId,
    mentionedIds: [],
  };
}

function createStep(lineIndexes: number[], timerSeconds = 60) {
  return {
    order: 1,
    text: 'Simmer.',
    timerSeconds,
    timerLabel: 'Simmer',
    lineIndexes,
  };
}

function createRecipe(
  lines: IngredientLine[],
  overrides: Partial<Recipe> = {},
): Recipe {
  return {
    id: 'dal',
    source: 'catalogue',
    ownerUid: null,
    title: 'Dal',
    description: '',
    imageUrl: null,
    thumbnailUrl: null,
    sourceUrl: null,
    prepMinutes: 30,
    servings: 1,
    ingredients: lines,
    steps: [createStep([...lines.keys()])],
    tags: ['dinner', 'winter'],
    status: 'published',
    publishedAt: '2026-01-01T00:00:00.000Z',
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...deriveRecipeFacts(lines, 1, ingredientTable),
    ...overrides,
  };
}

test('the launch content has no errors', () => {
  expect(listContentErrors(CONTENT_DIRECTORY)).toEqual([]);
});

describe('recipe rules', () => {
  const lentils = createLine('red-lentils', 100);
  const water = createLine('water', 300);
  const lines = [lentils, water];

  test('accept a valid recipe', () => {
    expect(listRecipeErrors([createRecipe(lines)], CONTEXT)).toEqual([]);
  });

  test.each([
    [
      'unknown ingredient wallaby',
      createRecipe([...lines, createLine('wallaby', 50)]),
    ],
    [
      '"rice" has no weight',
      createRecipe([...lines, { ...createLine('rice', 1), unit: 'slice' }]),
    ],
    [
      'gluten has no nutrients',
      createRecipe([...lines, createLine('gluten', 5)]),
    ],
    ['an ingredient has two lines', createRecipe([...lines, water])],
    [
      'energy is 465 kcal but the macros give 400',
      createRecipe(lines, { nutrientsPerServing: { kcal: 465, carbs: 100 } }),
    ],
    [
      'kcal per serving',
      createRecipe([...lines, createLine('olive-oil', 100)]),
    ],
    ['sodium per serving', createRecipe([...lines, createLine('salt', 10)])],
    ['grams per serving', createRecipe([lentils, createLine('water', 2000)])],
    ['no step uses water', createRecipe(lines, { steps: [createStep([0])] })],
    [
      'a step uses an ingredient that has no line',
      createRecipe(lines, { steps: [createStep([0, 1, -1])] }),
    ],
    [
      'a timer is longer than the recipe',
      createRecipe(lines, { steps: [createStep([0, 1], 31 * 60)] }),
    ],
    ['no meal tag', createRecipe(lines, { tags: ['winter'] })],
    ['no season tag', createRecipe(lines, { tags: ['dinner'] })],
  ])('report: %s', (expectedError, recipe) => {
    expect(listRecipeErrors([recipe], CONTEXT)).toEqual([
      expect.stringContaining(expectedError),
    ]);
  });

  test('report a missing picture', () => {
    const context = { ...CONTEXT, hasPicture: () => false };

    expect(listRecipeErrors([createRecipe(lines)], context)).toEqual([
      'recipe dal: no picture',
    ]);
  });

  test('report a unit that differs from the catalogue unit', () => {
    const context = { ...CONTEXT, catalogueUnits: new Map([['water', 'ml']]) };

    expect(listRecipeErrors([createRecipe(lines)], context)).toEqual([
      'recipe dal: water has unit g, expected ml',
    ]);
  });

  test('report two recipes with the same ingredients', () => {
    const copy = createRecipe(lines, { id: 'soup', title: 'Soup' });

    expect(listRecipeErrors([createRecipe(lines), copy], CONTEXT)).toEqual([
      'recipe dal: nearly identical to soup',
    ]);
  });
});

describe('ingredient rules', () => {
  test.each<[string, Partial<Ingredient>]>([
    ['unknown link wallaby', { linkedIds: ['wallaby'] }],
    [
      'links to honey but lacks its flag animalProduct',
      { linkedIds: ['honey'] },
    ],
    [
      'name "cilantro" belongs to coriander and okra',
      { aliases: ['cilantro'] },
    ],
    [
      '"pickled fennel root" is a form of fennel but does not link to it',
      { name: 'pickled fennel root' },
    ],
    [
      '"safflower oil" is a form of okra but does not link to it',
      { aliases: ['safflower'] },
    ],
    ['no nutrients', { nutrientsPer100g: {} }],
    ['an estimate must not have an fdcId', { nutrientsEstimated: true }],
  ])('report: %s', (expectedError, overrides) => {
    const editedIngredients = ingredients.map(ingredient =>
      ingredient.id === 'okra' ? { ...ingredient, ...overrides } : ingredient,
    );

    expect(
      listIngredientErrors(editedIngredients, indexById(editedIngredients)),
    ).toEqual([expect.stringContaining(expectedError)]);
  });
});
