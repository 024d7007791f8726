import { indexById } from '@domain/collections';
import { computeDayTotals, computeWeekBalance } from '@domain/plans/balance';
import { deriveRecipeFacts } from '@domain/recipes/deriveFacts';
import {
  createRecipe,
  createWeek,
  omitSlots,
  placeRecipe,
  type RecipeOverrides,
} from './fixtures';
import { createIngredient, createLine } from './ingredientFixtures';

const MONDAY_LUNCH = { day: 0, slot: 'lunch' } as const;

describe('computeDayTotals', () => {
  it('sums one serving of each meal of the day', () => {
    expect(computeDayTotals(createWeek(), 3)).toEqual({
      kcal: 1500,
      protein: 60,
      incomplete: false,
    });
  });

  it('counts 500 kcal for a recipe for 4 that totals 2000 kcal', () => {
    const table = indexById([
      createIngredient('oats', { nutrientsPer100g: { kcal: 400 } }),
    ]);
    const facts = deriveRecipeFacts([createLine('oats', 500)], 4, table);
    const recipe = createRecipe('porridge', { servings: 4, ...facts });
    expect(recipe.nutrientsPerServing.kcal).toBe(500);
    expect(computeDayTotals([{ ...MONDAY_LUNCH, recipe }], 0).kcal).toBe(500);
  });

  it('flags a day with a meal of unknown nutrients', () => {
    const recipe = createRecipe('own', { nutrientsPerServing: {} });
    const meals = placeRecipe(createWeek(), recipe, [MONDAY_LUNCH]);
    expect(computeDayTotals(meals, 0)).toEqual({
      kcal: 1000,
      protein: 40,
      incomplete: true,
    });
  });
});

describe('computeWeekBalance', () => {
  it('gives daily averages and their shares of the daily values', () => {
    expect(computeWeekBalance(createWeek()).nutrients).toMatchObject({
      kcal: { dailyAverage: 1500, share: 0.75 },
      protein: { dailyAverage: 60, share: 1.2 },
    });
  });

  it('averages over the days that have a meal', () => {
    const meals = createWeek().filter(meal => meal.day < 2);
    expect(computeWeekBalance(meals).nutrients.kcal.dailyAverage).toBe(1500);
  });

  it('counts each plant once', () => {
    const recipe = createRecipe('dal', { plants: ['lentil', 'onion'] });
    const meals = placeRecipe(
      createWeek({ plants: ['oat', 'onion'] }),
      recipe,
      [MONDAY_LUNCH],
    );
    expect(computeWeekBalance(meals).plantCount).toBe(3);
  });

  it('gives the footprint of one day', () => {
    const meals = createWeek({ footprintKg: 0.8 });
    expect(computeWeekBalance(meals).footprintKgPerDay).toBeCloseTo(2.4);
  });

  it('lists low nutrients from the lowest share', () => {
    const meals = createWeek({
      nutrients: { iron: 4, calcium: 150, vitaminB12: 0 },
    });
    expect(computeWeekBalance(meals).lowNutrients).toEqual([
      'vitaminB12',
      'calcium',
      'iron',
    ]);
  });

  it('does not list a share that is displayed as 90%', () => {
    const meals = createWeek({ nutrients: { calcium: 239 } });
    expect(computeWeekBalance(meals).lowNutrients).toEqual([]);
  });

  it('skips vitamin B12 for the weakest nutrient', () => {
    const meals = createWeek({ nutrients: { calcium: 150, vitaminB12: 0 } });
    expect(computeWeekBalance(meals).weakestNutrient).toBe('calcium');
  });

  it('has no weakest nutrient when only vitamin B12 is low', () => {
    const meals = createWeek({ nutrients: { vitaminB12: 0 } });
    expect(computeWeekBalance(meals).weakestNutrient).toBeNull();
  });

  it('flags a partly filled week instead of a shortfall', () => {
    const meals = omitSlots(createWeek({ nutrients: { calcium: 150 } }), [
      MONDAY_LUNCH,
    ]);
    expect(computeWeekBalance(meals)).toMatchObject({
      mealCount: 20,
      partlyFilled: true,
      lowNutrients: [],
      weakestNutrient: null,
    });
  });

  it.each<[string, RecipeOverrides]>([
    ['an unweighed line', { nutrientsIncomplete: true }],
    ['no calcium figure', { nutrients: { calcium: undefined } }],
  ])('flags a meal with %s instead of a shortfall', (_, overrides) => {
    const week = createWeek({ nutrients: { calcium: 150 } });
    const meals = placeRecipe(week, createRecipe('own', overrides), [
      MONDAY_LUNCH,
    ]);
    expect(computeWeekBalance(meals)).toMatchObject({
      nutrients: { calcium: { incomplete: true } },
      nutrientsIncomplete: true,
      lowNutrients: [],
    });
  });

  it('flags partial figures that can explain a low share', () => {
    const meals = createWeek({
      nutrients: { calcium: 150 },
      partialNutrients: ['calcium'],
    });
    expect(computeWeekBalance(meals)).toMatchObject({
      nutrientsIncomplete: true,
      lowNutrients: [],
    });
  });

  it('reports a low share that one partial figure cannot explain', () => {
    const nutrients = { vitaminB12: 0 };
    const salad = createRecipe('salad', {
      nutrients,
      partialNutrients: ['vitaminB12'],
    });
    const meals = placeRecipe(createWeek({ nutrients }), salad, [MONDAY_LUNCH]);
    expect(computeWeekBalance(meals).lowNutrients).toEqual(['vitaminB12']);
  });

  it('gives zeros for an empty week', () => {
    expect(computeWeekBalance([])).toMatchObject({
      nutrients: { kcal: { dailyAverage: 0, share: 0 } },
      footprintKgPerDay: 0,
      lowNutrients: [],
    });
  });
});
