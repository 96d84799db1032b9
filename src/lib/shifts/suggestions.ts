import { descending, greatest, sort } from 'd3-array';
import { minutesInHour } from 'date-fns/constants';

import type { Shift, ShiftType } from '@/api/generated';
import { DEFAULT_SHIFT_SCHEDULES } from '@/constants/shifts';

import { normalizeAgencyLabel } from './agencyLabels';
import { getShiftSchedule, type ShiftSchedule } from './shiftSchedule';

const MAX_AGENCY_SUGGESTIONS = 4;

/** A rotation's unedited shifts have the earliest updated_at, so any shift that the user saved precedes them. */
export function findLastSavedShift(shifts: readonly Shift[]): Shift | undefined {
  return greatest(shifts, (shift) => shift.updated_at);
}

/** Returns the schedule of the last saved shift of this type, or the type's default. */
export function suggestSchedule(shifts: readonly Shift[], type: ShiftType): ShiftSchedule {
  const lastShift = findLastSavedShift(shifts.filter((shift) => shift.type === type));
  if (lastShift) {
    return getShiftSchedule(lastShift);
  }
  const { startHour, shiftHours } = DEFAULT_SHIFT_SCHEDULES[type];
  return { startMinute: startHour * minutesInHour, durationMinutes: shiftHours * minutesInHour };
}

/** Returns distinct, non-empty agency labels, most recently saved first. */
export function suggestAgencyLabels(shifts: readonly Shift[]): string[] {
  const labelsByKey = new Map<string, string>();
  const sortedShifts = sort(shifts, (first, second) => descending(first.updated_at, second.updated_at));
  for (const { agency_label } of sortedShifts) {
    const key = normalizeAgencyLabel(agency_label);
    if (key !== '' && !labelsByKey.has(key)) {
      labelsByKey.set(key, agency_label);
    }
  }
  return [...labelsByKey.values()].slice(0, MAX_AGENCY_SUGGESTIONS);
}
