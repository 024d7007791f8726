import { randomUUID } from 'node:crypto';
import {
  createCatalogueDraft,
  createOwnRecipe,
  planMeals,
  publishRecipe,
} from '../support/seedData';
import {
  describeError,
  editDraft,
  fetchItems,
  listIds,
  listStatuses,
  putSaves,
  runEditorAction,
} from './support/requests';
import { DRAFT_BUILDERS } from './support/routeTable';
import { setUpTestServer, startServerCopy } from './support/setUpTestServer';

const server = setUpTestServer();
let editor;

beforeAll(async () => {
  editor = await server.createUser({ role: 'editor' });
});

const publishDraft = path => runEditorAction(editor, path, 'publish');

describe.each([
  ['recipes', 'title', '/recipes?sort=newest&tag=breakfast&limit=100'],
  ['articles', 'title', '/articles'],
  ['themed-plans', 'title', '/themed-plans'],
  ['ingredients', 'name', '/ingredients/index'],
])('/editor/%s', (kind, titleField, publicPath) => {
  let id;
  let path;
  let draft;

  beforeEach(async () => {
    id = randomUUID();
    path = `/editor/${kind}/${id}`;
    draft = await DRAFT_BUILDERS[kind](editor);
    await editor.put(path, { version: 0, draft });
  });

  async function fetchPublicTitle() {
    const items = await fetchItems(server.guest, publicPath);
    return items.find(item => item.id === id)?.[titleField];
  }

  test('a draft is listed for editors only', async () => {
    expect(
      listIds(await fetchItems(editor, `/editor/${kind}?status=draft`)),
    ).toContain(id);
    expect(await fetchPublicTitle()).toBeUndefined();
  });

  test('an edit to a published record goes live only when it is published', async () => {
    await publishDraft(path);

    await editDraft(editor, path, { [titleField]: 'Edited' });
    expect(await fetchPublicTitle()).toBe(draft[titleField]);

    await publishDraft(path);
    expect(await fetchPublicTitle()).toBe('Edited');
  });

  test('discarding an edit restores the published content', async () => {
    const published = await publishDraft(path);
    await editDraft(editor, path, { [titleField]: 'Discarded' });

    expect((await runEditorAction(editor, path, 'discard')).body.draft).toEqual(
      published.body.draft,
    );
  });

  test('of two concurrent edits, one is stored and the other gets a conflict', async () => {
    const responses = await Promise.all(
      ['First', 'Second'].map(title =>
        editor.put(path, {
          version: 1,
          draft: { ...draft, [titleField]: title },
        }),
      ),
    );

    expect(listStatuses(responses)).toEqual([200, 409]);
    expect((await editor.get(path)).body).toEqual(
      responses.find(({ status }) => status === 200).body,
    );
  });

  test('an outdated version cannot be published', async () => {
    expect(
      describeError(await editor.post(`${path}/publish`, { version: 0 })),
    ).toBe('409 conflict');
  });

  if (kind !== 'ingredients') {
    test('an archived record is not public until it is published again', async () => {
      await publishDraft(path);

      await runEditorAction(editor, path, 'archive');
      expect(await fetchPublicTitle()).toBeUndefined();

      await publishDraft(path);
      expect(await fetchPublicTitle()).toBe(draft[titleField]);
    });
  }
});

describe('recipes', () => {
  test.each([
    ['unmatchedLine', { lines: ['2 zorbles'] }],
    ['noPicture', { imageUrl: null }],
    ['noMealTag', { tags: [] }],
  ])('%s blocks publishing', async (code, fields) => {
    const { id, blockers } = await createCatalogueDraft(editor, fields);

    expect(blockers).toMatchObject([{ code }]);
    expect(describeError(await publishDraft(`/editor/recipes/${id}`))).toBe(
      '422 not_publishable',
    );
  });

  test('publishing a new title changes nothing else, including publishedAt', async () => {
    const before = (await editor.get('/recipes/aloo-gobi')).body;

    await editDraft(editor, '/editor/recipes/aloo-gobi', { title: 'Edited' });
    await publishDraft('/editor/recipes/aloo-gobi');

    expect((await editor.get('/recipes/aloo-gobi')).body).toEqual({
      ...before,
      title: 'Edited',
      updatedAt: expect.any(String),
    });
  });

  test('usage lists themed plans, saves and planned meals', async () => {
    const [{ title, entries }] = await fetchItems(editor, '/themed-plans');
    const { recipeId } = entries[0];
    await putSaves(editor, [{ recipeId }]);
    await planMeals(editor, [{ recipeId }, { recipeId }]);

    const { body } = await editor.get(`/editor/recipes/${recipeId}/usage`);

    expect(body).toMatchObject({
      themedPlanTitles: expect.arrayContaining([title]),
      saveCount: 1,
      plannedMealCount: 2,
    });
  });
});

