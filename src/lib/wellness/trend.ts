import { max, mean, range } from 'd3-array';

import { RATING_LIMITS } from '@/constants/limits';
import type { Measure } from '@/constants/trends';
import { DAYS_PER_WEEK } from '@/lib/dates/dayKeys';
import { formatNumericDay, formatWeekday } from '@/lib/dates/formatting';

import { type DailyValues, listMeasuredValues } from './dailyValues';

/** offset is in days from the start of the chart, so the middle of the first day is 0.5. A null value is a gap. */
export type TrendPoint = { offset: number; value: number | null };

type DayTick = { offset: number; label: string };

/** Above this many days, a line through every day is too dense to read on a phone. */
const MAX_DAILY_LINE_DAY_COUNT = 30;
const DAY_TICK_COUNT = 5;
const MIN_SLEEP_AXIS_HOURS = 10;

export function isAveragedByWeek(days: readonly DailyValues[]): boolean {
  return days.length > MAX_DAILY_LINE_DAY_COUNT;
}

export function listDailyPoints(days: readonly DailyValues[], measure: Measure): TrendPoint[] {
  return days.map((values, dayIndex) => ({ offset: dayIndex + 0.5, value: values[measure] }));
}

/** Returns the mean of each 7 days in ascending order. The last period ends with the last day. */
export function listWeeklyPoints(days: readonly DailyValues[], measure: Measure): TrendPoint[] {
  return range(days.length, 0, -DAYS_PER_WEEK)
    .reverse()
    .map((endIndex) => {
      const startIndex = Math.max(0, endIndex - DAYS_PER_WEEK);
      const values = listMeasuredValues(days.slice(startIndex, endIndex), measure);
      return { offset: (startIndex + endIndex) / 2, value: mean(values) ?? null };
    });
}

/** Returns the bottom, middle and top value of the vertical axis. Each is an integer. */
export function getValueTicks(
  days: readonly DailyValues[],
  measures: readonly Measure[],
): [number, number, number] {
  if (!measures.includes('sleep')) {
    return [RATING_LIMITS.min, (RATING_LIMITS.min + RATING_LIMITS.max) / 2, RATING_LIMITS.max];
  }
  const middleHours = Math.ceil(Math.max(MIN_SLEEP_AXIS_HOURS, max(days, ({ sleep }) => sleep) ?? 0) / 2);
  return [0, middleHours, 2 * middleHours];
}

/** Labels each day of a week by name, and evenly spaced days of a longer range by date. */
export function listDayTicks(days: readonly DailyValues[]): DayTick[] {
  const isOneWeek = days.length <= DAYS_PER_WEEK;
  const formatDay = isOneWeek ? formatWeekday : formatNumericDay;
  const step = isOneWeek ? 1 : Math.ceil(days.length / DAY_TICK_COUNT);
  return days.flatMap(({ day }, dayIndex) =>
    dayIndex % step === Math.floor(step / 2) ? [{ offset: dayIndex + 0.5, label: formatDay(day) }] : [],
  );
}
