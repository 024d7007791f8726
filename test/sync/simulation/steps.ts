import { libraryIdsAtom } from '@/store/atoms/library';
import {
  addManualRow,
  editRow,
  listRows,
  planDinner,
  setSaved,
} from '../support/userActions';

// Few records, so that the phones often edit the same one.
const DERIVED_ROW_COUNT = 3;
const EDITED_DAYS = [1, 2];
const MAX_REQUESTS_PER_STEP = 7;
const MAX_WRITES_BEFORE_KILL = 3;

function startSync(phone) {
  void Promise.allSettled([phone.synchronize()]);
}

export const STEP_WEIGHTS = {
  toggleTick: 8,
  clearChecked: 2,
  addManualItem: 1,
  editManualItem: 2,
  editSlot: 2,
  toggleSave: 2,
  synchronize: 8,
  deliverDelayed: 3,
  expireAccessToken: 1,
  restartInMidSend: 1,
  restartBetweenWrites: 1,
};

export const STEPS = {
  toggleTick(phone, { random, recordEdit }) {
    const rows = listRows(phone).filter(
      (row, index) => row.manual || index < DERIVED_ROW_COUNT,
    );
    if (rows.length > 0) {
      const row = random.pickItem(rows);
      recordEdit(
        phone,
        'items',
        editRow(phone, row, { checked: !row.checked }),
      );
    }
  },
  clearChecked(phone, { recordEdit }) {
    for (const row of listRows(phone).filter(({ checked }) => checked)) {
      recordEdit(phone, 'items', editRow(phone, row, { removed: true }));
    }
  },
  addManualItem(phone, { random, recordEdit }) {
    const id = `manual-${random.pickInteger(1e9)}`;
    recordEdit(phone, 'items', addManualRow(phone, 'candles', { id }));
  },
  editManualItem(phone, { random, recordEdit }) {
    const rows = listRows(phone).filter(({ manual }) => manual);
    if (rows.length > 0) {
      const quantity = 1 + random.pickInteger(1000);
      const changes = random.pickItem([{ quantity }, { removed: true }]);
      recordEdit(
        phone,
        'items',
        editRow(phone, random.pickItem(rows), changes),
      );
    }
  },
  editSlot(phone, { random, recipeIds, recordEdit }) {
    const edit = planDinner(phone, random.pickItem(EDITED_DAYS), {
      recipeId: random.pickItem([...recipeIds, null]),
      servings: 1 + random.pickInteger(12),
      locked: random.pickItem([true, false]),
    });
    recordEdit(phone, 'slots', edit);
  },
  toggleSave(phone, { random, recipeIds, recordEdit }) {
    const recipeId = random.pickItem(recipeIds);
    const isSaved = phone.store.get(libraryIdsAtom).includes(recipeId);
    recordEdit(phone, 'saves', setSaved(phone, recipeId, !isSaved));
  },
  /** May leave the sync unfinished, so that later steps interleave with it. */
  async synchronize(phone, { random, network }) {
    startSync(phone);
    await network.deliverWithFaults(
      phone,
      1 + random.pickInteger(MAX_REQUESTS_PER_STEP),
    );
  },
  deliverDelayed: (_phone, { network }) => network.deliverDelayed(1),
  expireAccessToken: phone => phone.expireAccessToken(),
  /** The request that is in flight still reaches the server later. */
  async restartInMidSend(phone, { random, network }) {
    startSync(phone);
    await network.deliverWithFaults(phone, random.pickInteger(3));
    await phone.restartApp();
  },
  async restartBetweenWrites(phone, { random, network }) {
    phone.device.controls.remainingWriteCount = random.pickInteger(
      MAX_WRITES_BEFORE_KILL + 1,
    );
    startSync(phone);
    await network.deliverWithoutFaults(phone);
    await phone.restartApp();
  },
};
