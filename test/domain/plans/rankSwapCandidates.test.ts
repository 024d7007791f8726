import { rankSwapCandidates } from '@domain/plans/swaps';
import {
  createRecipe,
  createRecipes,
  createWeek,
  NO_FILTERS,
  placeRecipe,
  type RecipeOverrides,
  type TestRecipe,
} from './fixtures';

const MONDAY_DINNER = { day: 0, slot: 'dinner' } as const;
const FRIDAY_DINNER = { day: 4, slot: 'dinner' } as const;
const SIZED_RECIPES = [350, 520, 610, 790].map(kcal =>
  createRecipe(`${kcal} kcal`, { nutrients: { kcal } }),
);
const FILTERS_FOR_1800_KCAL = { ...NO_FILTERS, kcalMin: 300, kcalMax: 900 };

function listRankedIds(
  candidates: TestRecipe[],
  overrides: Partial<Parameters<typeof rankSwapCandidates>[0]> = {},
): string[] {
  return rankSwapCandidates({
    candidates,
    meals: createWeek(),
    address: MONDAY_DINNER,
    filters: NO_FILTERS,
    limit: 10,
    ...overrides,
  }).map(recipe => recipe.id);
}

describe('rankSwapCandidates', () => {
  it.each<[string, RecipeOverrides]>([
    ['the current recipe', { id: 'dinner@0' }],
    ['an excluded recipe', { containedIds: ['peanut'] }],
    ['a breakfast', { tags: ['breakfast'] }],
    ['a recipe over 45 minutes', { prepMinutes: 46 }],
  ])('does not suggest %s for dinner', (_, overrides) => {
    const filters = { ...NO_FILTERS, excluded: ['peanut'] };
    expect(
      listRankedIds([createRecipe('new', overrides)], { filters }),
    ).toEqual([]);
  });

  it('ranks recipes tagged for the meal before other mains', () => {
    const candidates = [
      createRecipe('lunch', { tags: ['lunch'] }),
      createRecipe('dinner', { tags: ['dinner'], nutrients: { kcal: 900 } }),
    ];
    expect(listRankedIds(candidates)).toEqual(['dinner', 'lunch']);
  });

  it("ranks first the recipe that completes the day's kcal target", () => {
    const [firstId] = listRankedIds(SIZED_RECIPES, {
      filters: FILTERS_FOR_1800_KCAL,
    });
    expect(firstId).toBe('790 kcal');
  });

  it('keeps the day even with the other days without a target', () => {
    expect(listRankedIds(SIZED_RECIPES)[0]).toBe('520 kcal');
  });

  it("does not compensate for the day's empty slots", () => {
    const [firstId] = listRankedIds(SIZED_RECIPES, {
      meals: [],
      filters: FILTERS_FOR_1800_KCAL,
    });
    expect(firstId).toBe('610 kcal');
  });

  it('prefers a recipe that is not yet in the week', () => {
    const planned = createRecipe('planned');
    const unused = createRecipe('unused', { nutrients: { kcal: 600 } });
    const meals = placeRecipe(createWeek(), planned, [FRIDAY_DINNER]);
    expect(listRankedIds([planned, unused], { meals })).toEqual([
      'unused',
      'planned',
    ]);
  });

  it('lists a duplicated candidate once', () => {
    expect(listRankedIds([createRecipe('new'), createRecipe('new')])).toEqual([
      'new',
    ]);
  });

  it('returns at most `limit` recipes', () => {
    expect(listRankedIds(createRecipes('new', 5), { limit: 3 })).toHaveLength(
      3,
    );
  });
});
