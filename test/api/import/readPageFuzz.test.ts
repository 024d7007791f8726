import fc from 'fast-check';
import { readRecipePage } from '../../../server/import/readPage';
import {
  createScript,
  LINES,
  PAGE_URL,
  readHtml,
  readRecipe,
} from './pageFixtures';

const PARAMETERS = { seed: 1, numRuns: 1000 };
const KEYS = [
  '@id',
  'name',
  'text',
  'url',
  'image',
  'itemListElement',
  'recipeYield',
  'totalTime',
  'recipeIngredient',
  'recipeInstructions',
  'toString',
  '__proto__',
];
const HTML_FRAGMENTS = [
  '<div itemscope itemtype="https://schema.org/Recipe">',
  '<li itemprop="recipeIngredient">',
  '<p itemprop="recipeInstructions" itemscope>',
  '<img itemprop="image __proto__" src="//[">',
  '<h2>Ingredients</h2>',
  '<h2>Method</h2>',
  '<ul>',
  '</div>',
  '<!--',
  '&#0;',
  '2 leeks',
  createScript({ '@type': 'Recipe' }),
];

const { node: nodeArbitrary } = fc.letrec<{ node: object; value: unknown }>(
  tie => ({
    node: fc.dictionary(fc.constantFrom(...KEYS), tie('value'), { maxKeys: 5 }),
    value: fc.oneof(
      { maxDepth: 3 },
      fc.jsonValue({ maxDepth: 1 }),
      tie('node'),
      fc.array(tie('value'), { maxLength: 3 }),
    ),
  }),
);

function hasOnlyTextEntries({ lines, steps }: ReturnType<typeof readHtml>) {
  return [...lines, ...steps].every(entry => entry.trim() !== '');
}

test('reads JSON-LD properties of any shape', () => {
  fc.assert(
    fc.property(nodeArbitrary, node => hasOnlyTextEntries(readRecipe(node))),
    PARAMETERS,
  );
});

test('reads HTML fragments in any order', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...HTML_FRAGMENTS), { size: 'medium' }),
      fragments => hasOnlyTextEntries(readHtml(fragments.join(''))),
    ),
    PARAMETERS,
  );
});

test('recognises no recipe in random bytes', () => {
  fc.assert(
    fc.property(
      fc.uint8Array(),
      bytes =>
        !readRecipePage(Buffer.from(bytes), undefined, PAGE_URL).recognised,
    ),
    PARAMETERS,
  );
});

test.each([
  ['deeply nested elements', '<h1><div>'.repeat(200_000)],
  ['deeply nested JSON', createScript('['.repeat(20_000) + ']'.repeat(20_000))],
  ['unclosed JSON', createScript('['.repeat(40_000))],
])('reads a recipe that is followed by %s', (_, html) => {
  expect(readRecipe({}, html).lines).toEqual(LINES);
});

test.each(['unknown', 'x-user-defined', 'iso-2022-kr'])(
  'does not throw for the charset %s',
  charset => {
    const body = Buffer.from('<title>Soup</title>');
    expect(() =>
      readRecipePage(body, `text/html; charset=${charset}`, PAGE_URL),
    ).not.toThrow();
  },
);
