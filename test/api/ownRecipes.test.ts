import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import {
  buildDraft,
  createOwnRecipe,
  createTimestamp,
  planMeals,
} from '../support/seedData';
import {
  describeError,
  fetchItems,
  fetchRecipes,
  PIXEL_DATA_URI,
  PLAN_PATH,
  putSaves,
} from './support/requests';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();
let owner;

beforeAll(async () => {
  owner = await server.createUser({ hasTrial: true });
});

describe('saving', () => {
  test("derived fields ignore the client's values", async () => {
    const recipe = await createOwnRecipe(owner, {
      lines: ['200 g chicken breast'],
      diet: 'vegan',
      source: 'catalogue',
      ownerUid: null,
    });

    expect(recipe).toMatchObject({
      diet: 'flexitarian',
      source: 'own',
      ownerUid: owner.profile.uid,
    });
  });

  test('a line may consist of the fields of IngredientLine, without a text', async () => {
    const line = {
      ingredientId: 'rolled-oats',
      name: 'oats',
      quantity: 200,
      unit: 'g',
      aisle: 'grains',
    };

    const recipe = await createOwnRecipe(owner, { ingredients: [line] });

    expect(recipe).toMatchObject({
      ingredients: [line],
      nutrientsIncomplete: false,
    });
  });

  test('sending a recipe back changes nothing', async () => {
    const recipe = await createOwnRecipe(owner, {
      lines: ['2 x 400 g tins chickpeas', '1-2 tbsp oil or lard', '3 zorbles'],
      steps: ['Fry the chickpeas for 5 minutes.'],
    });

    const { body } = await owner.put(`/recipes/${recipe.id}`, recipe);

    expect(body).toEqual({ ...recipe, updatedAt: expect.any(String) });
  });

  test('steps with the same text keep their own timers', async () => {
    const steps = [
      { text: 'Rest.', timerSeconds: 60 },
      { text: 'Rest.', timerSeconds: 600 },
    ];

    const { body } = await owner.put(`/recipes/${randomUUID()}`, {
      ...buildDraft(),
      steps,
    });

    expect(body.steps).toMatchObject(steps);
  });
});

describe('deleting', () => {
  test('a deleted recipe is not found', async () => {
    const { id } = await createOwnRecipe(owner);

    await owner.delete(`/recipes/${id}`);

    expect((await owner.get(`/recipes/${id}`)).status).toBe(404);
  });

  test('a deleted recipe stays readable while a week holds it', async () => {
    const { id } = await createOwnRecipe(owner);
    await planMeals(owner, [{ recipeId: id }]);

    await owner.delete(`/recipes/${id}`);

    expect((await owner.get(`/recipes/${id}`)).status).toBe(200);
  });

  test('a catalogue recipe cannot be deleted', async () => {
    const [{ id }] = await fetchItems(owner, '/recipes');

    expect((await owner.delete(`/recipes/${id}`)).status).toBe(404);
  });
});

test('a guest cannot read an own recipe', async () => {
  const { id } = await createOwnRecipe(owner);

  expect((await server.guest.get(`/recipes/${id}`)).status).toBe(404);
});

describe.each(['member', 'editor', 'support'])(
  'another account with the role %s',
  role => {
    let other;
    let id;

    beforeAll(async () => {
      other = await server.createUser({ role });
      ({ id } = await createOwnRecipe(owner, { title: 'Confidential' }));
    });

    test.each([
      ['GET', undefined],
      ['PUT', buildDraft()],
      ['DELETE', undefined],
    ])('gets 404 from %s /recipes/:id', async (method, body) => {
      expect(
        (await other.sendRequest(method, `/recipes/${id}`, body)).status,
      ).toBe(404);
    });

    test('cannot find the recipe by search', async () => {
      expect(await fetchItems(other, '/recipes?q=confidential')).toEqual([]);
    });

    test('cannot sync the recipe', async () => {
      expect(await fetchRecipes(other, [id])).toEqual([]);
    });

    test('cannot save the recipe', async () => {
      expect((await putSaves(other, [{ recipeId: id }])).status).toBe(400);
    });

    test('cannot plan the recipe', async () => {
      const entry = {
        day: 0,
        slot: 'dinner',
        recipeId: id,
        changedAt: createTimestamp(),
      };

      const { body } = await other.put(PLAN_PATH, { entries: [entry] });

      expect(body.error.fields).toEqual({
        'entries[0]': `No recipe has the id ${id}`,
      });
    });
  },
);

