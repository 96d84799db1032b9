import type { LocalNotification } from '@/lib/notifications/localNotifications';

import { mergeShiftWindows } from './shiftHours';
import type { ShiftTimes } from './shiftLookup';

/**
 * Returns a reminder for each time that the user goes off duty. Adjacent or overlapping shifts, such as the
 * two days of a 48/96 rotation, share one.
 */
export function listEndOfShiftReminders(shifts: readonly ShiftTimes[]): LocalNotification[] {
  return mergeShiftWindows(shifts).map((window) => ({
    triggerAt: window.end,
    target: { kind: 'endOfShift' },
  }));
}
