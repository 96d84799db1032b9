import { buildCall } from '@test/factories/records';
import { buildNightShift, buildPastCheckIn, getPastTimestamp } from '@test/factories/wellness';

import { summarizeWeek } from './weekSummary';

const FRIDAY_AT_THREE = new Date(getPastTimestamp(0, '03:00'));

it('counts only the hours between Monday midnight and now', () => {
  const shifts = [buildNightShift(0), buildNightShift(4)];

  expect(summarizeWeek([], [], shifts, FRIDAY_AT_THREE)).toMatchObject({ workedHours: 8 + 7 });
});

it('omits the calls and sleep of the previous Sunday', () => {
  const checkIns = [buildPastCheckIn(4, { sleep_hours: 6 }), buildPastCheckIn(5, { sleep_hours: 10 })];
  const calls = [4, 5].map((daysAgo) => buildCall({ occurred_at: getPastTimestamp(daysAgo) }));

  expect(summarizeWeek(checkIns, calls, [], FRIDAY_AT_THREE)).toMatchObject({
    callCount: 1,
    meanSleepHours: 6,
  });
});

it('returns null for a week whose only shift has not started', () => {
  expect(summarizeWeek([], [], [buildNightShift(-1)], FRIDAY_AT_THREE)).toBeNull();
});
