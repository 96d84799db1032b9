import { createSelector } from '@reduxjs/toolkit';

import type { Call } from '@/api/generated';
import { createAgencyPredicate, listAgencyLabels } from '@/lib/analytics/agencies';
import { countCalls } from '@/lib/analytics/callCounts';
import { calculateCareerTotals } from '@/lib/analytics/careerTotals';
import { calculateSkillExposure } from '@/lib/analytics/skillExposure';
import { buildYearGrid } from '@/lib/analytics/yearGrid';
import { type DayRange, sliceByDayRange } from '@/lib/calls/dayRanges';
import type { DayKey } from '@/lib/dates/dayKeys';

import { selectCalls, selectShifts, selectSkillEntries } from '../records/selectors';
import { selectSkillLog } from '../skills/selectors';
import type { RootState } from '../types';

/** A null field does not restrict the records. */
export type AnalyticsFilter = { range: DayRange | null; agencyLabel: string | null };

const selectFilter = (_state: RootState, filter: AnalyticsFilter): AnalyticsFilter => filter;

export function selectFirstCall(state: RootState): Call | undefined {
  return selectCalls(state).at(-1);
}

export const selectAgencyLabels = createSelector([selectShifts], listAgencyLabels);

export const selectCallCounts = createSelector(
  [selectCalls, selectShifts, selectFilter],
  (calls, shifts, { range, agencyLabel }) => {
    const isAtAgency = createAgencyPredicate(shifts, agencyLabel);
    const periodCalls = sliceByDayRange(calls, 'occurred_at', range);
    return countCalls(periodCalls.filter((call) => isAtAgency(call.occurred_at, call.shift_id)));
  },
);

export const selectSkillExposure = createSelector(
  [selectSkillLog, selectShifts, selectFilter],
  (skills, shifts, { range, agencyLabel }) => {
    const isAtAgency = createAgencyPredicate(shifts, agencyLabel);
    const matchingSkills = sliceByDayRange(skills, 'performedAt', range).filter(({ performedAt, call }) =>
      isAtAgency(performedAt, call?.shift_id ?? null),
    );
    return calculateSkillExposure(matchingSkills, range);
  },
);

export const selectYearGrid = createSelector(
  [selectCalls, (_state: RootState, firstDay: DayKey) => firstDay],
  buildYearGrid,
);

export const selectCareerTotals = createSelector(
  [selectCalls, selectShifts, selectSkillEntries, (_state: RootState, now: Date) => now],
  calculateCareerTotals,
);
