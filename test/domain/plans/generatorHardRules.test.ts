import fc from 'fast-check';
import {
  generateWeek,
  type WeekRequest,
} from '@domain/plans/generator/generateWeek';
import type { PlannableRecipe } from '@domain/plans/plannable';
import { findAtSlot, getSlotIndex, WEEK_SLOTS } from '@domain/plans/slots';
import type { Meal, SlotAddress } from '@domain/plans/types';
import { DIETS } from '@domain/recipes/diet';
import { matchesFilters } from '@domain/recipes/filters';
import { MEAL_SLOTS } from '@domain/recipes/tags';
import {
  createRecipe,
  createRequest,
  listRecipeIds,
  NO_FILTERS,
} from './fixtures';

const RUN_OPTIONS = { seed: 7, numRuns: 60 };

const recipeFieldsArbitrary = fc.record({
  diet: fc.constantFrom(...DIETS),
  prepMinutes: fc.constantFrom(10, 30, 45, 46, 90),
  tags: fc.subarray([...MEAL_SLOTS]),
  containedIds: fc.subarray(['peanut', 'soy'], { maxLength: 1 }),
  nutrientsPerServing: fc.record(
    { kcal: fc.nat(1200), calcium: fc.nat(600) },
    { requiredKeys: [] },
  ),
});

function createRecipesArbitrary(prefix: string, maxLength: number) {
  return fc
    .array(recipeFieldsArbitrary, { maxLength, size: 'max' })
    .map(rows =>
      rows.map((row, index) => createRecipe(`${prefix}-${index}`, row)),
    );
}

const filtersArbitrary = fc
  .oneof(
    fc.constant({}),
    fc.record({ diet: fc.constantFrom(...DIETS) }),
    fc.record({ maxMinutes: fc.constantFrom(10, 30, 60) }),
    fc.record({ excluded: fc.subarray(['peanut', 'soy']) }),
    fc.record({
      kcalMin: fc.option(fc.nat(400)),
      kcalMax: fc.option(fc.nat(1200)),
    }),
  )
  .map(filters => ({ ...NO_FILTERS, ...filters }));

function createFixedMealsArbitrary(recipes: readonly PlannableRecipe[]) {
  const mealArbitrary = fc
    .tuple(
      fc.constantFrom(...WEEK_SLOTS),
      fc.constantFrom(createRecipe('own'), ...recipes),
    )
    .map(([address, recipe]) => ({ ...address, recipe }));
  return fc.uniqueArray(mealArbitrary, { selector: getSlotIndex });
}

const requestArbitrary = fc
  .tuple(
    createRecipesArbitrary('catalogue', 16),
    createRecipesArbitrary('own', 2),
  )
  .chain(([recipes, ownRecipes]) =>
    fc.record({
      recipes: fc.constant(recipes),
      filters: filtersArbitrary,
      fixedMeals: createFixedMealsArbitrary([...recipes, ...ownRecipes]),
      leftovers: fc.boolean(),
      seed: fc.integer(),
    }),
  )
  .map(createRequest);

function assertForAnyRequest(
  assertRule: (meals: Meal<PlannableRecipe>[], request: WeekRequest) => void,
): void {
  fc.assert(
    fc.property(requestArbitrary, request =>
      assertRule(generateWeek(request), request),
    ),
    RUN_OPTIONS,
  );
}

function countUses(
  meals: readonly Meal<PlannableRecipe>[],
  id: string,
): number {
  return listRecipeIds(meals).filter(usedId => usedId === id).length;
}

/** An independent oracle: a maximum matching of open slots to remaining recipe uses. */
function countFillableSlots({
  recipes,
  filters,
  fixedMeals,
}: WeekRequest): number {
  const uses = recipes
    .filter(recipe => matchesFilters(recipe, filters))
    .flatMap(recipe =>
      [{ recipe }, { recipe }].slice(countUses(fixedMeals, recipe.id)),
    );
  const addressByUse = new Map<object, SlotAddress>();

  function matchSlot(address: SlotAddress, visitedUses: Set<object>): boolean {
    return uses.some(use => {
      const isTooSlow =
        address.slot === 'dinner' && use.recipe.prepMinutes > 45;
      if (isTooSlow || visitedUses.has(use)) {
        return false;
      }
      visitedUses.add(use);
      const matchedAddress = addressByUse.get(use);
      if (matchedAddress && !matchSlot(matchedAddress, visitedUses)) {
        return false;
      }
      addressByUse.set(use, address);
      return true;
    });
  }

  return WEEK_SLOTS.filter(
    address =>
      !findAtSlot(fixedMeals, address) && matchSlot(address, new Set()),
  ).length;
}

describe('generateWeek on any catalogue', () => {
  it('uses only recipes that pass the filters', () => {
    assertForAnyRequest((meals, { filters }) => {
      expect(
        meals.filter(meal => !matchesFilters(meal.recipe, filters)),
      ).toEqual([]);
    });
  });

  it('keeps dinners within 45 minutes', () => {
    assertForAnyRequest(meals => {
      const dinners = meals.filter(meal => meal.slot === 'dinner');
      expect(dinners.filter(meal => meal.recipe.prepMinutes > 45)).toEqual([]);
    });
  });

  it('uses a recipe at most twice, fixed meals included', () => {
    assertForAnyRequest((meals, { fixedMeals }) => {
      for (const id of listRecipeIds(meals)) {
        expect(countUses([...meals, ...fixedMeals], id)).toBeLessThanOrEqual(2);
      }
    });
  });

  it('returns at most one meal per slot, and none for a fixed slot', () => {
    assertForAnyRequest((meals, { fixedMeals }) => {
      const slotIndexes = [...meals, ...fixedMeals].map(getSlotIndex);
      expect(new Set(slotIndexes).size).toBe(slotIndexes.length);
    });
  });

  it('fills as many slots as the hard rules allow', () => {
    assertForAnyRequest((meals, request) => {
      const ownLeftovers = meals.filter(meal =>
        meal.recipe.id.startsWith('own'),
      );
      const fixedMeals = [...request.fixedMeals, ...ownLeftovers];
      expect(meals).toHaveLength(
        ownLeftovers.length + countFillableSlots({ ...request, fixedMeals }),
      );
    });
  });
});
