import { createIngredientSearch } from '@domain/ingredients/ingredientSearch';
import { ingredients } from './launchContent';

const { search } = createIngredientSearch(ingredients);

test('a half-typed word offers names before aliases that only begin with it', () => {
  const ids = search('pea', 100).map(({ id }) => id);

  expect(ids.filter(id => id === 'jam' || id === 'pear')).toEqual([
    'pear',
    'jam',
  ]);
});

test('a half-typed alias of an allergen group offers that group first', () => {
  expect(search('dair', 1)).toMatchObject([{ id: 'milk' }]);
});
