import { differenceInCalendarDays, format, isSameMonth, isSameYear } from 'date-fns';
import { minutesInHour } from 'date-fns/constants';

import { addDaysToKey, type DayKey, DAYS_PER_WEEK, type Instant, parseDayKey } from './dayKeys';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** `19:58` or `7:58 PM`. Components get is24Hour from useTimeFormat. */
export function formatTime(instant: Instant, is24Hour: boolean): string {
  return format(instant, is24Hour ? 'HH:mm' : 'h:mm a');
}

/** `Friday, January 22` */
export function formatLongDay(day: DayKey): string {
  return format(parseDayKey(day), 'EEEE, MMMM d');
}

/** `Jan 22, 2027` */
export function formatDayWithYear(day: DayKey): string {
  return format(parseDayKey(day), 'MMM d, yyyy');
}

/** `Jan 22` */
export function formatShortDay(day: DayKey): string {
  return format(parseDayKey(day), 'MMM d');
}

/** `Fri`, for chart axes. */
export function formatWeekday(day: DayKey): string {
  return format(parseDayKey(day), 'EEE');
}

/** `1/22`, for chart axes. */
export function formatNumericDay(day: DayKey): string {
  return format(parseDayKey(day), 'M/d');
}

/** `January 2027` */
export function formatMonth(day: DayKey): string {
  return format(parseDayKey(day), 'MMMM yyyy');
}

/** `Today`, `Yesterday`, `Tomorrow` or `Fri, Jan 22`; a day outside the year of today includes its year. */
export function formatRelativeDay(day: DayKey, today: DayKey): string {
  const date = parseDayKey(day);
  const todayDate = parseDayKey(today);
  return (
    RELATIVE_DAY_NAMES[differenceInCalendarDays(date, todayDate)] ??
    format(date, isSameYear(date, todayDate) ? 'EEE, MMM d' : 'EEE, MMM d, yyyy')
  );
}

/** Like formatRelativeDay, for a narrow column: a day with a year has no weekday. */
export function formatCompactDay(day: DayKey, today: DayKey): string {
  return isSameYear(parseDayKey(day), parseDayKey(today))
    ? formatRelativeDay(day, today)
    : formatDayWithYear(day);
}

/** `Jan 11–17` or `Dec 28–Jan 3` */
export function formatShortDayRange(firstDay: DayKey, lastDay: DayKey): string {
  const firstDate = parseDayKey(firstDay);
  const lastDate = parseDayKey(lastDay);
  return `${format(firstDate, 'MMM d')}–${format(lastDate, isSameMonth(firstDate, lastDate) ? 'd' : 'MMM d')}`;
}

export function formatWeekRange(weekStart: DayKey): string {
  return formatShortDayRange(weekStart, addDaysToKey(weekStart, DAYS_PER_WEEK - 1));
}

/** `9 h 20 min`, `24 h` or `45 min` */
export function formatDuration(totalMinutes: number): string {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / minutesInHour);
  const minutes = roundedMinutes % minutesInHour;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
