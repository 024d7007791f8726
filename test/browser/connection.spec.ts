import { endAllSessions } from '../../server/auth/sessions';
import { CURRENT_WEEK, planMeals } from '../support/seedData';
import { API_PATTERN, expect, test } from './support/fixtures';
import { searchRecipes, submitSignIn } from './support/phone';

async function openSyncedPhone(server, openPhone) {
  const user = await server.createUser({ hasTrial: true });
  await planMeals(user, [{ recipeId: 'chana-masala' }]);
  const phone = await openPhone({ user, path: '/shopping' });
  await expect(phone.findByRole('checkbox', /^Garlic/)).toBeVisible();
  return { user, phone };
}

test('after a cold start on a dead connection, the plan can be cooked', async ({
  server,
  openPhone,
}) => {
  const { phone } = await openSyncedPhone(server, openPhone);
  await phone.page.route(API_PATTERN, () => {});

  await phone.page.goto('/planner');
  await phone.tap(/^Monday dinner: /);
  await phone.tap('Open recipe');
  await phone.tap('Start cooking');

  await expect(phone.findByRole('heading', /^Step 1 of/)).toBeVisible();
});

test('a tick that waits through a restart is sent afterwards', async ({
  server,
  openPhone,
}) => {
  const { user, phone } = await openSyncedPhone(server, openPhone);
  await phone.page.route(API_PATTERN, route => route.abort());
  await phone.tap(/^Garlic/, 'checkbox');
  await phone.page.reload();
  await expect(
    phone.findText("You're offline · 1 change will sync"),
  ).toBeVisible();

  await phone.page.unroute(API_PATTERN);

  await expect
    .poll(async () =>
      (
        await user.get(`/shopping-items?weekStart=${CURRENT_WEEK}`)
      ).body.items.filter(({ checked }) => checked),
    )
    .toMatchObject([{ ingredientId: 'garlic' }]);
});

const ONLINE_ACTIONS = {
  async search(phone) {
    await phone.tapTab('Discover');
    await searchRecipes(phone, 'dal');
    await expect(phone.findButton('High protein')).toBeHidden();
  },
  async import(phone) {
    await phone.tapTab('My recipes');
    await phone.tap('Import');
    await phone.fill('Web address', 'recipes.test/soup');
    await phone.tap('Import recipe');
  },
  async generation(phone) {
    await phone.tapTab('Planner');
    await phone.tap('Plan menu');
    await phone.tap(/^Generate personal plan/);
    await expect(phone.findByRole('status')).toBeVisible();
  },
};

for (const [name, runAction] of Object.entries(ONLINE_ACTIONS)) {
  test(`offline, ${name} says so without a request`, async ({
    server,
    openPhone,
  }) => {
    const { phone } = await openSyncedPhone(server, openPhone);
    await phone.setOffline(true);
    await expect(phone.findText("You're offline")).toBeVisible();
    const requestUrls = [];
    phone.page.on(
      'request',
      request =>
        request.resourceType() === 'xhr' && requestUrls.push(request.url()),
    );

    await runAction(phone);

    await expect(phone.findText("You're offline").last()).toBeVisible();
    expect(requestUrls).toEqual([]);
  });
}

test('a 5xx keeps the stored list under a banner', async ({
  server,
  openPhone,
}) => {
  const { phone } = await openSyncedPhone(server, openPhone);

  await phone.page.route(API_PATTERN, route => route.fulfill({ status: 503 }));

  await expect(
    phone.findText('Lovage is having trouble right now'),
  ).toBeVisible();
  await expect(phone.findByRole('checkbox', /^Garlic/)).toBeVisible();
});

test('a slow request shows a spinner, then a timeout with Retry', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.page.route('**/api/articles', () => {}, { times: 1 });

  await phone.tap('Articles');
  await expect(phone.findByRole('progressbar', 'Loading')).toBeVisible();
  await expect(phone.findText('This is taking too long')).toBeVisible({
    timeout: 30_000,
  });
  await phone.tap('Retry');

  await expect(phone.findButton(/min read/).first()).toBeVisible();
});

test('an ended session asks to sign in and then completes the action', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const phone = await openPhone({ user, path: '/profile' });
  await phone.tap(/^Household size/);
  await phone.tap('People: more');
  await phone.page.waitForLoadState('networkidle');
  await endAllSessions(server.db, user.profile.uid);

  await phone.tap('Save');
  await submitSignIn(phone, user);

  await expect(phone.findButton('Household size 3 people')).toBeVisible();
});

test('a session that ends under a sheet asks to sign in, and keeps the typed text', async ({
  server,
  openPhone,
}) => {
  const { user, phone } = await openSyncedPhone(server, openPhone);
  await phone.fill('Add an item', 'lemons');
  await phone.tap('Add');
  await phone.tap('Edit Lemons');
  await phone.fill('Name', 'unwaxed lemons');

  await endAllSessions(server.db, user.profile.uid);
  await submitSignIn(phone, user);

  await expect(phone.findField('Name')).toHaveValue('unwaxed lemons');
});
