import { replaceEqualDeep } from '@tanstack/react-query';
import { atom } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { groupBy } from '@domain/collections';
import { type Aisle } from '@domain/ingredients/aisles';
import { applyItemRecords, sortItems } from '@domain/shopping/applyRecords';
import { deriveRemainingItems } from '@domain/shopping/deriveItems';
import type { ShoppingItem } from '@domain/shopping/types';
import { ingredientTableAtom } from './ingredients';
import { recordAtoms } from './localCopy';
import { aisleOrderAtom, listStartAtom } from './settings';
import { selectedWeekAtom, selectedWeekPlanAtom } from './weeks';

export type SectionId = Aisle | 'cupboard';

export interface ListSection {
  id: SectionId;
  items: ShoppingItem[];
}

export const firstListedDayAtom = atom(get => {
  const start = get(listStartAtom);
  return start?.weekStart === get(selectedWeekAtom) ? start.day : 0;
});

const derivedItemsAtom = atom(get => {
  const { weekStart, meals } = get(selectedWeekPlanAtom);
  return deriveRemainingItems(
    weekStart,
    meals,
    get(ingredientTableAtom),
    get(firstListedDayAtom),
  );
});

const sortNameCache = new Map<string, string>();

const freshSectionsAtom = atom((get): ListSection[] => {
  const items = applyItemRecords(get(derivedItemsAtom), [
    ...get(recordAtoms.items).values(),
  ]);
  const itemsBySection = groupBy(sortItems(items, sortNameCache), item =>
    item.staple ? 'cupboard' : item.aisle,
  );
  return [...get(aisleOrderAtom), 'cupboard' as const]
    .map(id => ({ id, items: itemsBySection.get(id) ?? [] }))
    .filter(section => section.items.length > 0);
});

/** Unchanged items keep their identity, so a tick renders only its own row. */
export const listSectionsAtom = selectAtom<ListSection[], ListSection[]>(
  freshSectionsAtom,
  (sections, previous) => replaceEqualDeep(previous, sections),
);

export const foldedSectionsAtom = atom<SectionId[]>(['cupboard']);
