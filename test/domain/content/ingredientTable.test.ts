import { createIngredientSearch } from '@domain/ingredients/ingredientSearch';
import { expandLinks } from '@domain/ingredients/links';
import { createIngredientMatcher } from '@domain/parsing/matcher';
import { resolveIngredientLine } from '@domain/parsing/resolveLine';
import { deriveRecipeFacts } from '@domain/recipes/deriveFacts';
import { ingredients, ingredientTable } from './launchContent';

const matcher = createIngredientMatcher(ingredients);
const ingredientSearch = createIngredientSearch(ingredients);

function deriveLineFacts(text: string) {
  const line = resolveIngredientLine(text, matcher);
  return deriveRecipeFacts([line], 1, ingredientTable);
}

test('the table has at least 1,000 ingredients', () => {
  expect(ingredients.length).toBeGreaterThanOrEqual(1000);
});

describe('diet', () => {
  test.each([
    'Parmesan',
    'Pecorino',
    'Gruyère',
    'Gorgonzola',
    'gelatine',
    'marshmallows',
    'Worcestershire sauce',
    'fish sauce',
    'oyster sauce',
    'pesto',
    'Thai red curry paste',
    'kimchi',
    'dashi',
    'bone marrow',
    'vegan Parmesan or regular',
  ])('%s is not vegetarian', text => {
    expect(deriveLineFacts(text).diet).toBe('flexitarian');
  });

  test.each([
    'honey',
    'ghee',
    'fresh linguine',
    'mashed potatoes',
    'korma sauce',
  ])('%s is vegetarian but not vegan', text => {
    expect(deriveLineFacts(text).diet).toBe('vegetarian');
  });

  test.each([
    'butter beans',
    'coconut cream',
    'beef tomatoes',
    'oyster mushrooms',
    'vegan pesto',
    'kombu dashi',
    'potatoes, boiled and mashed',
  ])('%s is verified vegan', text => {
    expect(deriveLineFacts(text)).toMatchObject({
      diet: 'vegan',
      dietVerified: true,
    });
  });

  test.each(['500 ml stock', '1 tsp bouillon powder', '1 can chili'])(
    '%s may be meat, so it is not verified',
    text => {
      expect(deriveLineFacts(text).dietVerified).toBe(false);
    },
  );
});

describe('links', () => {
  test.each([
    ['sesame', 'hummus'],
    ['sesame-seeds', 'tahini'],
    ['onion', 'red-onion'],
    ['nuts', 'peanut-butter'],
    ['nuts', 'pesto'],
    ['shellfish', 'oyster-sauce'],
    ['shellfish', 'thai-red-curry-paste'],
    ['gluten', 'vegetable-stock'],
    ['wheat', 'soy-sauce'],
    ['oat', 'gluten-free-oats'],
    ['milk', 'ghee'],
    ['pork', 'gelatine'],
    ['beans', 'edamame'],
    ['seaweed', 'kombu-dashi'],
    ['mango', 'mango-chutney'],
    ['coriander-plant', 'garam-masala'],
  ])('excluding %s hides %s', (excludedId, ingredientId) => {
    expect(expandLinks([ingredientId], ingredientTable)).toContain(excludedId);
  });

  test.each(['gluten-free vegetable stock', 'gluten-free oats', 'tamari'])(
    '%s has no gluten',
    text => {
      expect(deriveLineFacts(text)).toMatchObject({
        dietVerified: true,
        allergens: expect.not.arrayContaining(['gluten']),
      });
    },
  );
});

describe.each([
  ['sesame', 'sesame'],
  ['soy', 'soy'],
  ['soya', 'soy'],
  ['soybeans', 'soy'],
  ['gluten', 'gluten'],
  ['milk', 'milk'],
  ['dairy', 'milk'],
  ['lactose', 'milk'],
  ['egg', 'egg'],
  ['peanut', 'peanut'],
  ['nuts', 'nuts'],
  ['mushroom', 'mushroom'],
  ['oats', 'oat'],
  ['fish', 'fish'],
  ['shellfish', 'shellfish'],
  ['seafood', 'seafood'],
  ['cilantro', 'coriander'],
  ['coriander', 'coriander-plant'],
  ['peppers', 'bell-pepper'],
  ['chocolate', 'chocolate'],
  ['cocoa', 'chocolate'],
  ['cream', 'cream'],
  ['citrus', 'citrus'],
  ['squash', 'squash'],
])('the exclusion word "%s"', (word, expectedId) => {
  test(`offers ${expectedId} first`, () => {
    expect(ingredientSearch.search(word, 1)[0]?.id).toBe(expectedId);
  });

  test(`is a name of ${expectedId}`, () => {
    expect(ingredientSearch.findByName(word)?.id).toBe(expectedId);
  });
});

test.each([
  ['½ tsp pepper', 'black-pepper'],
  ['1 tbsp cocoa', 'cocoa-powder'],
  ['10 g coriander', 'coriander'],
  ['50 g chocolate', 'dark-chocolate'],
  ['100 g soybeans', 'dried-soya-beans'],
  ['100 g noodles', 'egg-noodles'],
  ['100 g berries', 'mixed-berries'],
  ['50 g nuts', 'mixed-nuts'],
  ['200 g seafood', 'mixed-seafood'],
  ['50 g oats', 'rolled-oats'],
  ['100 ml cream', 'whipping-cream'],
  ['2 slices bread', 'white-bread'],
  ['400 g squash', 'winter-squash'],
  ['1 tsp anise', 'aniseed'],
  ['2 drops rennet', 'animal-rennet'],
  ['6 peppercorns', 'black-peppercorns'],
  ['1 tin white beans', 'cannellini-beans'],
  ['2 chipotles', 'chipotle-in-adobo'],
  ['1 tbsp oregano', 'dried-oregano'],
  ['1 tsp fenugreek', 'fenugreek-seeds'],
  ['1 tbsp malt', 'malt-extract'],
  ['100 g dried fruit', 'mixed-dried-fruit'],
  ['1 tbsp horseradish', 'prepared-horseradish'],
  ['6 sausages', 'sausage'],
  ['50 g tapioca', 'tapioca-pearls'],
])('the family name in the line "%s" means %s', (text, expectedId) => {
  expect(resolveIngredientLine(text, matcher).ingredientId).toBe(expectedId);
});

test.each([
  '300 g hot water crust pastry',
  '200 g leftover curry',
  '6 Lindt truffles',
])('the family name in the line "%s" is too vague to match', text => {
  expect(resolveIngredientLine(text, matcher).ingredientId).toBeNull();
});

test('a line that is corrected to a family gets its default member', () => {
  const line = resolveIngredientLine('100 g pancit', matcher, 'noodles');

  expect(line.ingredientId).toBe('egg-noodles');
});
