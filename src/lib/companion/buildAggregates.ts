import type { AggregateMean, AggregateMeasure, Aggregates, Call, CheckIn, Shift } from '@/api/generated';
import { HISTORY_DAY_COUNT } from '@/constants/patterns';
import type { DayKey } from '@/lib/dates/dayKeys';
import { sliceByWindow } from '@/lib/dates/timeWindows';
import { sumShiftHours } from '@/lib/shifts/shiftHours';
import { getTrailingWindow } from '@/lib/wellness/dailyValues';
import { buildWellnessHistory } from '@/lib/wellness/history';
import { findPatterns } from '@/lib/wellness/patterns';
import { createSample, type Sample } from '@/lib/wellness/statistics';

const MEASURES: AggregateMeasure[] = ['mood', 'stress', 'energy', 'sleep'];

function roundMean(sample: Sample): number {
  return Math.round(sample.mean * 10) / 10;
}

function buildMean(measure: AggregateMeasure, sample: Sample): AggregateMean {
  return { measure, mean: roundMean(sample), day_count: sample.dayCount };
}

/** Totals, means and patterns without any date, id or text. Each list must be newest first. */
export function buildAggregates(
  checkIns: readonly CheckIn[],
  calls: readonly Call[],
  shifts: readonly Shift[],
  today: DayKey,
): Aggregates {
  const window = getTrailingWindow(today, HISTORY_DAY_COUNT);
  const history = buildWellnessHistory(checkIns, calls, shifts, today);
  return {
    day_count: HISTORY_DAY_COUNT,
    call_count: sliceByWindow(calls, 'occurred_at', window).length,
    shift_hours: Math.round(sumShiftHours(shifts, window)),
    means: MEASURES.flatMap((measure) => {
      const sample = createSample(history.days, measure);
      return sample ? [buildMean(measure, sample)] : [];
    }),
    patterns: findPatterns(history).patterns.map(({ condition, rating, sample, otherSample }) => ({
      ...buildMean(rating, sample),
      condition,
      other_mean: roundMean(otherSample),
      other_day_count: otherSample.dayCount,
    })),
  };
}
