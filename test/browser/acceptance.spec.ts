import { addDays, format } from 'date-fns';
import { notInArray } from 'drizzle-orm';
import { incrementCatalogueRevision } from '../../server/catalogue/revisions';
import { ingredients, recipes } from '../../server/db/schema';
import {
  createCatalogueDraft,
  CURRENT_WEEK,
  planMeals,
  publishRecipe,
  saveRecipes,
} from '../support/seedData';
import { expect, isolatedTest, test } from './support/fixtures';
import { collectCardTitles, searchRecipes } from './support/phone';

/** Archives all but `count` recipes, and returns those that stay published. */
async function limitCatalogue({ db }, count) {
  const kept = await db.select().from(recipes).orderBy(recipes.id).limit(count);
  const revision = await incrementCatalogueRevision(db);
  await db
    .update(recipes)
    .set({ status: 'archived', revision })
    .where(
      notInArray(
        recipes.id,
        kept.map(({ id }) => id),
      ),
    );
  return kept;
}

isolatedTest(
  '1. Filter apply: vegan within 30 minutes lists exactly those recipes',
  async ({ server, openPhone }) => {
    const published = await limitCatalogue(server, 30);
    const foods = await server.db.select().from(ingredients);
    const animalIds = foods
      .filter(food => food.animalProduct)
      .map(({ id }) => id);
    const expectedTitles = published
      .filter(recipe => recipe.prepMinutes <= 30)
      .filter(recipe =>
        recipe.ingredients.every(
          line => !animalIds.includes(line.ingredientId),
        ),
      )
      .map(({ title }) => title)
      .sort();
    const phone = await openPhone({ isFreshInstall: true });
    await phone.tap('Skip');

    await phone.tap('Filters');
    await phone.tap('Vegan', 'radio');
    await phone.findByRole('slider').tap({ position: { x: 50, y: 22 } });
    while (!(await phone.findText(/^30 min$/).isVisible())) {
      await phone.tap('Less time');
    }
    await phone.tap(/^Apply/);

    await expect(
      phone.findText(new RegExp(`^${expectedTitles.length} recipes$`)),
    ).toBeVisible();
    expect(await collectCardTitles(phone, expectedTitles.length)).toEqual(
      expectedTitles,
    );
  },
);

test('2. Exclusion: a search for satay shows no recipe with peanut', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({
    preferences: { diet: 'flexitarian' },
  });
  const phone = await openPhone({ user });
  await searchRecipes(phone, 'satay');
  await expect(
    phone.findByRole('article', 'Tofu satay with peanut sauce'),
  ).toBeVisible();

  await phone.tapTab('Profile');
  await phone.tap(/^Exclusions/);
  await phone.tap('Peanut', 'checkbox');
  await phone.tap('Save');
  await expect(phone.findButton('Exclusions Peanut')).toBeVisible();
  await phone.tapTab('Discover');

  await expect(
    phone.findByRole('article', 'Tofu satay with peanut sauce'),
  ).toBeHidden();
  const titles = await collectCardTitles(phone, 1);
  const shownRecipes = (await server.db.select().from(recipes)).filter(
    ({ title }) => titles.includes(title),
  );
  const lineTexts = shownRecipes.flatMap(recipe =>
    recipe.ingredients.map(({ text }) => text),
  );
  expect(shownRecipes).not.toEqual([]);
  expect(lineTexts.join('\n')).not.toMatch(/peanut|groundnut/i);
});

test('3. Nutrient bound validation: a minimum above the maximum blocks Apply', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.tap('Filters');

  await phone.fill('Calories, kcal: Min', '600');
  await phone.fill('Calories, kcal: Max', '400');

  await expect(phone.findButton(/^Apply/)).toBeDisabled();
  await expect(phone.findByRole('alert')).toHaveText(
    'Minimum is above the maximum',
  );
});

test('4. Save limit: the 21st save opens the Paywall and the count stays 20/20', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  await saveRecipes(user, 20);
  const phone = await openPhone({ user, path: '/recipes/shakshuka' });

  await phone.tap(/^Save Shakshuka/);

  await expect(
    phone.findByRole('heading', 'Room for every recipe'),
  ).toBeVisible();
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.tapTab('My recipes');
  await expect(phone.findText('20/20')).toBeVisible();
  expect((await user.get('/saved-recipes')).body.items).toHaveLength(20);
});

