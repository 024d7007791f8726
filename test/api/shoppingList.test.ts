import { shiftWeek } from '@domain/plans/weekDates';
import {
  createOwnRecipe,
  createTimestamp,
  CURRENT_WEEK,
  generatePlan,
  planMeals,
} from '../support/seedData';
import {
  buildManualItem,
  fetchItems,
  LIST_PATH,
  listIds,
  putItems,
} from './support/requests';
import { setUpTestServer } from './support/setUpTestServer';

const NEXT_LIST_PATH = `/shopping-items?weekStart=${shiftWeek(CURRENT_WEEK, 1)}`;

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

const fetchList = () => fetchItems(user, LIST_PATH);

/** Plans one new recipe for each of `drafts`, and returns the entries. */
async function planRecipes(drafts, servings = 2) {
  const entries = [];
  for (const draft of drafts) {
    entries.push({
      recipeId: (await createOwnRecipe(user, draft)).id,
      servings,
    });
  }
  await planMeals(user, entries);
  return entries;
}

const planLines = lines => planRecipes(lines.map(line => ({ lines: [line] })));
const setServings = (entry, servings) =>
  planMeals(user, [{ ...entry, servings, changedAt: createTimestamp(1000) }]);

describe('derived rows', () => {
  test.each([
    [
      ['200 g oats', '200 grams oats'],
      [
        {
          quantity: 400,
          unit: 'g',
          aisle: 'grains',
          checked: false,
          manual: false,
        },
      ],
    ],
    [
      ['1 leek', '2 leeks', '1 leek'],
      [{ quantity: 4, unit: '', name: 'leeks' }],
    ],
    [
      ['1 cauliflower', '400 g cauliflower'],
      [
        { quantity: 1, unit: '' },
        { quantity: 400, unit: 'g' },
      ],
    ],
    [['1/2 lime', '1 lime'], [{ quantity: 2 }]],
    [['2 Zorbles', '1 zorble'], [{ quantity: 3, ingredientId: null }]],
    [['500 ml water'], []],
  ])('%j merge into %j', async (lines, expectedItems) => {
    await planLines(lines);

    expect(await fetchList()).toMatchObject(expectedItems);
  });

  test('amounts that arrive as strings are added as numbers', async () => {
    await planRecipes(
      ['1.00', '3.00'].map(quantity => ({
        ingredients: [{ name: 'limes', quantity }],
      })),
    );

    expect(await fetchList()).toMatchObject([{ quantity: 4 }]);
  });

  test.each([
    ['150 g quinoa', 2, 6, 450],
    ['300 g firm tofu', 3, 3, 300],
  ])(
    '%s for %i, planned for %i, is %i g',
    async (line, servings, plannedServings, quantity) => {
      await planRecipes([{ lines: [line], servings }], plannedServings);

      expect(await fetchList()).toMatchObject([{ quantity }]);
    },
  );

  test('salt stays a staple when its recipe is doubled', async () => {
    const [entry] = await planRecipes([
      { lines: ['200 g oats', '1 tsp salt'] },
    ]);

    await setServings(entry, 4);

    expect(await fetchList()).toMatchObject([
      { quantity: 400, staple: false },
      { ingredientId: 'salt', staple: true },
    ]);
  });
});

describe('ticks and clears', () => {
  let entry;
  let item;

  beforeEach(async () => {
    [entry] = await planLines(['200 g oats']);
    [item] = await fetchList();
  });

  test('a tick needs only the id', async () => {
    const { body } = await putItems(user, [{ id: item.id, checked: true }]);

    expect(body.items).toEqual([{ ...item, checked: true }]);
  });

  test('an older edit that arrives later has no effect', async () => {
    await putItems(user, [{ ...item, checked: true }]);

    await putItems(user, [
      { ...item, checked: false, changedAt: createTimestamp(-60_000) },
    ]);

    expect(await fetchList()).toMatchObject([{ checked: true }]);
  });

  test('edits in one batch are ordered by instant, across time zones', async () => {
    await putItems(user, [
      { ...item, checked: true, changedAt: '2026-01-01T09:00:00Z' },
      { ...item, checked: false, changedAt: '2026-01-01T10:00:00+02:00' },
    ]);

    expect(await fetchList()).toMatchObject([{ checked: true }]);
  });

  test.each(['checked', 'removed'])(
    'a %s row reopens with the extra amount when it grows',
    async field => {
      await putItems(user, [{ ...item, [field]: true }]);

      await setServings(entry, 3);

      expect(await fetchList()).toMatchObject([
        { checked: false, quantity: 300, extraQuantity: 100 },
      ]);
    },
  );

  test('a row stays ticked when it shrinks', async () => {
    await putItems(user, [{ ...item, checked: true }]);

    await setServings(entry, 1);

    expect(await fetchList()).toMatchObject([{ checked: true, quantity: 100 }]);
  });

  test('a batch with an invalid item is refused whole and names the item', async () => {
    const { body } = await putItems(user, [
      { ...item, checked: true },
      buildManualItem({ name: '' }),
    ]);

    expect(Object.keys(body.error.fields)).toEqual(['items[1].name']);
    expect(await fetchList()).toEqual([item]);
  });

  test("another account's tick on the same id has no effect", async () => {
    await putItems(await server.createUser(), [{ ...item, checked: true }]);

    expect(await fetchList()).toEqual([item]);
  });
});

test('loading the plan again keeps ticks, clears and manual rows', async () => {
  await generatePlan(user);
  const [first, second] = await fetchList();
  const { body } = await putItems(user, [
    { ...first, checked: true },
    { ...second, removed: true },
    buildManualItem(),
  ]);

  await generatePlan(user);

  expect(listIds(body.items)).not.toContain(second.id);
  expect(await fetchList()).toEqual(body.items);
});

describe('manual rows', () => {
  const item = buildManualItem({ changedAt: createTimestamp(-60_000) });

  test('a row that is sent twice is stored once', async () => {
    await Promise.all([putItems(user, [item]), putItems(user, [item])]);

    expect(await fetchList()).toMatchObject([
      { id: item.id, manual: true, weekPlanId: null },
    ]);
  });

  test('a row shows in the next week too', async () => {
    await putItems(user, [item]);

    expect(listIds(await fetchItems(user, NEXT_LIST_PATH))).toEqual([item.id]);
  });

  test('a repeated addition does not restore a removed row', async () => {
    await putItems(user, [
      { ...item, removed: true, changedAt: createTimestamp() },
    ]);

    await putItems(user, [item]);

    expect(await fetchList()).toEqual([]);
  });
});

describe('polling /sync', () => {
  const fetchSnapshot = (client, version = '') =>
    client.get(`/sync?weeks=${CURRENT_WEEK}&version=${version}`);

  test('returns 204 while nothing has changed', async () => {
    const { version } = (await fetchSnapshot(user)).body;

    expect((await fetchSnapshot(user, version)).status).toBe(204);
  });

  test('returns a row that was added after the version', async () => {
    const { version } = (await fetchSnapshot(user)).body;
    const item = buildManualItem();

    await putItems(user, [item]);

    expect((await fetchSnapshot(user, version)).body.items).toMatchObject([
      item,
    ]);
  });

  test('does not accept the version of another account', async () => {
    const { version } = (await fetchSnapshot(await server.createUser())).body;

    expect((await fetchSnapshot(user, version)).status).toBe(200);
  });
});
