import { atom, type Getter } from 'jotai';
import { listPlanEntries, resolveMeals } from '@domain/plans/plannedMeals';
import {
  countWeeksBetween,
  formatLocalDate,
  getDayIndex,
  getWeekStart,
  shiftWeek,
} from '@domain/plans/weekDates';
import { excludedIdsAtom, uidAtom } from './account';
import { recordAtoms, snapshotAtom, storedRecipesAtom } from './localCopy';

/** The device's time, updated every minute while the app is in the foreground. */
export const nowAtom = atom(new Date());

/** The local date as `YYYY-MM-DD`. */
export const todayAtom = atom(get => formatLocalDate(get(nowAtom)));
export const todayIndexAtom = atom(get => getDayIndex(get(nowAtom)));
export const hourAtom = atom(get => get(nowAtom).getHours());
export const currentWeekAtom = atom(get => getWeekStart(get(nowAtom)));

/** `offset` counts from `baseWeek`, the week in which it was chosen. */
const weekChoiceAtom = atom<{ baseWeek: string; offset: number } | null>(null);

/**
 * Weeks from the current one. The planner and the list show the same week.
 * On Monday, a selected "next week" becomes "this week".
 */
export const weekOffsetAtom = atom(
  get => {
    const choice = get(weekChoiceAtom);
    if (!choice || choice.offset <= 0) {
      return choice?.offset ?? 0;
    }
    const elapsedWeekCount = countWeeksBetween(
      choice.baseWeek,
      get(currentWeekAtom),
    );
    return Math.max(0, choice.offset - elapsedWeekCount);
  },
  (get, set, offset: number) =>
    set(weekChoiceAtom, { baseWeek: get(currentWeekAtom), offset }),
);

export const selectedWeekAtom = atom(get =>
  shiftWeek(get(currentWeekAtom), get(weekOffsetAtom)),
);

const storedWeeksAtom = atom(get => get(snapshotAtom)?.weekStarts);

export function readWeek(get: Getter, weekStart: string) {
  const slots = [...get(recordAtoms.slots).values()];
  const entries = listPlanEntries(
    slots.filter(slot => slot.weekStart === weekStart),
  );
  return {
    weekStart,
    /** False until the week has been downloaded. A guest's weeks are empty. */
    isStored:
      get(uidAtom) === null || (get(storedWeeksAtom) ?? []).includes(weekStart),
    entries,
    ...resolveMeals(entries, get(storedRecipesAtom), get(excludedIdsAtom)),
  };
}

export type Week = ReturnType<typeof readWeek>;

export const selectedWeekPlanAtom = atom(get =>
  readWeek(get, get(selectedWeekAtom)),
);

/** The week that the last generated or loaded plan could not fill. */
export const unfilledWeekAtom = atom<string | null>(null);
