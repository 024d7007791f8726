import { randomUUID } from 'node:crypto';
import { LIMITS } from '@domain/limits';
import { buildDraft, createTimestamp, CURRENT_WEEK } from '../support/seedData';
import {
  buildCredentials,
  buildManualItem,
  describeError,
  PLAN_PATH,
  putItems,
  putSaves,
} from './support/requests';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();
let user;

beforeAll(async () => {
  user = await server.createUser({ role: 'editor', hasTrial: true });
});

const buildText = length => 'x'.repeat(length);
const buildList = (length, item) => Array(length).fill(item);
const putRecipe = fields =>
  user.put(`/recipes/${randomUUID()}`, buildDraft(fields));
const postEstimate = fields =>
  user.post('/recipes/estimate', { lines: [], servings: 2, ...fields });
const emptySlot = {
  day: 0,
  slot: 'lunch',
  recipeId: null,
  changedAt: createTimestamp(),
};

describe.each([
  ['pageSize', 'limit', size => user.get(`/recipes?limit=${size}`)],
  [
    'pageSize',
    'ids',
    size => user.get(`/sync/recipes?ids=${buildList(size, 'a')}`),
  ],
  ['queryLength', 'q', size => user.get(`/recipes?q=${buildText(size)}`)],
  [
    'exclusionCount',
    'excluded',
    size => user.get(`/recipes?excluded=${buildList(size, 'soy')}`),
  ],
  [
    'syncedWeekCount',
    'weeks',
    size => user.get(`/sync?weeks=${buildList(size, CURRENT_WEEK)}`),
  ],
  [
    'emailLength',
    'email',
    size =>
      user.post('/auth/forgot-password', {
        email: '@example.com'.padStart(size, 'x'),
      }),
  ],
  [
    'passwordLength',
    'password',
    size =>
      user.post('/auth/register', {
        ...buildCredentials(),
        password: buildText(size),
      }),
  ],
  ['titleLength', 'title', size => putRecipe({ title: buildText(size) })],
  [
    'descriptionLength',
    'description',
    size => putRecipe({ description: buildText(size) }),
  ],
  [
    'urlLength',
    'sourceUrl',
    size => putRecipe({ sourceUrl: 'https://example.com/'.padEnd(size, 'x') }),
  ],
  [
    'tagCount',
    'tags',
    size =>
      putRecipe({
        tags: Array.from({ length: size }, (_, index) => `tag-${index}`),
      }),
  ],
  ['tagLength', 'tags[0]', size => putRecipe({ tags: [buildText(size)] })],
  [
    'lineCount',
    'ingredients',
    size => putRecipe({ lines: buildList(size, '1 leek') }),
  ],
  [
    'lineCount',
    'lines',
    size => postEstimate({ lines: buildList(size, '1 leek') }),
  ],
  [
    'lineLength',
    'lines[0]',
    size => postEstimate({ lines: [buildText(size)] }),
  ],
  [
    'stepCount',
    'steps',
    size => putRecipe({ steps: buildList(size, 'Stir.') }),
  ],
  [
    'stepLength',
    'steps[0].text',
    size => putRecipe({ steps: [buildText(size)] }),
  ],
  ['recipeServings', 'servings', size => putRecipe({ servings: size })],
  ['prepMinutes', 'prepMinutes', size => putRecipe({ prepMinutes: size })],
  [
    'quantity',
    'ingredients[0].quantity',
    size => putRecipe({ ingredients: [{ name: 'oats', quantity: size }] }),
  ],
  [
    'changeBatchSize',
    'items',
    size => putSaves(user, buildList(size, { recipeId: 'aloo-gobi' })),
  ],
  [
    'changeBatchSize',
    'entries',
    size => user.put(PLAN_PATH, { entries: buildList(size, emptySlot) }),
  ],
  [
    'itemNameLength',
    'items[0].name',
    size => putItems(user, [buildManualItem({ name: buildText(size) })]),
  ],
  [
    'idLength',
    'id',
    size =>
      user.put(`/editor/articles/${buildText(size)}`, {
        version: 0,
        draft: { title: 'Title' },
      }),
  ],
  [
    'articleLength',
    'draft.body',
    size =>
      user.put('/editor/articles/long', {
        version: 0,
        draft: { title: 'Title', body: buildText(size) },
      }),
  ],
  [
    'messageLength',
    'message',
    size => user.post('/tickets', { message: buildText(size) }),
  ],
])('%s of %s', (limitName, field, sendRequest) => {
  const limit = LIMITS[limitName];

  test('accepts the limit', async () => {
    expect((await sendRequest(limit)).status).toBeLessThan(300);
  });

  test('refuses one more, and names the field and the limit', async () => {
    const { body } = await sendRequest(limit + 1);

    expect(body.error.fields).toEqual({
      [field]: expect.stringContaining(String(limit)),
    });
  });
});

