import { convertDailyGoals } from '@domain/nutrition/nutrientRange';
import { WEEK_SLOTS } from '@domain/plans/slots';
import { shiftWeek } from '@domain/plans/weekDates';
import { CURRENT_WEEK, planMeals } from '../support/seedData';
import { expect, test } from './support/fixtures';
import { findCentre, searchChooser, submitRegistration } from './support/phone';

const ANY_MEAL = /day (breakfast|lunch|dinner): /;
const LONG_PRESS_MS = 600;

async function openPlanner(server, openPhone, entries, userOptions = {}) {
  const user = await server.createUser({ hasTrial: true, ...userOptions });
  await planMeals(user, entries);
  return openPhone({ user, path: '/planner' });
}

async function runMenuAction(phone, name) {
  await phone.tap('Plan menu');
  await phone.findByRole('dialog').getByRole('button', { name }).tap();
}

async function startDrag(phone, mealName) {
  await expect(phone.findButton(mealName)).toBeAttached();
  await phone.tapTab(/^Mon/);
  const touch = await phone.startTouch(phone.findButton(mealName));
  await phone.page.waitForTimeout(LONG_PRESS_MS);
  return touch;
}

test('a guest who loads the standard plan registers and gets 21 meals', async ({
  openPhone,
}) => {
  const phone = await openPhone({ path: '/planner' });

  await phone.tap('Load standard plan');
  await submitRegistration(phone);

  await expect(phone.findButton(ANY_MEAL)).toHaveCount(21);
});

test('dragging a meal onto another exchanges them', async ({
  server,
  openPhone,
}) => {
  const phone = await openPlanner(server, openPhone, [
    { recipeId: 'chana-masala' },
    { recipeId: 'shakshuka', slot: 'breakfast' },
  ]);

  const touch = await startDrag(phone, /^Monday dinner: /);
  await touch.moveTo(
    await findCentre(phone.findButton(/^Tuesday breakfast: /)),
  );
  await touch.release();

  await expect(phone.findButton(/^Monday dinner: Shakshuka/)).toBeVisible();
  await expect(
    phone.findButton(/^Tuesday breakfast: Chana masala/),
  ).toBeVisible();
});

test('dragging to the edge scrolls as far as Sunday', async ({
  server,
  openPhone,
}) => {
  const phone = await openPlanner(server, openPhone, [
    { recipeId: 'chana-masala' },
  ]);
  const touch = await startDrag(phone, /^Monday dinner: /);

  await touch.moveTo({ y: 770 });
  await expect(phone.findButton('Add dinner, Sunday')).toBeInViewport({
    ratio: 1,
  });
  await touch.moveTo({ y: 500 });
  await touch.moveTo(await findCentre(phone.findButton('Add lunch, Sunday')));
  await touch.release();

  await expect(phone.findButton(/^Sunday lunch: Chana masala/)).toBeVisible();
});

test('a meal can be moved by tapping', async ({ server, openPhone }) => {
  const phone = await openPlanner(server, openPhone, [
    { recipeId: 'chana-masala' },
  ]);

  await phone.tap(/^Monday dinner: /);
  await phone.tap(/^Move/);
  await phone.tap('Sat', 'radio');
  await phone.tap('Move to Saturday dinner');

  await expect(
    phone.findButton(/^Saturday dinner: Chana masala/),
  ).toBeAttached();
});

test('a locked meal survives generating', async ({ server, openPhone }) => {
  const phone = await openPlanner(server, openPhone, [
    { recipeId: 'berry-porridge' },
  ]);
  await phone.tap(/^Monday dinner: /);
  await phone.tap(/^Lock/);

  await runMenuAction(phone, 'Generate personal plan');

  await expect(phone.findButton(ANY_MEAL)).toHaveCount(21);
  await expect(
    phone.findButton(/^Monday dinner: Berry porridge.*locked$/),
  ).toBeAttached();
});

test('Undo restores the week that a plan replaced', async ({
  server,
  openPhone,
}) => {
  const phone = await openPlanner(server, openPhone, [
    { recipeId: 'berry-porridge' },
  ]);
  await runMenuAction(phone, 'Load standard plan');
  await expect(phone.findButton(ANY_MEAL)).toHaveCount(21);

  await phone.tap('Undo');

  await expect(phone.findButton(ANY_MEAL)).toHaveText([/Berry porridge/]);
});

