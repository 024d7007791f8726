import {
  excludedIdsAtom,
  isOnboardedAtom,
  profileAtom,
  uidAtom,
} from '@/store/atoms/account';
import { ingredientIndexAtom } from '@/store/atoms/ingredients';
import { snapshotAtom, storedRecipesAtom } from '@/store/atoms/localCopy';
import { toastAtom } from '@/store/atoms/overlays';
import { getCachePrefix } from '@/sync/storedAtoms';
import { createFakeDevice } from '../fakes/fakeDevice';
import storedDataV1 from '../fakes/storedDataV1.json';
import { flushPromises } from './support/network';
import { startPhone } from './support/phone';
import { listServerTickedIds, setUpSyncSuite } from './support/syncSuite';
import { listRows, listTickedIds, tickRows } from './support/userActions';

const suite = setUpSyncSuite();
let user;
let phone;

beforeEach(async () => {
  user = await suite.createShopper();
  phone = await suite.startSyncedPhone(user);
});

function readAccountData() {
  const atoms = [
    profileAtom,
    snapshotAtom,
    storedRecipesAtom,
    ingredientIndexAtom,
    isOnboardedAtom,
  ];
  return atoms.map(atom => phone.store.get(atom));
}

it('shows the list and its unsent ticks after a start without a network', async () => {
  tickRows(phone, [0, 2]);
  const expectedRows = listRows(phone);
  await phone.restartApp();
  expect(listRows(phone)).toEqual(expectedRows);
  expect(phone.requests).toEqual([]);
});

it.each([0, 1, 2])(
  'keeps a tick when the app is killed after %i writes of a sync',
  async writeCount => {
    const ids = tickRows(phone, [0]);
    await flushPromises();
    phone.device.controls.remainingWriteCount = writeCount;
    await phone.synchronize();
    await phone.restartApp();
    expect(listTickedIds(phone)).toEqual(ids);
  },
);

describe('when storage is full', () => {
  beforeEach(() => {
    phone.device.storage.setItem = () =>
      Promise.reject(new Error('Disk is full'));
  });

  it('tells the user', async () => {
    tickRows(phone, [0]);
    await flushPromises();
    expect(phone.store.get(toastAtom).message).toMatch(/could not save/);
  });

  it('still sends a tick', async () => {
    const ids = tickRows(phone, [0]);
    await phone.synchronize();
    expect(await listServerTickedIds(user)).toEqual(ids);
  });
});

it.each([
  ['truncated', value => value.slice(0, -1)],
  ['replaced by other JSON', value => value.replace(/\n.*/, '\n{"items":7}')],
])('recovers from each stored value being %s', async (_name, corruptValue) => {
  tickRows(phone, [0]);
  await flushPromises();
  // The fixture adds the keys that only the user's settings create.
  const fixtureEntries = Object.entries(storedDataV1.values)
    .filter(([key]) => !/cache|changeQueue/.test(key))
    .map(([key, value]) => [
      key.replace(storedDataV1.uid, user.profile.uid),
      value,
    ]);
  phone.disk.values = new Map([...fixtureEntries, ...phone.disk.values]);
  await phone.restartApp();
  // The second sync fetches the snapshot that includes the fixture's order of aisles.
  await phone.synchronize();
  await phone.synchronize();
  await flushPromises();
  const expectedData = readAccountData();
  const intactValues = new Map(phone.disk.values);

  for (const [key, value] of intactValues) {
    phone.disk.values = new Map(intactValues).set(key, corruptValue(value));
    await phone.restartApp();
    await phone.synchronize();
    await flushPromises();
    expect([key, ...readAccountData()]).toEqual([key, ...expectedData]);
  }
});

it('keeps the latest exclusions offline when the stored profile is corrupted', async () => {
  await user.patch('/profile', { excludedIngredientIds: ['sesame'] });
  await phone.synchronize();
  await flushPromises();
  phone.disk.values.set(`${getCachePrefix(user.profile.uid)}profile`, 'v1:0');
  await phone.restartApp();
  expect(phone.store.get(excludedIdsAtom)).toEqual(['sesame']);
});

it('keeps the queue for the next sign-in when the keychain is corrupted', async () => {
  const ids = tickRows(phone, [0]);
  phone.disk.secret = phone.disk.secret.slice(0, -1);
  await phone.restartApp();
  await phone.signIn(user.profile);
  await phone.synchronize();
  expect(await listServerTickedIds(user)).toEqual(ids);
});

it('starts signed in when storage cannot be read at all', async () => {
  const device = createFakeDevice({ disk: phone.disk });
  const failRead = () => Promise.reject(new Error('Database is corrupted'));
  Object.assign(device.storage, { getItem: failRead, getAllKeys: failRead });
  const { store } = await startPhone(suite.server, { device });
  expect(store.get(uidAtom)).toBe(user.profile.uid);
});

it('starts signed out when only the keychain has survived a reinstall', async () => {
  await flushPromises();
  phone.disk.values.clear();
  await phone.restartApp();
  expect(phone.store.get(uidAtom)).toBeNull();
  expect(phone.disk.secret).toBeNull();
});
