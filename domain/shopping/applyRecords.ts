import { AISLES } from '../ingredients/aisles';
import type { ItemRecord } from '../sync/types';
import { tokenizeText } from '../text/tokenize';
import { roundQuantity } from './deriveItems';
import type { ShoppingItem } from './types';

/** Returns null when `record` clears `item`. */
function applyRecord(
  item: ShoppingItem,
  record: ItemRecord | undefined,
): ShoppingItem | null {
  if (!record || !(record.checked || record.removed)) {
    return item;
  }
  const listedQuantity = item.quantity ?? 0;
  const growth = (item.weekQuantity ?? listedQuantity) - (record.quantity ?? 0);
  const extraQuantity = roundQuantity(
    Math.min(growth, listedQuantity),
    item.unit,
  );
  if (extraQuantity > 0) {
    return { ...item, extraQuantity };
  }
  return record.removed ? null : { ...item, checked: true };
}

function toManualItem(record: ItemRecord): ShoppingItem {
  const { id, name, quantity, unit, aisle, checked } = record;
  return {
    id,
    ingredientId: null,
    name,
    quantity,
    unit,
    aisle,
    checked,
    manual: true,
    staple: false,
    extraQuantity: null,
    recipeTitles: [],
  };
}

/** Combines the rows derived from a plan with ticks, clears and manual rows. */
export function applyItemRecords(
  derivedItems: readonly ShoppingItem[],
  records: readonly ItemRecord[],
): ShoppingItem[] {
  const derivedRecords = new Map(
    records.filter(({ manual }) => !manual).map(record => [record.id, record]),
  );
  return [
    ...derivedItems.flatMap(
      item => applyRecord(item, derivedRecords.get(item.id)) ?? [],
    ),
    ...records
      .filter(({ manual, removed }) => manual && !removed)
      .map(toManualItem),
  ];
}

/**
 * Sorts by aisle and singular name, so that one food's units are adjacent.
 * `sortNameCache` lets a caller that sorts after every tick skip the folding.
 */
export function sortItems<Item extends ShoppingItem>(
  items: readonly Item[],
  sortNameCache = new Map<string, string>(),
): Item[] {
  for (const { name } of items) {
    if (!sortNameCache.has(name)) {
      sortNameCache.set(name, tokenizeText(name).join(' '));
    }
  }
  return items
    .map(item => ({
      item,
      aisleIndex: AISLES.indexOf(item.aisle),
      sortKey: `${sortNameCache.get(item.name)}\n${item.id}`,
    }))
    .sort(
      (left, right) =>
        left.aisleIndex - right.aisleIndex ||
        (left.sortKey < right.sortKey ? -1 : 1),
    )
    .map(({ item }) => item);
}
