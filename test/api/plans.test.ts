import { shiftWeek } from '@domain/plans/weekDates';
import {
  createTimestamp,
  CURRENT_WEEK,
  generatePlan,
  planMeals,
  publishRecipe,
} from '../support/seedData';
import { expireEntitlement } from './support/database';
import {
  DAY_MS,
  describeError,
  fetchItems,
  fetchRecipes,
  listIds,
  listRecipeIds,
  PLAN_PATH,
  putSaves,
  runEditorAction,
} from './support/requests';
import { setUpTestServer } from './support/setUpTestServer';

const NEXT_WEEK = shiftWeek(CURRENT_WEEK, 1);
const themedPlanId = 'family-week';

const server = setUpTestServer();
let editor;
let user;
let firstId;
let secondId;

beforeAll(async () => {
  editor = await server.createUser({ role: 'editor' });
  [firstId, secondId] = listIds(await fetchItems(editor, '/recipes'));
});
beforeEach(async () => {
  user = await server.createUser({ hasTrial: true });
});

const fetchEntries = async () => (await user.get(PLAN_PATH)).body.entries;
const fetchPlannedRecipes = entries =>
  fetchRecipes(user, listRecipeIds(entries));

describe('standard plan', () => {
  test.each(['vegan', 'vegetarian', 'flexitarian'])(
    'has 21 %s meals at the household size',
    async diet => {
      await user.patch('/profile', { diet, householdSize: 5 });

      expect(await generatePlan(user)).toMatchObject({
        kind: 'standard',
        weekStart: CURRENT_WEEK,
        entries: Array(21).fill({ servings: 5, replaced: false }),
      });
    },
  );

  test('is the same for two accounts that request it first, concurrently', async () => {
    const plans = await Promise.all(
      [user, editor].map(client =>
        generatePlan(client, { weekStart: NEXT_WEEK }),
      ),
    );

    expect(plans[0].entries).toEqual(plans[1].entries);
  });

  test('is not changed by a publication', async () => {
    const before = await generatePlan(editor);

    await publishRecipe(editor);

    expect((await generatePlan(user)).entries).toEqual(before.entries);
  });

  test.each([-2, 3])('is refused %i weeks from now', async weekCount => {
    const { body } = await user.post('/week-plans/generate', {
      kind: 'standard',
      weekStart: shiftWeek(CURRENT_WEEK, weekCount),
    });

    expect(Object.keys(body.error.fields)).toEqual(['weekStart']);
  });

  test('leaves other weeks unchanged', async () => {
    await generatePlan(user, { weekStart: NEXT_WEEK });

    expect(await fetchEntries()).toEqual([]);
  });
});

describe.each(['standard', 'personal', 'themed'])('a %s plan', kind => {
  test('keeps a locked meal', async () => {
    const { entries } = await planMeals(user, [
      { recipeId: firstId, servings: 7, locked: true },
    ]);

    expect(
      (await generatePlan(user, { kind, themedPlanId })).entries,
    ).toContainEqual(entries[0]);
  });

  test('replaces an unlocked meal from a clock that is slightly ahead', async () => {
    await planMeals(user, [
      { recipeId: firstId, servings: 7, changedAt: createTimestamp(60_000) },
    ]);

    expect(
      (await generatePlan(user, { kind, themedPlanId })).entries,
    ).toMatchObject(Array(21).fill({ servings: 2 }));
  });

  test("follows the profile's diet", async () => {
    await user.patch('/profile', { diet: 'vegan' });

    const { entries } = await generatePlan(user, { kind, themedPlanId });

    expect(
      new Set((await fetchPlannedRecipes(entries)).map(({ diet }) => diet)),
    ).toEqual(new Set(['vegan']));
  });
});

describe('personal plan', () => {
  const generateEntries = async filters =>
    (await generatePlan(user, { kind: 'personal', filters })).entries;

  test('uses only recipes that search finds with the same filters', async () => {
    const matches = await fetchItems(
      user,
      '/recipes?diet=vegetarian&maxMinutes=20&proteinMin=28&limit=100',
    );

    const entries = await generateEntries({ maxMinutes: 20, proteinMin: 28 });

    expect(entries).toHaveLength(21);
    expect(listIds(matches)).toEqual(
      expect.arrayContaining(listRecipeIds(entries)),
    );
  });

  test('has no dinner above 45 minutes', async () => {
    const entries = await generateEntries({ maxMinutes: 180 });

    const dinners = await fetchPlannedRecipes(
      entries.filter(({ slot }) => slot === 'dinner'),
    );

    expect(dinners.filter(({ prepMinutes }) => prepMinutes > 45)).toEqual([]);
  });

  test('uses a single matching recipe twice and empties the other slots', async () => {
    const { id } = await publishRecipe(editor, { prepMinutes: 2 });
    await generatePlan(user);

    expect(listRecipeIds(await generateEntries({ maxMinutes: 2 }))).toEqual([
      id,
      id,
    ]);
  });

  test('is empty when no recipe matches', async () => {
    expect(await generateEntries({ maxMinutes: 1 })).toEqual([]);
  });
});

