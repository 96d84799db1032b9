import { max } from 'd3-array';

import { RATING_LIMITS } from '@/constants/limits';
import type { Measure } from '@/constants/trends';
import { DAYS_PER_WEEK } from '@/lib/dates/dayKeys';
import { formatNumericDay, formatWeekday } from '@/lib/dates/formatting';

import type { DailyValues } from './dailyValues';

type DayTick = { offset: number; label: string };

const DAY_TICK_COUNT = 5;
const MIN_SLEEP_AXIS_HOURS = 10;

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
