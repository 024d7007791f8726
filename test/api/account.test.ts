import { createApiClient } from '../support/apiClient';
import { expireEntitlement } from './support/database';
import { fillAccount } from './support/fillAccount';
import {
  buildCredentials,
  buildReceipt,
  DAY_MS,
  describeError,
  listStatuses,
} from './support/requests';
import { setUpTestServer, startServerCopy } from './support/setUpTestServer';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

const fetchProfile = async () => (await user.get('/profile')).body;
const postReceipt = (client, receipt) =>
  client.post('/account/purchase', { receipt });

describe('profile', () => {
  const privilegedFields = {
    role: 'editor',
    tier: 'plus',
    trialUsed: true,
    entitlementExpiresAt: '2999-01-01T00:00:00Z',
  };
  const memberFields = { role: 'member', tier: 'standard', trialUsed: false };

  test('a patch changes only the fields that it holds', async () => {
    await user.patch('/profile', {
      diet: 'vegan',
      nutrientDefaults: { kcalMax: 600 },
    });
    await user.patch('/profile', { householdSize: 5 });

    expect(await fetchProfile()).toMatchObject({
      diet: 'vegan',
      householdSize: 5,
      nutrientDefaults: { kcalMin: null, kcalMax: 600 },
    });
  });

  test('a patch cannot set the role or the tier', async () => {
    await user.patch('/profile', privilegedFields);

    expect(await fetchProfile()).toMatchObject(memberFields);
  });

  test('a registration cannot set the role or the tier', async () => {
    const { body } = await server.guest.post('/auth/register', {
      ...buildCredentials(),
      ...privilegedFields,
      preferences: privilegedFields,
    });

    expect(body.profile).toMatchObject(memberFields);
  });

  test.each([
    ['diet', { diet: 'paleo' }],
    ['householdSize', { householdSize: 0 }],
    ['excludedIngredientIds', { excludedIngredientIds: ['no-such-food'] }],
    [
      'nutrientDefaults.kcalMax',
      { nutrientDefaults: { kcalMin: 600, kcalMax: 400 } },
    ],
  ])('an invalid %s is named in the error', async (field, patch) => {
    const { body } = await user.patch('/profile', patch);

    expect(Object.keys(body.error.fields)).toEqual([field]);
  });
});

describe('trial', () => {
  test('expires after 14 days', async () => {
    const { body } = await user.post('/account/trial');

    expect(Math.round((Date.parse(body.expiresAt) - Date.now()) / DAY_MS)).toBe(
      14,
    );
  });

  test('gives Plus to an access token that was issued earlier', async () => {
    await user.post('/account/trial');

    expect(await fetchProfile()).toMatchObject({
      tier: 'plus',
      trialUsed: true,
      entitlement: { active: true, period: 'trial' },
    });
  });

  test('is granted once to concurrent requests', async () => {
    const responses = await Promise.all([
      user.post('/account/trial'),
      user.post('/account/trial'),
    ]);

    expect(listStatuses(responses)).toEqual([200, 409]);
  });

  test('returns the account to Standard when it expires', async () => {
    await user.post('/account/trial');
    await expireEntitlement(server.db, user);

    expect(await fetchProfile()).toMatchObject({
      tier: 'standard',
      entitlement: { active: false },
    });
  });

  test('cannot be started again after it expires', async () => {
    await user.post('/account/trial');
    await expireEntitlement(server.db, user);

    expect(describeError(await user.post('/account/trial'))).toBe(
      '409 trial_used',
    );
  });

  test('does not replace a paid period', async () => {
    const purchase = await postReceipt(user, buildReceipt());

    expect((await user.post('/account/trial')).body).toEqual(purchase.body);
  });
});

describe('purchase', () => {
  test('ends a running trial', async () => {
    await user.post('/account/trial');

    await postReceipt(user, buildReceipt());

    expect((await user.get('/account/entitlement')).body).toMatchObject({
      active: true,
      period: 'monthly',
    });
  });

  test('restoring a receipt returns the same entitlement', async () => {
    const receipt = buildReceipt();
    const purchase = await postReceipt(user, receipt);

    expect((await postReceipt(user, receipt)).body).toEqual(purchase.body);
  });

  test('a receipt that expires earlier does not shorten the period', async () => {
    const yearly = await postReceipt(
      user,
      buildReceipt({ period: 'yearly', dayCount: 365 }),
    );

    expect((await postReceipt(user, buildReceipt())).body).toEqual(yearly.body);
  });

  test.each([
    ['invalid', 'forged'],
    ['expired', buildReceipt({ dayCount: -1 })],
  ])('an %s receipt changes nothing', async (_name, receipt) => {
    const trial = await user.post('/account/trial');

    expect(describeError(await postReceipt(user, receipt))).toBe(
      '402 purchase_refused',
    );
    expect((await fetchProfile()).entitlement).toEqual(trial.body);
  });

  test('the receipt of another account is refused', async () => {
    const receipt = buildReceipt();
    await postReceipt(await server.createUser(), receipt);

    expect(describeError(await postReceipt(user, receipt))).toBe(
      '402 purchase_refused',
    );
  });

  test('a server without a verifier refuses every receipt', async () => {
    const copy = await startServerCopy(server);
    const client = createApiClient(
      `http://127.0.0.1:${copy.port}`,
      user.accessToken,
    );

    const response = await postReceipt(client, buildReceipt());
    await copy.close();

    expect(describeError(response)).toBe('402 purchase_refused');
  });
});

describe('export', () => {
  let agent;

  beforeEach(async () => {
    agent = await server.createUser({ role: 'support' });
    await fillAccount(user, agent, 'exported text');
  });

  test('holds each kind of record, of this account only', async () => {
    await fillAccount(agent, agent, 'other text');

    const { body } = await user.get('/account/export');

    expect(body).toMatchObject({
      profile: { email: user.email },
      recipes: [{ title: 'exported text' }],
      savedRecipes: [{ recipeId: expect.any(String) }],
      weekPlans: [{ kind: 'standard' }],
      plannedMeals: Array(21).fill({ uid: user.profile.uid }),
      shoppingItems: [{ name: 'exported text' }],
      tickets: [
        { message: 'exported text', replies: [{ text: 'exported text' }] },
      ],
    });
  });

  test("holds neither the password hash nor an agent's address", async () => {
    const { body } = await user.get('/account/export');

    expect(JSON.stringify(body)).not.toMatch(
      new RegExp(`argon2|${agent.email}`),
    );
  });
});
