import { createNumberField, object } from '../validation/fields';
import type { BoundedNutrient } from './nutrientRange';

const MAX_BOUND = 100_000;

const minField = createNumberField(0, MAX_BOUND).nullable().default(null);

function createMaxField(nutrient: BoundedNutrient) {
  return minField.test(
    'min-max-order',
    'Minimum is above the maximum',
    (max, { parent }) => max === null || !(parent[`${nutrient}Min`] > max),
  );
}

export const nutrientRangeFields = {
  kcalMin: minField,
  kcalMax: createMaxField('kcal'),
  proteinMin: minField,
  proteinMax: createMaxField('protein'),
  carbsMin: minField,
  carbsMax: createMaxField('carbs'),
  fatMin: minField,
  fatMax: createMaxField('fat'),
};

export const nutrientRangeSchema = object(nutrientRangeFields);

export const dailyGoalsSchema = object({
  kcal: createNumberField(600, 6000).nullable().default(null),
  protein: createNumberField(10, 400).nullable().default(null),
});
