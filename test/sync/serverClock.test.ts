import { createStore } from 'jotai';
import { clockOffsetMsAtom } from '@/store/atoms/connection';
import { observeServerTime } from '@/sync/serverClock';
import { setUpSyncSuite } from './support/syncSuite';
import { addManualRow, editRow, listRows } from './support/userActions';

const DAY_MS = 24 * 60 * 60 * 1000;

describe('the clock offset', () => {
  it('is corrected to within the round trip', () => {
    const store = createStore();
    observeServerTime(store, {
      sentAtMs: 0,
      serverTimeMs: DAY_MS + 40,
      receivedAtMs: 100,
    });
    expect(Math.abs(store.get(clockOffsetMsAtom) - DAY_MS)).toBeLessThanOrEqual(
      100,
    );
  });

  it('is not degraded by a slow response', () => {
    const store = createStore();
    // The true offset is 0.
    store.set(clockOffsetMsAtom, 50);
    observeServerTime(store, {
      sentAtMs: 0,
      serverTimeMs: 20,
      receivedAtMs: 14_000,
    });
    expect(store.get(clockOffsetMsAtom)).toBe(20);
  });
});

describe('two phones that edit one row', () => {
  const suite = setUpSyncSuite();
  let clockErrorMs;
  let skewedPhone;
  let exactPhone;
  let row;

  async function startPhones(initialErrorMs) {
    clockErrorMs = initialErrorMs;
    const user = await suite.server.createUser();
    exactPhone = await suite.startSyncedPhone(user);
    row = addManualRow(exactPhone, 'original');
    await exactPhone.synchronize();
    const clock = { now: () => Date.now() + clockErrorMs };
    skewedPhone = await suite.startSyncedPhone(user, { clock });
  }

  /** Ten seconds pass for the phones and the server before the edit. */
  function renameRow(phone, name) {
    Date.now.mockReturnValue(Date.now() + 10_000);
    editRow(phone, row, { name });
  }

  async function readFinalName(firstPhone, secondPhone) {
    await firstPhone.synchronize();
    await secondPhone.synchronize();
    return listRows(secondPhone)[0].name;
  }

  beforeEach(() => {
    const startMs = Date.now() - 60_000;
    jest.spyOn(Date, 'now').mockReturnValue(startMs);
  });
  afterEach(() => jest.restoreAllMocks());

  it('keep the later edit when its phone is a day behind', async () => {
    await startPhones(-DAY_MS);
    renameRow(exactPhone, 'earlier');
    renameRow(skewedPhone, 'later');
    expect(await readFinalName(skewedPhone, exactPhone)).toBe('later');
  });

  it('keep the later edit when the other phone is a day ahead and restarts', async () => {
    await startPhones(DAY_MS);
    await skewedPhone.restartApp();
    renameRow(skewedPhone, 'earlier');
    renameRow(exactPhone, 'later');
    expect(await readFinalName(exactPhone, skewedPhone)).toBe('later');
  });

  it('keep the later edit when the other clock moved forward offline', async () => {
    await startPhones(0);
    clockErrorMs = DAY_MS;
    renameRow(skewedPhone, 'earlier');
    renameRow(exactPhone, 'later');
    expect(await readFinalName(exactPhone, skewedPhone)).toBe('later');
  });

  it.each([
    ['forward', DAY_MS],
    ['back', -DAY_MS],
  ])(
    'keep an edit that was made after its clock moved %s offline',
    async (_name, errorMs) => {
      await startPhones(0);
      clockErrorMs = errorMs;
      renameRow(skewedPhone, 'edited');
      expect(await readFinalName(skewedPhone, exactPhone)).toBe('edited');
    },
  );
});
