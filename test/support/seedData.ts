import { randomUUID } from 'node:crypto';
import { getWeekStart } from '@domain/plans/weekDates';

export const CURRENT_WEEK = getWeekStart(new Date());

export function createTimestamp(offsetMs = 0) {
  return new Date(Date.now() + offsetMs).toISOString();
}

function requireSuccess({ status, body }) {
  if (status >= 300) {
    throw new Error(`Seeding failed with ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

export function buildDraft({
  lines = ['200 g oats'],
  steps = ['Cook the oats.'],
  ...fields
} = {}) {
  return {
    title: 'Test recipe',
    servings: 2,
    prepMinutes: 10,
    tags: ['breakfast'],
    ingredients: lines.map(text => ({ text })),
    steps: steps.map(text => ({ text })),
    ...fields,
  };
}

export async function createOwnRecipe(user, fields = {}) {
  return requireSuccess(
    await user.put(`/recipes/${randomUUID()}`, buildDraft(fields)),
  );
}

/** Saves a publishable catalogue draft, and returns its editor document. */
export async function createCatalogueDraft(editor, fields = {}) {
  const { items } = requireSuccess(await editor.get('/recipes?limit=1'));
  const draft = buildDraft({ imageUrl: items[0].imageUrl, ...fields });
  return requireSuccess(
    await editor.put(`/editor/recipes/${randomUUID()}`, { version: 0, draft }),
  );
}

export async function publishRecipe(editor, fields = {}) {
  const { id, version } = await createCatalogueDraft(editor, fields);
  requireSuccess(
    await editor.post(`/editor/recipes/${id}/publish`, { version }),
  );
  return requireSuccess(await editor.get(`/recipes/${id}`));
}

/** `entries` need `recipeId`; they default to consecutive dinners for two. */
export async function planMeals(user, entries, weekStart = CURRENT_WEEK) {
  const defaults = {
    slot: 'dinner',
    servings: 2,
    changedAt: createTimestamp(),
  };
  return requireSuccess(
    await user.put(`/week-plans/${weekStart}`, {
      entries: entries.map((entry, day) => ({ ...defaults, day, ...entry })),
    }),
  );
}

export async function generatePlan(user, request = {}) {
  return requireSuccess(
    await user.post('/week-plans/generate', {
      weekStart: CURRENT_WEEK,
      kind: 'standard',
      ...request,
    }),
  );
}

/** Saves the first `count` recipes by title, and returns their summaries. */
export async function saveRecipes(user, count) {
  const { items } = requireSuccess(
    await user.get(`/recipes?sort=title&limit=${count}`),
  );
  const changes = items.map(({ id }) => ({
    recipeId: id,
    saved: true,
    changedAt: createTimestamp(),
  }));
  requireSuccess(await user.put('/saved-recipes', { items: changes }));
  return items;
}
