import { isConnectedAtom, isOfflineAtom } from '@/store/atoms/connection';
import { ingredientIndexAtom } from '@/store/atoms/ingredients';
import {
  pendingChangeCountAtom,
  storedRecipesAtom,
} from '@/store/atoms/localCopy';
import { storeRecipes } from '@/sync/storedRecipes';
import { createTimestamp } from '../support/seedData';
import {
  countRequests,
  dropNextResponse,
  holdNextResponse,
  interceptOnce,
  timeOutRequest,
} from './support/network';
import {
  listServerRows,
  listServerTickedIds,
  setUpSyncSuite,
} from './support/syncSuite';
import {
  addManualRow,
  editRow,
  listRows,
  listTickedIds,
  planDinner,
  tickRows,
} from './support/userActions';

const suite = setUpSyncSuite();
let user;
let phone;

beforeEach(async () => {
  user = await suite.createShopper();
  phone = await suite.startSyncedPhone(user);
});

describe('offline', () => {
  beforeEach(() => phone.store.set(isConnectedAtom, false));

  function reconnectPhone() {
    phone.store.set(isConnectedAtom, true);
    return phone.synchronize();
  }

  it('sends no request', async () => {
    await expect(phone.synchronize()).rejects.toMatchObject({
      kind: 'offline',
    });
    expect(phone.requests).toEqual([]);
  });

  it('keeps three cleared rows off the phone and the server', async () => {
    const remainingRows = listRows(phone).slice(3);
    tickRows(phone, [0, 1, 2]);
    for (const row of listRows(phone).filter(({ checked }) => checked)) {
      editRow(phone, row, { removed: true });
    }
    await reconnectPhone();
    expect(listRows(phone)).toEqual(remainingRows);
    expect(await listServerRows(user)).toMatchObject(remainingRows);
  });

  it('shows a manual item at once', () => {
    addManualRow(phone, 'baking paper');
    expect(listRows(phone).map(({ name }) => name)).toContain('baking paper');
  });

  it('adds a manual item on the server once, though it is sent twice', async () => {
    addManualRow(phone, 'baking paper');
    dropNextResponse(phone, '/shopping-items');
    await expect(reconnectPhone()).rejects.toThrow();
    await phone.synchronize();
    expect(countRequests(phone, '/shopping-items')).toBe(2);
    const rows = await listServerRows(user);
    expect(rows.filter(({ manual }) => manual)).toMatchObject([
      { name: 'baking paper' },
    ]);
  });

  it('sends queued ticks after reconnecting', async () => {
    const ids = tickRows(phone, [0, 1]);
    await reconnectPhone();
    expect(phone.store.get(pendingChangeCountAtom)).toBe(0);
    expect(listTickedIds(phone)).toEqual(ids);
    expect(await listServerTickedIds(user)).toEqual(ids);
  });

  it('derives the list from an edited plan', () => {
    planDinner(phone, 1, { recipeId: user.recipe.id, servings: 4 });
    const oats = listRows(phone).find(({ name }) => name.includes('oats'));
    expect(oats.quantity).toBe(600);
  });
});

it('keeps a tick that is newer than a response in flight', async () => {
  const ids = tickRows(phone, [0, 1, 2, 3]);
  const run = phone.synchronize();
  const deliverResponse = await holdNextResponse(phone, '/sync');
  ids.push(...tickRows(phone, [4]));
  deliverResponse();
  await run;
  expect(listTickedIds(phone)).toEqual(ids);
});

it('sends an untick that was made while the tick was in flight', async () => {
  tickRows(phone, [0]);
  const run = phone.synchronize();
  const deliverResponse = await holdNextResponse(phone, '/shopping-items');
  editRow(phone, listRows(phone)[0], { checked: false });
  deliverResponse();
  await Promise.all([run, phone.synchronize()]);
  expect(await listServerTickedIds(user)).toEqual([]);
});

it('keeps the list editable on a connection that times out', async () => {
  phone.intercept = timeOutRequest;
  await expect(phone.synchronize()).rejects.toThrow();
  const ids = tickRows(phone, [0]);
  expect(phone.store.get(isOfflineAtom)).toBe(true);
  expect(listTickedIds(phone)).toEqual(ids);
  expect(phone.store.get(pendingChangeCountAtom)).toBe(1);
});

it('does not clear a row that only another phone has ticked', async () => {
  const otherPhone = await suite.startSyncedPhone(user);
  const ids = tickRows(otherPhone, [1]);
  await otherPhone.synchronize();
  editRow(phone, listRows(phone)[0], { checked: true, removed: true });
  await phone.synchronize();
  expect(listTickedIds(phone)).toEqual(ids);
});

it('syncs ticks while the ingredient index cannot be downloaded', async () => {
  const otherPhone = await suite.startSyncedPhone(user);
  const ids = tickRows(otherPhone, [0]);
  await otherPhone.synchronize();
  phone.store.set(ingredientIndexAtom, null);
  interceptOnce(phone, '/ingredients/index', timeOutRequest);
  await expect(phone.synchronize()).rejects.toThrow();
  expect(listTickedIds(phone)).toEqual(ids);
});

it('needs one empty response when nothing has changed', async () => {
  const statuses = [];
  phone.intercept = async (_request, forward) => {
    const response = await forward();
    statuses.push(response.status);
    return response;
  };
  await phone.synchronize();
  expect(statuses).toEqual([204]);
});

it('never replaces a stored recipe with an older copy', () => {
  const updatedAt = createTimestamp(-60_000);
  storeRecipes(phone.store, [{ ...user.recipe, title: 'Outdated', updatedAt }]);
  const stored = phone.store.get(storedRecipesAtom).get(user.recipe.id);
  expect(stored.title).toBe(user.recipe.title);
});
