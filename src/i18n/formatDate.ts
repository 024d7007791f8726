import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { DAYS_PER_WEEK, type SlotAddress } from '@domain/plans/types';
import { getDayDate, getWeekStart } from '@domain/plans/weekDates';
import { i18n } from '.';

/** `day` 0 is Monday. */
export function formatWeekday(
  day: number,
  width: 'long' | 'short' = 'long',
): string {
  const date = getDayDate(getWeekStart(new Date()), day);
  return format(date, width === 'long' ? 'EEEE' : 'EEE');
}

/** "4–10 Jan", or "29 Mar–4 Apr". */
export function formatWeekRange(weekStart: string): string {
  const monday = getDayDate(weekStart, 0);
  const sunday = getDayDate(weekStart, DAYS_PER_WEEK - 1);
  const startPattern = isSameMonth(monday, sunday) ? 'd' : 'd MMM';
  return `${format(monday, startPattern)}–${format(sunday, 'd MMM')}`;
}

export function formatDay(timestamp: string): string {
  return format(timestamp, 'd MMM yyyy');
}

export function formatDayAndTime(timestamp: string): string {
  return format(timestamp, 'd MMM yyyy, HH:mm');
}

export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (totalMinutes <= 90) {
    return i18n.t('common.minutes', { minutes: totalMinutes });
  }
  return minutes === 0
    ? i18n.t('common.hours', { hours })
    : i18n.t('common.hoursAndMinutes', { hours, minutes });
}

/** "07:42", or "1:05:00". */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const clock = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${clock}` : clock;
}

/** "Saturday dinner". */
export function formatSlot({ day, slot }: SlotAddress): string {
  return i18n.t(`planner.slotNames.${slot}`, { day: formatWeekday(day) });
}

/** Names the week that is `weekOffset` weeks from the current one. */
export function formatWeekName(weekOffset: number): string {
  if (weekOffset === 0) {
    return i18n.t('planner.thisWeek');
  }
  if (weekOffset === 1) {
    return i18n.t('planner.nextWeek');
  }
  return weekOffset > 0
    ? i18n.t('planner.weeksAhead', { weeks: weekOffset })
    : i18n.t('planner.weeksAgo', { count: -weekOffset });
}
