import { atom } from 'jotai';
import type { SlotAddress } from '@domain/plans/types';
import { planFiltersAtom } from './filters';
import { storedRecipesAtom } from './localCopy';
import { selectedWeekPlanAtom } from './weeks';

/** The input of the swap rules, with the recipes on the device as candidates. */
export const swapContextAtom = atom(get => ({
  candidates: [...get(storedRecipesAtom).values()].filter(
    ({ status }) => status === 'published',
  ),
  meals: get(selectedWeekPlanAtom).meals,
  filters: get(planFiltersAtom),
}));

// Atoms and not component state, so that changing them does not render 21 meals again.

export const planSheetAtom = atom<'menu' | 'options' | 'filters' | null>(null);

/** The slot whose sheet is open. */
export const openSlotAtom = atom<SlotAddress | null>(null);

/** The day at the top of the scrolled week; null until it has scrolled. */
export const topDayAtom = atom<number | null>(null);
