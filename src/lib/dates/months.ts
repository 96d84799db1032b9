import { addMonths, eachWeekOfInterval, endOfMonth, startOfMonth } from 'date-fns';

import { type DayKey, DAYS_PER_WEEK, listDays, parseDayKey, toDayKey, WEEK_OPTIONS } from './dayKeys';

export function getMonthStart(day: DayKey): DayKey {
  return toDayKey(startOfMonth(parseDayKey(day)));
}

export function addMonthsToKey(day: DayKey, monthCount: number): DayKey {
  return toDayKey(addMonths(parseDayKey(day), monthCount));
}

/** Returns the month's Monday-to-Sunday rows. A day of an adjacent month is null. */
export function listMonthWeeks(monthStart: DayKey): (DayKey | null)[][] {
  const start = parseDayKey(monthStart);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, WEEK_OPTIONS).map((weekStart) =>
    listDays(toDayKey(weekStart), DAYS_PER_WEEK).map((day) =>
      getMonthStart(day) === monthStart ? day : null,
    ),
  );
}
