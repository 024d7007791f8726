import { toPlannableRecipe } from '@domain/plans/plannable';
import { NO_FILTERS } from '@domain/recipes/filters';
import { summarizeRecipe } from '@domain/recipes/summary';
import { createCatalogueCache } from '../../server/catalogue/catalogueCache';
import { incrementCatalogueRevision } from '../../server/catalogue/revisions';
import { selectRecipes, upsertRecipes } from '../../server/recipes/queries';
import { listIds } from './support/requests';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();
let originals;
let getCatalogue;
let catalogue;

beforeAll(async () => {
  originals = await selectRecipes(server.db, undefined);
});

beforeEach(async () => {
  await storeRecipes(originals);
  getCatalogue = createCatalogueCache(server.db);
  catalogue = await getCatalogue();
});

async function storeRecipes(recipes) {
  const revision = await incrementCatalogueRevision(server.db);
  await upsertRecipes(server.db, recipes, revision);
}

/** Stores `recipes` with `changes`, and returns the catalogue that follows. */
async function updateRecipes(recipes, changes) {
  await storeRecipes(recipes.map(recipe => ({ ...recipe, ...changes })));
  return getCatalogue();
}

function listSummaries({ searchRecipes }, query = {}, filters = {}) {
  const { items } = searchRecipes(
    { q: '', cursor: 0, limit: Infinity, ...query },
    { ...NO_FILTERS, ...filters },
  );
  return items.map(({ summary }) => summary);
}

test('each summary equals that of the stored recipe', () => {
  expect(
    originals.map(({ id }) => catalogue.recipesById.get(id).summary),
  ).toEqual(originals.map(summarizeRecipe));
});

test('each planning field equals that of the stored recipe', () => {
  const expected = originals.map(recipe =>
    toPlannableRecipe(recipe, catalogue.ingredients.table),
  );

  const actual = expected.map(recipe => {
    const { plannable } = catalogue.recipesById.get(recipe.id);
    return Object.fromEntries(
      Object.keys(recipe).map(key => [key, plannable[key]]),
    );
  });

  expect(actual).toEqual(expected);
});

test.each([
  { sort: 'featured' },
  { sort: 'newest' },
  { sort: 'title' },
  { q: 'soup' },
])('after edits, %j gives the results of a fresh load', async query => {
  await updateRecipes(originals.slice(0, 20), { title: 'Renamed soup' });
  const updated = await updateRecipes(originals.slice(10, 30), {
    status: 'archived',
  });

  const fresh = await createCatalogueCache(server.db)();

  expect(listSummaries(updated, query)).toEqual(listSummaries(fresh, query));
});

test('an archived recipe is not found by its id', async () => {
  const [recipe] = originals;

  const updated = await updateRecipes([recipe], { status: 'archived' });

  expect(updated.recipesById.has(recipe.id)).toBe(false);
});

test('an edit does not change a catalogue that a request still holds', async () => {
  const expected = listSummaries(catalogue, {}, { maxMinutes: 30 });

  await updateRecipes(originals, { title: 'Renamed', prepMinutes: 1 });

  expect(listSummaries(catalogue, {}, { maxMinutes: 30 })).toEqual(expected);
});

test('outdated rows are dropped once there are many', async () => {
  await updateRecipes(originals, { title: 'Renamed' });

  const updated = await updateRecipes(originals.slice(0, 1), {});

  expect(updated.columns.id).toHaveLength(originals.length);
});

test.each([{ kcalMin: 0 }, { kcalMax: 10_000 }])(
  'a recipe with unknown kcal fails %j',
  async filters => {
    const [recipe, ...others] = originals;

    const updated = await updateRecipes([recipe], { nutrientsPerServing: {} });

    expect(listIds(listSummaries(updated, {}, filters)).sort()).toEqual(
      listIds(others).sort(),
    );
  },
);
