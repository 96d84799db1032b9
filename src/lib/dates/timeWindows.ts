import { addDaysToKey, type DayKey, DAYS_PER_WEEK, getWeekStart, parseDayKey } from './dayKeys';

/** A half-open interval [start, end) of timestamps in the format of `Date.toISOString()`. */
export type TimeWindow = { start: string; end: string };

/** Returns the window of dayCount local days that begins with firstDay. */
export function getDayWindow(firstDay: DayKey, dayCount = 1): TimeWindow {
  return {
    start: parseDayKey(firstDay).toISOString(),
    end: parseDayKey(addDaysToKey(firstDay, dayCount)).toISOString(),
  };
}

/** Returns the Monday-to-Sunday week that contains day. */
export function getWeekWindow(day: DayKey): TimeWindow {
  return getDayWindow(getWeekStart(day), DAYS_PER_WEEK);
}

/**
 * Returns the records whose timestampField lies in window, newest first, by binary search.
 * records must be sorted by timestampField in descending order, as the store's lists are.
 */
export function sliceByWindow<Field extends string, Item extends Record<Field, string>>(
  records: readonly Item[],
  timestampField: Field,
  window: TimeWindow,
): Item[] {
  return records.slice(
    findFirstIndexBefore(records, timestampField, window.end),
    findFirstIndexBefore(records, timestampField, window.start),
  );
}

/**
 * Returns the index of the newest record that is strictly before timestamp, or records.length without one.
 * records must be sorted by timestampField in descending order.
 */
export function findFirstIndexBefore<Field extends string>(
  records: readonly Record<Field, string>[],
  timestampField: Field,
  timestamp: string,
): number {
  let lowIndex = 0;
  let highIndex = records.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const record = records[middleIndex];
    if (record && record[timestampField] >= timestamp) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}
