import { AISLES } from '@domain/ingredients/aisles';
import { aisleOrderAtom } from '@/store/atoms/settings';
import { holdNextResponse } from './support/network';
import { setUpSyncSuite } from './support/syncSuite';

const REVERSED_ORDER = [...AISLES].reverse();
const SORTED_ORDER = [...AISLES].sort();

const suite = setUpSyncSuite();
let phone;
let otherPhone;

beforeEach(async () => {
  const user = await suite.server.createUser();
  phone = await suite.startSyncedPhone(user);
  otherPhone = await suite.startSyncedPhone(user);
});

async function readOtherPhonesOrder() {
  await phone.synchronize();
  await otherPhone.synchronize();
  return otherPhone.store.get(aisleOrderAtom);
}

it("reaches the account's other phone", async () => {
  phone.store.set(aisleOrderAtom, REVERSED_ORDER);
  expect(await readOtherPhonesOrder()).toEqual(REVERSED_ORDER);
});

it('is sent after a restart', async () => {
  phone.store.set(aisleOrderAtom, REVERSED_ORDER);
  await phone.restartApp();
  expect(await readOtherPhonesOrder()).toEqual(REVERSED_ORDER);
});

it('keeps a change that is made while an earlier one is sent', async () => {
  phone.store.set(aisleOrderAtom, REVERSED_ORDER);
  const heldResponse = holdNextResponse(phone, '/profile');
  const run = phone.synchronize();
  const deliverResponse = await heldResponse;

  phone.store.set(aisleOrderAtom, SORTED_ORDER);
  deliverResponse();
  await run;

  expect(await readOtherPhonesOrder()).toEqual(SORTED_ORDER);
});

it('is undone when the server refuses it', async () => {
  phone.store.set(aisleOrderAtom, ['no-such-aisle']);
  await phone.synchronize();
  expect(phone.store.get(aisleOrderAtom)).toEqual(AISLES);
});
