import { getDayDate } from '@domain/plans/weekDates';
import { createOwnRecipe, CURRENT_WEEK, planMeals } from '../support/seedData';
import { expect, test } from './support/fixtures';

async function openList(server, openPhone) {
  const user = await server.createUser();
  const { id } = await createOwnRecipe(user, {
    title: 'Leek pilaf',
    lines: ['2 leeks', '150 g quinoa', '1 tsp salt', '300 ml water'],
  });
  await planMeals(user, [{ recipeId: id }]);
  const phone = await openPhone({ user, path: '/shopping' });
  await expect(phone.findByRole('checkbox')).toHaveText([/Leeks/, /Quinoa/]);
  return { user, phone, recipeId: id };
}

async function addItem(phone, text) {
  await phone.fill('Add an item', text);
  await phone.tap('Add');
}

test('a tick survives a reload', async ({ server, openPhone }) => {
  const { phone } = await openList(server, openPhone);
  await phone.tap(/^Leeks/, 'checkbox');

  await phone.page.reload();

  await expect(phone.findByRole('checkbox', /^Leeks/)).toBeChecked();
});

test("an open list shows another device's tick", async ({
  server,
  openPhone,
}) => {
  const { user, phone } = await openList(server, openPhone);
  const secondPhone = await openPhone({ user, path: '/shopping' });

  await secondPhone.tap(/^Quinoa/, 'checkbox');

  await expect(phone.findByRole('checkbox', /^Quinoa/)).toBeChecked();
});

test('staples are under "Check your cupboard", and water is not listed', async ({
  server,
  openPhone,
}) => {
  const { phone } = await openList(server, openPhone);

  await phone.tap(/^Check your cupboard/);

  await expect(phone.findByRole('checkbox')).toHaveText([
    /Leeks/,
    /Quinoa/,
    /Salt/,
  ]);
});

test('Undo brings back cleared rows as ticked', async ({
  server,
  openPhone,
}) => {
  const { phone } = await openList(server, openPhone);
  await phone.tap(/^Leeks/, 'checkbox');
  await phone.tap('Clear checked');
  await expect(phone.findByRole('checkbox')).toHaveText([/Quinoa/]);

  await phone.tap('Undo');

  await expect(phone.findByRole('checkbox', /^Leeks/)).toBeChecked();
});

test('a ticked row reopens when the plan needs more', async ({
  server,
  openPhone,
}) => {
  const { phone } = await openList(server, openPhone);
  await phone.tap(/^Quinoa/, 'checkbox');

  await phone.tapTab('Planner');
  await phone.tap(/^Monday dinner: /);
  await phone.tap('Servings: more');
  await phone.tap('Close');
  await phone.tapTab('Shopping');

  await expect(
    phone.findByRole(
      'checkbox',
      'Quinoa More than you ticked: 225 g in all Leek pilaf + 75 g',
    ),
  ).not.toBeChecked();
});

test('a typed item gets its amount and aisle', async ({
  server,
  openPhone,
}) => {
  const { phone } = await openList(server, openPhone);

  await addItem(phone, '2 lemons');

  await expect(phone.findByRole('checkbox', 'Lemons 2')).toBeVisible();
  await expect(phone.findButton('Fruit and vegetables 0 of 2')).toBeVisible();
});

test('the unit and aisle of a manual item can be changed', async ({
  server,
  openPhone,
}) => {
  const { user, phone } = await openList(server, openPhone);
  await addItem(phone, '500 g peas');

  await phone.tap('Edit Peas');
  await phone.fill('Amount', '1,5');
  await phone.findByRole('combobox', 'Unit').selectOption('kg');
  await phone.findByRole('combobox', 'Aisle').selectOption('Other');
  await phone.tap('Save');

  await expect
    .poll(async () =>
      (
        await user.get(`/shopping-items?weekStart=${CURRENT_WEEK}`)
      ).body.items.filter(({ manual }) => manual),
    )
    .toMatchObject([
      { name: 'peas', quantity: 1.5, unit: 'kg', aisle: 'other' },
    ]);
});

test('a manual item that is not bought is still there next week', async ({
  server,
  openPhone,
}) => {
  const { phone } = await openList(server, openPhone);
  await addItem(phone, 'baking paper');

  await phone.tap('List menu');
  await phone.tap('Show next week');

  await expect(phone.findByRole('checkbox')).toHaveText(['Baking paper']);
});

