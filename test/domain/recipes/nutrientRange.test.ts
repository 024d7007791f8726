import fc from 'fast-check';
import {
  BOUNDED_NUTRIENTS,
  convertDailyGoals,
  EMPTY_NUTRIENT_RANGE,
  matchesNutrientRange,
} from '@domain/nutrition/nutrientRange';
import { nutrientRangeSchema } from '@domain/nutrition/schemas';
import { deriveRecipeFacts } from '@domain/recipes/deriveFacts';
import { validateInput } from '@domain/validation/validateInput';
import { buildLine, buildTable, QUICK_RUN } from './builders';

function matchesBounds(nutrients, bounds) {
  return matchesNutrientRange(nutrients, {
    ...EMPTY_NUTRIENT_RANGE,
    ...bounds,
  });
}

describe.each(BOUNDED_NUTRIENTS)('bounds on %s', nutrient => {
  const createBounds = (min, max) => ({
    [`${nutrient}Min`]: min,
    [`${nutrient}Max`]: max,
  });

  it('are inclusive', () => {
    const amounts = [19, 20, 30, 31].filter(amount =>
      matchesBounds({ [nutrient]: amount }, createBounds(20, 30)),
    );
    expect(amounts).toEqual([20, 30]);
  });

  it('are not met by an unknown amount', () => {
    expect(matchesBounds({}, createBounds(null, 30))).toBe(false);
  });

  it('apply a maximum of zero', () => {
    expect(matchesBounds({ [nutrient]: 1 }, createBounds(null, 0))).toBe(false);
  });

  it.each([
    [600, 400, false],
    [400, 400, true],
    [600, null, true],
  ])('from %s to %s are valid: %s', (min, max, expected) => {
    expect(
      validateInput(nutrientRangeSchema, createBounds(min, max)).isValid,
    ).toBe(expected);
  });
});

it('compares a bound with the value as it is shown', () => {
  const table = buildTable({ oats: { nutrientsPer100g: { kcal: 400.4 } } });
  const facts = deriveRecipeFacts([buildLine(100, 'g', 'oats')], 1, table);
  expect(matchesBounds(facts.nutrientsPerServing, { kcalMax: 400 })).toBe(true);
});

describe('daily goals', () => {
  it('become bounds per serving', () => {
    expect(convertDailyGoals({ kcal: 1800, protein: 70 })).toEqual({
      kcalMin: 480,
      kcalMax: 720,
      proteinMin: 24,
    });
  });

  it('set no bound when they are empty', () => {
    expect(convertDailyGoals({ kcal: null, protein: null })).toEqual({});
  });

  it('are met within 1 kcal by three meals at the midpoint', () => {
    fc.assert(
      fc.property(fc.integer({ min: 600, max: 6000 }), kcal => {
        const { kcalMin, kcalMax } = convertDailyGoals({ kcal, protein: null });
        return Math.abs((3 * (kcalMin + kcalMax)) / 2 - kcal) <= 1;
      }),
      QUICK_RUN,
    );
  });

  it('are met by three meals at the protein minimum', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 10, max: 400 }),
        protein =>
          3 * convertDailyGoals({ kcal: null, protein }).proteinMin >= protein,
      ),
      QUICK_RUN,
    );
  });
});
