import { type DayKey, listRecentWeekStarts } from '@/lib/dates/dayKeys';
import { getWeekWindow, sliceByWindow } from '@/lib/dates/timeWindows';

import { sumShiftHours } from './shiftHours';
import type { ShiftTimes } from './shiftLookup';

export type WeeklyLoad = {
  weekStart: DayKey;
  callCount: number;
  /** Includes shifts that are scheduled later in the week. */
  shiftHours: number;
};

/** Returns weekCount weeks in ascending order, ending with the week of today. Both lists are newest first. */
export function calculateWeeklyLoads(
  calls: readonly { occurred_at: string }[],
  shifts: readonly ShiftTimes[],
  today: DayKey,
  weekCount: number,
): WeeklyLoad[] {
  return listRecentWeekStarts(today, weekCount).map((weekStart) => {
    const window = getWeekWindow(weekStart);
    return {
      weekStart,
      callCount: sliceByWindow(calls, 'occurred_at', window).length,
      shiftHours: sumShiftHours(shifts, window),
    };
  });
}
