import { createIngredientMatcher } from '@domain/parsing/matcher';
import { resolveIngredientLine } from '@domain/parsing/resolveLine';
import { ingredients } from '../content/launchContent';

const matcher = createIngredientMatcher(ingredients);

test.each([
  ['2 Honeycrisp apples', 'apple'],
  ['50 g Turkish hazelnuts', 'hazelnut'],
  ['200 g Barilla penne', 'penne'],
  ['2 diagonally sliced carrots', 'carrot'],
  ['200 g sashimi-grade salmon', 'salmon'],
  ['1 crisp apple', 'apple'],
  ['200 g mozzarella balls', 'mozzarella'],
  ['200 g tofu, turned until it is coated', 'tofu'],
])('%j names only %s', (text, ingredientId) => {
  expect(resolveIngredientLine(text, matcher)).toMatchObject({
    ingredientId,
    mentionedIds: [],
  });
});

test.each([
  ['400 g Zorba potatoes', 'potato'],
  ['50 g Zorba dried soft figs', 'dried-figs'],
  ['200 g marinated mushrooms', 'mushroom'],
  ['200 g mushrooms (marinated)', 'mushroom'],
  ['100 g flavoured couscous', 'couscous'],
  ['200 g carrots or glazed parsnips', 'parsnip'],
  ['400 g butter beans in sauce', 'butter-beans'],
  ['200 g agedashi tofu', 'dashi'],
  ['200 g teriyaki-style mushrooms', 'teriyaki-sauce'],
  ['200 g apple crumble', 'butter'],
  ['1 banana loaf', 'wheat'],
])('%j is unmatched and mentions %s', (text, expectedId) => {
  expect(resolveIngredientLine(text, matcher)).toMatchObject({
    ingredientId: null,
    mentionedIds: expect.arrayContaining([expectedId]),
  });
});

test('an unknown word does not cancel a diet claim', () => {
  const line = resolveIngredientLine('30 g vegan Zorba butter', matcher);

  expect(line.mentionedIds).toEqual(['vegan-butter']);
});