describe('themed plan', () => {
  test('loads the meals of its preview', async () => {
    await user.patch('/profile', { diet: 'vegan' });
    const { entries } = (await user.get(`/themed-plans/${themedPlanId}`)).body;

    expect(
      await generatePlan(user, { kind: 'themed', themedPlanId }),
    ).toMatchObject({ kind: 'themed', themedPlanId, entries });
  });

  test.each([
    [undefined, '400 invalid_input'],
    ['unknown', '404 not_found'],
  ])('with the id %s gets %s', async (id, expectedError) => {
    const response = await user.post('/week-plans/generate', {
      kind: 'themed',
      weekStart: CURRENT_WEEK,
      themedPlanId: id,
    });

    expect(describeError(response)).toBe(expectedError);
  });
});

describe('slot edits', () => {
  test('the latest edit wins per slot, whatever the order of arrival', async () => {
    const olderEdit = {
      recipeId: secondId,
      changedAt: createTimestamp(-60_000),
    };
    await planMeals(user, [{ recipeId: firstId }]);

    await planMeals(user, [olderEdit, olderEdit]);

    expect(listRecipeIds(await fetchEntries())).toEqual([firstId, secondId]);
  });

  test('an older edit does not refill an emptied slot', async () => {
    await planMeals(user, [{ recipeId: null }]);

    await planMeals(user, [
      { recipeId: firstId, changedAt: createTimestamp(-60_000) },
    ]);

    expect(await fetchEntries()).toEqual([]);
  });

  test.each([0, null, undefined])(
    'a slot is emptied with servings %s',
    async servings => {
      await planMeals(user, [
        { recipeId: firstId, changedAt: createTimestamp(-1000) },
      ]);

      await planMeals(user, [{ recipeId: null, servings }]);

      expect(await fetchEntries()).toEqual([]);
    },
  );

  test('a clock that is a day ahead does not block later edits', async () => {
    await planMeals(user, [
      { recipeId: firstId, changedAt: createTimestamp(DAY_MS) },
    ]);

    await planMeals(user, [
      { recipeId: secondId, changedAt: createTimestamp(1000) },
    ]);

    expect(listRecipeIds(await fetchEntries())).toEqual([secondId]);
  });

  test('a user may plan one recipe more than twice', async () => {
    await planMeals(user, Array(3).fill({ recipeId: firstId }));

    expect(await fetchEntries()).toHaveLength(3);
  });

  test('a batch with an unknown recipe is refused whole', async () => {
    await expect(
      planMeals(user, [{ recipeId: firstId }, { recipeId: 'unknown' }]),
    ).rejects.toThrow('entries[1]');

    expect(await fetchEntries()).toEqual([]);
  });

  test('a week must start on a Monday', async () => {
    expect(describeError(await user.get('/week-plans/2027-03-10'))).toBe(
      '400 invalid_input',
    );
  });

  test('a personal plan stays editable after Plus has expired', async () => {
    await generatePlan(user, { kind: 'personal' });
    await expireEntitlement(server.db, user);

    await planMeals(user, [
      { recipeId: null, changedAt: createTimestamp(1000) },
    ]);

    expect(await fetchEntries()).toHaveLength(20);
  });
});

describe('an archived recipe of the standard plan', () => {
  let planner;
  let recipeId;

  beforeAll(async () => {
    planner = await server.createUser();
    [{ recipeId }] = (await generatePlan(planner)).entries;
    await putSaves(planner, [{ recipeId }]);
    await runEditorAction(editor, `/editor/recipes/${recipeId}`, 'archive');
  });

  test('stays in a week that holds it', async () => {
    expect(
      listRecipeIds((await planner.get(PLAN_PATH)).body.entries),
    ).toContain(recipeId);
  });

  test('stays saved', async () => {
    expect(await fetchItems(planner, '/saved-recipes')).toMatchObject([
      { recipeId },
    ]);
  });

  test('stays readable', async () => {
    expect((await planner.get(`/recipes/${recipeId}`)).body.status).toBe(
      'archived',
    );
  });

  test('is replaced when the plan is loaded again', async () => {
    const { entries } = await generatePlan(user);

    expect(entries).toHaveLength(21);
    expect(listRecipeIds(entries)).not.toContain(recipeId);
  });
});
