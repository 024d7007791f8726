import { parseIngredientLine } from '@domain/parsing/parseLine';

describe('quantity', () => {
  test.each([
    ['1/3 cup tahini', 1 / 3, 'cup', 'tahini'],
    ['¾ tsp turmeric', 0.75, 'tsp', 'turmeric'],
    ['2 ¼ cups oat milk', 2.25, 'cup', 'oat milk'],
    ['1½ tbsp miso', 1.5, 'tbsp', 'miso'],
    ['1-1/2 cups rice', 1.5, 'cup', 'rice'],
    ['11/2 cups rice', 1.5, 'cup', 'rice'],
    ['1 and 1⁄2 cups rice', 1.5, 'cup', 'rice'],
    ['one and a half cups rice', 1.5, 'cup', 'rice'],
    ['1,5 l water', 1.5, 'l', 'water'],
    ['1,200 g potatoes', 1200, 'g', 'potatoes'],
    ['.5 kg leeks', 0.5, 'kg', 'leeks'],
    ['half a cucumber', 0.5, '', 'cucumber'],
    ['half a dozen figs', 6, '', 'figs'],
    ['about 3 parsnips', 3, '', 'parsnips'],
    ['juice of 1 grapefruit', 1, '', 'grapefruit'],
    ['▢ 2 leeks', 2, '', 'leeks'],
    ['Spelt flour: 200 g', 200, 'g', 'Spelt flour'],
  ])('reads %j', (text, quantity, unit, name) => {
    expect(parseIngredientLine(text)).toMatchObject({
      quantity,
      quantityMax: null,
      unit,
      name,
    });
  });

  test.each([
    ['1-1.5 tsp chilli flakes', 1, 1.5, 'chilli flakes'],
    ['2 to 2 ½ cups stock', 2, 2.5, 'stock'],
    ['200g–250g kale', 200, 250, 'kale'],
    ['2 or 3 shallots', 2, 3, 'shallots'],
  ])('reads the range in %j', (text, quantity, quantityMax, name) => {
    expect(parseIngredientLine(text)).toMatchObject({
      quantity,
      quantityMax,
      name,
    });
  });

  test.each([
    '5 spice powder',
    '00 flour',
    '70% chocolate',
    'half and half',
    'gram flour',
    '9-inch tart case',
  ])('finds no amount in the name %j', name => {
    expect(parseIngredientLine(name)).toMatchObject({
      quantity: null,
      unit: '',
      name,
    });
  });
});

describe('unit', () => {
  test.each([
    ['2 Tbsp. oil', 2, 'tbsp', 'oil'],
    ['1 T oil', 1, 'tbsp', 'oil'],
    ['1 t salt', 1, 'tsp', 'salt'],
    ['4 fl. oz cider', 4, 'fl oz', 'cider'],
    ['2 heaped teaspoon(s) of cumin', 2, 'tsp', 'cumin'],
    ['7 garlic cloves', 7, 'clove', 'garlic'],
    ['6 cloves', 6, '', 'cloves'],
    ['7 bay leaves', 7, '', 'bay leaves'],
    ['2 large quinces', 2, '', 'quinces'],
    ['a pinch of sumac', null, 'pinch', 'sumac'],
    ['2 rib eye steaks', 2, '', 'rib eye steaks'],
    ['250g/9oz mushrooms, quartered', 250, 'g', 'mushrooms'],
    ['1kg/2lb 4oz swede', 1, 'kg', 'swede'],
    ['2 x 400 g tins lentils', 2, 'can', 'lentils'],
    ['1 (14 oz) can lentils', 1, 'can', 'lentils'],
    ['1-15 oz can lentils', 1, 'can', 'lentils'],
    ['400g tin of lentils', 400, 'g', 'lentils'],
  ])('reads %j', (text, quantity, unit, name) => {
    expect(parseIngredientLine(text)).toMatchObject({
      quantity,
      quantityMax: null,
      unit,
      name,
    });
  });
});

describe('note', () => {
  test.each([
    ['1 leek, finely sliced', 'leek', 'finely sliced'],
    ['1 leek finely sliced', 'leek', 'finely sliced'],
    ['1 leek ((white part) only)', 'leek', 'white part, only'],
    ['1 leek (washed', 'leek', 'washed'],
    ['sumac to taste', 'sumac', 'to taste'],
    ['optional: 20 g capers', 'capers', 'optional'],
    ['2 firm, ripe pears, cored', 'firm, ripe pears', 'cored'],
    ['zest and juice of a lime', 'lime', 'zest and juice'],
  ])('splits %j', (text, name, note) => {
    expect(parseIngredientLine(text)).toMatchObject({ name, note });
  });
});
