import fc from 'fast-check';
import { ingredients, recipes } from '../../server/db/schema';
import { publishRecipe } from '../support/seedData';
import {
  describeError,
  fetchAllPages,
  fetchItems,
  listIds,
} from './support/requests';
import { setUpTestServer } from './support/setUpTestServer';

const NUTRIENTS = ['kcal', 'protein', 'carbs', 'fat'];
const TAG = 'fixture';

const server = setUpTestServer();
let editor;
let recipeRows;
let ingredientsById;

beforeAll(async () => {
  editor = await server.createUser({ role: 'editor' });
  for (const [title, line] of [
    ['Smørrebrød', '200 g oats'],
    ['Jalapeño salsa', '200 g tomatoes'],
    ['Falafel', '200 g aubergine'],
    ['Éclairs', '200 g blueberries'],
    ['Dal', '200 g red lentils'],
    ['Tomato soup', '200 g carrots'],
  ]) {
    await publishRecipe(editor, { title, lines: [line], tags: ['lunch', TAG] });
  }
  recipeRows = await server.db.select().from(recipes);
  ingredientsById = new Map(
    (await server.db.select().from(ingredients)).map(row => [row.id, row]),
  );
});

async function searchTitles(query) {
  const items = await fetchItems(
    server.guest,
    `/recipes?${new URLSearchParams({ tag: TAG, ...query })}`,
  );
  return items.map(({ title }) => title);
}

function collectLinkedIngredients(id, reached) {
  const ingredient = ingredientsById.get(id);
  if (!reached.includes(ingredient)) {
    reached.push(ingredient);
    ingredient.linkedIds.forEach(linkedId =>
      collectLinkedIngredients(linkedId, reached),
    );
  }
}

/** The filter rules, written without the production code or its derived fields. */
function matchesByBruteForce(row, query, excludedIds) {
  const foods = [];
  row.ingredients.forEach(line =>
    collectLinkedIngredients(line.ingredientId, foods),
  );
  const amounts = row.facts.nutrientsPerServing;
  return (
    !(query.diet === 'vegan' && foods.some(food => food.animalProduct)) &&
    !(
      query.diet === 'vegetarian' &&
      foods.some(food => food.containsMeat || food.containsFish)
    ) &&
    !foods.some(food => excludedIds.includes(food.id)) &&
    row.prepMinutes <= (query.maxMinutes ?? Infinity) &&
    (!query.tag || row.tags.includes(query.tag)) &&
    NUTRIENTS.every(
      key =>
        amounts[key] >= (query[`${key}Min`] ?? 0) &&
        amounts[key] <= (query[`${key}Max`] ?? Infinity),
    )
  );
}

describe('filters', () => {
  test('all pages together equal a brute-force filter', async () => {
    const user = await server.createUser();
    const usedIds = recipeRows.flatMap(row =>
      row.ingredients.map(line => line.ingredientId),
    );
    const linkedIds = usedIds.flatMap(id => ingredientsById.get(id).linkedIds);
    const idsArbitrary = fc.array(
      fc.oneof(fc.constantFrom(...usedIds), fc.constantFrom(...linkedIds)),
      { maxLength: 2 },
    );
    const queryArbitrary = fc.record(
      {
        diet: fc.constantFrom('vegan', 'vegetarian', 'flexitarian'),
        maxMinutes: fc.integer({ min: 15, max: 90 }),
        tag: fc.constantFrom('breakfast', 'dinner', 'winter'),
        kcalMin: fc.integer({ min: 0, max: 500 }),
        kcalMax: fc.integer({ min: 500, max: 900 }),
        proteinMin: fc.integer({ min: 0, max: 25 }),
        proteinMax: fc.integer({ min: 25, max: 60 }),
        carbsMin: fc.integer({ min: 0, max: 60 }),
        carbsMax: fc.integer({ min: 60, max: 150 }),
        fatMin: fc.integer({ min: 0, max: 20 }),
        fatMax: fc.integer({ min: 20, max: 50 }),
        excluded: idsArbitrary,
        limit: fc.integer({ min: 15, max: 100 }),
      },
      { requiredKeys: ['excluded', 'limit'] },
    );

    await fc.assert(
      fc.asyncProperty(
        queryArbitrary,
        idsArbitrary,
        async (query, excludedIngredientIds) => {
          await user.patch('/profile', { excludedIngredientIds });
          const excludedIds = [...query.excluded, ...excludedIngredientIds];
          const expected = recipeRows.filter(row =>
            matchesByBruteForce(row, query, excludedIds),
          );

          const items = await fetchAllPages(
            user,
            `/recipes?${new URLSearchParams(query)}`,
          );

          expect(listIds(items).sort()).toEqual(listIds(expected).sort());
        },
      ),
      { seed: 1, numRuns: 80 },
    );
  });

  test.each(NUTRIENTS)(
    'both %s bounds include the value as shown',
    async key => {
      const [recipe] = await fetchItems(server.guest, '/recipes');
      const amount = recipe.nutrientsPerServing[key];

      const items = await fetchAllPages(
        server.guest,
        `/recipes?${key}Min=${amount}&${key}Max=${amount}`,
      );

      expect(listIds(items)).toContain(recipe.id);
    },
  );

  test('total counts the matches of every page', async () => {
    expect((await server.guest.get('/recipes?limit=1')).body.total).toBe(
      recipeRows.length,
    );
  });

  test('a last page that is exactly full has no next cursor', async () => {
    expect(
      (await server.guest.get(`/recipes?tag=${TAG}&limit=6`)).body.nextCursor,
    ).toBeNull();
  });

  test('an exclusion may be given by its alias', async () => {
    expect(await searchTitles({ q: 'falafel', excluded: 'eggplant' })).toEqual(
      [],
    );
  });

  test.each(['kcalMin=600&kcalMax=400', 'excluded=no-such-food'])(
    '%s is refused',
    async query => {
      expect(describeError(await server.guest.get(`/recipes?${query}`))).toBe(
        '400 invalid_input',
      );
    },
  );

  test('an empty result names the filter to relax', async () => {
    const { body } = await server.guest.get(
      `/recipes?tag=${TAG}&diet=vegan&maxMinutes=5`,
    );

    expect(body.relaxations).toEqual([{ filter: 'maxMinutes', total: 6 }]);
  });

  test("a profile's exclusions are never offered for relaxation", async () => {
    const user = await server.createUser({
      preferences: { excludedIngredientIds: ['aubergine'] },
    });

    expect(
      (await user.get(`/recipes?tag=${TAG}&q=falafel`)).body,
    ).toMatchObject({ total: 0, relaxations: [] });
  });
});

