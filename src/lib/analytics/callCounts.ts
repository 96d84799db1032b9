import { mean } from 'd3-array';

import type { Call, DispatchType, RecapAcuityCount, RecapCallTypeCount } from '@/api/generated';
import { ACUITY_LEVELS } from '@/constants/callFields';
import { DISPATCH_TYPES } from '@/constants/callTypes';
import { getWeekStart, toDayKey } from '@/lib/dates/dayKeys';
import type { WeeklyLoad } from '@/lib/shifts/weeklyLoad';

type CallCounts = {
  callCount: number;
  /** Every level, in ascending order. A call without a patient has no acuity. */
  acuityCounts: RecapAcuityCount[];
  /** The types that occur, most frequent first. */
  callTypeCounts: RecapCallTypeCount[];
};

export function countCalls(calls: readonly Call[]): CallCounts {
  const countsByAcuity = new Map<number | null, number>();
  const countsByType = new Map<DispatchType, number>();
  for (const { acuity, dispatch_type } of calls) {
    countsByAcuity.set(acuity, (countsByAcuity.get(acuity) ?? 0) + 1);
    countsByType.set(dispatch_type, (countsByType.get(dispatch_type) ?? 0) + 1);
  }
  return {
    callCount: calls.length,
    acuityCounts: ACUITY_LEVELS.map(({ value }) => ({
      acuity: value,
      count: countsByAcuity.get(value) ?? 0,
    })),
    callTypeCounts: DISPATCH_TYPES.map((type) => ({
      dispatch_type: type,
      count: countsByType.get(type) ?? 0,
    }))
      .filter(({ count }) => count > 0)
      .sort((first, second) => second.count - first.count),
  };
}

/**
 * Returns the mean call count of loads, or undefined when no week qualifies. It omits the last week, which
 * is incomplete, and the weeks before firstCall.
 */
export function calculateWeeklyAverage(
  loads: readonly WeeklyLoad[],
  firstCall: Call | undefined,
): number | undefined {
  if (!firstCall) {
    return undefined;
  }
  const firstWeekStart = getWeekStart(toDayKey(firstCall.occurred_at));
  const completeWeeks = loads.slice(0, -1).filter(({ weekStart }) => weekStart >= firstWeekStart);
  return mean(completeWeeks, ({ callCount }) => callCount);
}
