import type { ItemRecord, SaveRecord, SlotRecord } from '@domain/sync/types';

export interface RecordTypes {
  saves: SaveRecord;
  slots: SlotRecord;
  items: ItemRecord;
}

export type CollectionName = keyof RecordTypes;
export type Collections = { [Name in CollectionName]: RecordTypes[Name][] };
export type Change = RecordTypes[CollectionName];
export type RecordEdit<Name extends CollectionName> = Omit<
  RecordTypes[Name],
  'changedAt'
>;

export const EMPTY_COLLECTIONS: Collections = {
  saves: [],
  slots: [],
  items: [],
};

const KEY_GETTERS: {
  [Name in CollectionName]: (record: RecordEdit<Name>) => string;
} = {
  saves: ({ recipeId }) => recipeId,
  slots: ({ weekStart, day, slot }) => `${weekStart}:${day}:${slot}`,
  items: ({ id }) => id,
};

export function getRecordKey<Name extends CollectionName>(
  name: Name,
  record: RecordEdit<Name>,
): string {
  return KEY_GETTERS[name](record);
}

export function listChanges({ saves, slots, items }: Collections): Change[] {
  return [...saves, ...slots, ...items];
}

/** Keeps the record with the latest `changedAt` of each key. */
export function indexLatestRecords<Name extends CollectionName>(
  name: Name,
  ...recordLists: RecordTypes[Name][][]
): Map<string, RecordTypes[Name]> {
  const latestByKey = new Map<string, RecordTypes[Name]>();
  for (const record of recordLists.flatMap(records => records)) {
    const key = getRecordKey(name, record);
    if (record.changedAt > (latestByKey.get(key)?.changedAt ?? '')) {
      latestByKey.set(key, record);
    }
  }
  return latestByKey;
}
