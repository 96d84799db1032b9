import type { Call, DispatchType } from '@/api/generated';

import { type DayRange, sliceByDayRange } from './dayRanges';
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

/** calls must be sorted newest first; the result keeps that order. */
export function filterCalls(calls: readonly Call[], filter: CallFilter): readonly Call[] {
  const { dispatchType, acuity, dayRange, query } = filter;
  const candidates = sliceByDayRange(calls, 'occurred_at', dayRange).filter(
    (call) =>
      (dispatchType === null || call.dispatch_type === dispatchType) &&
      (acuity === null || call.acuity === acuity),
  );
  return searchCalls(candidates, query);
}
