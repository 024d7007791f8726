import { LIMITS } from '@domain/limits';
import { syncFailureAtom } from '@/store/atoms/connection';
import {
  pendingChangeCountAtom,
  snapshotAtom,
  storedRecipesAtom,
} from '@/store/atoms/localCopy';
import { itemInputAtom } from '@/store/atoms/settings';
import { flushPromises, holdNextResponse } from './support/network';
import { setUpSyncSuite } from './support/syncSuite';
import { addManualRow, listRows } from './support/userActions';

const suite = setUpSyncSuite();
let user;
let phone;

beforeEach(async () => {
  user = await suite.createShopper();
  phone = await suite.startSyncedPhone(user);
});

describe('signing out', () => {
  it('wipes the account from storage and the keychain', async () => {
    addManualRow(phone, 'unsent item');
    await phone.session.signOut();
    const keys = [...phone.disk.values.keys()];
    expect(keys.filter(key => !key.startsWith('device/'))).toEqual([]);
    expect(phone.disk.secret).toBeNull();
  });

  it('leaves a guest with no list, recipes or queue', async () => {
    addManualRow(phone, 'unsent item');
    await phone.session.signOut();
    expect(listRows(phone)).toEqual([]);
    expect(phone.store.get(storedRecipesAtom).size).toBe(0);
    expect(phone.store.get(pendingChangeCountAtom)).toBe(0);
  });

  it('is not undone by a slow keychain write', async () => {
    const { keychain } = phone.device;
    const { setSecret } = keychain;
    keychain.setSecret = secret =>
      flushPromises().then(() => setSecret(secret));
    await Promise.all([
      phone.credentials.set(phone.credentials.get()),
      phone.session.signOut(),
    ]);
    expect(phone.disk.secret).toBeNull();
  });

  it('reports no failure for the sync that it aborts', async () => {
    const run = Promise.allSettled([phone.synchronize()]);
    const deliverResponse = await holdNextResponse(phone, '/sync');
    await phone.session.signOut();
    deliverResponse();
    await run;
    expect(phone.store.get(syncFailureAtom)).toBeNull();
  });
});

describe('the next account', () => {
  async function switchAccount() {
    const nextUser = await suite.server.createUser();
    await phone.session.signOut();
    await phone.signIn(nextUser.profile);
    return nextUser;
  }

  async function switchAccountBeforeResponse(path) {
    const run = Promise.allSettled([phone.synchronize()]);
    const deliverResponse = await holdNextResponse(phone, path);
    const nextUser = await switchAccount();
    deliverResponse();
    await run;
    return nextUser;
  }

  it('does not receive a snapshot that was in flight', async () => {
    addManualRow(phone, 'private item');
    await switchAccountBeforeResponse('/sync');
    expect(phone.store.get(snapshotAtom)).toBeNull();
  });

  it('does not receive the text of a refused item', async () => {
    addManualRow(phone, 'x'.repeat(LIMITS.itemNameLength + 1));
    await switchAccountBeforeResponse('/shopping-items');
    expect(phone.store.get(itemInputAtom)).toBe('');
  });

  it('does not receive the tokens of a refresh that was in flight', async () => {
    await phone.expireAccessToken();
    const nextUser = await switchAccountBeforeResponse('/auth/refresh');
    const profile = await phone.api.account.readProfile();
    expect(profile.uid).toBe(nextUser.profile.uid);
  });

  it('does not receive a private recipe that a screen requested', async () => {
    const heldResponse = holdNextResponse(phone, `/recipes/${user.recipe.id}`);
    const request = phone.api.recipes.readRecipe(user.recipe.id);
    const deliverResponse = await heldResponse;
    await switchAccount();
    deliverResponse();
    await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('does not see text that the previous user typed as a guest', async () => {
    await phone.session.signOut();
    phone.store.set(itemInputAtom, 'private item');
    await phone.signIn(user.profile);
    await switchAccount();
    expect(phone.store.get(itemInputAtom)).toBe('');
  });
});
