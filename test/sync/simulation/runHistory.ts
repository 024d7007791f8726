import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { DEFAULT_PREFERENCES } from '@domain/account/types';
import { uidAtom } from '@/store/atoms/account';
import { pendingChangeCountAtom, recordAtoms } from '@/store/atoms/localCopy';
import { signInPromptAtom } from '@/store/atoms/overlays';
import { toProfile } from '../../../server/account/profiles';
import { profiles } from '../../../server/db/schema';
import { createDisk } from '../../fakes/fakeDevice';
import { CURRENT_WEEK } from '../../support/seedData';
import { flushPromises, sendToServer } from '../support/network';
import { startPhone } from '../support/phone';
import { listRows, planDinner } from '../support/userActions';
import { createEditLog } from './editLog';
import { createFaultyNetwork } from './faultyNetwork';
import { createSeededRandom } from './seededRandom';
import { STEP_WEIGHTS, STEPS } from './steps';

const STEP_COUNT = 20;
const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_ERRORS_MS = {
  slowPhone: -DAY_MS,
  exactPhone: 0,
  fastPhone: DAY_MS,
};
// More than two phones' clock estimates can differ at the network's latency.
const MIN_STEP_INTERVAL_MS = 500;
const STEP_INTERVAL_RANGE_MS = 5000;

async function createAccount(server) {
  // No recipe meets this bound, which saves downloading the pool for swaps.
  const nutrientDefaults = {
    ...DEFAULT_PREFERENCES.nutrientDefaults,
    kcalMax: 1,
  };
  const email = `${randomUUID()}@example.com`;
  const [row] = await server.db
    .insert(profiles)
    .values({
      ...DEFAULT_PREFERENCES,
      nutrientDefaults,
      email,
      passwordHash: '',
    })
    .returning();
  return toProfile(row);
}

function readRecords({ store }) {
  return Object.fromEntries(
    Object.entries(recordAtoms).map(([name, atom]) => [
      name,
      [...store.get(atom).values()],
    ]),
  );
}

async function synchronizeWithoutFaults(phone, network) {
  const run = Promise.allSettled([phone.synchronize()]);
  await network.deliverWithoutFaults(phone);
  assertSignedIn(phone);
  const [{ reason }] = await run;
  assert.ifError(reason);
}

function assertSignedIn({ name, store }) {
  assert.ok(
    store.get(uidAtom) && !store.get(signInPromptAtom),
    `${name} was signed out`,
  );
}

async function assertConvergence(server, phones, editLog) {
  const authorization = `Bearer ${phones[0].credentials.get().accessToken}`;
  const readJson = async url =>
    JSON.parse(
      (await sendToServer(server, { url, headers: { authorization } })).body,
    );
  const serializeRows = rows =>
    rows
      .map(row =>
        JSON.stringify(row, [
          'id',
          'name',
          'quantity',
          'checked',
          'extraQuantity',
        ]),
      )
      .sort()
      .join('\n');

  editLog.assertLatestEdits(
    'server',
    await readJson(`/sync?weeks=${CURRENT_WEEK}`),
  );
  const { items } = await readJson(`/shopping-items?weekStart=${CURRENT_WEEK}`);
  for (const phone of phones) {
    editLog.assertLatestEdits(phone.name, readRecords(phone));
    assert.equal(serializeRows(listRows(phone)), serializeRows(items));
    assert.equal(phone.store.get(pendingChangeCountAtom), 0);
  }
}

/** Plays the history of `seed` on three phones. Throws when an invariant fails. */
export async function runHistory(
  seed,
  { server, recipeIds, storedValues, countEvent },
) {
  const random = createSeededRandom(seed);
  // In the past, so that simulated time never overtakes the server's clock.
  const time = { nowMs: Date.now() - DAY_MS / 24 };
  const network = createFaultyNetwork({ random, time, countEvent });
  const editLog = createEditLog();
  const profile = await createAccount(server);
  const phones = [];

  function recordEdit(phone, collectionName, edit) {
    countEvent('edits');
    editLog.recordEdit(phone.name, collectionName, edit);
  }

  async function addPhone(name, values) {
    const phone = await startPhone(server, {
      disk: createDisk(values),
      clock: { now: () => time.nowMs + CLOCK_ERRORS_MS[name] },
    });
    phone.name = name;
    phones.push(phone);
    network.connectPhone(phone);
    await phone.signIn(profile);
    // In the app, the response to signing in gives the first clock sample.
    await Promise.all([
      phone.api.sync.sampleServerTime(),
      network.deliverWithoutFaults(phone),
    ]);
    return phone;
  }

  const firstPhone = await addPhone('exactPhone', storedValues);
  recordEdit(
    firstPhone,
    'slots',
    planDinner(firstPhone, 0, { recipeId: recipeIds[0] }),
  );
  await synchronizeWithoutFaults(firstPhone, network);
  await addPhone('slowPhone', Object.fromEntries(firstPhone.disk.values));
  await addPhone('fastPhone', Object.fromEntries(firstPhone.disk.values));

  for (let index = 0; index < STEP_COUNT; index++) {
    time.nowMs +=
      MIN_STEP_INTERVAL_MS + random.pickInteger(STEP_INTERVAL_RANGE_MS);
    const phone = random.pickItem(phones);
    const stepName = random.pickWeighted(STEP_WEIGHTS);
    countEvent(stepName);
    await STEPS[stepName](phone, { random, network, recipeIds, recordEdit });
    await flushPromises();
    assertSignedIn(phone);
    editLog.assertNoEditLost(phone.name, readRecords(phone));
  }

  await network.deliverDelayed(Infinity);
  // After the last phone has pushed, the others need one more pull.
  for (const phone of [...phones, ...phones.slice(0, -1)]) {
    await synchronizeWithoutFaults(phone, network);
  }
  await assertConvergence(server, phones, editLog);
  phones.forEach(phone => phone.killApp());
}
