import { createIngredientSearch } from '@domain/ingredients/ingredientSearch';
import { extractQueryFilters } from '@domain/recipes/queryFilters';
import { readIngredients } from '../../../server/content/readIngredients';

const search = createIngredientSearch(readIngredients('content'));

it.each([
  ['Peanut-free', '', ['peanut']],
  ['gluten free pancakes', 'pancakes', ['gluten']],
  ['tree nut free', '', ['tree-nuts']],
  ['no egg', '', ['egg']],
  ['no egg breakfast', 'breakfast', ['egg']],
  ['no egg, no dairy', '', ['egg', 'milk']],
  ['pasta without mushroms', 'pasta', ['mushroom']],
  ['soup without onion or garlic', 'soup', ['onion', 'garlic']],
  ['noodles without soy sauce', 'noodles', ['soy-sauce']],
  ['no-cook', 'no-cook', []],
  ['Jalapeño salsa', 'Jalapeño salsa', []],
  ['dinner for kids', 'dinner family', []],
])('reads "%s" as "%s" without %j', (query, q, excluded) => {
  expect(extractQueryFilters(query, search)).toEqual({
    q,
    excluded,
    maxMinutes: Infinity,
  });
});

it('reads "quick" as a time limit', () => {
  expect(extractQueryFilters('quick dinner', search)).toMatchObject({
    q: 'dinner',
    maxMinutes: 30,
  });
});
