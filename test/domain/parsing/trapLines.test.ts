import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createIngredientMatcher } from '@domain/parsing/matcher';
import { resolveIngredientLine } from '@domain/parsing/resolveLine';
import { deriveRecipeFacts } from '@domain/recipes/deriveFacts';
import { DIET_RANKS, DIETS, getDietRank } from '@domain/recipes/diet';
import { ingredients, ingredientTable } from '../content/launchContent';

const matcher = createIngredientMatcher(ingredients);

function parseRow(row: string) {
  const [text = '', dietField = '', allergenField = '', remark] =
    row.split('\t');
  const allergens = allergenField === '-' ? [] : allergenField.split(' ');
  return {
    text,
    diets: DIETS.filter(diet => dietField.split(' ').includes(diet)),
    certainAllergens: allergens.filter(id => !id.endsWith('?')),
    possibleAllergens: allergens.map(id => id.replace('?', '')),
    isCautious: remark === 'cautious',
  };
}

function deriveLineFacts(text: string) {
  const line = resolveIngredientLine(text, matcher);
  return deriveRecipeFacts([line], 1, ingredientTable);
}

const trapLines = readFileSync(path.join(__dirname, 'trapLines.tsv'), 'utf8')
  .split(/\r?\n/)
  .filter(row => row !== '' && !row.startsWith('#'))
  .map(parseRow);

describe('model-labelled trap lines', () => {
  test.each(trapLines.filter(({ diets }) => !diets.includes('vegan')))(
    '$text passes no stricter diet than $diets',
    ({ text, diets }) => {
      const minRank = Math.min(...diets.map(diet => DIET_RANKS[diet]));

      expect(getDietRank(deriveLineFacts(text))).toBeGreaterThanOrEqual(
        minRank,
      );
    },
  );

  test.each(trapLines.filter(line => line.certainAllergens.length > 0))(
    '$text contains $certainAllergens',
    ({ text, certainAllergens }) => {
      expect(deriveLineFacts(text).allergens).toEqual(
        expect.arrayContaining(certainAllergens),
      );
    },
  );

  test.each(trapLines.filter(({ isCautious }) => !isCautious))(
    '$text is hidden from no one who can eat it',
    ({ text, diets, possibleAllergens }) => {
      const { diet, dietVerified, allergens } = deriveLineFacts(text);

      expect(dietVerified).toBe(true);
      expect(diets).toContain(diet);
      expect(possibleAllergens).toEqual(expect.arrayContaining(allergens));
    },
  );
});