describe('editor routes', () => {
  let editor;
  let id;

  beforeAll(async () => {
    editor = await server.createUser({ role: 'editor' });
  });
  beforeEach(async () => {
    ({ id } = await createOwnRecipe(owner, { title: 'Confidential' }));
  });

  test('do not list an own recipe', async () => {
    expect(await fetchItems(editor, '/editor/recipes?q=confidential')).toEqual(
      [],
    );
  });

  test.each([
    ['GET', '', undefined],
    ['GET', '/usage', undefined],
    ['POST', '/publish', { version: 0 }],
    ['POST', '/archive', { version: 0 }],
  ])(
    '%s /editor/recipes/:id%s does not find an own recipe',
    async (method, suffix, body) => {
      expect(
        (
          await editor.sendRequest(
            method,
            `/editor/recipes/${id}${suffix}`,
            body,
          )
        ).status,
      ).toBe(404);
    },
  );

  test('cannot publish over an own recipe', async () => {
    const [{ imageUrl }] = await fetchItems(editor, '/recipes');
    await editor.put(`/editor/recipes/${id}`, {
      version: 0,
      draft: buildDraft({ imageUrl }),
    });

    await editor.post(`/editor/recipes/${id}/publish`, { version: 1 });

    expect((await owner.get(`/recipes/${id}`)).body.title).toBe('Confidential');
  });

  test('cannot expose an own recipe through an article', async () => {
    const draft = {
      title: 'Title',
      summary: 'Summary',
      body: 'Body',
      linkedRecipeIds: [id],
    };
    await editor.put('/editor/articles/linking', { version: 0, draft });
    await editor.post('/editor/articles/linking/publish', { version: 1 });

    expect((await editor.get('/articles/linking')).body.linkedRecipes).toEqual(
      [],
    );
  });
});

describe('pictures', () => {
  const toDataUri = bytes =>
    `data:image/jpeg;base64,${bytes.toString('base64')}`;
  const postPicture = image => owner.post('/pictures', { image });

  async function uploadRotatedPhoto() {
    const photo = await sharp({
      create: { width: 2000, height: 1000, channels: 3, background: 'green' },
    })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Private name' } })
      .jpeg()
      .toBuffer();
    const { body } = await postPicture(toDataUri(photo));
    return sharp((await owner.get(body.imageUrl)).body).metadata();
  }

  test.each(['imageUrl', 'thumbnailUrl'])(
    'a catalogue %s is cached publicly for a year',
    async field => {
      const [recipe] = await fetchItems(server.guest, '/recipes');

      const { headers } = await server.guest.get(recipe[field]);

      expect(Object.fromEntries(headers)).toMatchObject({
        'content-type': 'image/webp',
        'cache-control': 'public, max-age=31536000, immutable',
      });
    },
  );

  test.each(['imageUrl', 'thumbnailUrl'])(
    "a member's %s stays out of shared caches",
    async field => {
      const { body } = await postPicture(PIXEL_DATA_URI);

      const { headers } = await owner.get(body[field]);

      expect(headers.get('cache-control')).toMatch(/^private,/);
    },
  );

  test('a missing picture is not cached', async () => {
    const { headers } = await server.guest.get('/pictures/unknown/full.webp');

    expect(headers.get('cache-control')).toBe('no-store');
  });

  test('an upload loses its metadata', async () => {
    expect(await uploadRotatedPhoto()).not.toHaveProperty('exif');
  });

  test('an upload is rotated upright and scaled down', async () => {
    expect(await uploadRotatedPhoto()).toMatchObject({
      width: 640,
      height: 1280,
    });
  });

  test.each([
    ['text', 'no picture'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('%s is refused as an upload', async (_name, source) => {
    expect(
      describeError(await postPicture(toDataUri(Buffer.from(source)))),
    ).toBe('422 invalid_picture');
  });

  test("a recipe cannot use another account's picture", async () => {
    const { body } = await postPicture(PIXEL_DATA_URI);

    const recipe = await createOwnRecipe(await server.createUser(), {
      imageUrl: body.imageUrl,
    });

    expect(recipe.imageUrl).toBeNull();
  });
});
