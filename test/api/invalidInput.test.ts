import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { buildDraft, createTimestamp, planMeals } from '../support/seedData';
import { fetchItems, LIST_PATH, putItems } from './support/requests';
import {
  createCaller,
  ROUTE_TABLE,
  sendRouteRequest,
} from './support/routeTable';
import { setUpTestServer } from './support/setUpTestServer';

// No string may parse as a host name, because the import route would request it.
const INVALID_VALUES_BY_TYPE = {
  string: ['', "\u0000\ud83d' %\\", '🌱 '.repeat(400)],
  number: [-1, 0.5, 1e308],
  boolean: [],
  object: ['[]', [null]],
};
const WRONG_TYPE_VALUES = [null, { constructor: 1, toString: 1, length: -1 }];

const server = setUpTestServer();
let editor;

beforeAll(async () => {
  editor = await server.createUser({ role: 'editor' });
});

/** Lists the replacements of `value`: invalid as a whole, or in one nested field. */
function listInvalidValues(value, extraValues) {
  return [
    ...extraValues,
    ...INVALID_VALUES_BY_TYPE[typeof (value ?? '')],
    ...listMutations(value, extraValues),
  ];
}

/** Lists copies of `container` in which one field is invalid. */
function listMutations(container, extraValues = []) {
  if (typeof container !== 'object' || container === null) {
    return [];
  }
  if (Array.isArray(container)) {
    return listInvalidValues(container[0], extraValues).map(item => [item]);
  }
  return Object.entries(container).flatMap(([key, value]) =>
    listInvalidValues(value, extraValues).map(invalid => ({
      ...container,
      [key]: invalid,
    })),
  );
}

function listInvalidRequests(route, request) {
  // A reused id would fail the version check before the draft is stored.
  const buildParams = () =>
    route.startsWith('PUT /editor') ? { id: randomUUID() } : request.params;
  const bodies = request.body
    ? [{}, ...listInvalidValues(request.body, WRONG_TYPE_VALUES)]
    : [];
  return [
    ...listMutations(request.params).map(params => ({ ...request, params })),
    ...listMutations(request.query).map(query => ({ ...request, query })),
    ...bodies.map(body => ({ ...request, params: buildParams(), body })),
  ];
}

test.each(ROUTE_TABLE)(
  '$route answers invalid values without a 5xx',
  async ({ route, allowedCallers, buildRequest }) => {
    const client = await createCaller(server, allowedCallers.at(-1));
    const failures = [];

    for (const request of listInvalidRequests(
      route,
      await buildRequest({ server, editor, client }),
    )) {
      const { status, body } = await sendRouteRequest(client, route, request);
      if (status >= 500 || (status >= 400 && !body.error?.message)) {
        failures.push({ status, request: JSON.stringify(request) });
      }
    }

    expect(failures).toEqual([]);
  },
);

test('malformed JSON is a 400', async () => {
  const response = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    body: '{"email":',
  });

  expect(response.status).toBe(400);
});

test('any ingredient text can be saved, planned and ticked', async () => {
  const user = await server.createUser();
  const recipeId = randomUUID();
  const fragments = [
    '1',
    '0',
    '/',
    '-',
    ' ',
    ' x ',
    '½',
    '9'.repeat(40),
    '1e99',
    ' g ',
    'tins ',
    '(',
    ')',
    ',',
    'oats',
    ' or ',
    '🌱',
    '𝒜'.repeat(25),
    '\u0000',
    '\ud83d',
  ];
  const textArbitrary = fc
    .array(fc.constantFrom(...fragments), { maxLength: 9 })
    .map(parts => `${parts.join('')}z`);
  const examples = [
    [`z${'𝒜'.repeat(150)}`],
    [`${'9'.repeat(400)} g oats`],
    ['1/0 cup oats'],
  ];

  await fc.assert(
    fc.asyncProperty(textArbitrary, async text => {
      const saved = await user.put(
        `/recipes/${recipeId}`,
        buildDraft({ lines: [text], steps: [`${text} for 5 minutes`] }),
      );
      expect(saved.status).toBe(200);
      await planMeals(user, [{ recipeId, changedAt: createTimestamp() }]);
      const items = await fetchItems(user, LIST_PATH);

      const ticked = await putItems(
        user,
        items.map(item => ({ ...item, checked: true })),
      );

      expect(ticked.body).toMatchObject({ items: [{ checked: true }] });
    }),
    { seed: 1, numRuns: 40, examples },
  );
});
