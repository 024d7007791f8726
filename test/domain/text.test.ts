import fc from 'fast-check';
import { compareText, foldText } from '@domain/text/foldText';
import { matchesQuery } from '@domain/text/matchesQuery';
import { parseDecimal } from '@domain/text/parseDecimal';
import { QUICK_RUN } from './recipes/builders';

const anyText = fc.string({ unit: fc.constantFrom(..."abEz9 -'éÉøØßİñ豆🥕") });

describe('foldText', () => {
  it.each([
    ['Smørrebrød', 'smorrebrod'],
    ['Jalapeño salsa', 'jalapeno salsa'],
    ['İmam bayıldı', 'imam bayildi'],
    ['Weißkohl', 'weisskohl'],
    [' Shepherd’s  pie! ', 'shepherds pie'],
    ['stir-fry', 'stir fry'],
    ['豆腐', '豆腐'],
  ])('folds %j to %j', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(anyText, text => foldText(foldText(text)) === foldText(text)),
      QUICK_RUN,
    );
  });

  it('folds composed and decomposed accents alike', () => {
    fc.assert(
      fc.property(
        anyText,
        text => foldText(text.normalize('NFD')) === foldText(text),
      ),
      QUICK_RUN,
    );
  });
});

describe('compareText', () => {
  it('sorts an accented letter with its base letter', () => {
    expect(['Falafel', 'Éclairs', 'Dal'].sort(compareText)).toEqual([
      'Dal',
      'Éclairs',
      'Falafel',
    ]);
  });

  it('ignores case', () => {
    expect(['Borscht', 'aloo gobi'].sort(compareText)).toEqual([
      'aloo gobi',
      'Borscht',
    ]);
  });

  it('is antisymmetric', () => {
    fc.assert(
      fc.property(
        anyText,
        anyText,
        (left, right) =>
          compareText(left, right) + compareText(right, left) === 0,
      ),
      QUICK_RUN,
    );
  });
});

it.each([
  ['Smørrebrød', 'smorrebrod', true],
  ['Jalapeño salsa', 'sal jalapeno', true],
  ['Tomato soup', 'tomatoes', true],
  ['Pineapple rice', 'apple', false],
])('matchesQuery(%j, %j) is %s', (text, query, expected) => {
  expect(matchesQuery(text, query)).toBe(expected);
});

describe('parseDecimal', () => {
  it.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    [',5', 0.5],
    ['0,125', 0.125],
    ['7.', 7],
    [' 0 ', 0],
    ['1,600', 1600],
    ['1 600', 1600],
    ['1,600.5', 1600.5],
  ])('reads %j as %s', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', '  '])('reads the blank %j as null', text => {
    expect(parseDecimal(text)).toBeNull();
  });

  it.each(['-1', '1e3', '0x10', 'Infinity', '1.2.3', '1 2', '12 g', '.'])(
    'reads %j as NaN',
    text => {
      expect(parseDecimal(text)).toBeNaN();
    },
  );

  it.each(['en-GB', 'fr-FR'])(
    'reads numbers with two decimals as %s writes them',
    locale => {
      const anyNumber = fc.nat(100_000_000).map(hundredths => hundredths / 100);
      fc.assert(
        fc.property(
          anyNumber,
          value => parseDecimal(value.toLocaleString(locale)) === value,
        ),
        QUICK_RUN,
      );
    },
  );
});
