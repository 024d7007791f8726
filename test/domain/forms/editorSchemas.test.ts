import {
  articleDraftSchema,
  ingredientDraftSchema,
} from '@domain/editor/schemas';
import { validateInput } from '@domain/validation/validateInput';
import { readIngredients } from '../../../server/content/readIngredients';

it('accepts every ingredient of the catalogue', () => {
  const invalidIds = readIngredients('content')
    .filter(food => !validateInput(ingredientDraftSchema, food).isValid)
    .map(({ id }) => id);
  expect(invalidIds).toEqual([]);
});

it.each([
  ['protein', { protein: 60, fat: 60 }],
  ['kcal', { kcal: 2000 }],
])('refuses impossible nutrients at %s', (key, nutrientsPer100g) => {
  const { fields } = validateInput(ingredientDraftSchema, {
    name: 'x',
    aisle: 'other',
    nutrientsPer100g,
  });
  expect(Object.keys(fields)).toEqual([`nutrientsPer100g.${key}`]);
});

it('keeps one of two tags that differ only in case', () => {
  const { value } = validateInput(articleDraftSchema, {
    title: 'x',
    tags: ['Nutrients', ' nutrients'],
  });
  expect(value.tags).toEqual(['nutrients']);
});
