import { startOfYear } from 'date-fns';
import { monthsInYear } from 'date-fns/constants';

import { addDaysToKey, type DayKey, parseDayKey, toDayKey } from '@/lib/dates/dayKeys';
import { formatDayWithYear } from '@/lib/dates/formatting';
import { addMonthsToKey } from '@/lib/dates/months';
import { getDayWindow, sliceByWindow } from '@/lib/dates/timeWindows';

/** Both days are inclusive. */
export type DayRange = { firstDay: DayKey; lastDay: DayKey };

/** Accepts the two days in either order. */
export function createDayRange(day: DayKey, otherDay: DayKey): DayRange {
  return day <= otherDay ? { firstDay: day, lastDay: otherDay } : { firstDay: otherDay, lastDay: day };
}

/** Returns the dayCount days that end with today. */
export function getRecentDayRange(today: DayKey, dayCount: number): DayRange {
  return { firstDay: addDaysToKey(today, 1 - dayCount), lastDay: today };
}

/** Returns the 12 months that end with today. */
export function getTrailingYearRange(today: DayKey): DayRange {
  return { firstDay: addDaysToKey(addMonthsToKey(today, -monthsInYear), 1), lastDay: today };
}

/** Returns every record when range is null. records must be sorted by timestampField, newest first. */
export function sliceByDayRange<Field extends string, Item extends Record<Field, string>>(
  records: readonly Item[],
  timestampField: Field,
  range: DayRange | null,
): readonly Item[] {
  if (range === null) {
    return records;
  }
  const window = { start: getDayWindow(range.firstDay).start, end: getDayWindow(range.lastDay).end };
  return sliceByWindow(records, timestampField, window);
}

export function listDayRangePresets(today: DayKey): { label: string; range: DayRange }[] {
  return [
    { label: 'Today', range: createDayRange(today, today) },
    ...[7, 30, 90].map((dayCount) => ({
      label: `Last ${dayCount} days`,
      range: getRecentDayRange(today, dayCount),
    })),
    { label: 'Last 12 months', range: getTrailingYearRange(today) },
    { label: 'This year', range: createDayRange(toDayKey(startOfYear(parseDayKey(today))), today) },
  ];
}

export function findPresetLabel({ firstDay, lastDay }: DayRange, today: DayKey): string | undefined {
  return listDayRangePresets(today).find(
    ({ range }) => range.firstDay === firstDay && range.lastDay === lastDay,
  )?.label;
}

/** `Jan 3, 2027` or `Jan 3, 2027 – Jan 9, 2027` */
export function formatRangeDays({ firstDay, lastDay }: DayRange): string {
  return [...new Set([firstDay, lastDay])].map(formatDayWithYear).join(' – ');
}

/** `All time` for null, a preset's label such as `Last 7 days`, or the days of range. */
export function formatDayRange(range: DayRange | null, today: DayKey): string {
  return range === null ? 'All time' : (findPresetLabel(range, today) ?? formatRangeDays(range));
}
