import { expect, isolatedTest, test } from './support/fixtures';
import {
  collectCardTitles,
  searchRecipes,
  submitRegistration,
} from './support/phone';

test('onboarding choices carry into a new account', async ({ openPhone }) => {
  const phone = await openPhone({ isFreshInstall: true });
  await phone.tap(/^Vegan/, 'radio');
  await phone.tap('Continue');
  await phone.tap('Sesame', 'checkbox');
  await phone.fill('Add an ingredient', 'mushroms');
  await phone.tapFirst(/^Mushroom/);
  await phone.tap('Continue');
  await phone.tap('People: more');
  await phone.tap('Find recipes');

  await phone.tapTab('Profile');
  await phone.tap('Create account');
  await submitRegistration(phone);

  await expect(phone.findText(/^new\..+@example\.com$/)).toBeVisible();
  await expect(phone.findButton('Diet Vegan')).toBeVisible();
  await expect(phone.findButton(/^Exclusions Sesame, mushroom/)).toBeVisible();
  await expect(phone.findButton('Household size 3 people')).toBeVisible();
});

test('onboarding shows only once', async ({ openPhone }) => {
  const phone = await openPhone({ isFreshInstall: true });
  await phone.tap('Skip');
  await expect(phone.findButton('Vegetarian')).toBeVisible();

  await phone.page.reload();

  await expect(phone.findByRole('region', 'Under 30 min')).toBeVisible();
});

test('a late search response does not replace a newer one', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const heldRoute = new Promise(resolve =>
    phone.page.route(/q=pasta/, resolve),
  );
  await searchRecipes(phone, 'pasta');
  const route = await heldRoute;
  await searchRecipes(phone, 'chana masala');
  await expect(phone.findByRole('article').first()).toContainText(
    'Chana masala',
  );

  await route.fulfill({ response: await route.fetch() });
  await phone.page.waitForLoadState('networkidle');

  await expect(phone.findByRole('article').first()).toContainText(
    'Chana masala',
  );
});

test('results load further pages while scrolling', async ({
  server,
  openPhone,
}) => {
  const { body } = await server.guest.get(
    '/recipes?diet=vegetarian&tag=breakfast&limit=100',
  );
  const phone = await openPhone();

  await phone.tap('Breakfast');

  await expect(phone.findText(`${body.total} recipes`)).toBeVisible();
  expect(body.items.map(({ title }) => title)).toEqual(
    expect.arrayContaining(await collectCardTitles(phone, 45)),
  );
});

test('daily goals become bounds per serving', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tap('Filters');
  await phone.tap('Set from daily goals');

  await phone.fill('Calories a day, kcal', '1,600');
  await phone.fill('Protein a day, g', ' 90 ');

  await expect(phone.findField('Calories, kcal: Min')).toHaveValue('426');
  await expect(phone.findField('Calories, kcal: Max')).toHaveValue('640');
  await expect(phone.findField('Protein, g: Min')).toHaveValue('30');
});

test('Reset clears every filter except the profile exclusions', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    user: await server.createUser({
      preferences: { excludedIngredientIds: ['peanut'] },
    }),
  });
  await phone.tap('Filters');
  await phone.fill('Fat, g: Max', '20');
  await phone.fill('Add an ingredient', 'garlic');
  await phone.tapFirst('Garlic');

  await phone.tap('Reset');

  await expect(phone.findField('Fat, g: Max')).toHaveValue('');
  await expect(phone.findButton('Remove Garlic')).toBeHidden();
  await expect(
    phone.findButton('Peanut is excluded in your profile'),
  ).toBeVisible();
});

test.describe('an empty result', () => {
  async function ignoreProteinLimit(openPhone) {
    const phone = await openPhone();
    await phone.tap('Filters');
    await phone.fill('Protein, g: Min', '300');
    await phone.tap('Apply · 0 recipes');
    await phone.tap(/^Ignore protein/);
    return phone;
  }

  test('names the filter to loosen', async ({ openPhone }) => {
    const phone = await ignoreProteinLimit(openPhone);

    await expect(phone.findByRole('article').first()).toBeVisible();
  });

  test('loosens that search only, and keeps the applied filter', async ({
    openPhone,
  }) => {
    const phone = await ignoreProteinLimit(openPhone);

    await phone.tap('Filters');

    await expect(phone.findField('Protein, g: Min')).toHaveValue('300');
  });
});

test('an article links no recipe with an excluded ingredient', async ({
  server,
  openPhone,
}) => {
  const { body: article } = await server.guest.get('/articles/vitamin-b12');
  const [hiddenRecipe] = article.linkedRecipes;
  const { body: recipe } = await server.guest.get(
    `/recipes/${hiddenRecipe.id}`,
  );
  const preferences = {
    diet: 'flexitarian',
    excludedIngredientIds: [recipe.ingredients[0].ingredientId],
  };
  const phone = await openPhone({
    user: await server.createUser({ preferences }),
    path: '/articles',
  });

  await phone.tap('Nutrients', 'radio');
  await phone.tap(new RegExp(article.title));

  await expect(phone.findByRole('heading', 'Recipes to try')).toBeAttached();
  await expect(phone.findByRole('article', hiddenRecipe.title)).toHaveCount(0);
});

isolatedTest(
  'an article link opens in the web view',
  async ({ server, openPhone, servePage }) => {
    const editor = await server.createUser({ role: 'editor' });
    const body = `Read [the source](${servePage('<h1>Linked page</h1>')}).`;
    await editor.put('/editor/articles/linked', {
      version: 0,
      draft: { title: 'Linked', summary: 'A link.', body },
    });
    await editor.post('/editor/articles/linked/publish', { version: 1 });
    const phone = await openPhone({ path: '/articles/linked' });

    await phone.findText('the source').tap();

    await expect(
      phone.page.frameLocator('iframe').getByText('Linked page'),
    ).toBeVisible();
  },
);

test('a food that is typed but not picked cannot be taken for an exclusion', async ({
  openPhone,
}) => {
  const phone = await openPhone({ isFreshInstall: true });
  await phone.tap('Continue');

  await phone.fill('Add an ingredient', 'walnut');

  await expect(phone.findButton('Pick a food first')).toBeDisabled();
});

test('applied filters survive a restart', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tap('Filters');
  await phone.fill('Protein, g: Min', '30');
  await phone.tap(/^Apply/);

  await phone.page.goto('/');

  await expect(phone.findButton('≥ 30 g protein')).toBeVisible();
});

test('suggestions for a field at the foot of a sheet scroll into view', async ({
  openPhone,
}) => {
  const phone = await openPhone({ viewport: { width: 320, height: 568 } });
  await phone.tap('Filters');

  await phone.fill('Add an ingredient', 'onion');

  await expect(
    phone.findByRole('dialog').getByRole('button', { name: /onion/i }).last(),
  ).toBeInViewport();
});
