import { minutesInHour } from 'date-fns/constants';
import { z } from 'zod';

import type { Shift } from '@/api/generated';
import { MAX_SHIFT_HOURS } from '@/constants/limits';
import { SHIFT_TYPES } from '@/constants/shifts';
import { type DayKey, toDayKey } from '@/lib/dates/dayKeys';
import { getMinuteOfDay } from '@/lib/dates/wallClock';

import { agencyLabelSchema } from './agencyLabels';
import type { ShiftTimes } from './shiftLookup';
import { applySchedule, getShiftSchedule } from './shiftSchedule';
import { findLastSavedShift, suggestSchedule } from './suggestions';

function isEndAfterStart(times: ShiftTimes): boolean {
  return times.ends_at > times.starts_at;
}

/** Uses wall-clock time, so that a 48-hour shift across the autumn clock change (49 elapsed) is valid. */
function isWithinMaxDuration(times: ShiftTimes): boolean {
  return getShiftSchedule(times).durationMinutes <= MAX_SHIFT_HOURS * minutesInHour;
}

export function areShiftTimesValid(times: ShiftTimes): boolean {
  return isEndAfterStart(times) && isWithinMaxDuration(times);
}

export const shiftFormSchema = z.object({
  type: z.enum(SHIFT_TYPES),
  times: z
    .object({ starts_at: z.string(), ends_at: z.string() })
    .refine(
      isEndAfterStart,
      'The shift must end after it starts. For an overnight shift, check the end date.',
    )
    .refine(
      isWithinMaxDuration,
      `A shift can be at most ${MAX_SHIFT_HOURS} hours. Add the rest as a second shift.`,
    ),
  agencyLabel: agencyLabelSchema,
});

export type ShiftFormValues = z.infer<typeof shiftFormSchema>;

export function toShiftFormValues({ type, starts_at, ends_at, agency_label }: Shift): ShiftFormValues {
  return { type, times: { starts_at, ends_at }, agencyLabel: agency_label };
}

/** Returns the initial values of a new shift on day, modelled on the last saved shift. */
export function suggestShiftFormValues(shifts: readonly Shift[], day: DayKey): ShiftFormValues {
  const lastShift = findLastSavedShift(shifts);
  const type = lastShift?.type ?? 'day';
  return {
    type,
    times: applySchedule(day, suggestSchedule(shifts, type)),
    agencyLabel: lastShift?.agency_label ?? '',
  };
}

/** Keeps the wall-clock duration of valid times. Invalid times keep ends_at, so that start can correct them. */
export function moveShiftStart(times: ShiftTimes, start: Date): ShiftTimes {
  if (!areShiftTimesValid(times)) {
    return { ...times, starts_at: start.toISOString() };
  }
  return applySchedule(toDayKey(start), { ...getShiftSchedule(times), startMinute: getMinuteOfDay(start) });
}