test('Copy last week repeats its meals', async ({ server, openPhone }) => {
  const user = await server.createUser();
  await planMeals(
    user,
    [{ recipeId: 'chana-masala' }],
    shiftWeek(CURRENT_WEEK, -1),
  );
  const phone = await openPhone({ user, path: '/planner' });
  await expect(phone.findButton('Load standard plan')).toBeVisible();

  await runMenuAction(phone, 'Copy last week');

  await expect(phone.findButton(/^Monday dinner: Chana masala/)).toBeAttached();
});

test('with leftovers, a dinner says how much to cook', async ({
  server,
  openPhone,
}) => {
  const phone = await openPlanner(server, openPhone, []);
  await runMenuAction(phone, 'Plan options');

  await phone.tap(/^Cook once, eat twice/, 'checkbox');
  await phone.tap('Generate personal plan');

  await expect(phone.findButton(/^Monday dinner: /)).toContainText(
    'cook 4, keep 2 for Tuesday',
  );
  await expect(phone.findButton(/^Tuesday lunch: /)).toContainText(
    'Leftovers from Monday',
  );
});

test('too few matching recipes show the advice to loosen filters', async ({
  server,
  openPhone,
}) => {
  const phone = await openPlanner(server, openPhone, [], {
    preferences: { nutrientDefaults: { proteinMin: 50, kcalMax: 500 } },
  });

  await phone.tap('Generate personal plan');

  await expect(
    phone.findText('Loosen your filters to fill the week'),
  ).toBeVisible();
});

test('a planned meal that becomes excluded shows only the reason and Swap', async ({
  server,
  openPhone,
}) => {
  const preferences = { excludedIngredientIds: ['peanut'] };

  const phone = await openPlanner(
    server,
    openPhone,
    [{ recipeId: 'tofu-satay-with-peanut-sauce' }],
    { preferences },
  );

  await expect(phone.findButton('Dinner Contains peanut Swap')).toBeAttached();
  await expect(phone.findText(/satay/i)).toHaveCount(0);
});

test('a themed plan fills the week as previewed, with replacements marked', async ({
  server,
  openPhone,
}) => {
  const phone = await openPlanner(server, openPhone, [], {
    preferences: { diet: 'vegan' },
  });
  await runMenuAction(phone, 'Choose themed plan');
  await phone.tap(/^A lighter week/);
  await expect(phone.findText(/^We replaced \d+ meals/)).toBeVisible();
  const previewedMeals = await phone
    .findButton(ANY_MEAL)
    .evaluateAll(rows => rows.map(row => row.ariaLabel));

  await phone.tap('Use this plan');

  await expect(phone.findButton(/^Week balance/)).toBeVisible();
  expect(previewedMeals.join()).toContain('replaced for you');
  expect(
    await phone
      .findButton(ANY_MEAL)
      .evaluateAll(rows => rows.map(row => row.ariaLabel)),
  ).toEqual(previewedMeals);
});

test('the suggested swap raises the weakest nutrient as promised', async ({
  server,
  openPhone,
}) => {
  const entries = WEEK_SLOTS.map(address => ({
    ...address,
    recipeId: address.day % 2 ? 'kanda-poha' : 'tomato-basil-spaghetti',
  }));
  const phone = await openPlanner(server, openPhone, entries);
  await phone.tap(/^Week balance/);
  const [, nutrient, promisedShare] = /^(\w+) \d+% → (\d+%)$/.exec(
    await phone.findText('→').textContent(),
  );

  await phone.tap('Swap it in');

  await expect(
    phone.findByRole('listitem').filter({ hasText: nutrient }),
  ).toContainText(promisedShare);
});

test('a partly filled week is not shown as a shortfall', async ({
  server,
  openPhone,
}) => {
  const phone = await openPlanner(server, openPhone, [
    { recipeId: 'chana-masala' },
  ]);

  await phone.tap(/^Week balance/);

  await expect(phone.findText(/^Only 1 of 21 meals/)).toBeVisible();
  await expect(phone.findButton('Swap it in')).toHaveCount(0);
});

test('Discover shows the next planned meal', async ({ server, openPhone }) => {
  const user = await server.createUser();
  await planMeals(user, [
    { recipeId: 'chana-masala' },
    { day: 0, slot: 'lunch', recipeId: 'shakshuka' },
  ]);

  const phone = await openPhone({
    user,
    time: new Date(`${CURRENT_WEEK}T16:00`),
  });

  await expect(phone.findButton(/^Tonight Chana masala/)).toBeVisible();
});

