import fc from 'fast-check';
import { UNITS } from '@domain/ingredients/units';
import {
  formatAmount,
  formatAmountAndName,
  formatUnit,
} from '@/i18n/formatAmount';
import { QUICK_RUN } from './recipes/builders';

it.each([
  [0.5, '', '½'],
  [1.5, 'tbsp', '1½ tbsp'],
  [0.33, 'cup', '⅓ cup'],
  [1.8, 'cup', '1¾ cups'],
  [0.17, 'tsp', '0.17 tsp'],
  [1, 'clove', '1 clove'],
  [150, 'ml', '150 ml'],
  [133.333, 'g', '133 g'],
  [2.5, 'g', '2.5 g'],
  [1.25, 'kg', '1.25 kg'],
  [1200, 'g', '1200 g'],
  [null, 'pinch', 'pinch'],
  [null, '', ''],
])('writes %s %j as %j', (quantity, unit, expected) => {
  expect(formatAmount({ quantity, unit })).toBe(expected);
});

it.each([
  ['¼', 1 / 4],
  ['⅓', 1 / 3],
  ['½', 1 / 2],
  ['⅔', 2 / 3],
  ['¾', 3 / 4],
])('writes an exact %s after any whole number', (symbol, fraction) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 50 }), whole => {
      expect(formatAmount({ quantity: whole + fraction, unit: 'tsp' })).toBe(
        `${whole}${symbol} tsp`,
      );
    }),
    QUICK_RUN,
  );
});

it('takes the plural of a range from its upper end', () => {
  expect(formatAmount({ quantity: 1, quantityMax: 2, unit: 'clove' })).toBe(
    '1–2 cloves',
  );
});

it('has a singular and a plural text for every unit', () => {
  const texts = UNITS.flatMap(unit => [
    formatUnit(unit, 1),
    formatUnit(unit, 2),
  ]);
  expect(texts.filter(text => text.includes('units.'))).toEqual([]);
});

it('writes only the name of an item without an amount', () => {
  expect(
    formatAmountAndName({ quantity: null, unit: '', name: 'candles' }),
  ).toBe('candles');
});
