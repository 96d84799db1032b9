import { minutesInDay, minutesInHour } from 'date-fns/constants';

import type { ShiftType } from '@/api/generated';
import type { DayKey } from '@/lib/dates/dayKeys';
import { combineDayAndMinute, getMinuteOfDay, getWallClockMinutes } from '@/lib/dates/wallClock';

import type { ShiftTimes } from './shiftLookup';

/** A shift's times without a date. Both fields are wall-clock minutes; startMinute counts from midnight. */
export type ShiftSchedule = { startMinute: number; durationMinutes: number };

const DAYTIME_MINUTES = { start: 6 * minutesInHour, end: 21 * minutesInHour };

export function getShiftSchedule(times: ShiftTimes): ShiftSchedule {
  return {
    startMinute: getMinuteOfDay(times.starts_at),
    durationMinutes: getWallClockMinutes(times.starts_at, times.ends_at),
  };
}

/** The local start and end times are the same on every day, also across a daylight-saving change. */
export function applySchedule(day: DayKey, { startMinute, durationMinutes }: ShiftSchedule): ShiftTimes {
  return {
    starts_at: combineDayAndMinute(day, startMinute).toISOString(),
    ends_at: combineDayAndMinute(day, startMinute + durationMinutes).toISOString(),
  };
}

/** Returns the minutes until a clock next shows endMinute: a full day when it equals startMinute. */
export function getMinutesUntil(startMinute: number, endMinute: number): number {
  return endMinute > startMinute ? endMinute - startMinute : endMinute - startMinute + minutesInDay;
}

/** A shift under 24 hours is a day or night shift according to its midpoint. */
export function inferShiftType({ startMinute, durationMinutes }: ShiftSchedule): ShiftType {
  if (durationMinutes >= minutesInDay) {
    return '24h';
  }
  const midpointMinute = (startMinute + durationMinutes / 2) % minutesInDay;
  return midpointMinute >= DAYTIME_MINUTES.start && midpointMinute < DAYTIME_MINUTES.end ? 'day' : 'night';
}
