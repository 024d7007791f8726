import { IMPLIED_INGREDIENT_IDS } from '@domain/parsing/dishWords';
import { createIngredientMatcher } from '@domain/parsing/matcher';
import { resolveIngredientLine } from '@domain/parsing/resolveLine';
import { ingredients, ingredientTable } from '../content/launchContent';

const matcher = createIngredientMatcher(ingredients);

test('every id that a dish word implies is in the table', () => {
  expect(IMPLIED_INGREDIENT_IDS.filter(id => !ingredientTable.has(id))).toEqual(
    [],
  );
});

test.each([
  ['2 tbsp blackberry jam', 'blackberry'],
  ['200 g spinach tagliatelle', 'spinach'],
  ['1 tsp truffle salt', 'truffle'],
  ['300 g kung pao cauliflower', 'peanut'],
  ['4 Jaffa cakes', 'sponge-cake'],
  ['100 g vegan ricotta', 'vegan-cheese'],
  ['4 slices vegan ham', 'soy'],
  ['1 bunch corriander', 'coriander'],
  ['200 g rice noodles (or egg)', 'egg-noodles'],
  ['1 cup rice flour (you can use spelt)', 'spelt-flour'],
])('%j mentions %s', (text, expectedId) => {
  expect(resolveIngredientLine(text, matcher).mentionedIds).toContain(
    expectedId,
  );
});

test.each([
  ['2 carrots, cut into batons', 'carrot'],
  ['2 carrots (batons)', 'carrot'],
  ['3 bananas (the riper the better)', 'banana'],
  ['1 courgette, sliced on a mandolin', 'courgette'],
  ['1 tsp dried thyme (any brand)', 'dried-thyme'],
  ['2 tbsp olive oil (dressing)', 'olive-oil'],
  ['200 ml oat milk, for the batter', 'oat-drink'],
  ['200 g tofu, not battered', 'tofu'],
  ['50 g olives, such as Gaeta, Niçoise', 'olive'],
])('%j names only %s', (text, ingredientId) => {
  expect(resolveIngredientLine(text, matcher)).toMatchObject({
    ingredientId,
    mentionedIds: [],
  });
});

test('a misspelled name is not matched', () => {
  expect(
    resolveIngredientLine('50 g wallnuts', matcher).ingredientId,
  ).toBeNull();
});
