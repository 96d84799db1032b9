import { createSelector } from '@reduxjs/toolkit';

import type { LocalNotification } from '@/lib/notifications/localNotifications';
import { listEndOfShiftReminders } from '@/lib/shifts/reminderSchedule';

import { selectFollowUpNotifications } from '../followUps/selectors';
import { selectPreferences } from '../preferences/slice';
import { selectShifts } from '../records/selectors';
import type { RootState } from '../types';

export function selectIsShiftReminderEnabled(state: RootState): boolean {
  return selectPreferences(state).isShiftReminderEnabled;
}

/** Every notification that the user has asked for, in any order and including past ones. */
export const selectRequestedNotifications = createSelector(
  [selectShifts, selectIsShiftReminderEnabled, selectFollowUpNotifications],
  (shifts, isShiftReminderEnabled, followUpNotifications): LocalNotification[] => [
    ...(isShiftReminderEnabled ? listEndOfShiftReminders(shifts) : []),
    ...followUpNotifications,
  ],
);