test('5. Trial: the tier is Plus for 14 days and the ad slots disappear', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    user: await server.createUser(),
    viewport: { width: 390, height: 1600 },
  });
  await searchRecipes(phone, 'tomato');
  await expect(phone.findText('Advertisement').first()).toBeVisible();

  await phone.tapTab('Profile');
  await phone.tap('Get Lovage Plus');
  await phone.tap('Start 14-day free trial');

  const expiry = format(addDays(new Date(), 14), 'd MMM yyyy');
  await expect(
    phone.findText(`Free trial until ${expiry} · 14 days left`),
  ).toBeVisible();
  await expect(phone.findText(/^Plus$/)).toBeVisible();
  await phone.tapTab('Discover');
  await expect(phone.findByRole('article').nth(8)).toBeVisible();
  await expect(phone.page.getByText('Advertisement')).toHaveCount(0);
});

test('6. Personal plan gate: after the trial starts, the same tap fills the week', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({
    preferences: { diet: 'vegan', excludedIngredientIds: ['soy'] },
  });
  const phone = await openPhone({ user, path: '/planner' });

  await phone.tap('Generate personal plan');
  await expect(
    phone.findText('Personal plans are part of Lovage Plus.'),
  ).toBeVisible();
  await phone.tap('Start 14-day free trial');
  await phone.tap('Generate personal plan');

  await expect(phone.findButton(/day (breakfast|lunch|dinner): /)).toHaveCount(
    21,
  );
  const recipeIds = (
    await user.get(`/week-plans/${CURRENT_WEEK}`)
  ).body.entries.map(({ recipeId }) => recipeId);
  for (const id of recipeIds) {
    const { body: recipe } = await user.get(`/recipes/${id}`);
    expect(recipe.diet).toBe('vegan');
    expect(recipe.allergens).not.toContain('soy');
    expect(
      recipeIds.filter(otherId => otherId === id).length,
    ).toBeLessThanOrEqual(2);
  }
});

isolatedTest(
  '7. Shopping list merge: two recipes with 200 g oats give one row of 400 g',
  async ({ server, openPhone }) => {
    const editor = await server.createUser({ role: 'editor' });
    const porridge = await publishRecipe(editor, {
      title: 'Porridge',
      lines: ['200 g oats', '1 banana'],
    });
    const muesli = await publishRecipe(editor, {
      title: 'Muesli',
      lines: ['200 g oats', '1 apple'],
    });
    const user = await server.createUser();
    await planMeals(user, [{ recipeId: porridge.id }, { recipeId: muesli.id }]);

    const phone = await openPhone({ user, path: '/shopping' });

    await expect(phone.findByRole('checkbox', /oats/i)).toHaveText([
      /Porridge, Muesli400 g$/,
    ]);
  },
);

isolatedTest(
  '8. Scaling: 100 ml for 2 is 150 ml for 3, with the same nutrients',
  async ({ server, openPhone }) => {
    const editor = await server.createUser({ role: 'editor' });
    const { id } = await publishRecipe(editor, {
      servings: 2,
      lines: ['100 ml milk', '80 g oats'],
    });
    const phone = await openPhone({ path: `/recipes/${id}` });
    await phone.tapTab('Nutrients');
    const nutrientRows = await phone.findByRole('listitem').allTextContents();
    await phone.tapTab('Ingredients');

    await phone.tap('Servings: more');

    await expect(phone.findByRole('listitem').first()).toHaveText('150 mlmilk');
    await phone.tapTab('Nutrients');
    expect(nutrientRows).toHaveLength(30);
    await expect(phone.findByRole('listitem')).toHaveText(nutrientRows);
  },
);

