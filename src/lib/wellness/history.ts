import type { Call, CheckIn, Shift } from '@/api/generated';
import { HISTORY_DAY_COUNT } from '@/constants/patterns';
import type { DayKey } from '@/lib/dates/dayKeys';
import { sliceByWindow } from '@/lib/dates/timeWindows';
import { findOverlappingShifts } from '@/lib/shifts/shiftLookup';

import { type DailyValues, getTrailingWindow, listDailyValues } from './dailyValues';

/** The input of patterns and recovery. days is ascending; calls and shifts are newest first. */
export type WellnessHistory = { days: DailyValues[]; calls: Call[]; shifts: Shift[] };

/** The first days can follow a call or a shift from up to 48 hours before them, across a clock change. */
const LOOKBACK_DAY_COUNT = 3;

/** Each list must be newest first, as in the store. */
export function buildWellnessHistory(
  checkIns: readonly CheckIn[],
  calls: readonly Call[],
  shifts: readonly Shift[],
  today: DayKey,
): WellnessHistory {
  const eventWindow = getTrailingWindow(today, HISTORY_DAY_COUNT + LOOKBACK_DAY_COUNT);
  return {
    days: listDailyValues(checkIns, today, HISTORY_DAY_COUNT),
    calls: sliceByWindow(calls, 'occurred_at', eventWindow),
    shifts: findOverlappingShifts(shifts, eventWindow),
  };
}
