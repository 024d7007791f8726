import { createOwnRecipe, generatePlan, planMeals } from '../support/seedData';
import { expectNoScreenFaults, waitForTransition } from './support/audit';
import { expect, test } from './support/fixtures';

const NARROW_PHONE = { viewport: { width: 320, height: 640 } };
const LONG_TITLE =
  'Grandmother’s extraordinarily slow-cooked Sunday casserole with dumplings and far too many words';

/** Each step is a button's name, or a name and a role. Audits the screen after each. */
async function auditSteps(phone, steps) {
  for (const step of steps) {
    await phone.tap(...[step].flat());
    await waitForTransition(phone.page);
    await expect(phone.findByRole('progressbar', 'Loading')).toHaveCount(0);
    await expectNoScreenFaults(phone.page, `after ${step}`);
  }
}

test("a guest's screens pass axe and have large touch targets", async ({
  openPhone,
}) => {
  const phone = await openPhone({ ...NARROW_PHONE, isFreshInstall: true });

  await auditSteps(phone, [
    [/^Vegan/, 'radio'],
    'Continue',
    'Continue',
    'Find recipes',
    'Filters',
    /^Apply/,
    ['Discover', 'tab'],
    'Articles',
    /small budget/,
  ]);
});

test('the recipe screens pass axe in dark mode', async ({ openPhone }) => {
  const phone = await openPhone({
    ...NARROW_PHONE,
    colorScheme: 'dark',
    path: '/recipes/chana-masala',
  });

  await auditSteps(phone, [
    'Servings: more',
    ['Nutrients', 'tab'],
    'Add to week',
    'Close',
    'Start cooking',
    'Close',
    'Save Chana masala',
    'Create account',
  ]);
});

test("a member's screens pass axe and have large touch targets", async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  await generatePlan(user);
  const { id } = await createOwnRecipe(user, { title: LONG_TITLE });
  await planMeals(user, [{ recipeId: id }]);
  const phone = await openPhone({ ...NARROW_PHONE, user, path: '/profile' });

  await auditSteps(phone, [
    'Get Lovage Plus',
    'Close',
    /^Nutrient defaults/,
    'Back',
    ['Planner', 'tab'],
    /^Monday dinner/,
    'Swap',
    'Close',
    /^Week balance/,
    ['Shopping', 'tab'],
    ['My recipes', 'tab'],
    'Import',
    'Enter it by hand',
  ]);
});

test("an editor's screens pass axe and have large touch targets", async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    ...NARROW_PHONE,
    user: await server.createUser({ role: 'editor' }),
    path: '/profile',
  });

  await auditSteps(phone, [
    'Editor',
    ['Plans', 'tab'],
    /^A lighter week/,
    'Back',
    ['Ingredients', 'tab'],
    /Published$/,
  ]);
});

test("an agent's screens pass axe and have large touch targets", async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    ...NARROW_PHONE,
    user: await server.createUser({ role: 'support' }),
    path: '/profile',
  });
  await server.guest.post('/tickets', {
    message: LONG_TITLE,
    email: 'guest@example.com',
  });

  await auditSteps(phone, [
    /^Contact support/,
    'Close',
    'Support inbox',
    /guest@example.com/,
  ]);
});
