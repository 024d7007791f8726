import { randomUUID } from 'node:crypto';
import {
  buildDraft,
  createOwnRecipe,
  createTimestamp,
  CURRENT_WEEK,
} from '../../support/seedData';
import {
  buildCredentials,
  buildManualItem,
  buildReceipt,
  fetchItems,
  PIXEL_DATA_URI,
} from './requests';

export const CALLERS = ['guest', 'member', 'plus', 'editor', 'support'];

const ACCOUNTS = ['member', 'plus', 'editor', 'support'];
const PLUS = ['plus'];
const EDITOR = ['editor'];
const SUPPORT = ['support'];

const RECIPE_ID = 'aloo-gobi';
const THEMED_PLAN_ID = 'family-week';
const weekStart = CURRENT_WEEK;
const page = { limit: 2, cursor: 0 };
const viewer = { diet: 'vegan', excluded: ['sesame'] };
const bounds = {
  kcalMin: 100,
  kcalMax: 900,
  proteinMin: 1,
  proteinMax: 90,
  carbsMin: 1,
  carbsMax: 200,
  fatMin: 1,
  fatMax: 90,
};
const filters = { ...viewer, ...bounds, maxMinutes: 60 };
const entry = { day: 0, slot: 'dinner', recipeId: RECIPE_ID, locked: false };
const recipeDraft = {
  ...buildDraft({
    description: 'Plain oats',
    source: 'own',
    sourceUrl: 'https://example.com/oats',
    imageUrl: null,
  }),
  ingredients: [
    {
      text: '200 g oats',
      name: 'oats',
      ingredientId: 'rolled-oats',
      quantity: 200,
      quantityMax: 250,
      unit: 'g',
      note: 'fine',
    },
  ],
  steps: [
    { text: 'Cook.', timerSeconds: 60, timerLabel: 'Oats', lineIndexes: [0] },
  ],
};

export function createCaller(server, caller) {
  if (caller === 'guest') {
    return server.guest;
  }
  return server.createUser(
    caller === 'plus' ? { hasTrial: true } : { role: caller },
  );
}

export function sendRouteRequest(
  client,
  route,
  { params = {}, query = {}, body = undefined },
) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return client.sendRequest(
    method,
    `${path}?${new URLSearchParams(query)}`,
    body,
  );
}

async function fetchImageUrl(client) {
  const [{ imageUrl }] = await fetchItems(client, '/recipes?limit=1');
  return imageUrl;
}

async function buildPictureRequest({ editor }) {
  return { params: { id: (await fetchImageUrl(editor)).split('/')[2] } };
}

async function buildSessionRequest({ server }) {
  return { body: { refreshToken: (await server.createUser()).refreshToken } };
}

function buildTicket() {
  return {
    id: randomUUID(),
    message: 'Help',
    email: 'guest@example.com',
    screenshot: PIXEL_DATA_URI,
    appVersion: '1.0',
    screen: 'Discover',
    system: 'iOS',
  };
}

function createTicketRequestBuilder(body?) {
  return async ({ server }) => {
    const ticket = await server.guest.post('/tickets', buildTicket());
    return { params: { id: ticket.body.id }, body };
  };
}

export const DRAFT_BUILDERS = {
  recipes: async editor => ({
    ...recipeDraft,
    imageUrl: await fetchImageUrl(editor),
  }),
  articles: () => ({
    title: 'Title',
    summary: 'Summary',
    body: 'Body',
    tags: ['iron'],
    linkedRecipeIds: [RECIPE_ID],
  }),
  'themed-plans': async editor =>
    (await editor.get(`/editor/themed-plans/${THEMED_PLAN_ID}`)).body.draft,
  ingredients: async editor => ({
    ...(await editor.get('/editor/ingredients/red-onion')).body.draft,
    name: randomUUID(),
    aliases: [randomUUID()],
    nutrientsPer100g: { kcal: 40 },
  }),
};

function listEditorRows(kind) {
  async function buildSaveRequest({ editor }) {
    return {
      params: { id: randomUUID() },
      body: { version: 0, draft: await DRAFT_BUILDERS[kind](editor) },
    };
  }
  async function buildDraftRequest({ editor }) {
    const { params, body } = await buildSaveRequest({ editor });
    await editor.put(`/editor/${kind}/${params.id}`, body);
    return { params, body: { version: 1 } };
  }
  async function buildPublishedRequest({ editor }) {
    const { params, body } = await buildDraftRequest({ editor });
    await editor.post(`/editor/${kind}/${params.id}/publish`, body);
    return { params, body: { version: 2 } };
  }
  const rows = [
    [
      `GET /editor/${kind}`,
      EDITOR,
      200,
      () => ({ query: { q: 'a', status: 'published', ...page } }),
    ],
    [
      `GET /editor/${kind}/:id`,
      EDITOR,
      200,
      async context => ({ params: (await buildDraftRequest(context)).params }),
    ],
    [`PUT /editor/${kind}/:id`, EDITOR, 200, buildSaveRequest],
    [`POST /editor/${kind}/:id/publish`, EDITOR, 200, buildDraftRequest],
    [`POST /editor/${kind}/:id/discard`, EDITOR, 200, buildDraftRequest],
  ];
  const archiveRow = [
    `POST /editor/${kind}/:id/archive`,
    EDITOR,
    200,
    buildPublishedRequest,
  ];
  return kind === 'ingredients' ? rows : [...rows, archiveRow];
}

