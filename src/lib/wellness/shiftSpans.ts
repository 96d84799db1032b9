import { differenceInCalendarDays } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';

import type { DayKey } from '@/lib/dates/dayKeys';
import { getMinuteOfDay } from '@/lib/dates/wallClock';
import { mergeShiftWindows } from '@/lib/shifts/shiftHours';
import { findOverlappingShifts, type ShiftTimes } from '@/lib/shifts/shiftLookup';

import { getTrailingWindow } from './dailyValues';

/** On-duty time in fractional days from the start of a chart's first day: 1.5 is noon on its second day. */
export type ShiftSpan = { startOffset: number; endOffset: number };

/** Returns the on-duty time in the dayCount days that end with lastDay, oldest first. */
export function listShiftSpans(
  shifts: readonly ShiftTimes[],
  lastDay: DayKey,
  dayCount: number,
): ShiftSpan[] {
  const window = getTrailingWindow(lastDay, dayCount);

  function getDayOffset(timestamp: string): number {
    const date = new Date(timestamp);
    const dayOffset = differenceInCalendarDays(date, window.start) + getMinuteOfDay(date) / minutesInDay;
    return Math.min(Math.max(dayOffset, 0), dayCount);
  }

  return mergeShiftWindows(findOverlappingShifts(shifts, window)).map(({ start, end }) => ({
    startOffset: getDayOffset(start),
    endOffset: getDayOffset(end),
  }));
}
