import { addDays } from 'date-fns/addDays';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { isMonday } from 'date-fns/isMonday';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { DAYS_PER_WEEK } from './types';

export function formatLocalDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns the local Monday of the week that holds `date`, as `YYYY-MM-DD`. */
export function getWeekStart(date: Date): string {
  return formatLocalDate(startOfISOWeek(date));
}

/** Returns the local day of the week; 0 is Monday. */
export function getDayIndex(date: Date): number {
  return getISODay(date) - 1;
}

/** Returns local midnight of `day` in the week starting on `weekStart`. */
export function getDayDate(weekStart: string, day: number): Date {
  return addDays(parseISO(weekStart), day);
}

export function shiftWeek(weekStart: string, weekCount: number): string {
  return formatLocalDate(getDayDate(weekStart, weekCount * DAYS_PER_WEEK));
}

export function countWeeksBetween(
  earlierWeekStart: string,
  laterWeekStart: string,
): number {
  return differenceInCalendarISOWeeks(
    parseISO(laterWeekStart),
    parseISO(earlierWeekStart),
  );
}

export function isWeekStart(value: string): boolean {
  return /^2\d{3}-\d{2}-\d{2}$/.test(value) && isMonday(parseISO(value));
}

/** Lists last week, then the week before. */
export function listPreviousWeeks(weekStart: string): string[] {
  return [shiftWeek(weekStart, -1), shiftWeek(weekStart, -2)];
}
