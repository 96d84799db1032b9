import { createSelector } from '@reduxjs/toolkit';

import type { DayKey } from '@/lib/dates/dayKeys';
import { BURNOUT_WEEK_COUNT, evaluateBurnoutFlag } from '@/lib/shifts/burnoutFlag';
import { getDayDetail } from '@/lib/shifts/dayDetail';
import { getDutyStatus } from '@/lib/shifts/dutyStatus';
import { suggestAgencyLabels } from '@/lib/shifts/suggestions';
import { calculateWeeklyLoads } from '@/lib/shifts/weeklyLoad';

import { selectCalls, selectShifts } from '../records/selectors';
import type { RootState } from '../types';

/** The current week and the eight before it, in ascending order. */
export const selectWeeklyLoads = createSelector(
  [selectCalls, selectShifts, (_state: RootState, today: DayKey) => today],
  (calls, shifts, today) => calculateWeeklyLoads(calls, shifts, today, BURNOUT_WEEK_COUNT),
);

export const selectBurnoutFlag = createSelector([selectWeeklyLoads], evaluateBurnoutFlag);

export const selectDutyStatus = createSelector(
  [selectCalls, selectShifts, (_state: RootState, now: Date) => now],
  getDutyStatus,
);

export const selectDayDetail = createSelector(
  [selectCalls, selectShifts, (_state: RootState, day: DayKey) => day],
  getDayDetail,
);

export const selectAgencySuggestions = createSelector([selectShifts], suggestAgencyLabels);
