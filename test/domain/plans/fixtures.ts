import { groupBy, listUnique } from '@domain/collections';
import { EMPTY_NUTRIENT_RANGE } from '@domain/nutrition/nutrientRange';
import type { Nutrients } from '@domain/nutrition/nutrients';
import { sumNutrient } from '@domain/plans/balance';
import type { WeekRequest } from '@domain/plans/generator/generateWeek';
import type { PlannableRecipe } from '@domain/plans/plannable';
import { DAY_INDEXES, findAtSlot, WEEK_SLOTS } from '@domain/plans/slots';
import type { Meal, SlotAddress } from '@domain/plans/types';
import type { SearchFilters } from '@domain/recipes/filters';
import type { Recipe } from '@domain/recipes/types';

export type TestRecipe = Recipe & PlannableRecipe;

/** `nutrients` is merged into the defaults; `nutrientsPerServing` replaces them. */
export type RecipeOverrides = Partial<TestRecipe> & { nutrients?: Nutrients };

export const NO_FILTERS: SearchFilters = {
  ...EMPTY_NUTRIENT_RANGE,
  diet: 'flexitarian',
  maxMinutes: null,
  excluded: [],
};

/** Three servings reach every daily value except kcal and sodium. */
const DEFAULT_NUTRIENTS: Nutrients = {
  kcal: 500,
  protein: 20,
  carbs: 60,
  fat: 18,
  fibre: 10,
  iron: 5,
  calcium: 300,
  zinc: 4,
  folate: 100,
  vitaminB12: 1,
  sodium: 500,
};

export function createRecipe(
  id: string,
  { nutrients, ...overrides }: RecipeOverrides = {},
): TestRecipe {
  return {
    id,
    source: 'catalogue',
    ownerUid: null,
    title: id,
    description: '',
    imageUrl: null,
    thumbnailUrl: null,
    sourceUrl: null,
    prepMinutes: 20,
    servings: 2,
    ingredients: [],
    steps: [],
    tags: ['breakfast', 'lunch', 'dinner'],
    status: 'published',
    publishedAt: null,
    updatedAt: '2027-01-01T00:00:00.000Z',
    diet: 'vegan',
    dietVerified: true,
    nutrientsPerServing: { ...DEFAULT_NUTRIENTS, ...nutrients },
    nutrientsIncomplete: false,
    partialNutrients: [],
    containedIds: [],
    allergens: [],
    plants: [],
    footprintKg: 0.5,
    perishableIds: [],
    keywords: [],
    ...overrides,
  };
}

/** Creates recipes with the ids `${prefix}-0`, `${prefix}-1` and so on. */
export function createRecipes(
  prefix: string,
  count: number,
  overrides: RecipeOverrides | ((index: number) => RecipeOverrides) = {},
): TestRecipe[] {
  return Array.from({ length: count }, (_, index) =>
    createRecipe(
      `${prefix}-${index}`,
      typeof overrides === 'function' ? overrides(index) : overrides,
    ),
  );
}

/** Creates 21 meals with the recipe ids `breakfast@0` to `dinner@6`. */
export function createWeek(
  overrides: RecipeOverrides = {},
): Meal<TestRecipe>[] {
  return WEEK_SLOTS.map(({ day, slot }) => ({
    day,
    slot,
    recipe: createRecipe(`${slot}@${day}`, overrides),
  }));
}

export function omitSlots(
  meals: readonly Meal<TestRecipe>[],
  addresses: readonly SlotAddress[],
): Meal<TestRecipe>[] {
  return meals.filter(meal => findAtSlot(addresses, meal) === undefined);
}

export function placeRecipe(
  meals: readonly Meal<TestRecipe>[],
  recipe: TestRecipe,
  addresses: readonly SlotAddress[],
): Meal<TestRecipe>[] {
  return meals.map(meal =>
    findAtSlot(addresses, meal) ? { ...meal, recipe } : meal,
  );
}

export function createRequest(overrides: Partial<WeekRequest>): WeekRequest {
  return {
    recipes: [],
    filters: NO_FILTERS,
    weekStart: '2027-01-04',
    fixedMeals: [],
    recentRecipeIds: [],
    leftovers: false,
    seed: 1,
    ...overrides,
  };
}

export function listRecipeIds(
  meals: readonly Meal<{ id: string }>[],
): string[] {
  return meals.map(meal => meal.recipe.id);
}

export function countRecipes(meals: readonly Meal<{ id: string }>[]): number {
  return listUnique(listRecipeIds(meals)).length;
}

export function countMealsByPrefix(
  meals: readonly Meal<{ id: string }>[],
  prefix: string,
): number {
  return listRecipeIds(meals).filter(id => id.startsWith(`${prefix}-`)).length;
}

export function listDayKcal(meals: readonly Meal<PlannableRecipe>[]): number[] {
  const mealsByDay = groupBy(meals, meal => meal.day);
  return DAY_INDEXES.map(day => sumNutrient(mealsByDay.get(day) ?? [], 'kcal'));
}
