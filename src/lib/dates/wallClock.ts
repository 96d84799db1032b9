import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import { type DayKey, type Instant, parseDayKey } from './dayKeys';

/** Returns the minutes after midnight that a local clock shows at instant. */
export function getMinuteOfDay(instant: Instant): number {
  const date = new Date(instant);
  return date.getHours() * minutesInHour + date.getMinutes();
}

/** Returns the instant at which a local clock shows minuteOfDay on day. 1440 or more selects a later day. */
export function combineDayAndMinute(day: DayKey, minuteOfDay: number): Date {
  const date = parseDayKey(day);
  date.setHours(0, minuteOfDay);
  return date;
}

/** Returns the difference between two local clock readings, which ignores a daylight-saving change. */
export function getWallClockMinutes(start: Instant, end: Instant): number {
  const startDate = new Date(start);
  const endDate = new Date(end);
  const elapsedMinutes = (endDate.getTime() - startDate.getTime()) / millisecondsInMinute;
  return elapsedMinutes + startDate.getTimezoneOffset() - endDate.getTimezoneOffset();
}
