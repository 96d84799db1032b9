import { startOfYear } from 'date-fns';

import { addDaysToKey, type DayKey, parseDayKey, toDayKey } from '@/lib/dates/dayKeys';
import { formatDayWithYear } from '@/lib/dates/formatting';

/** Both days are inclusive. */
export type DayRange = { firstDay: DayKey; lastDay: DayKey };

/** Accepts the two days in either order. */
export function createDayRange(day: DayKey, otherDay: DayKey): DayRange {
  return day <= otherDay ? { firstDay: day, lastDay: otherDay } : { firstDay: otherDay, lastDay: day };
}

export function listDayRangePresets(today: DayKey): { label: string; range: DayRange }[] {
  return [
    { label: 'Today', range: createDayRange(today, today) },
    ...[7, 30, 90].map((dayCount) => ({
      label: `Last ${dayCount} days`,
      range: createDayRange(addDaysToKey(today, 1 - dayCount), today),
    })),
    { label: 'This year', range: createDayRange(toDayKey(startOfYear(parseDayKey(today))), today) },
  ];
}

export function findPresetLabel({ firstDay, lastDay }: DayRange, today: DayKey): string | undefined {
  return listDayRangePresets(today).find(
    ({ range }) => range.firstDay === firstDay && range.lastDay === lastDay,
  )?.label;
}

/** `Last 7 days`, `Jan 3, 2027` or `Jan 3, 2027 – Jan 9, 2027` */
export function formatDayRange(range: DayRange, today: DayKey): string {
  const days = [...new Set([range.firstDay, range.lastDay])];
  return findPresetLabel(range, today) ?? days.map(formatDayWithYear).join(' – ');
}