test.each([
  ['/recipes/estimate', LIMITS.bodyBytes],
  ['/pictures', LIMITS.uploadBodyBytes],
  ['/tickets', LIMITS.uploadBodyBytes],
])('POST %s refuses a body above %i bytes', async (path, limit) => {
  expect(describeError(await user.post(path, buildText(limit)))).toBe(
    '413 too_large',
  );
});

test.each([
  ['screenshot', 'data:image/png;base64,', '422 invalid_picture'],
  ['message', '', '413 too_large'],
])(
  'an upload with 1 MB in its %s, starting "%s", gets %s',
  async (field, prefix, expectedError) => {
    const response = await user.post('/tickets', {
      message: 'Hello',
      [field]: prefix + buildText(1_000_000),
    });

    expect(describeError(response)).toBe(expectedError);
  },
);

test('a password below the minimum length is refused', async () => {
  const { body } = await user.post('/auth/register', {
    ...buildCredentials(),
    password: buildText(7),
  });

  expect(body.error.fields).toEqual({ password: 'Use at least 8 characters' });
});

test("items far beyond an array's limit are not validated", async () => {
  const { body } = await postEstimate({
    lines: [...buildList(200, '1 leek'), null],
  });

  expect(Object.keys(body.error.fields)).toEqual(['lines']);
});

test('a very long numeric string is refused without being parsed', async () => {
  const { body } = await postEstimate({ servings: '2'.padStart(100_000, '0') });

  expect(body.error.fields).toEqual({ servings: 'Enter a number' });
});

test('a changedAt before 1970 is refused', async () => {
  const { body } = await putItems(user, [
    buildManualItem({ changedAt: '1800-01-01T00:00:00Z' }),
  ]);

  expect(Object.keys(body.error.fields)).toEqual(['items[0].changedAt']);
});

describe('a list with the maximum of manual items', () => {
  const items = Array.from({ length: LIMITS.manualItemCount }, () =>
    buildManualItem(),
  );
  const buildRemoval = (item, offsetMs) => ({
    ...item,
    removed: true,
    changedAt: createTimestamp(offsetMs),
  });
  let shopper;

  beforeAll(async () => {
    shopper = await server.createUser();
    await putItems(shopper, items);
  });

  test('refuses another item and names it', async () => {
    const { body } = await putItems(shopper, [items[0], buildManualItem()]);

    expect(body.error.fields).toEqual({
      'items[1]': 'A list holds at most 1000 manual items',
    });
  });

  test('accepts an item together with a removal', async () => {
    expect(
      (await putItems(shopper, [buildManualItem(), buildRemoval(items[1], 0)]))
        .status,
    ).toBe(200);
  });

  test('refuses an item together with an outdated removal', async () => {
    expect(
      (
        await putItems(shopper, [
          buildManualItem(),
          buildRemoval(items[2], -3_600_000),
        ])
      ).status,
    ).toBe(400);
  });
});
