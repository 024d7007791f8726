import { indexById } from '@domain/collections';
import { toPlannableRecipe } from '@domain/plans/plannable';
import { createRecipe } from './fixtures';
import { createIngredient, createLine } from './ingredientFixtures';

const TABLE = indexById([
  createIngredient('leek', { aisle: 'produce' }),
  createIngredient('tofu', { aisle: 'chilled' }),
  createIngredient('garlic', { aisle: 'produce', staple: true }),
  createIngredient('rice', { aisle: 'grains' }),
]);

describe('toPlannableRecipe', () => {
  it('lists each fresh ingredient that is not a staple once', () => {
    const ingredientIds = ['leek', 'tofu', 'garlic', 'rice', 'leek', null];
    const recipe = createRecipe('bowl', {
      ingredients: ingredientIds.map(id => createLine(id)),
    });
    expect(toPlannableRecipe(recipe, TABLE).perishableIds).toEqual([
      'leek',
      'tofu',
    ]);
  });

  it('keeps only the known nutrients that planning reads', () => {
    const recipe = createRecipe('bowl', {
      nutrientsPerServing: { kcal: 500, fat: 0, copper: 1 },
    });
    expect(toPlannableRecipe(recipe, TABLE).nutrientsPerServing).toStrictEqual({
      kcal: 500,
      fat: 0,
    });
  });

  it('takes keywords from the cuisine and dish tags', () => {
    const recipe = createRecipe('ribollita', {
      tags: ['dinner', 'winter', 'budget', 'italian', 'soup'],
    });
    expect(toPlannableRecipe(recipe, TABLE).keywords).toEqual([
      'ribollita',
      'italian',
      'soup',
    ]);
  });

  it('takes singular keywords from the title', () => {
    const recipe = createRecipe('bowl', { title: 'Tofu with leeks and rice' });
    expect(toPlannableRecipe(recipe, TABLE).keywords).toEqual([
      'tofu',
      'leek',
      'rice',
    ]);
  });
});
