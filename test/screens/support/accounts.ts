import { randomUUID } from 'node:crypto';
import {
  createCatalogueDraft,
  createOwnRecipe,
  createTimestamp,
  generatePlan,
  planMeals,
  saveRecipes,
} from '../../support/seedData';

export const LONG_TEXT =
  'Grandmother’s extraordinarily slow-cooked Sunday casserole with rosemary dumplings, caramelised onions and far too many words';

const LONG_RECIPE = {
  title: LONG_TEXT,
  description: LONG_TEXT,
  prepMinutes: 1500,
  tags: ['dinner'],
  lines: [
    `1250 g potatoes, ${LONG_TEXT}`,
    '10-12 tbsp extra virgin olive oil',
    `2 handfuls ${LONG_TEXT}`,
  ],
  steps: [
    `Fry the potatoes for 10 seconds, then simmer for 2 hours. ${LONG_TEXT}.`,
    'Serve.',
  ],
};

async function createFilledMember(server, options) {
  const user = await server.createUser(options);
  await generatePlan(user);
  await saveRecipes(user, 10);
  const { id } = await createOwnRecipe(user, {
    ...LONG_RECIPE,
    sourceUrl: `${server.appUrl}/api/health`,
  });
  await planMeals(user, Array(7).fill({ recipeId: id, slot: 'breakfast' }));
  await user.put('/shopping-items', {
    items: [
      {
        id: randomUUID(),
        name: `A tin of ${LONG_TEXT}`,
        quantity: 1250,
        unit: 'handful',
        aisle: 'produce',
        manual: true,
        changedAt: createTimestamp(),
      },
    ],
  });
  return user;
}

/** Each function seeds an account, with long text wherever a user can type. */
export const ACCOUNT_BUILDERS = {
  guest: async () => undefined,
  newMember: server => server.createUser(),
  member: server => createFilledMember(server, {}),
  plus: server =>
    createFilledMember(server, {
      hasTrial: true,
      preferences: {
        nutrientDefaults: { kcalMin: 426, kcalMax: 640, proteinMin: 20 },
      },
    }),

  async allergic(server) {
    const user = await createFilledMember(server, {});
    await user.patch('/profile', {
      excludedIngredientIds: ['onion', 'gluten', 'sesame', 'peanut'],
    });
    return user;
  },

  async editor(server) {
    const user = await server.createUser({ role: 'editor' });
    await createCatalogueDraft(user, LONG_RECIPE);
    return user;
  },

  async support(server) {
    await server.guest.post('/tickets', {
      message: `${LONG_TEXT}. ${LONG_TEXT}.`,
      email: 'a.guest.with.an.unusually.long.address@subdomain.example.com',
      screen: 'Discover',
      system: LONG_TEXT,
    });
    return server.createUser({ role: 'support' });
  },
};
