import { readRecipePage } from '../../../server/import/readPage';
import {
  createScript,
  LINES,
  PAGE_URL,
  readHtml,
  readRecipe,
  RECIPE,
  STEPS,
} from './pageFixtures';

const EXPECTED_RECIPE = {
  recognised: true,
  title: 'Leek soup',
  lines: LINES,
  steps: STEPS,
};

describe('markup', () => {
  test.each([
    ['at the top level', RECIPE],
    [
      'in a graph',
      {
        '@graph': [
          { '@type': 'WebPage', name: 'Page' },
          { '@type': 'Person', name: 'Ann' },
          RECIPE,
        ],
      },
    ],
    ['as a main entity', { '@type': 'WebPage', mainEntity: RECIPE }],
    [
      'with several types',
      { ...RECIPE, '@type': ['Article', 'schema:Recipe'] },
    ],
    ['after a teaser', [{ '@type': 'Recipe', name: 'Other soup' }, RECIPE]],
    ['with a trailing comma', JSON.stringify(RECIPE).replace(/}$/, ',}')],
    [
      'with a raw newline',
      JSON.stringify(RECIPE).replace('Leek soup', 'Leek\nsoup'),
    ],
    ['in an HTML comment', `<!-- ${JSON.stringify(RECIPE)} -->`],
  ])('finds a JSON-LD recipe %s', (_, json) => {
    expect(readHtml(createScript(json))).toMatchObject(EXPECTED_RECIPE);
  });

  test('prefers the recipe that the page title names', () => {
    const script = createScript([{ ...RECIPE, name: 'Croutons' }, RECIPE]);
    expect(readHtml(`<title>Leek soup</title>${script}`).title).toBe(
      'Leek soup',
    );
  });

  test('reads microdata without the properties of nested items', () => {
    const page = readHtml(`
      <div itemscope itemtype="http://schema.org/Recipe">
        <p itemprop="author" itemscope><b itemprop="name">Ann</b></p>
        <h1 itemprop="name">Leek soup</h1>
        <time itemprop="totalTime" datetime="PT25M">Quick</time>
        <li itemprop="recipeIngredient"><span>2</span><span>leeks</span></li>
        <li itemprop="recipeIngredient">1 l
          stock</li>
        <ol itemprop="recipeInstructions"><li>${STEPS.join('<li>')}</ol>
      </div>`);
    expect(page).toMatchObject({ ...EXPECTED_RECIPE, prepMinutes: 25 });
  });

  test('gives only the title of a page without recipe markup', () => {
    expect(readHtml('<title>Tea &amp; toast</title><p>Hello</p>')).toEqual({
      recognised: false,
      title: 'Tea & toast',
      description: '',
      servings: null,
      prepMinutes: null,
      lines: [],
      steps: [],
      imageUrl: null,
    });
  });

  test.each([
    ['the header', 'text/html; charset=ISO-8859-1', ''],
    ['a meta element', undefined, '<meta charset="windows-1252">'],
  ])('decodes the charset that %s names', (_, contentType, meta) => {
    const body = Buffer.from(`${meta}<title>Crêpes</title>`, 'latin1');
    expect(readRecipePage(body, contentType, PAGE_URL).title).toBe('Crêpes');
  });
});

describe('visible text', () => {
  const VISIBLE_RECIPE = `
    <div><h2>Ingredients</h2><ul><li>${LINES.join('<li>')}</ul></div>
    <div><h2>Method</h2><p>${STEPS.join('<p>')}</div>
    <p>Subscribe to our weekly newsletter.</p>`;

  test('supplies the lines and steps that the markup omits', () => {
    expect(
      readRecipe(
        { recipeIngredient: [], recipeInstructions: [] },
        VISIBLE_RECIPE,
      ),
    ).toMatchObject(EXPECTED_RECIPE);
  });

  test('supplies the amounts that the markup omits', () => {
    expect(
      readRecipe({ recipeIngredient: ['leeks', 'stock'] }, VISIBLE_RECIPE)
        .lines,
    ).toEqual(LINES);
  });

  test('does not replace the markup with other foods', () => {
    const recipeIngredient = ['bread', 'cheese'];
    expect(readRecipe({ recipeIngredient }, VISIBLE_RECIPE).lines).toEqual(
      recipeIngredient,
    );
  });

  test.each([
    ['separate cells', '<div><p>2</p><p>leeks</p><p>1 l</p><p>stock</p></div>'],
    [
      'a titled sub-list',
      `<ul><li>Soup<ul><li>${LINES.join('<li>')}</ul></ul>`,
    ],
  ])('reads lines from %s', (_, html) => {
    expect(
      readRecipe({ recipeIngredient: [] }, `<h2>Ingredients</h2>${html}`).lines,
    ).toEqual(LINES);
  });
});
