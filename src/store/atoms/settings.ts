import { atom } from 'jotai';
import { listUnique } from '@domain/collections';
import { AISLES, type Aisle } from '@domain/ingredients/aisles';
import type { RecipeFormValues } from '@/types/recipeForm';
import { profileAtom } from './account';

/** An order of aisles that the server does not have yet. */
export const unsentAisleOrderAtom = atom<Aisle[] | null>(null);

/** Every aisle, in the order of the user's shop. */
export const aisleOrderAtom = atom(
  get => {
    const order = get(unsentAisleOrderAtom) ?? get(profileAtom)?.aisleOrder;
    return listUnique([...(order ?? []), ...AISLES]);
  },
  (_get, set, order: Aisle[]) => set(unsentAisleOrderAtom, order),
);

/** The plan option "Cook once, eat twice". */
export const leftoversAtom = atom(false);

/** Unsaved recipe forms by recipe id. */
export const recipeDraftsAtom = atom<Record<string, RecipeFormValues>>({});

/** Stores the unsaved form of a recipe, or with null removes it. */
export const setRecipeDraftAtom = atom(
  null,
  (get, set, id: string, values: RecipeFormValues | null) => {
    const drafts = { ...get(recipeDraftsAtom) };
    if (values) {
      drafts[id] = values;
    } else {
      delete drafts[id];
    }
    set(recipeDraftsAtom, drafts);
  },
);

/** The text of the shopping list's input. A refused item returns here. */
export const itemInputAtom = atom('');

/** The first day that one week's list covers.  */
export const listStartAtom = atom<{ weekStart: string; day: number } | null>(
  null,
);

/** A support agent's unsent replies. */
export const replyDraftsAtom = atom<{ ticketId: string; text: string }[]>([]);
