import type { Call, CheckIn, Shift } from '@/api/generated';
import { addDaysToKey } from '@/lib/dates/dayKeys';
import { buildWellnessHistory } from '@/lib/wellness/history';

import { buildCheckIn, buildShift } from './records';
import { toTimestamp } from './timestamps';

/** A Friday. The 90 days that end with it include the autumn clock change. */
export const TODAY = '2027-01-22';

export function getPastTimestamp(daysAgo: number, time = '09:00') {
  return toTimestamp(`${addDaysToKey(TODAY, -daysAgo)}T${time}`);
}

export function buildPastCheckIn(daysAgo: number, overrides: Partial<CheckIn>, time?: string) {
  return buildCheckIn({ mood: null, created_at: getPastTimestamp(daysAgo, time), ...overrides });
}

/** The shift ends at 07:00, endDaysAgo days before TODAY. */
export function buildNightShift(endDaysAgo: number) {
  return buildShift({
    type: 'night',
    starts_at: getPastTimestamp(endDaysAgo + 1, '19:00'),
    ends_at: getPastTimestamp(endDaysAgo, '07:00'),
  });
}

/** Alternates days after a night shift with other days, newest first, with the given stress ratings. */
export function buildNightShiftRecords(stressAfterNights: number[], stressOnOtherDays: number[]) {
  const checkIns = [
    ...stressAfterNights.map((stress, index) => buildPastCheckIn(2 * index, { stress })),
    ...stressOnOtherDays.map((stress, index) => buildPastCheckIn(2 * index + 1, { stress })),
  ];
  return {
    checkIns: checkIns.sort((first, second) => second.created_at.localeCompare(first.created_at)),
    shifts: stressAfterNights.map((_, index) => buildNightShift(2 * index)),
  };
}

type HistoryRecords = { checkIns?: CheckIn[]; calls?: Call[]; shifts?: Shift[] };

/** Each list must be newest first. */
export function buildHistory({ checkIns = [], calls = [], shifts = [] }: HistoryRecords) {
  return buildWellnessHistory(checkIns, calls, shifts, TODAY);
}