test('the shared text follows the order of the aisles', async ({
  server,
  openPhone,
}) => {
  const { phone } = await openList(server, openPhone);
  await phone.tap('List menu');
  await phone.tap('Order of aisles');
  while (await phone.findButton('Move Grains and pulses up').isEnabled()) {
    await phone.tap('Move Grains and pulses up');
  }
  await phone.tap('Back');

  const text = await phone.readSharedText('Share list');

  expect(text).toContain(
    'Grains and pulses\n- 150 g quinoa\n\nFruit and vegetables\n- 2 leeks',
  );
});

test('a typed list becomes one item for each entry', async ({
  server,
  openPhone,
}) => {
  const { phone } = await openList(server, openPhone);

  await addItem(phone, 'bread, 1,5 l oat milk, washing-up liquid');

  await expect(phone.findButton(/^Edit /)).toHaveCount(3);
  await expect(phone.findByRole('checkbox', 'Oat milk 1.5 l')).toBeVisible();
});

test('adding an item with an excluded food says so', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({
    preferences: { excludedIngredientIds: ['sesame'] },
  });
  const phone = await openPhone({ user, path: '/shopping' });

  await phone.fill('Add an item', 'tahini');
  await phone.tapFirst('Tahini');

  await expect(phone.findByRole('status')).toContainText('Contains sesame');
});

test('cleared ingredients can be brought back later', async ({
  server,
  openPhone,
}) => {
  const { phone } = await openList(server, openPhone);
  await phone.tap(/^Leeks/, 'checkbox');
  await phone.tap('Clear checked');

  await phone.tap('List menu');
  await phone.tap('Bring back cleared ingredients');

  await expect(phone.findByRole('checkbox', /^Leeks/)).toBeChecked();
});

test.describe('a list that leaves out past days', () => {
  async function togglePastDays(phone) {
    await phone.tap('List menu');
    await phone.tap(/^Only from Tuesday/, 'checkbox');
    await phone.tap('Close');
    await phone.waitForSheetToClose();
  }

  async function openOnTuesday(server, openPhone) {
    const user = await server.createUser();
    const monday = await createOwnRecipe(user, {
      lines: ['2 leeks', '5 carrots'],
    });
    const tuesday = await createOwnRecipe(user, { lines: ['3 carrots'] });
    await planMeals(user, [
      { recipeId: monday.id },
      { recipeId: tuesday.id },
      { recipeId: monday.id, day: 1, slot: 'lunch' },
    ]);
    const phone = await openPhone({
      user,
      path: '/shopping',
      time: getDayDate(CURRENT_WEEK, 1),
    });
    return { user, phone, tuesday };
  }

  test('leaves out their meals and leftovers', async ({
    server,
    openPhone,
  }) => {
    const { phone } = await openOnTuesday(server, openPhone);

    await togglePastDays(phone);

    await expect(phone.findByRole('checkbox')).toHaveText([/Carrots.*\D3$/]);
  });

  test('makes ticks that hold for the whole week', async ({
    server,
    openPhone,
  }) => {
    const { phone } = await openOnTuesday(server, openPhone);
    await togglePastDays(phone);

    await phone.tap(/^Carrots/, 'checkbox');
    await togglePastDays(phone);

    await expect(phone.findByRole('checkbox', /^Carrots.* 13$/)).toBeChecked();
  });

  test('shows what a grown meal still needs', async ({ server, openPhone }) => {
    const { user, phone, tuesday } = await openOnTuesday(server, openPhone);
    await phone.tap(/^Carrots/, 'checkbox');
    await togglePastDays(phone);

    await planMeals(user, [{ recipeId: tuesday.id, day: 1, servings: 4 }]);

    await expect(phone.findByRole('checkbox', /^Carrots/)).toContainText('+ 3');
  });
});

test('a typed item keeps a warning of an excluded food', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({
    preferences: { excludedIngredientIds: ['sesame'] },
  });
  const phone = await openPhone({ user, path: '/shopping' });

  await addItem(phone, 'hummus');

  await expect(
    phone.findByRole('checkbox', 'Hummus Contains sesame'),
  ).toBeVisible();
});

test('a repeated item says so, and can be undone', async ({
  server,
  openPhone,
}) => {
  const { phone } = await openList(server, openPhone);

  await addItem(phone, 'Leek');
  await expect(phone.findText(/already on your list/)).toBeVisible();
  await phone.tap('Undo');

  await expect(phone.findByRole('checkbox', /^Leek/)).toHaveCount(1);
});
