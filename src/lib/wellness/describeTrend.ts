import { extent } from 'd3-array';

import { type Measure, MEASURES } from '@/constants/trends';
import { formatShortDayRange, formatLongDay } from '@/lib/dates/formatting';
import { formatCount } from '@/lib/text/formatCount';

import { type DailyValues, listMeasuredValues } from './dailyValues';
import { createSample } from './statistics';
import { getPeriodDayCount, type TrendPeriod } from './trend';

/** `3.0` or `6.5 h` */
export function formatMeasureValue(measure: Measure, value: number): string {
  return measure === 'sleep' ? `${value.toFixed(1)} h` : value.toFixed(1);
}

/** Returns the formatted mean over the days that have measure, or null when none has it. */
export function formatMeasureMean(days: readonly DailyValues[], measure: Measure): string | null {
  const sample = createSample(days, measure);
  return sample && formatMeasureValue(measure, sample.mean);
}

function countMeasuredDays(days: readonly DailyValues[], measures: readonly Measure[]): number {
  return days.filter((values) => measures.some((measure) => values[measure] !== null)).length;
}

/** Explains the legend's means while no period is selected. */
export function formatRangeCaption(days: readonly DailyValues[], measures: readonly Measure[]): string {
  const dayCount = countMeasuredDays(days, measures);
  if (dayCount === 0) {
    return `Nothing in these ${days.length} days. Check in to add today.`;
  }
  const periodDayCount = getPeriodDayCount(days.length, measures);
  const hint = periodDayCount === 1 ? 'Tap any day' : `${periodDayCount} days per dot`;
  return `Average of ${formatCount(dayCount, 'day')} · ${hint}`;
}

export function formatPeriodCaption({ days }: TrendPeriod, measures: readonly Measure[]): string {
  const [firstDay = '', lastDay = ''] = extent(days, ({ day }) => day);
  const periodName = days.length === 1 ? formatLongDay(firstDay) : formatShortDayRange(firstDay, lastDay);
  const dayCount = countMeasuredDays(days, measures);
  if (dayCount === 0) {
    return `${periodName} · Not recorded`;
  }
  return days.length === 1 ? periodName : `${periodName} · Average of ${formatCount(dayCount, 'day')}`;
}

function describeMeasure(days: readonly DailyValues[], measure: Measure): string {
  const { label } = MEASURES[measure];
  const values = listMeasuredValues(days, measure);
  if (values.length === 0) {
    return `${label} was not recorded.`;
  }
  const lowest = formatMeasureValue(measure, Math.min(...values));
  const highest = formatMeasureValue(measure, Math.max(...values));
  return `${label} averaged ${formatMeasureMean(days, measure)} over ${formatCount(values.length, 'day')}, between ${lowest} and ${highest}.`;
}

/** The text alternative of the chart. */
export function describeTrend(days: readonly DailyValues[], measures: readonly Measure[]): string {
  const descriptions = measures.map((measure) => describeMeasure(days, measure));
  return `Line chart of the last ${days.length} days. ${descriptions.join(' ')}`;
}
