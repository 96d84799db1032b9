import type { WeeklyLoad } from './weeklyLoad';

const MAX_WEEKLY_HOURS = 60;
const MAX_CALL_INCREASE_PERCENT = 30;
const MIN_USUAL_RANGE_WEEK_COUNT = 3;

/** The current week and the eight before it. */
export const BURNOUT_WEEK_COUNT = 9;

export type ValueRange = { min: number; max: number };

type FlaggedMetric = {
  value: number;
  /** Null until enough previous weeks have a value above 0. */
  usualRange: ValueRange | null;
  exceedsPreviousWeeks: boolean;
};

/** At least one of hours and calls is set. */
export type BurnoutFlag = {
  hours: FlaggedMetric | null;
  calls: (FlaggedMetric & { previousValue: number }) | null;
};

/** A week with a value of 0 is leave or precedes the user's first record, so it is not a usual week. */
function calculateUsualRange(previousValues: number[]): ValueRange | null {
  const activeValues = previousValues.filter((value) => value > 0);
  if (activeValues.length < MIN_USUAL_RANGE_WEEK_COUNT) {
    return null;
  }
  return { min: Math.min(...activeValues), max: Math.max(...activeValues) };
}

function buildFlaggedMetric(value: number, previousValues: number[]): FlaggedMetric {
  return {
    value,
    usualRange: calculateUsualRange(previousValues),
    exceedsPreviousWeeks: previousValues.every((previousValue) => value > previousValue),
  };
}

function evaluateHours(hours: number, previousHours: number[]): BurnoutFlag['hours'] {
  return hours > MAX_WEEKLY_HOURS ? buildFlaggedMetric(hours, previousHours) : null;
}

function evaluateCalls(callCount: number, previousCounts: number[]): BurnoutFlag['calls'] {
  const previousValue = previousCounts.at(-1) ?? 0;
  // Integer arithmetic keeps an increase of exactly MAX_CALL_INCREASE_PERCENT from rounding above it.
  const isFlagged =
    previousValue > 0 && (callCount - previousValue) * 100 > previousValue * MAX_CALL_INCREASE_PERCENT;
  return isFlagged ? { ...buildFlaggedMetric(callCount, previousCounts), previousValue } : null;
}

/** Evaluates the last element of weeklyLoads (ascending) against the others. Returns null without a flag. */
export function evaluateBurnoutFlag(weeklyLoads: readonly WeeklyLoad[]): BurnoutFlag | null {
  const currentWeek = weeklyLoads.at(-1);
  if (!currentWeek) {
    return null;
  }
  const previousWeeks = weeklyLoads.slice(0, -1);
  const previousHours = previousWeeks.map((week) => week.shiftHours);
  const previousCounts = previousWeeks.map((week) => week.callCount);
  const hours = evaluateHours(currentWeek.shiftHours, previousHours);
  const calls = evaluateCalls(currentWeek.callCount, previousCounts);
  return hours || calls ? { hours, calls } : null;
}

/** Home's stricter rule. A plain 24/48 rotation raises the flag one week in three and must not pass it. */
export function exceedsPreviousWeeks({ hours, calls }: BurnoutFlag): boolean {
  return [hours, calls].some((metric) => metric?.exceedsPreviousWeeks);
}
