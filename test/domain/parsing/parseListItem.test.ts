import { parseListItem } from '@domain/parsing/parseListItem';
import { sampleMatcher } from './sampleTable';

test.each([
  ['2 lemons', 'lemons', 2, '', 'produce'],
  ['500 g rice', 'rice', 500, 'g', 'grains'],
  ['1,5 l oat milk', 'oat milk', 1.5, 'l', 'chilled'],
  ['lemons x3', 'lemons', 3, '', 'produce'],
  ['rice 1kg', 'rice', 1, 'kg', 'grains'],
  ['2 large lemons, unwaxed', 'large lemons, unwaxed', 2, '', 'produce'],
  ['2 x 400 g tins of chickpeas', 'chickpeas (400 g)', 2, 'can', 'tins'],
  ['4 AA batteries', 'AA batteries', 4, '', 'other'],
])('splits the amount from %j', (text, name, quantity, unit, aisle) => {
  expect(parseListItem(text, sampleMatcher)).toEqual({
    name,
    quantity,
    unit,
    aisle,
  });
});

test.each([
  ['baking paper', 'other'],
  ['5 spice powder', 'spices'],
  ['tin foil', 'other'],
  ['2-3 lemons', 'produce'],
  ['500', 'other'],
])('keeps %j whole', (name, aisle) => {
  expect(parseListItem(name, sampleMatcher)).toEqual({
    name,
    quantity: null,
    unit: '',
    aisle,
  });
});
