import { randomUUID } from 'node:crypto';
import {
  buildDraft,
  createOwnRecipe,
  createTimestamp,
  saveRecipes,
} from '../support/seedData';
import { expireEntitlement } from './support/database';
import {
  describeError,
  fetchItems,
  listIds,
  listRecipeIds,
  putSaves,
} from './support/requests';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();
let user;
let unsavedIds;
let recipeId;

beforeAll(async () => {
  unsavedIds = listIds(
    await fetchItems(server.guest, '/recipes?sort=title&cursor=100&limit=8'),
  );
  [recipeId] = unsavedIds;
});
beforeEach(async () => {
  user = await server.createUser();
});

const fetchSavedIds = async () =>
  listRecipeIds(await fetchItems(user, '/saved-recipes'));
const putNewRecipe = () => user.put(`/recipes/${randomUUID()}`, buildDraft());

describe('saves', () => {
  test('a save is listed with the fields of SavedRecipe', async () => {
    const changedAt = createTimestamp();

    await putSaves(user, [{ recipeId, changedAt }]);

    expect(await fetchItems(user, '/saved-recipes')).toMatchObject([
      { uid: user.profile.uid, recipeId, savedAt: changedAt },
    ]);
  });

  test('an older save does not undo a newer removal', async () => {
    await putSaves(user, [{ recipeId, saved: false }]);
    await putSaves(user, [{ recipeId, changedAt: createTimestamp(-60_000) }]);

    expect(await fetchSavedIds()).toEqual([]);
  });

  test('a batch with an unknown recipe is refused whole and names the item', async () => {
    const { body } = await putSaves(user, [
      { recipeId },
      { recipeId: 'unknown' },
    ]);

    expect(Object.keys(body.error.fields)).toEqual(['items[1]']);
    expect(await fetchSavedIds()).toEqual([]);
  });

  test('the removal of a recipe that no longer exists passes', async () => {
    const response = await putSaves(user, [
      { recipeId: 'unknown', saved: false },
    ]);

    expect(response.status).toBe(200);
  });
});

describe('the limit of 20', () => {
  test('refuses the 21st save', async () => {
    await saveRecipes(user, 20);

    expect(describeError(await putSaves(user, [{ recipeId }]))).toBe(
      '403 save_limit',
    );
    expect(await fetchSavedIds()).toHaveLength(20);
  });

  test('refuses an own recipe as the 21st', async () => {
    await saveRecipes(user, 20);

    expect(describeError(await putNewRecipe())).toBe('403 save_limit');
  });

  test('holds under concurrent saves and new recipes', async () => {
    await saveRecipes(user, 17);

    const responses = await Promise.all(
      unsavedIds.flatMap(id => [
        putSaves(user, [{ recipeId: id }]),
        putNewRecipe(),
      ]),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(3);
    expect(await fetchSavedIds()).toHaveLength(20);
  });

  test('counts a saved own recipe once', async () => {
    await saveRecipes(user, 19);
    const { id } = await createOwnRecipe(user);

    expect((await putSaves(user, [{ recipeId: id }])).body).toEqual({
      total: 20,
    });
  });

  test('allows a removal and a save in one batch', async () => {
    const [saved] = await saveRecipes(user, 20);

    const response = await putSaves(user, [
      { recipeId },
      { recipeId: saved.id, saved: false },
    ]);

    expect(response.body).toEqual({ total: 20 });
  });

  test('does not count a deleted own recipe', async () => {
    await saveRecipes(user, 19);
    const { id } = await createOwnRecipe(user);
    await user.delete(`/recipes/${id}`);

    expect((await putSaves(user, [{ recipeId }])).status).toBe(200);
  });
});

describe('after Plus has expired with 25 recipes', () => {
  let ownRecipe;
  let savedRecipes;

  beforeEach(async () => {
    await user.post('/account/trial');
    savedRecipes = await saveRecipes(user, 24);
    ownRecipe = await createOwnRecipe(user);
    await expireEntitlement(server.db, user);
  });

  test('every recipe stays listed', async () => {
    expect(await fetchSavedIds()).toHaveLength(25);
  });

  test('a new save is refused', async () => {
    expect(describeError(await putSaves(user, [{ recipeId }]))).toBe(
      '403 save_limit',
    );
  });

  test('a removal passes', async () => {
    const { body } = await putSaves(user, [
      { recipeId: savedRecipes[0].id, saved: false },
    ]);

    expect(body).toEqual({ total: 24 });
  });

  test('an edit passes', async () => {
    const { body } = await user.put(
      `/recipes/${ownRecipe.id}`,
      buildDraft({ title: 'Edited' }),
    );

    expect(body.title).toBe('Edited');
  });
});
