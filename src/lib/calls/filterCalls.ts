import type { Call, DispatchType } from '@/api/generated';
import { getDayWindow, sliceByWindow } from '@/lib/dates/timeWindows';

import type { DayRange } from './dayRanges';
import { searchCalls } from './searchCalls';

export type CallFilter = {
  dispatchType: DispatchType | null;
  acuity: number | null;
  dayRange: DayRange | null;
  query: string;
};

export const EMPTY_CALL_FILTER: CallFilter = { dispatchType: null, acuity: null, dayRange: null, query: '' };

export function isFilterActive({ dispatchType, acuity, dayRange, query }: CallFilter): boolean {
  return dispatchType !== null || acuity !== null || dayRange !== null || query.trim() !== '';
}

function sliceByDayRange(calls: readonly Call[], { firstDay, lastDay }: DayRange): Call[] {
  const window = { start: getDayWindow(firstDay).start, end: getDayWindow(lastDay).end };
  return sliceByWindow(calls, 'occurred_at', window);
}

/** calls must be sorted newest first; the result keeps that order. */
export function filterCalls(calls: readonly Call[], filter: CallFilter): readonly Call[] {
  const { dispatchType, acuity, dayRange, query } = filter;
  const candidates = (dayRange ? sliceByDayRange(calls, dayRange) : calls).filter(
    (call) =>
      (dispatchType === null || call.dispatch_type === dispatchType) &&
      (acuity === null || call.acuity === acuity),
  );
  return searchCalls(candidates, query);
}
