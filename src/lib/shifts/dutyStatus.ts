import { addHours, subHours } from 'date-fns';

import type { Call, Shift } from '@/api/generated';
import { MAX_SHIFT_HOURS } from '@/constants/limits';
import { toDayKey } from '@/lib/dates/dayKeys';
import { getDayWindow, sliceByWindow, type TimeWindow } from '@/lib/dates/timeWindows';

import { mergeShiftWindows } from './shiftHours';
import { findCoveringShift, findNextShift, findOverlappingShifts, getShiftWindow } from './shiftLookup';

export type OnDutyStatus = { kind: 'onDuty'; shift: Shift; window: TimeWindow; calls: Call[] };

type DutyStatus =
  OnDutyStatus | { kind: 'offDuty'; nextShift: Shift } | { kind: 'unscheduled'; hasWorkedToday: boolean };

/** Extends shift over adjacent shifts of its agency, because a 48/96 rotation stores 48 hours as two shifts. */
function findDutyWindow(shifts: readonly Shift[], shift: Shift): TimeWindow {
  const nearbyShifts = findOverlappingShifts(shifts, {
    start: subHours(shift.starts_at, MAX_SHIFT_HOURS).toISOString(),
    end: addHours(shift.ends_at, MAX_SHIFT_HOURS).toISOString(),
  }).filter((nearbyShift) => nearbyShift.agency_label === shift.agency_label);
  return (
    mergeShiftWindows(nearbyShifts).find((window) => window.end >= shift.ends_at) ?? getShiftWindow(shift)
  );
}

/** Both lists are newest first. */
export function getDutyStatus(calls: readonly Call[], shifts: readonly Shift[], now: Date): DutyStatus {
  const shift = findCoveringShift(shifts, now);
  if (shift) {
    const window = findDutyWindow(shifts, shift);
    return { kind: 'onDuty', shift, window, calls: sliceByWindow(calls, 'occurred_at', window) };
  }
  const nextShift = findNextShift(shifts, now);
  if (nextShift) {
    return { kind: 'offDuty', nextShift };
  }
  const todayShifts = findOverlappingShifts(shifts, getDayWindow(toDayKey(now)));
  return { kind: 'unscheduled', hasWorkedToday: todayShifts.length > 0 };
}