const buildEmptyRequest = () => ({});

/**
 * Each row holds a route, the callers that it allows, the status that they get,
 * a function from `{ server, editor, client }` to a request with every field, and
 * optionally the error that other accounts get.
 */
export const ROUTE_TABLE = [
  ['GET /health', CALLERS, 200, buildEmptyRequest],
  [
    'POST /auth/register',
    CALLERS,
    201,
    () => ({
      body: {
        ...buildCredentials(),
        preferences: { excludedIngredientIds: ['sesame'] },
      },
    }),
  ],
  [
    'POST /auth/login',
    CALLERS,
    200,
    ({ editor: { email, password } }) => ({ body: { email, password } }),
  ],
  ['POST /auth/refresh', CALLERS, 200, buildSessionRequest],
  ['POST /auth/logout', CALLERS, 204, buildSessionRequest],
  [
    'POST /auth/forgot-password',
    CALLERS,
    204,
    () => ({ body: { email: 'nobody@example.com' } }),
  ],
  // 400 is `invalid_code`: the caller has passed the access check.
  [
    'POST /auth/reset-password',
    CALLERS,
    400,
    () => ({ body: { ...buildCredentials(), code: '123456' } }),
  ],
  [
    'POST /auth/change-password',
    ACCOUNTS,
    204,
    ({ client: { password } }) => ({
      body: { currentPassword: password, password },
    }),
  ],
  ['GET /profile', ACCOUNTS, 200, buildEmptyRequest],
  [
    'PATCH /profile',
    ACCOUNTS,
    200,
    () => ({
      body: {
        diet: 'vegan',
        excludedIngredientIds: ['sesame'],
        householdSize: 3,
        nutrientDefaults: bounds,
      },
    }),
  ],
  ['GET /account/entitlement', ACCOUNTS, 200, buildEmptyRequest],
  [
    'POST /account/trial',
    ['member', 'editor', 'support'],
    200,
    buildEmptyRequest,
    '409 trial_used',
  ],
  [
    'POST /account/purchase',
    ACCOUNTS,
    200,
    () => ({ body: { receipt: buildReceipt() } }),
  ],
  ['GET /account/export', ACCOUNTS, 200, buildEmptyRequest],
  ['DELETE /account', ACCOUNTS, 204, buildEmptyRequest],
  [
    'GET /articles',
    CALLERS,
    200,
    () => ({ query: { ...viewer, tag: 'iron' } }),
  ],
  [
    'GET /articles/:id',
    CALLERS,
    200,
    () => ({ params: { id: 'iron' }, query: viewer }),
  ],
  ['GET /ingredients', CALLERS, 200, () => ({ query: { q: 'oat', limit: 2 } })],
  [
    'GET /ingredients/index',
    CALLERS,
    200,
    () => ({ query: { version: 'old' } }),
  ],
  [
    'POST /pictures',
    ACCOUNTS,
    201,
    () => ({ body: { image: PIXEL_DATA_URI } }),
  ],
  ['GET /pictures/:id/full.webp', CALLERS, 200, buildPictureRequest],
  ['GET /pictures/:id/card.webp', CALLERS, 200, buildPictureRequest],
  [
    'GET /recipes',
    CALLERS,
    200,
    () => ({
      query: {
        ...filters,
        ...page,
        q: 'bean',
        tag: 'lunch',
        season: 'winter',
        sort: 'title',
      },
    }),
  ],
  ['GET /recipes/:id', CALLERS, 200, () => ({ params: { id: RECIPE_ID } })],
  [
    'POST /recipes/estimate',
    CALLERS,
    200,
    () => ({
      body: {
        lines: ['1 leek'],
        servings: 2,
        corrections: [{ text: '1 leek', ingredientId: 'leek' }],
      },
    }),
  ],
  // 422 is `import_blocked_address`: the URL is the test server's own.
  [
    'POST /recipes/import',
    ACCOUNTS,
    422,
    ({ server }) => ({ body: { url: server.url } }),
  ],
  [
    'PUT /recipes/:id',
    ACCOUNTS,
    200,
    () => ({ params: { id: randomUUID() }, body: recipeDraft }),
  ],
  [
    'DELETE /recipes/:id',
    ACCOUNTS,
    204,
    async ({ client }) => {
      const { id } = await createOwnRecipe(client);
      return { params: { id } };
    },
  ],
  ['GET /saved-recipes', ACCOUNTS, 200, buildEmptyRequest],
  [
    'PUT /saved-recipes',
    ACCOUNTS,
    200,
    () => ({
      body: {
        items: [
          { recipeId: RECIPE_ID, saved: true, changedAt: createTimestamp() },
        ],
      },
    }),
  ],
  ['GET /shopping-items', ACCOUNTS, 200, () => ({ query: { weekStart } })],
  [
    'PUT /shopping-items',
    ACCOUNTS,
    200,
    () => ({
      body: {
        weekStart,
        items: [
          buildManualItem({
            quantity: 1,
            unit: 'g',
            aisle: 'other',
            checked: false,
            removed: false,
          }),
        ],
      },
    }),
  ],
  [
    'GET /sync',
    ACCOUNTS,
    200,
    () => ({ query: { weeks: weekStart, version: 'old' } }),
  ],
  ['GET /sync/recipes', ACCOUNTS, 200, () => ({ query: { ids: RECIPE_ID } })],
  ['GET /themed-plans', CALLERS, 200, () => ({ query: viewer })],
  [
    'GET /themed-plans/:id',
    CALLERS,
    200,
    () => ({
      params: { id: THEMED_PLAN_ID },
      query: { diet: 'flexitarian', excluded: 'lupin', weekStart },
    }),
  ],
  [
    'POST /week-plans/generate',
    ACCOUNTS,
    200,
    () => ({ body: { weekStart, kind: 'standard' } }),
  ],
  [
    'POST /week-plans/generate',
    PLUS,
    200,
    () => ({ body: { weekStart, kind: 'personal', filters, leftovers: true } }),
    '403 plus_required',
  ],
  [
    'POST /week-plans/generate',
    PLUS,
    200,
    () => ({
      body: { weekStart, kind: 'themed', themedPlanId: THEMED_PLAN_ID },
    }),
    '403 plus_required',
  ],
  [
    'GET /week-plans/:weekStart',
    ACCOUNTS,
    200,
    () => ({ params: { weekStart } }),
  ],
  [
    'PUT /week-plans/:weekStart',
    ACCOUNTS,
    200,
    () => ({
      params: { weekStart },
      body: {
        entries: [
          {
            ...entry,
            servings: 2,
            replaced: false,
            changedAt: createTimestamp(),
          },
        ],
      },
    }),
  ],
  [
    'POST /week-plans/swap-suggestions',
    ACCOUNTS,
    200,
    () => ({ body: { entries: [entry], filters, day: 0, slot: 'lunch' } }),
  ],
  [
    'POST /week-plans/best-swap',
    ACCOUNTS,
    200,
    () => ({ body: { entries: [entry], filters, nutrient: 'iron' } }),
  ],
  ['POST /tickets', CALLERS, 201, () => ({ body: buildTicket() })],
  [
    'GET /tickets',
    SUPPORT,
    200,
    () => ({ query: { status: 'open', ...page } }),
  ],
  ['GET /tickets/:id', SUPPORT, 200, createTicketRequestBuilder()],
  ['GET /tickets/:id/screenshot', SUPPORT, 200, createTicketRequestBuilder()],
  [
    'PATCH /tickets/:id',
    SUPPORT,
    200,
    createTicketRequestBuilder({ status: 'closed' }),
  ],
  [
    'POST /tickets/:id/replies',
    SUPPORT,
    201,
    createTicketRequestBuilder({ id: randomUUID(), text: 'Done' }),
  ],
  [
    'POST /editor/pictures',
    EDITOR,
    201,
    () => ({ body: { image: PIXEL_DATA_URI } }),
  ],
  ['GET /editor/catalogue', EDITOR, 200, () => ({ query: { q: 'dal' } })],
  ['POST /editor/recipes/preview', EDITOR, 200, () => ({ body: recipeDraft })],
  [
    'GET /editor/recipes/:id/usage',
    EDITOR,
    200,
    () => ({ params: { id: RECIPE_ID } }),
  ],
  ...Object.keys(DRAFT_BUILDERS).flatMap(listEditorRows),
].map(
  ([
    route,
    allowedCallers,
    status,
    buildRequest,
    refusal = '403 forbidden',
  ]) => ({ route, allowedCallers, status, buildRequest, refusal }),
);
