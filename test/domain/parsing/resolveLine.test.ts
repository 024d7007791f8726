import { resolveIngredientLine } from '@domain/parsing/resolveLine';
import { sampleMatcher } from './sampleTable';

function resolveLine(text: string, chosenIngredientId?: string | null) {
  return resolveIngredientLine(text, sampleMatcher, chosenIngredientId);
}

test('keeps the name that the cook wrote', () => {
  expect(resolveLine('2 tbsp Cilantro, chopped')).toEqual({
    ingredientId: 'coriander',
    name: 'Cilantro',
    quantity: 2,
    quantityMax: null,
    unit: 'tbsp',
    aisle: 'produce',
    note: 'chopped',
    text: '2 tbsp Cilantro, chopped',
    mentionedIds: [],
  });
});

test('keeps "gram" in the name of gram flour', () => {
  expect(resolveLine('100 g gram flour').name).toBe('gram flour');
});

describe('match', () => {
  test.each([
    ['2 tbsp peanut butter', 'peanut-butter'],
    ['2 eggplants', 'eggplant'],
    ['200 ml coconut milk', 'coconut-milk'],
    ['50 g bread crumbs', 'breadcrumbs'],
    ['1 l vegetable broth', 'vegetable-stock'],
    ['2 Amalfi lemons', 'lemon'],
    ['50 g Cheddar cheese', 'cheddar'],
    ['4 cloves', 'whole-cloves'],
    ['30 g vegan butter', 'vegan-butter'],
    ['30 g butter (vegan)', 'vegan-butter'],
    ['100 ml milk, oat', 'oat-milk'],
    ['1 tsp chilli powder', 'chilli-powder'],
    ['1 tsp chili powder', 'mild-chilli-powder'],
    ['2 peppers', 'bell-pepper'],
    ['½ tsp pepper', 'black-pepper'],
    ['200 g egg-free pasta', 'pasta'],
    ['30 g Violife butter', 'vegan-butter'],
    ['30 g non-vegan butter', 'butter'],
    ['2 tbsp oil, or more as needed', 'oil'],
    ['1 lemon (or 2 small ones)', 'lemon'],
    ['2 lemons, such as Amalfi, Meyer, or Eureka', 'lemon'],
  ])('%j names only %s', (text, ingredientId) => {
    expect(resolveLine(text)).toMatchObject({ ingredientId, mentionedIds: [] });
  });

  test.each([
    ['1 tin tomatoes', 'tinned-tomatoes'],
    ['3 chopped tomatoes', 'tomato'],
    ['200 g fresh chopped tomatoes', 'tomato'],
    ['300 g tomatoes, chopped', 'tomato'],
    ['200 g dried organic garbanzos', 'dried-chickpeas'],
    ['2 cups cooked penne', 'cooked-pasta'],
    ['1 tsp coriander', 'ground-coriander'],
    ['1 tsp coriander, chopped', 'coriander'],
    ['1 l chicken or vegetable stock', 'chicken-stock'],
    ['1 l chicken, beef or vegetable stock', 'chicken-stock'],
    ['200 g fresh or frozen mushrooms', 'mushroom'],
    ['100 g garlic and herb cream cheese', 'cream-cheese'],
  ])('context makes %j %s', (text, expectedId) => {
    expect(resolveLine(text).ingredientId).toBe(expectedId);
  });

  test.each([
    '1 tbsp shea butter',
    '100 ml almond milk',
    '1 tsp chicken seasoning',
    '2 pickled lemons',
    '1 tbsp beef fat',
    '200 g rice and wallaby',
    '200 g gluten-free penne',
    '200 g mushrooms or wallaby',
    '200 g mushrooms (or wallaby)',
    '200 g mushrooms with wallaby',
    '200 g rice, cooked in stock',
    '200 g breaded mushrooms',
    '200 g creamy mushrooms',
  ])('leaves %j unmatched', text => {
    expect(resolveLine(text).ingredientId).toBeNull();
  });

  test.each([
    '200 g chicken-style pieces',
    '200 g vegan chicken',
    '2 tbsp egg-free mayonnaise',
    '50 g dairy-free cheddar',
    '1 flax egg',
  ])('does not read %j as an animal food', text => {
    expect(resolveLine(text)).toMatchObject({
      ingredientId: null,
      mentionedIds: [],
    });
  });
});

describe('mentions', () => {
  test.each([
    ['2 tbsp oil or lard', 'lard'],
    ['2 tbsp almond or peanut butter', 'peanut-butter'],
    ['2 tbsp oil (I use lard)', 'lard'],
    ['30 g vegan or regular butter', 'butter'],
    ['2 tbsp oil (if not vegan use butter)', 'butter'],
    ['1 l vegetable (or chicken) stock', 'chicken'],
    ['1 tsp chicken seasoning', 'chicken'],
    ['50 g vegetarian parmesan', 'milk'],
    ['50 g cheesy breadcrumbs', 'cheese'],
    ['100 ml oat milk (or regular)', 'milk'],
    ['30 g vegan butter (regular is fine)', 'butter'],
  ])('%j mentions %s', (text, expectedId) => {
    expect(resolveLine(text).mentionedIds).toContain(expectedId);
  });

  test.each([
    ['200 g mushrooms (chestnut or oyster)', 'oyster'],
    ['2 tbsp oil (not peanut)', 'peanut'],
    ['2 tbsp almond or peanut butter', 'butter'],
  ])('%j does not mention %s', (text, absentId) => {
    expect(resolveLine(text).mentionedIds).not.toContain(absentId);
  });
});

describe('correction', () => {
  test('an id replaces the match and keeps the other foods', () => {
    expect(resolveLine('butter or lard', 'vegan-butter')).toMatchObject({
      ingredientId: 'vegan-butter',
      mentionedIds: ['lard'],
    });
  });

  test('null keeps the rejected match as a mention', () => {
    expect(resolveLine('30 g butter', null)).toMatchObject({
      ingredientId: null,
      mentionedIds: ['butter'],
    });
  });

  test('an unknown id leaves the line unmatched', () => {
    expect(resolveLine('30 g butter', 'unknown').ingredientId).toBeNull();
  });
});
