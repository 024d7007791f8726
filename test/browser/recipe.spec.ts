import { createOwnRecipe, planMeals } from '../support/seedData';
import { expect, test } from './support/fixtures';
import { submitRegistration } from './support/phone';

const MINUTE_MS = 60_000;

async function startCooking(server, openPhone) {
  const user = await server.createUser();
  const { id } = await createOwnRecipe(user, {
    lines: ['100 g rice', '1 onion'],
    steps: [
      'Boil the rice for 10 minutes.',
      'Fry the onion for 5 minutes.',
      'Serve.',
    ],
  });
  const phone = await openPhone({
    user,
    path: `/recipes/${id}`,
    time: new Date(),
  });
  await phone.tap('Servings: more');
  await phone.tap('Start cooking');
  await expect(phone.findByRole('heading', 'Step 1 of 3')).toBeVisible();
  // The last button to slide in marks the end of the transition.
  await expect(phone.findButton('Next')).toBeInViewport({ ratio: 1 });
  return phone;
}

test('a guest who saves registers and then has the recipe saved', async ({
  openPhone,
}) => {
  const phone = await openPhone({ path: '/recipes/chana-masala' });

  await phone.tap('Save Chana masala');
  await submitRegistration(phone);

  await expect(
    phone.findButton('Remove Chana masala from My recipes'),
  ).toBeVisible();
});

test('a guest who plans two days registers and then has both planned', async ({
  openPhone,
}) => {
  const phone = await openPhone({ path: '/recipes/chana-masala' });
  await phone.tap('Add to week');
  await phone.tap(/^Tue/, 'checkbox');
  await phone.tap(/^Thu/, 'checkbox');
  await phone.tap('Add 2 meals');

  await submitRegistration(phone);

  await expect(phone.findText('Added to 2 days')).toBeVisible();
  await phone.tap('Back');
  await phone.tapTab('Planner');
  await expect(
    phone.findButton(/^(Tues|Thurs)day dinner: Chana masala/),
  ).toHaveCount(2);
});

test('a recipe opened from the plan uses the servings of its slot', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const { id } = await createOwnRecipe(user, {
    servings: 2,
    lines: ['150 g quinoa'],
  });
  await planMeals(user, [{ recipeId: id, servings: 6 }]);
  const phone = await openPhone({ user, path: '/planner' });

  await phone.tap(/^Monday dinner: /);
  await phone.tap('Open recipe');

  await expect(phone.findByRole('listitem')).toHaveText(['450 gquinoa']);
});

test('sharing sends the recipe as text', async ({ server, openPhone }) => {
  const user = await server.createUser();
  const { id } = await createOwnRecipe(user, {
    title: 'Porridge',
    lines: ['0.5 banana'],
    steps: ['Mash.'],
  });
  const phone = await openPhone({ user, path: `/recipes/${id}` });

  const text = await phone.readSharedText('Share recipe');

  expect(text).toBe(
    'Porridge\n2 servings · 10 min\n\nIngredients\n- ½ banana\n\nSteps\n1. Mash.\n\nShared from Lovage',
  );
});

test('a cooking step shows its own ingredients at the chosen servings', async ({
  server,
  openPhone,
}) => {
  const phone = await startCooking(server, openPhone);

  await expect(phone.findByRole('listitem')).toHaveText(['150 grice']);
});

test('a swipe turns to the next step', async ({ server, openPhone }) => {
  const phone = await startCooking(server, openPhone);
  await phone.findButton('Start timer').hover();

  const touch = await phone.startTouch(phone.findButton('Start timer'));
  await touch.moveTo({ x: 10 });
  await touch.release();

  await expect(phone.findByRole('heading', 'Step 2 of 3')).toBeVisible();
});

test('Done returns to the recipe', async ({ server, openPhone }) => {
  const phone = await startCooking(server, openPhone);

  await phone.tap('Next');
  await phone.tap('Next');
  await phone.tap('Done');

  await expect(phone.findButton('Start cooking')).toBeVisible();
});

test('a timer counts the time that the app spends in the background', async ({
  server,
  openPhone,
}) => {
  const phone = await startCooking(server, openPhone);
  await phone.findButton('Start timer').hover();
  const startMs = Date.now() + MINUTE_MS;
  await phone.page.clock.setFixedTime(startMs);
  await phone.tap('Start timer');

  await phone.page.clock.setFixedTime(startMs + 4 * MINUTE_MS);

  await expect(phone.findByRole('timer')).toHaveText('06:00');
});

test('a timer that ends while the phone is locked alerts, and others run on', async ({
  server,
  openPhone,
}) => {
  const phone = await startCooking(server, openPhone);
  await phone.tap('Start timer');
  await phone.tap('Next');
  await phone.tap('Start timer');

  await phone.page.clock.fastForward(6 * MINUTE_MS);

  await expect(phone.findByRole('alert')).toContainText("Time's up");
  await expect(phone.findButton(/ · 03:\d\d$/)).toBeVisible();
});

test('leaving with a running timer asks first', async ({
  server,
  openPhone,
}) => {
  const phone = await startCooking(server, openPhone);
  await phone.tap('Start timer');

  await phone.tap('Close');
  await phone.tap('Keep cooking');

  await expect(phone.findButton('Stop timer')).toBeVisible();
});

test('a step with two waits runs both timers', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const { id } = await createOwnRecipe(user, {
    steps: ['Fry for 3 minutes, then simmer for 20 minutes.'],
  });
  const phone = await openPhone({ user, path: `/recipes/${id}` });
  await phone.tap('Start cooking');
  await expect(phone.findButton('Done')).toBeInViewport({ ratio: 1 });

  await phone.findByRole('group', 'Fry').getByRole('button').tap();
  await phone.findByRole('group', 'Simmer').getByRole('button').tap();

  await expect(phone.findButton(/ · \d\d:\d\d$/)).toHaveText([/Fry/, /Simmer/]);
});
