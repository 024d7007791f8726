import { randomUUID } from 'node:crypto';
import { LIMITS } from '@domain/limits';
import { createSlotEdit } from '@domain/plans/slotEdits';
import { WEEK_SLOTS } from '@domain/plans/slots';
import { shiftWeek } from '@domain/plans/weekDates';
import { weekOffsetAtom } from '@/store/atoms/weeks';
import { enqueueEdits } from '@/sync/changeQueue';
import { CURRENT_WEEK } from '../support/seedData';
import { flushPromises } from './support/network';
import { setUpSyncSuite } from './support/syncSuite';

// Android cannot read a value of more than 2 MiB.
const MAX_VALUE_BYTES = 0.75 * 2 * 1024 * 1024;
const DERIVED_ROWS_PER_WEEK = 600;
// With a distant week selected, the snapshot holds the most weeks.
const SELECTED_WEEK_OFFSET = 3;
const STORED_WEEKS = [-1, 0, 1, 2, 3, 4].map(offset =>
  shiftWeek(CURRENT_WEEK, offset),
);

const suite = setUpSyncSuite();
const byteCounts = {};

function createItems(count, createFields) {
  return Array.from({ length: count }, (_, index) => ({
    quantity: 1234.567,
    unit: 'g',
    aisle: 'produce',
    checked: true,
    removed: false,
    ...createFields(index),
  }));
}

function enqueueLargestAccount({ store }, recipeId) {
  const manualItems = createItems(LIMITS.manualItemCount, () => ({
    id: randomUUID(),
    // Three bytes per character, the most that UTF-8 needs for a code unit.
    name: '豆'.repeat(LIMITS.itemNameLength),
    manual: true,
  }));
  enqueueEdits(store, 'items', manualItems);
  for (const weekStart of STORED_WEEKS) {
    const ticks = createItems(DERIVED_ROWS_PER_WEEK, index => ({
      id: `${weekStart}:sun-dried-tomato-${index}:g`,
      name: 'sun-dried tomatoes',
      manual: false,
    }));
    const slots = WEEK_SLOTS.map(address => ({
      ...createSlotEdit(address, { recipeId }),
      weekStart,
    }));
    enqueueEdits(store, 'items', ticks);
    enqueueEdits(store, 'slots', slots);
  }
}

async function measureStoredValue({ disk }, name) {
  await flushPromises();
  const [, value] = [...disk.values].find(([key]) => key.endsWith(`/${name}`));
  byteCounts[name] = Buffer.byteLength(value);
}

beforeAll(async () => {
  const user = await suite.createShopper();
  const phone = await suite.startSyncedPhone(user);
  phone.store.set(weekOffsetAtom, SELECTED_WEEK_OFFSET);
  enqueueLargestAccount(phone, user.recipe.id);
  await measureStoredValue(phone, 'changeQueue');
  await phone.synchronize();
  await measureStoredValue(phone, 'snapshot');
  await measureStoredValue(phone, 'ingredientIndex');
});

it('measures a snapshot that holds the whole queue', () => {
  expect(byteCounts.snapshot).toBeGreaterThan(byteCounts.changeQueue);
});

it.each(['changeQueue', 'snapshot', 'ingredientIndex'])(
  "keeps %s within three quarters of Android's limit",
  name => {
    expect(byteCounts[name]).toBeLessThan(MAX_VALUE_BYTES);
  },
);
