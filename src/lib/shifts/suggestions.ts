import { descending, greatest, min, rollup, sort } from 'd3-array';
import { minutesInHour } from 'date-fns/constants';

import type { Shift, ShiftType } from '@/api/generated';
import { GENERATED_RECORD_VERSION } from '@/constants/recordTypes';
import { DEFAULT_SHIFT_SCHEDULES } from '@/constants/shifts';

import { normalizeAgencyLabel } from './agencyLabels';
import { getShiftSchedule, type ShiftSchedule } from './shiftSchedule';

const MAX_AGENCY_SUGGESTIONS = 4;

/** A generated shift has no save time, so the start of its series is used instead. */
function createSaveTimeGetter(shifts: readonly Shift[]): (shift: Shift) => string | undefined {
  const startsBySeriesId = rollup(
    shifts,
    (seriesShifts) => min(seriesShifts, (shift) => shift.starts_at),
    (shift) => shift.series_id,
  );
  return ({ updated_at, series_id }) =>
    updated_at === GENERATED_RECORD_VERSION ? startsBySeriesId.get(series_id) : updated_at;
}

export function findLastSavedShift(shifts: readonly Shift[]): Shift | undefined {
  return greatest(shifts, createSaveTimeGetter(shifts));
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
  const getSaveTime = createSaveTimeGetter(shifts);
  const sortedShifts = sort(shifts, (first, second) => descending(getSaveTime(first), getSaveTime(second)));
  for (const { agency_label } of sortedShifts) {
    const key = normalizeAgencyLabel(agency_label);
    if (key !== '' && !labelsByKey.has(key)) {
      labelsByKey.set(key, agency_label);
    }
  }
  return [...labelsByKey.values()].slice(0, MAX_AGENCY_SUGGESTIONS);
}
