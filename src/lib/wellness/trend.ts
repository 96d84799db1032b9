import { mean, range } from 'd3-array';

import type { Measure } from '@/constants/trends';
import { type DayKey, DAYS_PER_WEEK } from '@/lib/dates/dayKeys';

import { type DailyValues, listMeasuredValues } from './dailyValues';

/** The consecutive days that one dot averages. offset is their midpoint, in days from the start of the chart. */
export type TrendPeriod = { offset: number; days: readonly DailyValues[] };

/** A null value is a gap. */
export type TrendPoint = { offset: number; value: number | null };

const MAX_MONTH_DAY_COUNT = 31;
const MONTH_OVERVIEW_PERIOD_DAY_COUNT = 3;

/** The distance between the dots of equal ratings, in rating points. */
const TIE_SPACING = 0.2;

/** A phone is too narrow for a daily line over more than a month, or for several over more than a week. */
export function getPeriodDayCount(dayCount: number, measures: readonly Measure[]): number {
  if (dayCount > MAX_MONTH_DAY_COUNT) {
    return DAYS_PER_WEEK;
  }
  return dayCount > DAYS_PER_WEEK && measures.length > 1 ? MONTH_OVERVIEW_PERIOD_DAY_COUNT : 1;
}

/** Returns the periods in ascending order. The last one ends with the last day, so the first can be shorter. */
export function listPeriods(days: readonly DailyValues[], measures: readonly Measure[]): TrendPeriod[] {
  const periodDayCount = getPeriodDayCount(days.length, measures);
  return range(days.length, 0, -periodDayCount)
    .reverse()
    .map((endIndex) => {
      const startIndex = Math.max(0, endIndex - periodDayCount);
      return { offset: (startIndex + endIndex) / 2, days: days.slice(startIndex, endIndex) };
    });
}

export function findPeriod(
  periods: readonly TrendPeriod[],
  day: DayKey | undefined,
): TrendPeriod | undefined {
  return periods.find(({ days }) => days.some((values) => values.day === day));
}

/** Returns a point per period for measure. Measures with equal means are spread apart, so that none is hidden. */
export function listTrendPoints(
  periods: readonly TrendPeriod[],
  measure: Measure,
  chartedMeasures: readonly Measure[],
): TrendPoint[] {
  return periods.map(({ offset, days }) => {
    const getMean = (name: Measure): number | undefined => mean(listMeasuredValues(days, name));
    const value = getMean(measure);
    if (value === undefined) {
      return { offset, value: null };
    }
    const tiedMeasures = chartedMeasures.filter((name) => getMean(name) === value);
    const centerIndex = (tiedMeasures.length - 1) / 2;
    return { offset, value: value + (centerIndex - tiedMeasures.indexOf(measure)) * TIE_SPACING };
  });
}
