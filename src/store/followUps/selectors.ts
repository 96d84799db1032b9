import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { DayKey } from '@/lib/dates/dayKeys';
import { createFollowUpNotification, listFollowUps } from '@/lib/followUps/followUps';

import { selectCalls } from '../records/selectors';
import type { RootState } from '../types';

/** Keeps its reference when another call changes, so that saving a call does not reschedule notifications. */
const selectFollowUpCalls = createSelector(
  [selectCalls],
  (calls) => calls.filter((call) => call.has_follow_up),
  {
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

const selectActiveFollowUps = createSelector(
  [selectFollowUpCalls, (state: RootState) => state.followUps.dismissedDaysByCallId],
  (calls, dismissedDaysByCallId) =>
    calls.flatMap(listFollowUps).filter(({ call, day }) => dismissedDaysByCallId[call.id] !== day),
);

export const selectFollowUpNotifications = createSelector([selectActiveFollowUps], (followUps) =>
  followUps.map(createFollowUpNotification),
);

export const selectDueFollowUps = createSelector(
  [selectActiveFollowUps, (_state: RootState, today: DayKey) => today],
  (followUps, today) => followUps.filter(({ day }) => day === today),
);
