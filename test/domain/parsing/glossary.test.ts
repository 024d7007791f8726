import { groupBy } from '@domain/collections';
import { listGlossaryEntries } from '@domain/parsing/glossary/entries';
import { createIngredientMatcher } from '@domain/parsing/matcher';
import { resolveIngredientLine } from '@domain/parsing/resolveLine';
import { tokenizeFood } from '@domain/parsing/vocabulary';
import { deriveRecipeFacts } from '@domain/recipes/deriveFacts';
import { ingredients, ingredientTable } from '../content/launchContent';

const matcher = createIngredientMatcher(ingredients);
const entries = listGlossaryEntries();

function listContainedIds(text: string): string[] {
  const line = resolveIngredientLine(text, matcher);
  return deriveRecipeFacts([line], 1, ingredientTable).containedIds;
}

describe('entries', () => {
  test('every id is in the table', () => {
    const allIds = entries.flatMap(({ ids }) => ids);

    expect(allIds.filter(id => !ingredientTable.has(id))).toEqual([]);
  });

  test('no term is a name in the table', () => {
    expect(entries.filter(({ term }) => matcher.findByName(term))).toEqual([]);
  });

  test('no term is listed twice', () => {
    const groups = groupBy(entries, ({ term }) => tokenizeFood(term).join(''));

    expect([...groups.values()].filter(group => group.length > 1)).toEqual([]);
  });

  test.each(['100 g', '2'])('every term gives its ids after "%s"', amount => {
    const missedEntries = entries.filter(({ term, ids }) => {
      const containedIds = listContainedIds(`${amount} ${term}`);
      return ids.some(id => !containedIds.includes(id));
    });

    expect(missedEntries).toEqual([]);
  });
});

describe('lines', () => {
  test.each([
    ['200 g chả lụa', 'pork'],
    ['2 KitKats', 'wheat'],
    ['200 g tofu or chikuwa', 'fish'],
    ['100 g cheese, such as kasseri', 'rennet'],
    ['200 g mushrooms (my aunt adds chikuwa as well)', 'fish'],
    ['300 g bulgogi-style mushrooms', 'soy'],
    ['1 frozen pizza', 'milk'],
    ['1 small white loaf', 'gluten'],
  ])('%j contains %s', (text, expectedId) => {
    expect(listContainedIds(text)).toContain(expectedId);
  });

  test.each([
    ['4 sheets sushi nori', 'fish'],
    ['1 pizza stone', 'milk'],
    ['2 tbsp oil, for the okonomiyaki', 'egg'],
    ['200 g tofu (no tenkasu)', 'egg'],
    ['200 g vegan bulgogi', 'beef'],
    ['200 g gluten-free mafaldine', 'gluten'],
    ['1 gluten-free loaf', 'gluten'],
    ['1 sprig rosemary (strip and chop)', 'meat'],
    ['1 lime (zest and a little juice)', 'egg'],
  ])('%j does not contain %s', (text, absentId) => {
    expect(listContainedIds(text)).not.toContain(absentId);
  });

  test('a term makes no match', () => {
    expect(resolveIngredientLine('2 chikuwa', matcher).ingredientId).toBeNull();
  });
});
