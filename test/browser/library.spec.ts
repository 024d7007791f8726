import {
  createOwnRecipe,
  createTimestamp,
  saveRecipes,
} from '../support/seedData';
import { expect, test } from './support/fixtures';

async function openNewForm(openPhone, user) {
  const phone = await openPhone({ user, path: '/my-recipes' });
  await phone.tap('Create');
  await phone.fill('Title', 'Lentil soup');
  return phone;
}

async function importPage(server, openPhone, url) {
  const phone = await openPhone({
    user: await server.createUser(),
    path: '/my-recipes',
  });
  await phone.tap('Import');
  await phone.fill('Web address', url);
  await phone.tap('Import recipe');
  return phone;
}

test('an imported page is reviewed with its estimate, then saved', async ({
  server,
  openPhone,
  servePage,
}) => {
  const markup = {
    '@type': 'Recipe',
    name: 'Tahini noodles',
    recipeYield: '2',
    totalTime: 'PT15M',
    recipeIngredient: ['200 g rice noodles', '3 tbsp tahini'],
    recipeInstructions: 'Boil the noodles for 4 minutes.',
  };
  const phone = await importPage(
    server,
    openPhone,
    servePage(
      `<script type="application/ld+json">${JSON.stringify(markup)}</script>`,
    ),
  );
  await expect(phone.findText('Allergens: sesame')).toBeAttached();

  await phone.tap('Save recipe');
  await expect(phone.findButton('Open the original page')).toBeAttached();
  await phone.tap('Back');

  await expect(phone.findByRole('article', 'Tahini noodles')).toContainText(
    /VeganImported.*15 min · \d+ kcal/,
  );
});

test('a site that refuses gets its own message and the manual form', async ({
  server,
  openPhone,
  servePage,
}) => {
  const phone = await importPage(
    server,
    openPhone,
    servePage('<title>Are you a robot?</title>', 403),
  );

  await expect(phone.findText(/^This site refused/)).toBeVisible();
  await expect(phone.findField('Title')).toHaveValue('');
});

test('correcting an unmatched line verifies the diet', async ({
  server,
  openPhone,
}) => {
  const phone = await openNewForm(openPhone, await server.createUser());
  await phone.fill(
    'Ingredients',
    'Ingredients:\n\n• 150 g red lentils\n• 100 g zorbles',
  );
  await expect(phone.findText('Diet not checked')).toBeAttached();

  await phone.tap(/^100 g zorbles/);
  await phone.fill('Search foods', 'carrot');
  await phone.tapFirst('Carrot');

  await expect(phone.findText(/^Vegan$/)).toBeAttached();
});

test('an unsaved draft survives a restart', async ({ server, openPhone }) => {
  const phone = await openNewForm(openPhone, await server.createUser());
  await phone.fill('Steps', 'Simmer.');

  await phone.page.goto('/my-recipes');
  await phone.tap(/^Lentil soup Not saved yet/);

  await expect(phone.findField('Steps')).toHaveValue('Simmer.');
});

test('at the limit, the Paywall opens and the form keeps its text', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  await saveRecipes(user, 20);
  const phone = await openNewForm(openPhone, user);

  await phone.tap('Save recipe');
  await expect(
    phone.findByRole('heading', 'Room for every recipe'),
  ).toBeVisible();
  await phone.tap('Close');

  await expect(phone.findField('Title')).toHaveValue('Lentil soup');
});

test('an own recipe can be given a photo', async ({ server, openPhone }) => {
  const user = await server.createUser();
  const phone = await openNewForm(openPhone, user);
  const fileChooser = phone.page.waitForEvent('filechooser');

  await phone.tap('Add a photo');
  await (await fileChooser).setFiles('assets/images/shakshuka.webp');
  await expect(phone.findButton('Change photo')).toBeVisible();
  await phone.tap('Save recipe');

  await expect
    .poll(
      async () =>
        (await user.get('/saved-recipes')).body.items[0]?.recipe.imageUrl,
    )
    .toMatch(/^\/pictures\//);
});

test('an edited recipe shows the change in the list', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  await createOwnRecipe(user, { title: 'Old title' });
  const phone = await openPhone({ user, path: '/my-recipes' });
  await phone.tap('Old title', 'article');
  await phone.tap('Recipe menu');
  await phone.tap('Edit recipe');

  await phone.fill('Title', 'New title');
  await phone.tap('Save recipe');
  await expect(phone.findByRole('heading', 'New title')).toBeVisible();
  await phone.tap('Back');

  await expect(phone.findByRole('article')).toHaveText([/New title/]);
  await expect(phone.findText('Not saved yet')).toHaveCount(0);
});

test('deleting an own recipe frees its share of the limit', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  await createOwnRecipe(user, { title: 'Porridge' });
  const phone = await openPhone({ user, path: '/my-recipes' });
  await phone.tap('Porridge', 'article');

  await phone.tap('Recipe menu');
  await phone.tap('Delete recipe');
  await phone
    .findByRole('dialog', 'Delete Porridge?')
    .getByRole('button', { name: 'Delete recipe' })
    .tap();

  await expect(phone.findText('0/20')).toBeVisible();
});

test('a saved recipe that is excluded is hidden and can be removed', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({
    preferences: { excludedIngredientIds: ['peanut'] },
  });
  await user.put('/saved-recipes', {
    items: [
      {
        recipeId: 'tofu-satay-with-peanut-sauce',
        saved: true,
        changedAt: createTimestamp(),
      },
    ],
  });
  const phone = await openPhone({ user, path: '/my-recipes' });

  await phone.tap(/^1 hidden by your exclusions/);
  await expect(phone.findByRole('article')).toHaveCount(0);
  await phone.tap(/^Remove Tofu satay/);

  await expect(phone.findText('0/20')).toBeVisible();
});

test('a recipe warns of an excluded food that only a step names', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({
    preferences: { excludedIngredientIds: ['sesame'] },
  });
  const { id } = await createOwnRecipe(user, {
    lines: ['100 g rice'],
    steps: ['Boil the rice and drizzle with tahini.'],
  });

  const phone = await openPhone({ user, path: `/recipes/${id}` });

  await expect(phone.findByRole('alert')).toContainText(
    'The steps mention food with sesame',
  );
});
