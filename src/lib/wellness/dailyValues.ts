import { group, mean } from 'd3-array';

import type { CheckIn } from '@/api/generated';
import type { RatingName } from '@/constants/ratings';
import type { Measure } from '@/constants/trends';
import { addDaysToKey, type DayKey, listDays, toDayKey } from '@/lib/dates/dayKeys';
import { getDayWindow, sliceByWindow, type TimeWindow } from '@/lib/dates/timeWindows';

/** One local day. A rating is the day's mean, sleep is its last reported value, and null is a gap. */
export type DailyValues = Record<Measure, number | null> & {
  day: DayKey;
  checkInTimestamps: string[];
  sleepReportedAt: string | null;
};

/** Returns the window of dayCount local days that ends with lastDay. */
export function getTrailingWindow(lastDay: DayKey, dayCount: number): TimeWindow {
  return getDayWindow(addDaysToKey(lastDay, 1 - dayCount), dayCount);
}

function aggregateDay(day: DayKey, checkIns: readonly CheckIn[]): DailyValues {
  const getMeanRating = (name: RatingName): number | null =>
    mean(checkIns, (checkIn) => checkIn[name]) ?? null;
  const lastSleepReport = checkIns.find((checkIn) => checkIn.sleep_hours !== null);
  return {
    day,
    mood: getMeanRating('mood'),
    stress: getMeanRating('stress'),
    energy: getMeanRating('energy'),
    alertness: getMeanRating('alertness'),
    sleep: lastSleepReport?.sleep_hours ?? null,
    sleepReportedAt: lastSleepReport?.created_at ?? null,
    checkInTimestamps: checkIns.map((checkIn) => checkIn.created_at),
  };
}

/** Returns dayCount days in ascending order, ending with lastDay. checkIns must be newest first. */
export function listDailyValues(
  checkIns: readonly CheckIn[],
  lastDay: DayKey,
  dayCount: number,
): DailyValues[] {
  const window = getTrailingWindow(lastDay, dayCount);
  const checkInsByDay = group(sliceByWindow(checkIns, 'created_at', window), (checkIn) =>
    toDayKey(checkIn.created_at),
  );
  return listDays(toDayKey(window.start), dayCount).map((day) =>
    aggregateDay(day, checkInsByDay.get(day) ?? []),
  );
}

/** Returns one value for each day that has measure. */
export function listMeasuredValues(days: readonly DailyValues[], measure: Measure): number[] {
  return days.map((values) => values[measure]).filter((value) => value !== null);
}
