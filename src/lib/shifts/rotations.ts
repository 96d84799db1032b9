import { differenceInCalendarDays } from 'date-fns';

import type { Shift } from '@/api/generated';
import type { DayPattern } from '@/constants/rotations';
import { type DayKey, listDays, parseDayKey } from '@/lib/dates/dayKeys';
import { addMonthsToKey } from '@/lib/dates/months';

import { normalizeAgencyLabel } from './agencyLabels';
import { areShiftTimesValid } from './shiftForm';
import { findOverlappingShifts, getShiftWindow } from './shiftLookup';
import { applySchedule, inferShiftType, type ShiftSchedule } from './shiftSchedule';

export type Rotation = {
  dayPattern: DayPattern;
  /** The day of dayPattern[0]. */
  firstDay: DayKey;
  schedule: ShiftSchedule;
  monthCount: number;
  agencyLabel: string;
};

export type PlannedShift = Pick<Shift, 'starts_at' | 'ends_at' | 'type' | 'agency_label'>;

export type RotationPlan = {
  /** Newest first. */
  newShifts: PlannedShift[];
  duplicateCount: number;
  /** The series of the duplicates, which newShifts extend; null when they start a new series. */
  existingSeriesId: string | null;
};

/** Returns every shift of the rotation, newest first like the store's list. */
export function expandRotation({
  dayPattern,
  firstDay,
  schedule,
  monthCount,
  agencyLabel,
}: Rotation): PlannedShift[] {
  const endDay = addMonthsToKey(firstDay, monthCount);
  const dayCount = differenceInCalendarDays(parseDayKey(endDay), parseDayKey(firstDay));
  const type = inferShiftType(schedule);
  const shifts = listDays(firstDay, dayCount)
    .filter((_, dayIndex) => dayPattern[dayIndex % dayPattern.length])
    .map((day) => ({ ...applySchedule(day, schedule), type, agency_label: agencyLabel }));
  // A shift inside the hour that the spring clock change skips has no duration.
  return shifts.filter(areShiftTimesValid).reverse();
}

/** A duplicate has identical times, or overlaps plannedShift at the same agency. */
function findDuplicate(existingShifts: readonly Shift[], plannedShift: PlannedShift): Shift | undefined {
  return findOverlappingShifts(existingShifts, getShiftWindow(plannedShift)).find(
    (shift) =>
      (shift.starts_at === plannedShift.starts_at && shift.ends_at === plannedShift.ends_at) ||
      normalizeAgencyLabel(shift.agency_label) === normalizeAgencyLabel(plannedShift.agency_label),
  );
}

/** Returns the rotationShifts that existingShifts (newest first) lacks, so applying a rotation is idempotent. */
export function planRotation(
  existingShifts: readonly Shift[],
  rotationShifts: readonly PlannedShift[],
): RotationPlan {
  const plan: RotationPlan = { newShifts: [], duplicateCount: 0, existingSeriesId: null };
  for (const plannedShift of rotationShifts) {
    const duplicate = findDuplicate(existingShifts, plannedShift);
    if (duplicate) {
      plan.duplicateCount += 1;
      plan.existingSeriesId ??= duplicate.series_id;
    } else {
      plan.newShifts.push(plannedShift);
    }
  }
  return plan;
}

/** Returns firstShift and the later shifts of its series. */
export function listRestOfSeries(shifts: readonly Shift[], firstShift: Shift): Shift[] {
  if (firstShift.series_id === null) {
    return [firstShift];
  }
  return shifts.filter(
    (shift) => shift.series_id === firstShift.series_id && shift.starts_at >= firstShift.starts_at,
  );
}
