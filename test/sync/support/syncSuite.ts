import {
  createOwnRecipe,
  CURRENT_WEEK,
  planMeals,
} from '../../support/seedData';
import { startTestServer } from '../../support/testServer';
import { startPhone } from './phone';

const DINNER_LINES = [
  '200 g oats',
  '2 bananas',
  '1 lemon',
  '100 g walnuts',
  '300 g tofu',
];

/** Starts one server for the calling test file. */
export function setUpSyncSuite() {
  const suite = {
    server: undefined,
    /** Registers a user with one planned dinner, which gives five list rows. */
    async createShopper() {
      const user = await suite.server.createUser();
      const recipe = await createOwnRecipe(user, { lines: DINNER_LINES });
      await planMeals(user, [{ recipeId: recipe.id }]);
      return { ...user, recipe };
    },
    async startSyncedPhone(user, options?) {
      const phone = await startPhone(suite.server, options);
      await phone.signIn(user.profile);
      await phone.synchronize();
      phone.requests = [];
      return phone;
    },
  };
  beforeAll(async () => {
    suite.server = await startTestServer();
  });
  afterAll(() => suite.server.close());
  return suite;
}

export async function listServerRows(user) {
  const { body } = await user.get(`/shopping-items?weekStart=${CURRENT_WEEK}`);
  return body.items;
}

export async function listServerTickedIds(user) {
  const rows = await listServerRows(user);
  return rows.filter(row => row.checked).map(row => row.id);
}
