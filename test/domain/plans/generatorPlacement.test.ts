import { generateWeek } from '@domain/plans/generator/generateWeek';
import type { PlannableRecipe } from '@domain/plans/plannable';
import { DAY_INDEXES, findAtSlot } from '@domain/plans/slots';
import type { Meal } from '@domain/plans/types';
import type { MealSlot } from '@domain/recipes/tags';
import {
  countMealsByPrefix,
  countRecipes,
  createRecipe,
  createRecipes,
  createRequest,
  createWeek,
  listRecipeIds,
  NO_FILTERS,
  omitSlots,
} from './fixtures';

const MONDAY_DINNER = { day: 0, slot: 'dinner' } as const;
const TUESDAY_LUNCH = { day: 1, slot: 'lunch' } as const;

function createCatalogue(breakfastCount: number, mainCount: number) {
  return [
    ...createRecipes('breakfast', breakfastCount, { tags: ['breakfast'] }),
    ...createRecipes('main', mainCount, index => ({
      tags: ['lunch', 'dinner'],
      nutrients: { kcal: 400 + 20 * index },
    })),
  ];
}

function filterBySlot(meals: Meal<PlannableRecipe>[], slot: MealSlot) {
  return meals.filter(meal => meal.slot === slot);
}

describe('generateWeek with few recipes', () => {
  it.each([
    [0, 0],
    [1, 2],
    [6, 12],
    [10, 20],
    [11, 21],
  ])('uses %i recipes to fill %i slots', (recipeCount, expectedMealCount) => {
    const recipes = createCatalogue(0, recipeCount);
    expect(generateWeek(createRequest({ recipes }))).toHaveLength(
      expectedMealCount,
    );
  });

  it('reserves scarce quick recipes for dinner', () => {
    const recipes = [
      ...createRecipes('quick', 4, { tags: ['breakfast'] }),
      ...createRecipes('slow', 7, { prepMinutes: 60 }),
    ];
    expect(generateWeek(createRequest({ recipes }))).toHaveLength(21);
  });

  it('spreads the meals over all days', () => {
    const meals = generateWeek(
      createRequest({ recipes: createCatalogue(2, 2) }),
    );
    expect(new Set(meals.map(meal => meal.day)).size).toBe(7);
  });

  it('never serves a recipe twice in one day', () => {
    const meals = generateWeek(
      createRequest({ recipes: createCatalogue(4, 7) }),
    );
    for (const day of DAY_INDEXES) {
      expect(countRecipes(meals.filter(meal => meal.day === day))).toBe(3);
    }
  });
});

describe('generateWeek and meal tags', () => {
  it('gives each slot a recipe tagged for its meal', () => {
    const recipes = ['breakfast', 'lunch', 'dinner'].flatMap(tag =>
      createRecipes(tag, 4, { tags: [tag] }),
    );
    const meals = generateWeek(createRequest({ recipes }));
    expect(
      meals.filter(meal => meal.recipe.tags.includes(meal.slot)),
    ).toHaveLength(21);
  });

  it('uses each breakfast twice before another recipe at breakfast', () => {
    const meals = generateWeek(
      createRequest({ recipes: createCatalogue(3, 30) }),
    );
    expect(countMealsByPrefix(filterBySlot(meals, 'breakfast'), 'main')).toBe(
      1,
    );
  });

  it('uses each main twice before a breakfast at lunch or dinner', () => {
    const meals = generateWeek(
      createRequest({ recipes: createCatalogue(30, 6) }),
    );
    const laterMeals = meals.filter(meal => meal.slot !== 'breakfast');
    expect(countMealsByPrefix(laterMeals, 'breakfast')).toBe(2);
  });
});

describe('generateWeek and repeats', () => {
  it('repeats no recipe when exactly 21 suit the slots', () => {
    const meals = generateWeek(
      createRequest({ recipes: createCatalogue(7, 14) }),
    );
    expect(countRecipes(meals)).toBe(21);
  });

  it('generates four different dinners from twelve recipes with any seed', () => {
    const recipes = createCatalogue(0, 12);
    const openSlots = [0, 1, 2, 3].map(day => ({ ...MONDAY_DINNER, day }));
    const fixedMeals = omitSlots(createWeek(), openSlots);
    for (let seed = 0; seed < 50; seed++) {
      const meals = generateWeek(createRequest({ recipes, fixedMeals, seed }));
      expect(countRecipes(meals)).toBe(4);
    }
  });

  it('does not repeat a fixed meal while an unused recipe remains', () => {
    const fixedMeals = omitSlots(createWeek(), [MONDAY_DINNER]);
    const unused = createRecipe('unused', { nutrients: { kcal: 900 } });
    const recipes = [...fixedMeals.map(meal => meal.recipe), unused];
    const meals = generateWeek(createRequest({ recipes, fixedMeals }));
    expect(listRecipeIds(meals)).toEqual(['unused']);
  });
});

describe('generateWeek with leftovers', () => {
  const stew = createRecipe('stew', { tags: ['dinner'] });
  const request = createRequest({
    recipes: [...createCatalogue(10, 30), stew],
    leftovers: true,
  });

  it("serves each dinner as the next day's lunch", () => {
    const meals = generateWeek(request);
    expect(listRecipeIds(filterBySlot(meals, 'lunch')).slice(1)).toEqual(
      listRecipeIds(filterBySlot(meals, 'dinner')).slice(0, 6),
    );
  });

  it('repeats nothing but the six leftovers', () => {
    expect(countRecipes(generateWeek(request))).toBe(15);
  });

  it.each([
    ['in the catalogue', stew],
    ['outside the catalogue', createRecipe('own', { nutrientsPerServing: {} })],
  ])('serves the leftover of a fixed dinner %s', (_, recipe) => {
    const meals = generateWeek({
      ...request,
      fixedMeals: [{ ...MONDAY_DINNER, recipe }],
    });
    expect(findAtSlot(meals, TUESDAY_LUNCH)?.recipe).toBe(recipe);
  });

  it('serves no leftover of a fixed dinner that fails the filters', () => {
    const roast = createRecipe('roast', { diet: 'flexitarian' });
    const meals = generateWeek({
      ...request,
      filters: { ...NO_FILTERS, diet: 'vegan' },
      fixedMeals: [{ ...MONDAY_DINNER, recipe: roast }],
    });
    expect(listRecipeIds(meals)).not.toContain('roast');
  });

  it('cooks a fixed lunch on the evening before', () => {
    const fixedMeals = [{ ...TUESDAY_LUNCH, recipe: stew }];
    const meals = generateWeek({ ...request, fixedMeals });
    expect(findAtSlot(meals, MONDAY_DINNER)?.recipe).toBe(stew);
  });
});
