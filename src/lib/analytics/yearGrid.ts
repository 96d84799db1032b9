import { max, range, rollup, sum } from 'd3-array';
import { differenceInCalendarMonths, format } from 'date-fns';
import { monthsInYear } from 'date-fns/constants';

import type { Call } from '@/api/generated';
import { sliceByDayRange } from '@/lib/calls/dayRanges';
import { addDaysToKey, type DayKey, parseDayKey, toDayKey } from '@/lib/dates/dayKeys';
import { addMonthsToKey, getMonthStart } from '@/lib/dates/months';

export type MonthCallCounts = {
  monthStart: DayKey;
  callCount: number;
  /** Omits the days without calls. */
  countsByDay: ReadonlyMap<DayKey, number>;
};

export type YearGrid = {
  firstDay: DayKey;
  months: MonthCallCounts[];
  callCount: number;
  maxDayCount: number;
};

function countMonthCalls(calls: readonly Call[], monthStart: DayKey): MonthCallCounts {
  const lastDay = addDaysToKey(addMonthsToKey(monthStart, 1), -1);
  const monthCalls = sliceByDayRange(calls, 'occurred_at', { firstDay: monthStart, lastDay });
  const countsByDay = rollup(
    monthCalls,
    (dayCalls) => dayCalls.length,
    (call) => toDayKey(call.occurred_at),
  );
  return { monthStart, callCount: monthCalls.length, countsByDay };
}

/** Of the consecutive 12-month pages that end with the month of today, returns the first day of day's page. */
export function getYearPageStart(day: DayKey, today: DayKey): DayKey {
  const pageIndex = Math.floor(
    differenceInCalendarMonths(parseDayKey(today), parseDayKey(day)) / monthsInYear,
  );
  return addMonthsToKey(getMonthStart(today), 1 - (pageIndex + 1) * monthsInYear);
}

/** Counts calls per local day for the 12 months from firstDay, which must be the first day of a month. */
export function buildYearGrid(calls: readonly Call[], firstDay: DayKey): YearGrid {
  const months = range(monthsInYear).map((index) => countMonthCalls(calls, addMonthsToKey(firstDay, index)));
  return {
    firstDay,
    months,
    callCount: sum(months, (month) => month.callCount),
    maxDayCount: max(months, (month) => max(month.countsByDay.values())) ?? 0,
  };
}

/** `Feb 2026 – Jan 2027` */
export function formatYearPage(firstDay: DayKey): string {
  return [firstDay, addMonthsToKey(firstDay, monthsInYear - 1)]
    .map((day) => format(parseDayKey(day), 'MMM yyyy'))
    .join(' – ');
}
