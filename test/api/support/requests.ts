import { randomUUID } from 'node:crypto';
import { createTimestamp, CURRENT_WEEK } from '../../support/seedData';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const PLAN_PATH = `/week-plans/${CURRENT_WEEK}`;
export const LIST_PATH = `/shopping-items?weekStart=${CURRENT_WEEK}`;
export const PIXEL_DATA_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export const listIds = items => items.map(({ id }) => id);
export const listRecipeIds = items => items.map(({ recipeId }) => recipeId);
export const listStatuses = responses =>
  responses.map(({ status }) => status).sort();

/** Returns the status and the error code, such as "403 save_limit". */
export function describeError({ status, body }) {
  return `${status} ${body.error?.code}`;
}

export function buildCredentials() {
  return { email: `${randomUUID()}@example.com`, password: randomUUID() };
}

export function buildReceipt({ period = 'monthly', dayCount = 30 } = {}) {
  return JSON.stringify({
    subscriptionId: randomUUID(),
    period,
    expiresAt: createTimestamp(dayCount * DAY_MS),
  });
}

export function buildManualItem(fields = {}) {
  return {
    id: randomUUID(),
    name: 'baking paper',
    manual: true,
    changedAt: createTimestamp(),
    ...fields,
  };
}

export function putSaves(user, changes) {
  const defaults = { saved: true, changedAt: createTimestamp() };
  return user.put('/saved-recipes', {
    items: changes.map(change => ({ ...defaults, ...change })),
  });
}

export function putItems(user, items) {
  return user.put('/shopping-items', {
    weekStart: CURRENT_WEEK,
    items: items.map(item => ({ changedAt: createTimestamp(), ...item })),
  });
}

export async function fetchItems(client, path) {
  const response = await client.get(path);
  if (response.status !== 200) {
    throw new Error(`GET ${path} returned ${describeError(response)}`);
  }
  return response.body.items;
}

/** Follows `nextCursor` to the last page. `path` must have a query string. */
export async function fetchAllPages(client, path) {
  const items = [];
  let cursor = '';
  while (cursor !== null) {
    const { body } = await client.get(`${path}&cursor=${cursor}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
}

export function fetchRecipes(user, ids) {
  return fetchItems(user, `/sync/recipes?ids=${ids}`);
}

/** Runs an editor action, such as `archive`, on the current version of a record. */
export async function runEditorAction(editor, path, action) {
  const { version } = (await editor.get(path)).body;
  return editor.post(`${path}/${action}`, { version });
}

export async function editDraft(editor, path, changes) {
  const { version, draft } = (await editor.get(path)).body;
  return editor.put(path, { version, draft: { ...draft, ...changes } });
}
