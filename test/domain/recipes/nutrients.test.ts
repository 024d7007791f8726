import fc from 'fast-check';
import { deriveRecipeFacts } from '@domain/recipes/deriveFacts';
import { scaleLines } from '@domain/recipes/scaling';
import { buildLine, buildTable, QUICK_RUN } from './builders';

const table = buildTable({
  oats: { nutrientsPer100g: { kcal: 400, protein: 12, iron: 4, vitaminC: 0 } },
  oil: { nutrientsPer100g: { kcal: 900, protein: 0 }, density: 0.9 },
  onion: { nutrientsPer100g: { kcal: 40 }, weights: { each: 150 } },
  salt: { aisle: 'spices' },
  yuzu: { nutrientsPer100g: {} },
});
const oatsLine = buildLine(100, 'g', 'oats');
const deriveOneServing = (...lines) => deriveRecipeFacts(lines, 1, table);

it('divides 2000 kcal by four servings', () => {
  const facts = deriveRecipeFacts([buildLine(500, 'g', 'oats')], 4, table);
  expect(facts.nutrientsPerServing.kcal).toBe(500);
});

it('triples the total, not the serving, when a recipe for 2 is shown for 6', () => {
  const lines = scaleLines(
    { servings: 2, ingredients: [buildLine(50, 'g', 'oats')] },
    6,
  );
  expect(deriveOneServing(...lines).nutrientsPerServing.kcal).toBe(600);
  expect(deriveRecipeFacts(lines, 6, table).nutrientsPerServing.kcal).toBe(100);
});

it.each([
  ['a mass', buildLine(0.25, 'kg', 'oats'), 1000],
  ['a volume, by density', buildLine(2, 'tbsp', 'oil'), 243],
  ['a count, by piece weight', buildLine(2, '', 'onion'), 120],
  [
    'a range, at its midpoint',
    buildLine(1, '', 'onion', { quantityMax: 2 }),
    90,
  ],
])('converts %s', (_name, line, expectedKcal) => {
  expect(deriveOneServing(line)).toMatchObject({
    nutrientsPerServing: { kcal: expectedKcal },
    nutrientsIncomplete: false,
  });
});

it.each([
  ['an unmatched line', buildLine(100, 'g', null)],
  ['a volume without a density', buildLine(1, 'cup', 'oats')],
  ['a count without a piece weight', buildLine(2, '', 'oats')],
  ['a food without an amount', buildLine(null, '', 'oil')],
  ['a food without figures', buildLine(100, 'g', 'yuzu')],
])('is incomplete with %s', (_name, line) => {
  expect(deriveOneServing(oatsLine, line)).toMatchObject({
    nutrientsPerServing: { kcal: 400 },
    nutrientsIncomplete: true,
  });
});

it('is complete with "salt to taste"', () => {
  const saltLine = buildLine(null, '', 'salt', { text: 'salt to taste' });
  expect(deriveOneServing(oatsLine, saltLine)).toMatchObject({
    nutrientsIncomplete: false,
    partialNutrients: [],
  });
});

it('omits an unknown nutrient, and keeps one that is zero', () => {
  expect(deriveOneServing(oatsLine).nutrientsPerServing).toStrictEqual({
    kcal: 400,
    protein: 12,
    iron: 4,
    vitaminC: 0,
  });
});

it('marks a nutrient that only some ingredients state as a lower bound', () => {
  const facts = deriveOneServing(oatsLine, buildLine(10, 'g', 'oil'));
  expect(facts.partialNutrients).toEqual(['iron', 'vitaminC']);
});

it('gives the same serving when amounts and servings grow alike', () => {
  const anyGrams = fc.integer({ min: 1, max: 1000 });
  fc.assert(
    fc.property(
      anyGrams,
      fc.integer({ min: 1, max: 12 }),
      (grams, servings) => {
        const facts = deriveRecipeFacts(
          [buildLine(grams * servings, 'g', 'oats')],
          servings,
          table,
        );
        expect(facts).toEqual(deriveOneServing(buildLine(grams, 'g', 'oats')));
      },
    ),
    QUICK_RUN,
  );
});