test('a publication shows in the next signed-in search', async () => {
  const { id } = await publishRecipe(editor);

  const items = await fetchItems(editor, '/recipes?sort=newest&limit=1');

  expect(listIds(items)).toEqual([id]);
});

test.each([
  ['nutrientsPer100g', 'removedEnergy', 'lime'],
  ['weights', 'removedWeight', 'lemon'],
])(
  'an ingredient that loses its %s has the blocker %s',
  async (field, code, id) => {
    const path = `/editor/ingredients/${id}`;
    const { version, draft } = (await editor.get(path)).body;

    const { body } = await editor.put(path, {
      version,
      draft: { ...draft, [field]: {} },
    });

    expect(body.blockers).toEqual([{ code }]);
  },
);

test("an editor's own exclusions hide nothing from the editor's search", async () => {
  const allergicEditor = await server.createUser({
    role: 'editor',
    preferences: { excludedIngredientIds: ['onion'] },
  });

  const items = await fetchItems(allergicEditor, '/editor/catalogue?q=chana');

  expect(listIds(items)).toContain('chana-masala');
});

test('a recipe tag that is typed with a space is stored with a hyphen', async () => {
  const { draft } = await createCatalogueDraft(editor, {
    tags: ['One Pot', 'one-pot'],
  });

  expect(draft.tags).toEqual(['one-pot']);
});

test('a themed plan with an unpublished recipe cannot be published', async () => {
  const draft = await DRAFT_BUILDERS['themed-plans'](editor);
  draft.entries[0].recipeId = (await createCatalogueDraft(editor)).id;
  await editor.put('/editor/themed-plans/blocked', { version: 0, draft });

  expect(
    (await publishDraft('/editor/themed-plans/blocked')).body.error.message,
  ).toContain('unpublishedRecipe');
});

test.each([
  ['aliases', ['eggplant']],
  ['linkedIds', ['no-such-food']],
])('an ingredient with the %s %j cannot be published', async (field, value) => {
  const path = `/editor/ingredients/${randomUUID()}`;
  await editor.put(path, {
    version: 0,
    draft: { name: 'new food', aisle: 'other', [field]: value },
  });

  expect(Object.keys((await publishDraft(path)).body.error.fields)).toEqual([
    `draft.${field}`,
  ]);
});

test('of two concurrently published ingredients with one name, one is refused', async () => {
  const paths = ['first', 'second'].map(id => `/editor/ingredients/${id}`);
  const draft = { name: 'duplicate food', aisle: 'other' };
  await Promise.all(paths.map(path => editor.put(path, { version: 0, draft })));

  const responses = await Promise.all(paths.map(publishDraft));

  expect(listStatuses(responses)).toEqual([200, 400]);
});

describe('a corrected ingredient', () => {
  const expectedFacts = {
    diet: 'flexitarian',
    allergens: ['fish'],
    nutrientsPerServing: { kcal: 777 },
  };
  let copy;
  let catalogueRecipe;
  let ownRecipe;

  beforeAll(async () => {
    const fields = { lines: ['200 g quinoa'], tags: ['lunch', 'corrected'] };
    catalogueRecipe = await publishRecipe(editor, fields);
    ownRecipe = await createOwnRecipe(editor, fields);
    copy = await startServerCopy(server);

    await editDraft(editor, '/editor/ingredients/quinoa', {
      aliases: ['zorble'],
      linkedIds: ['fish'],
      nutrientsPer100g: { kcal: 777 },
    });
    await publishDraft('/editor/ingredients/quinoa');
  });
  afterAll(() => copy.close());

  test('changes the facts of a catalogue recipe', async () => {
    expect(
      (await copy.guest.get(`/recipes/${catalogueRecipe.id}`)).body,
    ).toMatchObject(expectedFacts);
  });

  test('changes the facts of an own recipe', async () => {
    expect((await editor.get(`/recipes/${ownRecipe.id}`)).body).toMatchObject(
      expectedFacts,
    );
  });

  test('reaches the search index of a second server copy', async () => {
    expect(
      await fetchItems(copy.guest, '/recipes?tag=corrected&kcalMin=777'),
    ).toMatchObject([{ diet: 'flexitarian' }]);
  });

  test('reaches the line matcher of a second server copy', async () => {
    const { body } = await copy.guest.post('/recipes/estimate', {
      lines: ['100 g zorbles'],
      servings: 1,
    });

    expect(body).toMatchObject(expectedFacts);
  });
});
