import { listUnique } from '@domain/collections';
import { computeWeekShare } from '@domain/plans/balance';
import { generateWeek } from '@domain/plans/generator/generateWeek';
import type { PlannableRecipe } from '@domain/plans/plannable';
import { GOAL_NUTRIENTS } from '@domain/plans/planNutrients';
import type { Meal } from '@domain/plans/types';
import {
  countMealsByPrefix,
  createRecipe,
  createRecipes,
  createRequest,
  createWeek,
  listDayKcal,
  listRecipeIds,
  NO_FILTERS,
  omitSlots,
} from './fixtures';

const MONDAY_LUNCH = { day: 0, slot: 'lunch' } as const;
const FILTERS_FOR_1500_KCAL = { ...NO_FILTERS, kcalMin: 300, kcalMax: 700 };

/** 300 to 900 kcal, mean 600. Calcium grows with size and is always short. */
const SIZED_RECIPES = createRecipes('sized', 121, index => ({
  nutrients: { kcal: 300 + 5 * index, calcium: 60 + index },
}));

function getMaxKcalError(meals: Meal<PlannableRecipe>[], targetKcal: number) {
  return Math.max(
    ...listDayKcal(meals).map(kcal => Math.abs(kcal / targetKcal - 1)),
  );
}

function countSharedMeals(meals: Meal<PlannableRecipe>[], recipeIds: string[]) {
  return meals.filter(meal => recipeIds.includes(meal.recipe.id)).length;
}

describe('the kcal goal', () => {
  const request = createRequest({ recipes: SIZED_RECIPES });

  it('aims each day at three times the midpoint of the bounds', () => {
    const filters = { ...NO_FILTERS, kcalMin: 400, kcalMax: 1000 };
    const meals = generateWeek({ ...request, filters });
    expect(getMaxKcalError(meals, 2100)).toBeLessThan(0.03);
  });

  it("keeps days at the pool's mean size without bounds", () => {
    expect(getMaxKcalError(generateWeek(request), 1800)).toBeLessThan(0.03);
  });

  it('counts a fixed meal towards its day', () => {
    const recipe = createRecipe('own', { nutrients: { kcal: 800 } });
    const fixedMeals = [{ ...MONDAY_LUNCH, recipe }];
    const meals = generateWeek({
      ...request,
      filters: FILTERS_FOR_1500_KCAL,
      fixedMeals,
    });
    expect(getMaxKcalError([...meals, ...fixedMeals], 1500)).toBeLessThan(0.03);
  });

  it('treats a fixed meal of unknown kcal as an ordinary meal', () => {
    const recipe = createRecipe('own', { nutrientsPerServing: {} });
    const fixedMeals = [{ ...MONDAY_LUNCH, recipe }];
    const meals = generateWeek({
      ...request,
      filters: FILTERS_FOR_1500_KCAL,
      fixedMeals,
    });
    const [mondayKcal = 0] = listDayKcal(meals);
    expect(Math.abs(mondayKcal - 1000)).toBeLessThan(50);
  });

  it('prefers recipes with known nutrients', () => {
    const unknownRecipes = createRecipes('unknown', 30, {
      nutrientsPerServing: {},
      nutrientsIncomplete: true,
    });
    const meals = generateWeek({
      ...request,
      recipes: [...SIZED_RECIPES, ...unknownRecipes],
    });
    expect(countMealsByPrefix(meals, 'unknown')).toBe(0);
  });

  it('sizes a single replacement like the fixed days', () => {
    const fixedMeals = omitSlots(createWeek({ nutrients: { kcal: 400 } }), [
      MONDAY_LUNCH,
    ]);
    const meals = generateWeek({ ...request, fixedMeals });
    expect(getMaxKcalError([...meals, ...fixedMeals], 1200)).toBeLessThan(0.03);
  });
});

describe('the nutrient goals', () => {
  it.each(GOAL_NUTRIENTS)('reaches the daily value of %s', nutrient => {
    const recipes = [
      ...createRecipes('low', 60, { nutrients: { [nutrient]: 0 } }),
      ...createRecipes('high', 25),
    ];
    const meals = generateWeek(createRequest({ recipes }));
    expect(computeWeekShare(meals, nutrient)).toBeGreaterThan(0.95);
  });

  it('keeps sodium within its daily value', () => {
    const recipes = [
      ...createRecipes('high', 60, { nutrients: { sodium: 1400 } }),
      ...createRecipes('low', 25),
    ];
    const meals = generateWeek(createRequest({ recipes }));
    expect(computeWeekShare(meals, 'sodium')).toBeLessThanOrEqual(1);
  });
});

describe('the variety goal', () => {
  const request = createRequest({ recipes: SIZED_RECIPES });

  it('returns the same week for the same seed', () => {
    expect(generateWeek(request)).toEqual(generateWeek(request));
  });

  it('returns mostly other recipes for another seed', () => {
    const firstIds = listRecipeIds(generateWeek(request));
    const meals = generateWeek({ ...request, seed: 2 });
    expect(countSharedMeals(meals, firstIds)).toBeLessThanOrEqual(10);
  });

  it('avoids the recipes of the last two weeks', () => {
    const lastWeek = createRecipes('last', 21);
    const weekBefore = createRecipes('before', 21);
    const meals = generateWeek({
      ...request,
      recipes: [...lastWeek, ...weekBefore, ...createRecipes('new', 60)],
      recentRecipeIds: [lastWeek, weekBefore].map(week =>
        week.map(({ id }) => id),
      ),
    });
    expect(countMealsByPrefix(meals, 'new')).toBeGreaterThanOrEqual(18);
  });

  it("repeats at most 7 of last week's meals when they are more nutritious", () => {
    const lastWeek = createRecipes('last', 21);
    const meals = generateWeek({
      ...request,
      recipes: [
        ...lastWeek,
        ...createRecipes('new', 30, { nutrients: { calcium: 50, iron: 3 } }),
      ],
      recentRecipeIds: [lastWeek.map(({ id }) => id)],
    });
    expect(countMealsByPrefix(meals, 'last')).toBeLessThanOrEqual(7);
  });

  it('limits recipes that share a keyword', () => {
    const recipes = [
      ...createRecipes('tofu', 40, { keywords: ['tofu'] }),
      ...createRecipes('other', 40),
    ];
    const meals = generateWeek({ ...request, recipes });
    expect(countMealsByPrefix(meals, 'tofu')).toBeLessThanOrEqual(4);
  });
});

describe('the shopping goals', () => {
  it('prefers recipes that share their perishables', () => {
    const recipes = [
      ...createRecipes('shared', 30, { perishableIds: ['leek', 'kale'] }),
      ...createRecipes('distinct', 60, index => ({
        perishableIds: [`herb-${index}`, `fruit-${index}`, `cheese-${index}`],
      })),
    ];
    const meals = generateWeek(createRequest({ recipes }));
    const perishableIds = listUnique(
      meals.flatMap(meal => meal.recipe.perishableIds),
    );
    expect(perishableIds.length).toBeLessThanOrEqual(8);
  });

  it.each([
    ['2027-01-04', 'winter'],
    ['2027-07-05', 'summer'],
  ])('prefers, in the week of %s, recipes for %s', (weekStart, season) => {
    const recipes = ['winter', 'summer'].flatMap(tag =>
      createRecipes(tag, 60, { tags: ['breakfast', 'lunch', 'dinner', tag] }),
    );
    const meals = generateWeek(createRequest({ recipes, weekStart }));
    expect(countMealsByPrefix(meals, season)).toBeGreaterThanOrEqual(16);
  });
});
