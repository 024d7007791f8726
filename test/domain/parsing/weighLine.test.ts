import { resolveIngredientLine } from '@domain/parsing/resolveLine';
import { weighLine } from '@domain/recipes/weighLine';
import { SAMPLE_INGREDIENTS, sampleMatcher } from './sampleTable';

function weighText(text: string, overrides = {}) {
  const line = resolveIngredientLine(text, sampleMatcher);
  const ingredient = SAMPLE_INGREDIENTS.find(
    ({ id }) => id === line.ingredientId,
  );
  return ingredient && weighLine({ ...line, ...overrides }, ingredient);
}

test.each([
  ['2 x 160 ml tins coconut milk', 320],
  ['2 cans coconut milk (200 g)', 400],
  ['½ cup (70 g) flour', 70],
  ['1 cup/140g flour', 140],
  ['3 lemons (about 300 g)', 300],
  ['3 lemons (100 g each)', 300],
  ['1 lb 2 oz flour', 510.3],
  ['1 cup + 2 tbsp (150 g) flour', 150],
  ['1 tbsp plus 1 tsp flour', 10],
])('uses the size that %j states', (text, expectedGrams) => {
  expect(weighText(text)).toBeCloseTo(expectedGrams, 1);
});

test('scales a stated size with the quantity', () => {
  expect(weighText('½ cup (70 g) flour', { quantity: 1.5 })).toBe(210);
});

test('leaves out the liquid of a tin that is drained', () => {
  expect(weighText('2 x 400 g tins chickpeas, drained')).toBe(480);
});

test('does not drain the weight from the table again', () => {
  expect(weighText('1 tin chickpeas, drained')).toBe(240);
});

test('ignores the weight of another food in the note', () => {
  expect(weighText('1 lemon (or 20 g tomato)')).toBe(60);
});

test('weighs "a lemon" as one', () => {
  expect(weighText('a lemon')).toBe(60);
});

test('weighs a rib of celery as a stalk', () => {
  expect(weighText('2 celery ribs')).toBe(80);
});

test('returns null for a unit that has no weight', () => {
  expect(weighText('1 bag lemons')).toBeNull();
});
