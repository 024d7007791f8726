import { LIMITS } from '@domain/limits';
import { acquirePlus } from '@/services/acquirePlus';
import { libraryIdsAtom } from '@/store/atoms/library';
import { pendingChangeCountAtom } from '@/store/atoms/localCopy';
import { paywallPromptAtom, toastAtom } from '@/store/atoms/overlays';
import { itemInputAtom } from '@/store/atoms/settings';
import { nowAtom, selectedWeekPlanAtom } from '@/store/atoms/weeks';
import { saveRecipes } from '../support/seedData';
import { flushPromises, holdNextResponse } from './support/network';
import { listServerTickedIds, setUpSyncSuite } from './support/syncSuite';
import {
  addManualRow,
  editRow,
  listRows,
  planDinner,
  setSaved,
  tickRows,
} from './support/userActions';

const suite = setUpSyncSuite();
let user;
let phone;

beforeEach(async () => {
  user = await suite.createShopper();
  phone = await suite.startSyncedPhone(user);
});

const TOO_LONG_NAME = 'x'.repeat(LIMITS.itemNameLength + 1);

it('undoes a refused change alone', async () => {
  const ids = tickRows(phone, [0]);
  addManualRow(phone, TOO_LONG_NAME);
  ids.push(...tickRows(phone, [1]));
  await phone.synchronize();
  expect(listRows(phone).filter(({ manual }) => manual)).toEqual([]);
  expect(await listServerTickedIds(user)).toEqual(ids);
  expect(phone.store.get(pendingChangeCountAtom)).toBe(0);
});

it('returns the text of a refused item to the input', async () => {
  addManualRow(phone, TOO_LONG_NAME, { quantity: 500, unit: 'g' });
  await phone.synchronize();
  expect(phone.store.get(itemInputAtom)).toBe(`500 g ${TOO_LONG_NAME}`);
});

it('says that a change was undone', async () => {
  setSaved(phone, 'missing-recipe', true);
  await phone.synchronize();
  expect(phone.store.get(toastAtom).message).toMatch(
    /^A change was undone: \w/,
  );
});

it('restores a slot whose new recipe is refused', async () => {
  planDinner(phone, 0, { recipeId: 'missing-recipe' });
  await phone.synchronize();
  expect(phone.store.get(selectedWeekPlanAtom).entries).toMatchObject([
    { day: 0, recipeId: user.recipe.id },
  ]);
});

it('is not blocked by a refusal of the whole request', async () => {
  // A phone that has lost its date plans a week that the server does not accept.
  phone.store.set(nowAtom, new Date(0));
  planDinner(phone, 0, { recipeId: user.recipe.id });
  planDinner(phone, 1, { recipeId: user.recipe.id });
  phone.store.set(nowAtom, new Date());
  await phone.synchronize();
  expect(phone.store.get(pendingChangeCountAtom)).toBe(0);
});

it('finds the refused change when the error names none', async () => {
  const ids = tickRows(phone, [0, 1]);
  addManualRow(phone, 'x'.repeat(LIMITS.bodyBytes));
  await phone.synchronize();
  expect(await listServerTickedIds(user)).toEqual(ids);
});

it('ignores the refusal of a change that a newer edit has replaced', async () => {
  const row = addManualRow(phone, TOO_LONG_NAME);
  const run = phone.synchronize();
  const deliverResponse = await holdNextResponse(phone, '/shopping-items');
  editRow(phone, row, { name: 'candles' });
  deliverResponse();
  await run;
  expect(phone.store.get(itemInputAtom)).toBe('');
  expect(phone.store.get(pendingChangeCountAtom)).toBe(1);
});

describe('a save over the limit', () => {
  let recipeId;

  beforeEach(async () => {
    // The shopper's own recipe is the twentieth.
    await saveRecipes(user, LIMITS.standardRecipeCount - 1);
    const { body } = await user.get('/recipes?sort=title&limit=30');
    recipeId = body.items.at(-1).id;
    setSaved(phone, recipeId, true);
    await phone.synchronize();
  });

  it('is undone and opens the Paywall', () => {
    expect(phone.store.get(libraryIdsAtom)).not.toContain(recipeId);
    expect(phone.store.get(paywallPromptAtom).request).toBe('saveLimit');
  });

  it('completes after the Paywall succeeds', async () => {
    await acquirePlus(phone.api.account, undefined, 'trial');
    phone.store.get(paywallPromptAtom).resolve(true);
    await flushPromises();
    await phone.synchronize();
    const { body } = await user.get('/saved-recipes');
    expect(body.total).toBe(LIMITS.standardRecipeCount + 1);
  });

  it('is cancelled by signing out', async () => {
    await phone.session.signOut();
    expect(phone.store.get(paywallPromptAtom)).toBeNull();
  });
});
