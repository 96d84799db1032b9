import { millisecondsInHour } from 'date-fns/constants';

import type { TimeWindow } from '@/lib/dates/timeWindows';

import { findOverlappingShifts, type ShiftTimes } from './shiftLookup';

/** Merges overlapping and adjacent shifts (newest first) into disjoint on-duty windows, oldest first. */
export function mergeShiftWindows(shifts: readonly ShiftTimes[]): TimeWindow[] {
  const windows: TimeWindow[] = [];
  for (const shift of [...shifts].reverse()) {
    const lastWindow = windows.at(-1);
    if (!lastWindow || shift.starts_at > lastWindow.end) {
      windows.push({ start: shift.starts_at, end: shift.ends_at });
    } else if (shift.ends_at > lastWindow.end) {
      lastWindow.end = shift.ends_at;
    }
  }
  return windows;
}

/** Returns the elapsed on-duty hours inside window. Time that several shifts cover counts once. */
export function sumShiftHours(shifts: readonly ShiftTimes[], window: TimeWindow): number {
  let totalMs = 0;
  for (const dutyWindow of mergeShiftWindows(findOverlappingShifts(shifts, window))) {
    const startMs = Math.max(Date.parse(dutyWindow.start), Date.parse(window.start));
    const endMs = Math.min(Date.parse(dutyWindow.end), Date.parse(window.end));
    totalMs += endMs - startMs;
  }
  return totalMs / millisecondsInHour;
}
