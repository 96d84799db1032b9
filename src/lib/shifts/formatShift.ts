import { differenceInMinutes, format, isSameDay } from 'date-fns';

import { formatDuration, formatTime } from '@/lib/dates/formatting';

import type { ShiftTimes } from './shiftLookup';
import { getShiftSchedule } from './shiftSchedule';

/** `07:00 to 19:00`, or `Fri 07:00 to Sat 07:00` when the shift ends on a later day. */
export function formatShiftRange({ starts_at, ends_at }: ShiftTimes, is24Hour: boolean): string {
  const isWithinDay = isSameDay(starts_at, ends_at);
  return [starts_at, ends_at]
    .map((timestamp) => {
      const time = formatTime(timestamp, is24Hour);
      return isWithinDay ? time : `${format(timestamp, 'EEE')} ${time}`;
    })
    .join(' to ');
}

/** Returns the elapsed time, with the reason when it differs from the wall-clock duration. */
export function formatShiftDuration(times: ShiftTimes): string {
  const duration = formatDuration(
    differenceInMinutes(times.ends_at, times.starts_at, { roundingMethod: 'round' }),
  );
  const wallClockDuration = formatDuration(getShiftSchedule(times).durationMinutes);
  return duration === wallClockDuration ? duration : `${duration} with the clock change`;
}
