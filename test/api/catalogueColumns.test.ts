import fc from 'fast-check';
import { DictionaryColumn } from '../../server/catalogue/columns/dictionaryColumn';
import { IntegerColumn } from '../../server/catalogue/columns/integerColumn';
import { ListColumn } from '../../server/catalogue/columns/listColumn';
import { TextColumn } from '../../server/catalogue/columns/textColumn';
import { buildPostings } from '../../server/catalogue/postings';

function fillColumn(column, values) {
  values.forEach(value => column.appendValue(value));
  return column;
}

function readValues(column, count) {
  return Array.from({ length: count }, (_, index) => column.getValue(index));
}

test.each([
  [IntegerColumn, fc.oneof(fc.nat(0xffff), fc.nat(0xffff_ffff))],
  [DictionaryColumn, fc.constantFrom(0, 0.5, undefined, false, 'vegan')],
  [ListColumn, fc.array(fc.string({ maxLength: 2 }))],
  [TextColumn, fc.string({ unit: 'binary' })],
])('%p returns the values that were appended', (Column, valueArbitrary) => {
  const valuesArbitrary = fc.array(valueArbitrary, {
    maxLength: 600,
    size: 'max',
  });
  fc.assert(
    fc.property(valuesArbitrary, values => {
      const column = fillColumn(new Column(), values);

      expect(readValues(column, values.length)).toEqual(values);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('a dictionary holds more values than 16 bits can number', () => {
  const values = Array.from({ length: 70_000 }, (_, index) => `word${index}`);

  const column = fillColumn(new DictionaryColumn(), values);

  expect(readValues(column, values.length)).toEqual(values);
});

test.each([
  ['a', [0, 3]],
  ['b', [0, 2]],
  ['unknown', []],
])('the postings of "%s" are %j', (key, expected) => {
  const column = fillColumn(new ListColumn(), [['a', 'b'], [], ['b'], ['a']]);

  expect([...buildPostings(column).getIndexes(key)]).toEqual(expected);
});
