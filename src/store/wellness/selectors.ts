import { createSelector } from '@reduxjs/toolkit';

import type { DayKey } from '@/lib/dates/dayKeys';
import { listDailyValues } from '@/lib/wellness/dailyValues';
import { buildWellnessHistory } from '@/lib/wellness/history';
import { findPatterns } from '@/lib/wellness/patterns';
import { calculateRecovery } from '@/lib/wellness/recovery';
import { listShiftSpans } from '@/lib/wellness/shiftSpans';
import { summarizeWeek } from '@/lib/wellness/weekSummary';

import { selectCalls, selectCheckIns, selectShifts } from '../records/selectors';
import type { RootState } from '../types';

const selectToday = (_state: RootState, today: DayKey): DayKey => today;
const selectDayCount = (_state: RootState, _today: DayKey, dayCount: number): number => dayCount;

export const selectDailyValues = createSelector(
  [selectCheckIns, selectToday, selectDayCount],
  listDailyValues,
);

export const selectShiftSpans = createSelector([selectShifts, selectToday, selectDayCount], listShiftSpans);

const selectWellnessHistory = createSelector(
  [selectCheckIns, selectCalls, selectShifts, selectToday],
  buildWellnessHistory,
);

export const selectPatternReport = createSelector([selectWellnessHistory], findPatterns);

export const selectRecovery = createSelector([selectWellnessHistory], calculateRecovery);

export const selectWeekSummary = createSelector(
  [selectCheckIns, selectCalls, selectShifts, (_state: RootState, now: Date) => now],
  summarizeWeek,
);
