import type { Shift } from '@/api/generated';
import { type DeletionOptions, expandRotation, planRotation, type Rotation } from '@/lib/shifts/rotations';
import type { ShiftFormValues } from '@/lib/shifts/shiftForm';
import { getDeviceTimeZone } from '@/services/timeZone';

import { selectShiftById, selectShifts } from '../records/selectors';
import { saveGeneratedRecords, saveRecord } from '../records/thunks';
import type { AppThunk } from '../types';

/** tz is the zone in which the form validated the times, so that the server reaches the same result. */
export function saveShift(shiftId: string, values: ShiftFormValues): AppThunk<Promise<Shift>> {
  return (dispatch, getState) =>
    dispatch(
      saveRecord('shifts', {
        id: shiftId,
        ...values.times,
        type: values.type,
        agency_label: values.agencyLabel,
        tz: getDeviceTimeZone(),
        series_id: selectShiftById(getState(), shiftId)?.series_id ?? null,
      }),
    );
}

/** Resolves to the number of added shifts, which excludes those that are already stored. */
export function applyRotation(
  rotation: Rotation,
  options: Pick<DeletionOptions, 'shouldRestoreDeleted'>,
): AppThunk<Promise<number>> {
  return (dispatch, getState) =>
    dispatch(
      saveGeneratedRecords('shifts', (deletedIds) => {
        const plan = planRotation(selectShifts(getState()), expandRotation(rotation), {
          ...options,
          deletedIds,
        });
        const tz = getDeviceTimeZone();
        return plan.newShifts.map((shift) => ({ ...shift, series_id: plan.seriesId, tz }));
      }),
    );
}

export function readDeletedShiftIds(): AppThunk<Promise<ReadonlySet<string> | undefined>> {
  return async (_dispatch, _getState, { account }) =>
    account?.database.runExclusive((tables) => tables.readDeletedIds('shifts'));
}
