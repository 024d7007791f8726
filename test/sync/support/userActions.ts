import { randomUUID } from 'node:crypto';
import { DEFAULT_AISLE } from '@domain/ingredients/aisles';
import { COUNT_UNIT } from '@domain/ingredients/units';
import { createSlotEdit } from '@domain/plans/slotEdits';
import { listSectionsAtom } from '@/store/atoms/shopping';
import { selectedWeekAtom } from '@/store/atoms/weeks';
import { enqueueEdits } from '@/sync/changeQueue';

/** Lists the rows that the shopping list shows. */
export function listRows({ store }) {
  return store.get(listSectionsAtom).flatMap(section => section.items);
}

export function listTickedIds(phone) {
  return listRows(phone)
    .filter(row => row.checked)
    .map(row => row.id);
}

function enqueueEdit({ store }, collectionName, edit) {
  enqueueEdits(store, collectionName, [edit]);
  return edit;
}

export function editRow(phone, row, changes) {
  const { id, name, quantity, unit, aisle, checked, manual } = row;
  const edit = { id, name, quantity, unit, aisle, checked, manual };
  return enqueueEdit(phone, 'items', { ...edit, removed: false, ...changes });
}

/** Ticks the rows at `indexes`, and returns their ids. */
export function tickRows(phone, indexes) {
  const rows = listRows(phone);
  return indexes.map(
    index => editRow(phone, rows[index], { checked: true }).id,
  );
}

export function addManualRow(phone, name, fields = {}) {
  return enqueueEdit(phone, 'items', {
    id: randomUUID(),
    name,
    quantity: null,
    unit: COUNT_UNIT,
    aisle: DEFAULT_AISLE,
    checked: false,
    manual: true,
    removed: false,
    ...fields,
  });
}

/** Without `meal`, empties the dinner of `day`. */
export function planDinner(phone, day, meal?) {
  return enqueueEdit(phone, 'slots', {
    ...createSlotEdit({ day, slot: 'dinner' }, meal),
    weekStart: phone.store.get(selectedWeekAtom),
  });
}

export function setSaved(phone, recipeId, saved) {
  return enqueueEdit(phone, 'saves', { recipeId, saved });
}
