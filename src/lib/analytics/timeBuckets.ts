import { format, startOfDay, startOfISOWeek, startOfMonth, startOfQuarter, startOfYear } from 'date-fns';

import type { DayRange } from '@/lib/calls/dayRanges';
import { addDaysToKey, parseDayKey, toDayKey } from '@/lib/dates/dayKeys';

export type TimeBucket = { label: string; range: DayRange };

type CalendarUnit = { getStart: (date: Date) => Date; labelPattern: string };

const MAX_BUCKET_COUNT = 7;

const YEAR_UNIT: CalendarUnit = { getStart: startOfYear, labelPattern: '’yy' };

/** Shortest first. */
const SHORTER_UNITS: readonly CalendarUnit[] = [
  { getStart: startOfDay, labelPattern: 'EEE' },
  { getStart: startOfISOWeek, labelPattern: 'M/d' },
  { getStart: startOfMonth, labelPattern: 'MMM' },
  { getStart: startOfQuarter, labelPattern: 'QQQ' },
];

/** Returns the last buckets of range, at most MAX_BUCKET_COUNT, in ascending order. */
function listLastBuckets(range: DayRange, unit: CalendarUnit): TimeBucket[] {
  const buckets: TimeBucket[] = [];
  let { lastDay } = range;
  while (lastDay >= range.firstDay && buckets.length < MAX_BUCKET_COUNT) {
    const unitStart = toDayKey(unit.getStart(parseDayKey(lastDay)));
    const firstDay = unitStart > range.firstDay ? unitStart : range.firstDay;
    buckets.unshift({
      label: format(parseDayKey(firstDay), unit.labelPattern),
      range: { firstDay, lastDay },
    });
    lastDay = addDaysToKey(firstDay, -1);
  }
  return buckets;
}

/**
 * Splits range by the shortest calendar unit that yields at most MAX_BUCKET_COUNT buckets. The first and
 * last buckets are clipped to range. If range has too many years, the first bucket holds the earlier ones.
 */
export function splitDayRange(range: DayRange): TimeBucket[] {
  for (const unit of SHORTER_UNITS) {
    const buckets = listLastBuckets(range, unit);
    if (buckets[0]?.range.firstDay === range.firstDay) {
      return buckets;
    }
  }
  return listLastBuckets(range, YEAR_UNIT).map((bucket, index) =>
    index === 0 && bucket.range.firstDay > range.firstDay
      ? { label: `≤${bucket.label}`, range: { ...bucket.range, firstDay: range.firstDay } }
      : bucket,
  );
}