describe('text', () => {
  test.each([
    ['case', 'FALAFEL', 'Falafel'],
    ['a prefix', 'fala', 'Falafel'],
    ['a letter with a stroke', 'smorrebrod', 'Smørrebrød'],
    ['a missing accent', 'jalapeno', 'Jalapeño salsa'],
    ['an extra accent', 'dál', 'Dal'],
    ['an alias', 'eggplant', 'Falafel'],
    ['a plural', 'blueberries', 'Éclairs'],
    ['a singular', 'eclair', 'Éclairs'],
    ['a wrong letter', 'falafal', 'Falafel'],
    ['transposed letters', 'slasa', 'Jalapeño salsa'],
    ['words from two fields', 'soup with carrots', 'Tomato soup'],
  ])('matches %s: "%s"', async (_name, q, expectedTitle) => {
    expect(await searchTitles({ q })).toEqual([expectedTitle]);
  });

  test('a title match ranks above an ingredient match', async () => {
    const items = await fetchAllPages(
      server.guest,
      '/recipes?q=tomato&limit=100',
    );
    const titleMatches = items.map(({ title }) => /tomato/i.test(title));

    expect(titleMatches.lastIndexOf(true) + 1).toBe(
      titleMatches.indexOf(false),
    );
  });

  test('sort=title ignores accents', async () => {
    expect((await searchTitles({ sort: 'title' })).slice(0, 3)).toEqual([
      'Dal',
      'Éclairs',
      'Falafel',
    ]);
  });

  test('sort=newest starts with the latest publication', async () => {
    expect((await searchTitles({ sort: 'newest' }))[0]).toBe('Tomato soup');
  });
});

describe('ingredient autocomplete', () => {
  test.each([
    'sesame',
    'soy',
    'gluten',
    'milk',
    'egg',
    'peanut',
    'mushroom',
    'onion',
  ])('offers the %s family first', async familyId => {
    const [first] = await fetchItems(
      server.guest,
      `/ingredients?q=${familyId}`,
    );

    expect(first.id).toBe(familyId);
  });

  test.each([
    ['Peanuts', 'peanut'],
    ['eggplant', 'aubergine'],
    ['sesme', 'sesame'],
  ])('offers for "%s" first %s', async (q, expectedId) => {
    const [first] = await fetchItems(server.guest, `/ingredients?q=${q}`);

    expect(first.id).toBe(expectedId);
  });
});

test('an alias of water does not match the recipes that use water', async () => {
  const { body } = await server.guest.get('/recipes?q=pasta&limit=100');

  expect(body.items.map(({ id }) => id)).not.toContain('chana-masala');
  expect(body.total).toBeLessThan(100);
});
