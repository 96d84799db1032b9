import { addDays, parseISO, startOfWeek } from 'date-fns';

/** A Date, or a timestamp in the format of `Date.toISOString()`. */
export type Instant = Date | string;

/** A calendar day in the device's time zone, as `yyyy-MM-dd`. Day keys compare as strings. */
export type DayKey = string;

export const DAYS_PER_WEEK = 7;

/** date-fns options for weeks that start on Monday. */
export const WEEK_OPTIONS = { weekStartsOn: 1 } as const;

/** Avoids date-fns' `format`, which parses its pattern on each call, because selectors run this per record. */
export function toDayKey(instant: Instant): DayKey {
  const date = new Date(instant);
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const dayOfMonth = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${dayOfMonth}`;
}

/** Returns local midnight. `new Date(day)` would return UTC midnight. */
export function parseDayKey(day: DayKey): Date {
  return parseISO(day);
}

export function addDaysToKey(day: DayKey, dayCount: number): DayKey {
  return toDayKey(addDays(parseDayKey(day), dayCount));
}

/** Returns dayCount consecutive days in ascending order. */
export function listDays(firstDay: DayKey, dayCount: number): DayKey[] {
  const firstDate = parseDayKey(firstDay);
  return Array.from({ length: dayCount }, (_, dayIndex) => toDayKey(addDays(firstDate, dayIndex)));
}

/** Returns the Monday of the week that contains day. */
export function getWeekStart(day: DayKey): DayKey {
  return toDayKey(startOfWeek(parseDayKey(day), WEEK_OPTIONS));
}

/** Returns weekCount Mondays in ascending order; the last one starts the week that contains day. */
export function listRecentWeekStarts(day: DayKey, weekCount: number): DayKey[] {
  const lastWeekStart = getWeekStart(day);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    addDaysToKey(lastWeekStart, (weekIndex + 1 - weekCount) * DAYS_PER_WEEK),
  );
}
