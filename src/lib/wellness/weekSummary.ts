import type { Call, CheckIn, Shift } from '@/api/generated';
import { addDaysToKey, DAYS_PER_WEEK, getWeekStart, toDayKey } from '@/lib/dates/dayKeys';
import { getWeekWindow, sliceByWindow } from '@/lib/dates/timeWindows';
import { sumShiftHours } from '@/lib/shifts/shiftHours';

import { listDailyValues } from './dailyValues';
import { createSample } from './statistics';

type WeekSummary = { callCount: number; workedHours: number; meanSleepHours: number | null };

/** Summarizes the week of now, without the shift hours that are still ahead. Returns null for an empty week. */
export function summarizeWeek(
  checkIns: readonly CheckIn[],
  calls: readonly Call[],
  shifts: readonly Shift[],
  now: Date,
): WeekSummary | null {
  const today = toDayKey(now);
  const window = getWeekWindow(today);
  const lastDay = addDaysToKey(getWeekStart(today), DAYS_PER_WEEK - 1);
  const callCount = sliceByWindow(calls, 'occurred_at', window).length;
  const workedHours = sumShiftHours(shifts, { start: window.start, end: now.toISOString() });
  const sleepSample = createSample(listDailyValues(checkIns, lastDay, DAYS_PER_WEEK), 'sleep');
  if (callCount === 0 && workedHours === 0 && !sleepSample) {
    return null;
  }
  return { callCount, workedHours, meanSleepHours: sleepSample?.mean ?? null };
}
