import { atom, type Atom } from 'jotai';
import type { Recipe } from '@domain/recipes/types';
import type { Snapshot } from '@domain/sync/types';
import {
  EMPTY_COLLECTIONS,
  indexLatestRecords,
  type CollectionName,
  type Collections,
  type RecordTypes,
} from '@/sync/collections';

/** The account's data as the server last sent it. */
export const snapshotAtom = atom<Snapshot | null>(null);

/** Edits that no snapshot includes yet, at most one per record. */
export const changeQueueAtom = atom(EMPTY_COLLECTIONS);

export const storedRecipesAtom = atom<ReadonlyMap<string, Recipe>>(new Map());

export const pendingChangeCountAtom = atom(get => {
  const { saves, slots, items } = get(changeQueueAtom);
  return saves.length + slots.length + items.length;
});

function createMergedAtom<Name extends CollectionName>(name: Name) {
  // Separate selectors keep a tick from recomputing the plan and the saves.
  const confirmedAtom = atom(get => {
    const confirmed: Collections = get(snapshotAtom) ?? EMPTY_COLLECTIONS;
    return confirmed[name];
  });
  const pendingAtom = atom(get => get(changeQueueAtom)[name]);
  return atom(get =>
    indexLatestRecords(name, get(confirmedAtom), get(pendingAtom)),
  );
}

/** What screens show: the snapshot with the queued edits applied. */
export const recordAtoms: {
  [Name in CollectionName]: Atom<ReadonlyMap<string, RecordTypes[Name]>>;
} = {
  saves: createMergedAtom('saves'),
  slots: createMergedAtom('slots'),
  items: createMergedAtom('items'),
};