test('9. Offline editing: three ticks and a swap reach a second device', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  await planMeals(user, [
    { recipeId: 'chana-masala' },
    { day: 0, slot: 'breakfast', recipeId: 'berry-porridge' },
  ]);
  await user.put('/saved-recipes', {
    items: [
      {
        recipeId: 'banana-pancakes',
        saved: true,
        changedAt: new Date().toISOString(),
      },
    ],
  });
  const tickedNames = [/^Garlic/, /^Onion/, /^Chickpeas/];
  const phone = await openPhone({ user, path: '/shopping' });
  await expect(phone.findByRole('checkbox', /^Garlic/)).toBeVisible();

  await phone.setOffline(true);
  for (const name of tickedNames) {
    await phone.tap(name, 'checkbox');
  }
  await phone.tapTab('Planner');
  await phone.tap(/^Monday breakfast: /);
  await phone.tap('Swap');
  await phone
    .findByRole('dialog', 'Monday breakfast')
    .getByRole('tab', { name: 'My recipes' })
    .tap();
  await phone.tap('Choose Banana pancakes');
  await expect(
    phone.findText("You're offline · 4 changes will sync"),
  ).toBeVisible();
  await phone.setOffline(false);

  const { body: secondSession } = await server.guest.post('/auth/login', user);
  const secondPhone = await openPhone({
    user: secondSession,
    path: '/shopping',
    viewport: { width: 390, height: 1600 },
  });
  await expect(
    secondPhone.page.getByRole('checkbox', { checked: true }),
  ).toHaveText([/Garlic/, /Onion/, /Chickpeas/]);
  await secondPhone.tapTab('Planner');
  await expect(
    secondPhone.findButton(/^Monday breakfast: Banana pancakes/),
  ).toBeAttached();
});

test('10. Import: a page without markup opens the form with its title', async ({
  server,
  openPhone,
  servePage,
}) => {
  const user = await server.createUser({ hasTrial: true });
  const url = servePage('<title>Sunday soup</title><p>No markup here.</p>');
  const phone = await openPhone({ user, path: '/my-recipes' });

  await phone.tap('Import');
  await phone.fill('Web address', ` ${url} `);
  await phone.tap('Import recipe');
  await expect(phone.findField('Title')).toHaveValue('Sunday soup');
  await phone.tap('Save recipe');

  await expect(phone.findByRole('heading', 'Sunday soup')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.findByRole('article', 'Sunday soup')).toContainText(
    'Your own',
  );
});

isolatedTest(
  '11. Shake support: a message from Discover is an open ticket in the inbox',
  async ({ server, openPhone }) => {
    const phone = await openPhone({ user: await server.createUser() });
    await expect(phone.findByRole('region', 'New')).toBeVisible();

    await phone.shake();
    await phone.fill('Message', 'The rails look lovely');
    await phone.tap('Send');
    await expect(
      phone.findText('Thank you, your message is sent'),
    ).toBeVisible();

    const agentPhone = await openPhone({
      user: await server.createUser({ role: 'support' }),
      path: '/profile',
    });
    await agentPhone.tap('Support inbox');
    await agentPhone.tap(/The rails look lovely/);
    await expect(agentPhone.findByRole('group', 'Diagnostics')).toContainText(
      'ScreenDiscover',
    );
    await expect(agentPhone.findText(/^Open$/)).toBeVisible();
  },
);

isolatedTest(
  '12. Editor visibility: only an editor can publish a draft into Discover',
  async ({ server, openPhone }) => {
    const editor = await server.createUser({ role: 'editor' });
    await createCatalogueDraft(editor, { title: 'Plain porridge' });
    const memberPhone = await openPhone({
      user: await server.createUser(),
      path: '/profile',
    });
    await expect(memberPhone.findButton('Sign out')).toBeAttached();
    await expect(memberPhone.findButton('Editor')).toHaveCount(0);

    const editorPhone = await openPhone({ user: editor, path: '/profile' });
    await editorPhone.tap('Editor');
    await editorPhone.tap(/^Plain porridge Draft/);
    await editorPhone.tap('Publish');
    await expect(editorPhone.findText("It's live now")).toBeVisible();

    await memberPhone.tapTab('Discover');
    await expect(
      memberPhone.findByRole('region', 'New').getByRole('article').first(),
    ).toContainText('Plain porridge');
  },
);
