import { once } from 'node:events';
import { createServer } from 'node:http';
import { decodeDataUri } from '../../server/pictures/encodePicture';
import { describeError, PIXEL_DATA_URI } from './support/requests';
import { setUpTestServer } from './support/setUpTestServer';

const RECIPE_MARKUP = {
  '@type': 'Recipe',
  name: 'Tahini porridge',
  image: '/photo.png',
  recipeYield: '2 servings',
  totalTime: 'PT15M',
  recipeIngredient: ['100 g oats', '1/3 cup tahini'],
  recipeInstructions: ['Simmer the oats for 5 minutes.', 'Add the tahini.'],
};

const server = setUpTestServer({
  environment: { IMPORT_ALLOW_IPS: '127.0.0.1' },
});
let user;
let page;

const site = createServer((request, response) => {
  const responsesByPath = {
    '/page': page,
    '/photo.png': { type: 'image/png', body: decodeDataUri(PIXEL_DATA_URI) },
  };
  const {
    status = 200,
    type = 'text/html',
    body = '',
  } = responsesByPath[request.url] ?? { status: 404 };
  response.writeHead(status, { 'content-type': type }).end(body);
});

beforeAll(async () => {
  user = await server.createUser();
  await once(site.listen(0, '127.0.0.1'), 'listening');
});
afterAll(() => once(site.close(), 'close'));

const getPageUrl = () => `http://127.0.0.1:${site.address().port}/page`;

function importPage(servedPage) {
  page = servedPage;
  return user.post('/recipes/import', { url: ` ${getPageUrl()} ` });
}

function importRecipe(fields = {}) {
  const markup = JSON.stringify({ ...RECIPE_MARKUP, ...fields });
  return importPage({
    body: `<script type="application/ld+json">${markup}</script>`,
  });
}

describe('POST /recipes/estimate', () => {
  const fetchEstimate = async (lines, servings = 2) =>
    (await server.guest.post('/recipes/estimate', { lines, servings })).body;

  test('returns one ingredient per line, blank lines included', async () => {
    const { ingredients } = await fetchEstimate([
      '1-1.5 tsp chilli flakes',
      ' ',
      '2 zorbles',
    ]);

    expect(ingredients).toMatchObject([
      {
        text: '1-1.5 tsp chilli flakes',
        quantity: 1,
        quantityMax: 1.5,
        unit: 'tsp',
      },
      { text: '', ingredientId: null },
      { quantity: 2, unit: '', ingredientId: null },
    ]);
  });

  test.each([
    ['', { diet: 'vegan', dietVerified: true, nutrientsIncomplete: false }],
    [
      'salt to taste',
      { diet: 'vegan', dietVerified: true, nutrientsIncomplete: false },
    ],
    ['2 tbsp peanut butter', { diet: 'vegan' }],
    ['1 tbsp honey', { diet: 'vegetarian' }],
    ['1 tbsp oil or lard', { diet: 'flexitarian' }],
    ['2 zorbles', { dietVerified: false, nutrientsIncomplete: true }],
    ['2 sprigs tahini', { dietVerified: true, nutrientsIncomplete: true }],
  ])('oats with "%s" give %j', async (line, expectedFacts) => {
    expect(await fetchEstimate(['100 g oats', line])).toMatchObject(
      expectedFacts,
    );
  });

  test('divides the nutrients by the servings', async () => {
    const forOne = await fetchEstimate(['100 g oats'], 1);

    expect(
      (await fetchEstimate(['400 g oats'], 4)).nutrientsPerServing,
    ).toEqual(forOne.nutrientsPerServing);
  });
});

describe('POST /recipes/import', () => {
  test('turns markup into a draft with derived facts', async () => {
    expect((await importRecipe()).body).toMatchObject({
      recognised: true,
      draft: {
        title: 'Tahini porridge',
        source: 'imported',
        sourceUrl: getPageUrl(),
        imageUrl: expect.stringMatching(/^\/pictures\//),
        servings: 2,
        prepMinutes: 15,
        diet: 'vegan',
        allergens: expect.arrayContaining(['sesame']),
        steps: [{ timerSeconds: 300, lineIndexes: [0] }, { lineIndexes: [1] }],
      },
    });
  });

  test('stores no recipe', async () => {
    const { draft } = (await importRecipe()).body;

    expect((await user.get(`/recipes/${draft.id}`)).status).toBe(404);
  });

  test.each([
    ['ordinary markup', {}],
    ['a yield above the limit', { recipeYield: '500' }],
    ['a time above the limit', { totalTime: 'P30D' }],
    ['a title that is cut inside an emoji', { name: `x${'🌱'.repeat(100)}` }],
    [
      'a step above the length limit',
      {
        recipeInstructions: [
          { '@type': 'HowToStep', text: 'Stir the oats well. '.repeat(200) },
          'Serve.',
        ],
      },
    ],
  ])('the draft of %s is saved unchanged', async (_name, fields) => {
    const { draft } = (await importRecipe(fields)).body;

    const { body } = await user.put(`/recipes/${draft.id}`, draft);

    expect(body).toEqual({ ...draft, updatedAt: expect.any(String) });
  });

  test('a page without a recipe gives its title', async () => {
    const { body } = await importPage({
      body: '<title>Holiday notes</title><p>Sun.</p>',
    });

    expect(body).toMatchObject({
      recognised: false,
      draft: { title: 'Holiday notes', source: 'own', ingredients: [] },
    });
  });

  test('a missing picture does not fail the import', async () => {
    expect(
      (await importRecipe({ image: '/missing.png' })).body.draft.imageUrl,
    ).toBeNull();
  });

  test('a recipe with too many lines is refused, not truncated', async () => {
    expect(
      describeError(
        await importRecipe({ recipeIngredient: Array(101).fill('1 leek') }),
      ),
    ).toBe('422 import_too_large');
  });

  test.each([
    [{ status: 403 }, '422 import_refused'],
    [{ status: 404 }, '422 import_not_found'],
    [{ status: 500 }, '422 import_unreachable'],
    [{ type: 'application/pdf' }, '422 import_wrong_type'],
  ])('the response %j gives %s', async (servedPage, expectedError) => {
    expect(describeError(await importPage(servedPage))).toBe(expectedError);
  });
});
