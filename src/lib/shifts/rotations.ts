import { differenceInCalendarDays } from 'date-fns';
import { v5 as uuidV5 } from 'uuid';

import type { Shift } from '@/api/generated';
import type { DayPattern } from '@/constants/rotations';
import { type DayKey, listDays, parseDayKey } from '@/lib/dates/dayKeys';
import { addMonthsToKey } from '@/lib/dates/months';

import { normalizeAgencyLabel } from './agencyLabels';
import { areShiftTimesValid } from './shiftForm';
import { findOverlappingShifts, getShiftWindow, type ShiftTimes } from './shiftLookup';
import { applySchedule, inferShiftType, type ShiftSchedule } from './shiftSchedule';

export type Rotation = {
  dayPattern: DayPattern;
  /** The day of dayPattern[0]. */
  firstDay: DayKey;
  schedule: ShiftSchedule;
  monthCount: number;
  agencyLabel: string;
};

export type PlannedShift = Pick<Shift, 'id' | 'starts_at' | 'ends_at' | 'type' | 'agency_label'>;

export type RotationPlan = {
  /** Newest first. */
  newShifts: PlannedShift[];
  duplicateCount: number;
  /** The number of the rotation's shifts that the user has deleted. */
  deletedCount: number;
  /** Whether newShifts includes the deleted shifts. */
  restoresDeleted: boolean;
  /** The series of the duplicates, or else the id of the rotation's first shift. Null for an empty rotation. */
  seriesId: string | null;
};

export type DeletionOptions = {
  deletedIds?: ReadonlySet<string>;
  /** Defaults to true only when none of the rotation's shifts remains, because the user is then starting over. */
  shouldRestoreDeleted?: boolean;
};

const SHIFT_ID_NAMESPACE = '6f1d2c0e-8a4b-4c57-9d3e-2b7a5e90c1f4';

/**
 * The id derives from the scheduled times. Two offline devices that apply one rotation therefore write the same
 * records, and a shift that was moved for a trade still identifies its original day.
 */
function deriveShiftId({ starts_at, ends_at }: ShiftTimes): string {
  return uuidV5(`${starts_at}/${ends_at}`, SHIFT_ID_NAMESPACE);
}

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
  const shiftTimes = listDays(firstDay, dayCount)
    .filter((_, dayIndex) => dayPattern[dayIndex % dayPattern.length])
    .map((day) => applySchedule(day, schedule))
    // A shift inside the hour that the spring clock change skips has no duration.
    .filter(areShiftTimesValid);
  return shiftTimes
    .reverse()
    .map((times) => ({ ...times, id: deriveShiftId(times), type, agency_label: agencyLabel }));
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
  { deletedIds, shouldRestoreDeleted }: DeletionOptions = {},
): RotationPlan {
  const existingShiftsById = new Map(existingShifts.map((shift) => [shift.id, shift]));
  const restoresDeleted =
    shouldRestoreDeleted ?? !rotationShifts.some(({ id }) => existingShiftsById.has(id));
  const plan: RotationPlan = {
    newShifts: [],
    duplicateCount: 0,
    deletedCount: 0,
    restoresDeleted,
    seriesId: null,
  };
  for (const plannedShift of rotationShifts) {
    const duplicate = existingShiftsById.get(plannedShift.id) ?? findDuplicate(existingShifts, plannedShift);
    if (duplicate) {
      plan.duplicateCount += 1;
      plan.seriesId ??= duplicate.series_id;
    } else if (deletedIds?.has(plannedShift.id)) {
      plan.deletedCount += 1;
      if (restoresDeleted) {
        plan.newShifts.push(plannedShift);
      }
    } else {
      plan.newShifts.push(plannedShift);
    }
  }
  plan.seriesId ??= rotationShifts.at(-1)?.id ?? null;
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
