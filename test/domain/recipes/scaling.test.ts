import fc from 'fast-check';
import { scaleLines } from '@domain/recipes/scaling';
import { buildLine, QUICK_RUN } from './builders';

function scaleLine(line, servings, shownServings) {
  return scaleLines({ servings, ingredients: [line] }, shownServings)[0];
}

it.each([
  [100, 2, 3, 150],
  [125, 4, 4, 125],
  [125, 4, 3, 94],
  [125, 2, 6, 380],
  [0.35, 1, 3, 1.1],
  [1, 3, 1, 0.33],
  [1200, 12, 11, 1100],
  [1200, 12, 12, 1200],
])(
  'scales %s for %i to %i servings as %s',
  (quantity, servings, shownServings, expected) => {
    expect(
      scaleLine(buildLine(quantity, 'g', 'potato'), servings, shownServings)
        .quantity,
    ).toBe(expected);
  },
);

it('scales both ends of a range', () => {
  const line = buildLine(1, 'tsp', 'chilli-flakes', { quantityMax: 1.5 });
  expect(scaleLine(line, 2, 4)).toMatchObject({ quantity: 2, quantityMax: 3 });
});

it('leaves a line without a quantity unchanged', () => {
  const line = buildLine(null, '', 'salt');
  expect(scaleLine(line, 2, 7)).toEqual(line);
});

it('leaves the original line unchanged', () => {
  const line = buildLine(125, 'g', 'oats');
  scaleLine(line, 4, 3);
  expect(line.quantity).toBe(125);
});

it('gives two significant digits within 5% of the exact amount', () => {
  const anyServings = fc.integer({ min: 1, max: 12 });
  const anyQuantity = fc
    .integer({ min: 1, max: 200_000 })
    .map(hundredths => hundredths / 100);
  fc.assert(
    fc.property(
      anyQuantity,
      anyServings,
      anyServings,
      (original, servings, shownServings) => {
        fc.pre(servings !== shownServings);
        const { quantity } = scaleLine(
          buildLine(original, 'g', 'oats'),
          servings,
          shownServings,
        );
        const exact = (original * shownServings) / servings;
        expect(quantity).toBe(Number(quantity.toPrecision(2)));
        expect(Math.abs(quantity / exact - 1)).toBeLessThan(0.05);
      },
    ),
    QUICK_RUN,
  );
});
