import { createSelector } from '@reduxjs/toolkit';

import type { Call, Shift } from '@/api/generated';
import { DISPATCH_TYPES } from '@/constants/callTypes';
import { findCoveringShift } from '@/lib/shifts/shiftLookup';
import { selectCalls, selectCheckIns, selectShiftById, selectShifts } from '@/store/records/selectors';
import type { RootState } from '@/store/types';

const RECENT_CALL_COUNT = 20;
const HOME_CALL_COUNT = 3;

/** Omits the calls that are hidden from Home. */
export const selectRecentCalls = createSelector([selectCalls], (calls) =>
  calls.filter((call) => !call.is_hidden_from_home).slice(0, RECENT_CALL_COUNT),
);

export const selectHomeCalls = createSelector([selectRecentCalls], (calls) =>
  calls.slice(0, HOME_CALL_COUNT),
);

/** The types that occur in the logbook, in catalog order. */
export const selectLoggedDispatchTypes = createSelector([selectCalls], (calls) => {
  const loggedTypes = new Set(calls.map((call) => call.dispatch_type));
  return DISPATCH_TYPES.filter((type) => loggedTypes.has(type));
});

export const selectCallCheckIn = createSelector(
  [selectCheckIns, (_state: RootState, callId: string) => callId],
  (checkIns, callId) => checkIns.find((checkIn) => checkIn.call_id === callId),
);

export function selectCallShift(state: RootState, call: Call): Shift | null {
  return selectShiftById(state, call.shift_id) ?? findCoveringShift(selectShifts(state), call.occurred_at);
}
