import {
  createOwnRecipe,
  CURRENT_WEEK,
  generatePlan,
  planMeals,
} from '../support/seedData';
import {
  fetchAllPages,
  fetchItems,
  LIST_PATH,
  listIds,
  listRecipeIds,
  PLAN_PATH,
  putSaves,
} from './support/requests';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();

const createFlexitarian = excludedIngredientIds =>
  server.createUser({
    hasTrial: true,
    preferences: { diet: 'flexitarian', excludedIngredientIds },
  });

describe('a profile that excludes gluten and soy', () => {
  const entries = [{ day: 0, slot: 'dinner', recipeId: 'aloo-gobi' }];
  let restrictedUser;
  let unrestrictedUser;
  let allowedIds;

  beforeAll(async () => {
    restrictedUser = await createFlexitarian(['gluten', 'soy']);
    unrestrictedUser = await createFlexitarian([]);
    allowedIds = listIds(
      await fetchAllPages(
        server.guest,
        '/recipes?excluded=gluten,soy&limit=100',
      ),
    );
  });

  const generateIds = async (user, request) =>
    listRecipeIds((await generatePlan(user, request)).entries);

  test.each([
    [
      'article links',
      async user =>
        (await fetchItems(user, '/articles')).flatMap(
          article => article.linkedRecipeIds,
        ),
    ],
    [
      'an article',
      async user =>
        listIds(
          (await user.get('/articles/tofu-and-tempeh')).body.linkedRecipes,
        ),
    ],
    [
      'themed plan cards',
      async user =>
        (await fetchItems(user, '/themed-plans')).flatMap(plan =>
          listRecipeIds(plan.entries),
        ),
    ],
    [
      'a themed plan preview',
      async user =>
        listIds((await user.get('/themed-plans/family-week')).body.recipes),
    ],
    [
      'a themed plan',
      user =>
        generateIds(user, { kind: 'themed', themedPlanId: 'family-week' }),
    ],
    ['the standard plan', user => generateIds(user, { kind: 'standard' })],
    [
      'a personal plan',
      user =>
        generateIds(user, { kind: 'personal', filters: { excluded: [] } }),
    ],
    [
      'swap suggestions',
      async user =>
        listIds(
          (
            await user.post('/week-plans/swap-suggestions', {
              entries,
              day: 0,
              slot: 'lunch',
            })
          ).body.items,
        ),
    ],
    [
      'the best swap',
      async user => [
        (
          await user.post('/week-plans/best-swap', {
            entries,
            nutrient: 'calcium',
          })
        ).body.swap.recipe.id,
      ],
    ],
    [
      'the offline pool',
      async user =>
        Object.keys(
          (await user.get('/sync?weeks=2030-01-07')).body.recipeVersions,
        ),
    ],
  ])('gets no such recipe in %s', async (_name, fetchIds) => {
    const fetchExcludedIds = async user =>
      (await fetchIds(user)).filter(id => !allowedIds.includes(id));

    expect(await fetchExcludedIds(unrestrictedUser)).not.toEqual([]);
    expect(await fetchExcludedIds(restrictedUser)).toEqual([]);
  });

  test('keeps the allowed meals of the standard plan and marks the replacements', async () => {
    const original = await generatePlan(unrestrictedUser);

    const adapted = await generatePlan(restrictedUser);

    expect(adapted.entries).toMatchObject(
      original.entries.map(entry =>
        allowedIds.includes(entry.recipeId) ? entry : { replaced: true },
      ),
    );
  });
});

describe('a saved and planned recipe that becomes excluded', () => {
  let user;
  let recipeId;

  beforeEach(async () => {
    user = await createFlexitarian([]);
    [{ id: recipeId }] = await fetchItems(user, '/recipes?q=tahini');
    await putSaves(user, [{ recipeId }]);
    await planMeals(user, [{ recipeId, locked: true }], CURRENT_WEEK);
    await user.patch('/profile', { excludedIngredientIds: ['sesame'] });
  });

  test('moves to the hidden saves and still counts', async () => {
    expect((await user.get('/saved-recipes')).body).toMatchObject({
      items: [],
      hiddenItems: [{ recipeId, excludedId: 'sesame' }],
      total: 1,
    });
  });

  test('leaves only the reason in its slot', async () => {
    const { entries, hiddenEntries } = (await user.get(PLAN_PATH)).body;

    expect(entries).toEqual([]);
    expect(hiddenEntries).toEqual([
      { day: 0, slot: 'dinner', excludedId: 'sesame' },
    ]);
  });

  test('leaves the shopping list', async () => {
    expect(await fetchItems(user, LIST_PATH)).toEqual([]);
  });

  test('is replaced by a new plan despite its lock', async () => {
    expect((await generatePlan(user)).hiddenEntries).toEqual([]);
  });

  test('returns when the exclusion is removed', async () => {
    await user.patch('/profile', { excludedIngredientIds: [] });

    expect((await user.get(PLAN_PATH)).body.entries).toMatchObject([
      { recipeId },
    ]);
  });
});

test.each([
  ['100 g hummus', 'sesame'],
  ['1 red onion', 'onion'],
  ['2 tbsp almond or peanut butter', 'peanut'],
])(
  'an own recipe with "%s" is hidden by excluding %s',
  async (line, excludedId) => {
    const user = await createFlexitarian([excludedId]);

    await createOwnRecipe(user, { lines: [line] });

    expect((await user.get('/saved-recipes')).body.hiddenItems).toMatchObject([
      { excludedId },
    ]);
  },
);
