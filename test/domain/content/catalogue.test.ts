import { generateWeek } from '@domain/plans/generator/generateWeek';
import { toPlannableRecipe } from '@domain/plans/plannable';
import { NO_FILTERS, type SearchFilters } from '@domain/recipes/filters';
import { listPeakSeasons, SEASONS } from '@domain/recipes/tags';
import type { Recipe } from '@domain/recipes/types';
import { ingredientTable, recipes } from './launchContent';

const CUISINES = `american british chinese filipino french greek indian italian
  japanese korean lebanese mexican persian spanish thai turkish vietnamese`.split(
  /\s+/,
);

function getShare(
  predicate: (recipe: Recipe) => boolean,
  population = recipes,
): number {
  return population.filter(predicate).length / population.length;
}

function listTaggedRecipes(tag: string): Recipe[] {
  return recipes.filter(recipe => recipe.tags.includes(tag));
}

function isHighProtein(recipe: Recipe): boolean {
  const { protein = 0, kcal = Infinity } = recipe.nutrientsPerServing;
  return protein >= 30 && kcal <= 650;
}

describe('the catalogue', () => {
  test('has at least 400 recipes', () => {
    expect(recipes.length).toBeGreaterThanOrEqual(400);
  });

  test('is at least half vegan', () => {
    expect(getShare(({ diet }) => diet === 'vegan')).toBeGreaterThanOrEqual(
      0.5,
    );
  });

  test('has fish or meat in 8% to 12% of its recipes', () => {
    const share = getShare(({ diet }) => diet === 'flexitarian');

    expect(share).toBeGreaterThanOrEqual(0.08);
    expect(share).toBeLessThanOrEqual(0.12);
  });

  test('takes at most 30 minutes for 60% of its recipes', () => {
    const share = getShare(({ prepMinutes }) => prepMinutes <= 30);

    expect(share).toBeGreaterThanOrEqual(0.6);
  });

  test.each(CUISINES)('has at least 5 %s recipes', cuisine => {
    expect(listTaggedRecipes(cuisine).length).toBeGreaterThanOrEqual(5);
  });

  test.each(SEASONS)('has at least 21 recipes that peak in %s', season => {
    const peakRecipes = recipes.filter(({ tags }) =>
      listPeakSeasons(tags).includes(season),
    );

    expect(peakRecipes.length).toBeGreaterThanOrEqual(21);
  });

  test('has at least 80 breakfasts', () => {
    expect(listTaggedRecipes('breakfast').length).toBeGreaterThanOrEqual(80);
  });

  test('has at least 60 high-protein recipes', () => {
    expect(recipes.filter(isHighProtein).length).toBeGreaterThanOrEqual(60);
  });

  test('has at least 15 high-protein breakfasts', () => {
    const breakfasts = listTaggedRecipes('breakfast');

    expect(breakfasts.filter(isHighProtein).length).toBeGreaterThanOrEqual(15);
  });

  test.each(['lunch', 'dinner'])(
    'has 400 to 750 kcal in nine of ten %s recipes',
    slot => {
      const share = getShare(
        ({ nutrientsPerServing: { kcal = 0 } }) => kcal >= 400 && kcal <= 750,
        listTaggedRecipes(slot),
      );

      expect(share).toBeGreaterThanOrEqual(0.9);
    },
  );

  test.each(['protein', 'fibre', 'iron', 'calcium', 'sodium'] as const)(
    'has a complete %s figure for every recipe',
    nutrientKey => {
      const partialRecipes = recipes.filter(recipe =>
        recipe.partialNutrients.includes(nutrientKey),
      );

      expect(partialRecipes.map(recipe => recipe.id)).toEqual([]);
    },
  );
});

describe.each<[string, Partial<SearchFilters>]>([
  ['vegan without soy', { diet: 'vegan', excluded: ['soy'] }],
  ['vegan without gluten', { diet: 'vegan', excluded: ['gluten'] }],
  [
    'vegan without peanut, tree nuts and sesame',
    { diet: 'vegan', excluded: ['peanut', 'tree-nuts', 'sesame'] },
  ],
  ['vegetarian without egg', { diet: 'vegetarian', excluded: ['egg'] }],
  ['vegetarian within 20 minutes', { diet: 'vegetarian', maxMinutes: 20 }],
])('%s', (_profileName, filters) => {
  function generateMeals(pool: Recipe[]) {
    return generateWeek({
      recipes: pool.map(recipe => toPlannableRecipe(recipe, ingredientTable)),
      filters: { ...NO_FILTERS, ...filters },
      weekStart: '2027-01-04',
      fixedMeals: [],
      recentRecipeIds: [],
      leftovers: false,
      seed: 1,
    });
  }

  test('fills two weeks that share no recipe, each meal tagged for its slot', () => {
    const firstWeek = generateMeals(recipes);
    const usedIds = new Set(firstWeek.map(meal => meal.recipe.id));
    const secondWeek = generateMeals(
      recipes.filter(recipe => !usedIds.has(recipe.id)),
    );

    const taggedMeals = [...firstWeek, ...secondWeek].filter(
      ({ recipe, slot }) => recipe.tags.includes(slot),
    );
    expect(taggedMeals).toHaveLength(42);
  });
});

test('a generated week has no breakfast that takes over 30 minutes', () => {
  const breakfastMinutes = [1, 2, 3, 4, 5].flatMap(seed =>
    generateWeek({
      recipes: recipes.map(recipe =>
        toPlannableRecipe(recipe, ingredientTable),
      ),
      filters: { ...NO_FILTERS, diet: 'vegetarian' },
      weekStart: '2027-01-04',
      fixedMeals: [],
      recentRecipeIds: [],
      leftovers: false,
      seed,
    })
      .filter(({ slot }) => slot === 'breakfast')
      .map(({ recipe }) => recipe.prepMinutes),
  );

  expect(Math.max(...breakfastMinutes)).toBeLessThanOrEqual(30);
});
