import { groupBy, indexById, sumBy } from '@domain/collections';
import type { NutrientKey } from '@domain/nutrition/nutrients';
import { DAY_INDEXES } from '@domain/plans/slots';
import type { Meal } from '@domain/plans/types';
import { matchesDiet } from '@domain/recipes/diet';
import { listPeakSeasons, SEASONS } from '@domain/recipes/tags';
import { readIngredients } from '../../../server/content/readIngredients';
import { readRecipes } from '../../../server/content/readRecipes';
import { readThemedPlans } from '../../../server/content/readThemedPlans';

const CONTENT_DIRECTORY = 'content';
const SATURDAY_INDEX = 5;

const plansById = indexById(readThemedPlans(CONTENT_DIRECTORY));
const ingredientTable = indexById(readIngredients(CONTENT_DIRECTORY));
const recipesById = indexById(readRecipes(CONTENT_DIRECTORY, ingredientTable));

/** Resolves the entries of a plan. Throws on an unknown plan id or recipe id. */
function getMeals(planId: string): Meal[] {
  const plan = plansById.get(planId);
  if (!plan) {
    throw new Error(`Unknown planId "${planId}"`);
  }
  return plan.entries.map(({ day, slot, recipeId }) => {
    const recipe = recipesById.get(recipeId);
    if (!recipe) {
      throw new Error(`Unknown recipeId "${recipeId}" in plan "${planId}"`);
    }
    return { day, slot, recipe };
  });
}

/** Lists the recipe ids of the meals for which `predicate` is false. */
function listViolations(
  meals: Meal[],
  predicate: (meal: Meal) => boolean,
): string[] {
  return meals.filter(meal => !predicate(meal)).map(meal => meal.recipe.id);
}

function listDailyTotals(meals: Meal[], nutrientKey: NutrientKey): number[] {
  return DAY_INDEXES.map(day =>
    sumBy(
      meals.filter(meal => meal.day === day),
      meal => meal.recipe.nutrientsPerServing[nutrientKey] ?? 0,
    ),
  );
}

function getMaxMinutes(meals: Meal[]): number {
  return Math.max(...meals.map(meal => meal.recipe.prepMinutes));
}

test('the catalogue has at least 9 themed plans', () => {
  expect(plansById.size).toBeGreaterThanOrEqual(9);
});

describe.each([...plansById.values()])('themed plan $id', ({ id, entries }) => {
  test('has 21 meals', () => {
    expect(entries).toHaveLength(21);
  });

  test('uses only recipes that are in the catalogue', () => {
    expect(entries.filter(entry => !recipesById.has(entry.recipeId))).toEqual(
      [],
    );
  });

  test('fills each slot with a recipe that has the tag of that slot', () => {
    const violations = listViolations(getMeals(id), ({ recipe, slot }) =>
      recipe.tags.includes(slot),
    );

    expect(violations).toEqual([]);
  });

  test('has only vegetarian or vegan meals', () => {
    const violations = listViolations(getMeals(id), ({ recipe }) =>
      matchesDiet(recipe, 'vegetarian'),
    );

    expect(violations).toEqual([]);
  });

  test('uses no recipe more than twice', () => {
    const entriesByRecipeId = groupBy(entries, entry => entry.recipeId);
    const overusedGroups = [...entriesByRecipeId.values()].filter(
      group => group.length > 2,
    );

    expect(overusedGroups).toEqual([]);
  });

  test('has no dinner over 45 minutes', () => {
    const dinners = getMeals(id).filter(meal => meal.slot === 'dinner');

    expect(getMaxMinutes(dinners)).toBeLessThanOrEqual(45);
  });
});

describe('lighter-week', () => {
  test('has 1,350 to 1,600 kcal on every day', () => {
    const dailyKcal = listDailyTotals(getMeals('lighter-week'), 'kcal');

    expect(Math.min(...dailyKcal)).toBeGreaterThanOrEqual(1350);
    expect(Math.max(...dailyKcal)).toBeLessThanOrEqual(1600);
  });

  test('has at least 70 g of protein on every day', () => {
    const dailyProtein = listDailyTotals(getMeals('lighter-week'), 'protein');

    expect(Math.min(...dailyProtein)).toBeGreaterThanOrEqual(70);
  });
});

describe('family-week', () => {
  test('has only meals with the family tag', () => {
    const violations = listViolations(getMeals('family-week'), ({ recipe }) =>
      recipe.tags.includes('family'),
    );

    expect(violations).toEqual([]);
  });

  test('has no weekday dinner over 30 minutes', () => {
    const weekdayDinners = getMeals('family-week').filter(
      meal => meal.slot === 'dinner' && meal.day < SATURDAY_INDEX,
    );

    expect(getMaxMinutes(weekdayDinners)).toBeLessThanOrEqual(30);
  });
});

describe.each(SEASONS)('%s-week', season => {
  const planId = `${season}-week`;

  test('has only meals with the tag of its season', () => {
    const violations = listViolations(getMeals(planId), ({ recipe }) =>
      recipe.tags.includes(season),
    );

    expect(violations).toEqual([]);
  });

  test('has at least 10 meals that peak in its season', () => {
    const peakMeals = getMeals(planId).filter(({ recipe }) =>
      listPeakSeasons(recipe.tags).includes(season),
    );

    expect(peakMeals.length).toBeGreaterThanOrEqual(10);
  });
});

test('summer-week has no weekday lunch over 20 minutes', () => {
  const weekdayLunches = getMeals('summer-week').filter(
    meal => meal.slot === 'lunch' && meal.day < SATURDAY_INDEX,
  );

  expect(getMaxMinutes(weekdayLunches)).toBeLessThanOrEqual(20);
});

describe('high-protein-week', () => {
  test('has at least 95 g of protein on every day', () => {
    const dailyProtein = listDailyTotals(
      getMeals('high-protein-week'),
      'protein',
    );

    expect(Math.min(...dailyProtein)).toBeGreaterThanOrEqual(95);
  });

  test('has at least 25 g of protein in every meal', () => {
    const proteinPerMeal = getMeals('high-protein-week').map(
      meal => meal.recipe.nutrientsPerServing.protein ?? 0,
    );

    expect(Math.min(...proteinPerMeal)).toBeGreaterThanOrEqual(25);
  });
});

test('twenty-minute-week has no meal over 20 minutes', () => {
  expect(getMaxMinutes(getMeals('twenty-minute-week'))).toBeLessThanOrEqual(20);
});

test('vegan-starter-week has only vegan meals', () => {
  const violations = listViolations(
    getMeals('vegan-starter-week'),
    ({ recipe }) => matchesDiet(recipe, 'vegan'),
  );

  expect(violations).toEqual([]);
});