test('generating with no matching recipe keeps the week', async ({
  server,
  openPhone,
}) => {
  const phone = await openPlanner(
    server,
    openPhone,
    [{ recipeId: 'chana-masala' }],
    { preferences: { nutrientDefaults: { proteinMin: 300 } } },
  );

  await runMenuAction(phone, 'Generate personal plan');

  await expect(phone.findText(/your week is unchanged/)).toBeVisible();
  await expect(phone.findButton(ANY_MEAL)).toHaveText([/Chana masala/]);
});

test("a planned meal outside the user's diet is flagged", async ({
  server,
  openPhone,
}) => {
  const phone = await openPlanner(
    server,
    openPhone,
    [{ recipeId: 'shakshuka' }],
    { preferences: { diet: 'vegan' } },
  );

  await expect(phone.findButton(/^Monday dinner: /)).toContainText('Not vegan');
});

test('one tap replaces every excluded meal', async ({ server, openPhone }) => {
  const entry = { recipeId: 'tofu-satay-with-peanut-sauce' };
  const phone = await openPlanner(server, openPhone, [entry, entry], {
    preferences: { excludedIngredientIds: ['peanut'] },
  });

  await phone.tap('Replace all');

  await expect(phone.findButton(ANY_MEAL)).toHaveCount(2);
  await expect(phone.findText('Contains peanut')).toHaveCount(0);
});

test('swapping a dinner also swaps its leftovers', async ({
  server,
  openPhone,
}) => {
  const phone = await openPlanner(server, openPhone, [
    { recipeId: 'chana-masala' },
    { recipeId: 'chana-masala', slot: 'lunch' },
  ]);

  await phone.tap(/^Monday dinner: /);
  await phone.tap('Swap');
  await searchChooser(phone, 'Aloo gobi');
  await phone.tap(/^Choose Aloo gobi/);

  await expect(phone.findButton(/^Tuesday lunch: Aloo gobi/)).toContainText(
    'Leftovers from Monday',
  );
});

test('a recipe can be read before it is swapped in', async ({
  server,
  openPhone,
}) => {
  const phone = await openPlanner(server, openPhone, [
    { recipeId: 'chana-masala' },
  ]);
  await phone.tap(/^Monday dinner: /);
  await phone.tap('Swap');
  await searchChooser(phone, 'Aloo gobi');

  await phone.tap(/^Vegan .* Aloo gobi/);
  await phone.tapTab('Steps');
  await phone.tap('Back');
  await phone.tap(/^Choose Aloo gobi/);

  await expect(phone.findButton(/^Monday dinner: Aloo gobi/)).toBeAttached();
});

test("Week balance compares the week with the user's own goals", async ({
  server,
  openPhone,
}) => {
  const nutrientDefaults = convertDailyGoals({ kcal: 1600, protein: 90 });
  const entries = WEEK_SLOTS.map(address => ({
    ...address,
    recipeId: 'chana-masala',
  }));
  const { kcal } = (await server.guest.get('/recipes/chana-masala')).body
    .nutrientsPerServing;
  const phone = await openPlanner(server, openPhone, entries, {
    preferences: { nutrientDefaults },
  });

  await phone.tap(/^Week balance/);

  await expect(phone.findByRole('group', 'Your daily goals')).toContainText(
    `About 1,600 kcal${(3 * kcal).toLocaleString('en')} kcalAt least 90 g protein`,
  );
});

test("a vegan's personal plan stays vegan after the filters are reset", async ({
  server,
  openPhone,
}) => {
  const phone = await openPlanner(server, openPhone, [], {
    preferences: { diet: 'vegan' },
  });
  await phone.tap('Set goals first');
  await phone.tap(/^Filters and goals/);
  await phone.tap('Reset');
  await phone.tap(/^Apply/);

  await phone
    .findByRole('dialog', 'Plan options')
    .getByRole('button', { name: 'Generate personal plan' })
    .tap();

  await expect(phone.findButton(ANY_MEAL)).toHaveCount(21);
  await expect(phone.findText('Not vegan')).toHaveCount(0);
});

test('a swapped meal keeps its lock', async ({ server, openPhone }) => {
  const phone = await openPlanner(server, openPhone, [
    { recipeId: 'chana-masala', locked: true },
  ]);

  await phone.tap(/^Monday dinner: /);
  await phone.tap('Swap');
  await phone.tapFirst(/^Choose /);

  await expect(
    phone.findButton(/^Monday dinner: (?!Chana).*locked$/i),
  ).toBeAttached();
});
