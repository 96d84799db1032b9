import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DayKey } from '@/lib/dates/dayKeys';

type FollowUpsState = { dismissedDaysByCallId: Record<string, DayKey> };

const initialState: FollowUpsState = { dismissedDaysByCallId: {} };

/** A dismissal removes one day's card and notification on this device. The call's later follow-ups still appear. */
export const followUpsSlice = createSlice({
  name: 'followUps',
  initialState,
  reducers: {
    followUpDismissed(state, { payload }: PayloadAction<{ callId: string; day: DayKey }>) {
      state.dismissedDaysByCallId[payload.callId] = payload.day;
    },
  },
});

export const { followUpDismissed } = followUpsSlice.actions;
