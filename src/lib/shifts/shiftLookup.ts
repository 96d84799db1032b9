import { addMilliseconds, subHours } from 'date-fns';

import type { DayKey, Instant } from '@/lib/dates/dayKeys';
import { findFirstIndexBefore, getDayWindow, sliceByWindow, type TimeWindow } from '@/lib/dates/timeWindows';

// Each lookup requires shifts sorted by starts_at in descending order, as in the store.

export type ShiftTimes = { starts_at: string; ends_at: string };

/** The 48-hour wall-clock maximum plus the largest daylight-saving change of any time zone. */
const MAX_ELAPSED_HOURS = 50;

export function getShiftWindow(shift: ShiftTimes): TimeWindow {
  return { start: shift.starts_at, end: shift.ends_at };
}

/** Returns the shifts that share any time with window, newest first. */
export function findOverlappingShifts<Item extends ShiftTimes>(
  shifts: readonly Item[],
  window: TimeWindow,
): Item[] {
  const earliestStart = subHours(window.start, MAX_ELAPSED_HOURS).toISOString();
  return sliceByWindow(shifts, 'starts_at', { start: earliestStart, end: window.end }).filter(
    (shift) => shift.ends_at > window.start,
  );
}

/** Returns the shift with starts_at <= instant < ends_at. Of overlapping shifts, the latest start wins. */
export function findCoveringShift<Item extends ShiftTimes>(
  shifts: readonly Item[],
  instant: Instant,
): Item | null {
  const window = { start: new Date(instant).toISOString(), end: addMilliseconds(instant, 1).toISOString() };
  return findOverlappingShifts(shifts, window)[0] ?? null;
}

/** Returns the first shift that starts at or after instant. */
export function findNextShift<Item extends ShiftTimes>(
  shifts: readonly Item[],
  instant: Instant,
): Item | null {
  return shifts[findFirstIndexBefore(shifts, 'starts_at', new Date(instant).toISOString()) - 1] ?? null;
}

/** Returns the shifts that start on day, newest first. */
export function findShiftsStartingOn<Item extends ShiftTimes>(shifts: readonly Item[], day: DayKey): Item[] {
  return sliceByWindow(shifts, 'starts_at', getDayWindow(day));
}
