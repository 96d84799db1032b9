import { buildCall } from '@test/factories/records';
import { buildHistory, buildNightShift, buildPastCheckIn, getPastTimestamp } from '@test/factories/wellness';

import { partitionByCondition } from './dayGroups';

const DAILY_CHECK_INS = [0, 1, 2].map((daysAgo) => buildPastCheckIn(daysAgo, { mood: 3 }, '09:00'));

function listMatchingDays(condition, records) {
  const history = buildHistory({ checkIns: DAILY_CHECK_INS, ...records });
  return partitionByCondition(history, condition).matchingDays.map(({ day }) => day);
}

it('matches the day on which a night shift ends', () => {
  expect(listMatchingDays('night_shift', { shifts: [buildNightShift(1)] })).toEqual(['2027-01-21']);
});

it('does not count a night shift as a 24-hour shift', () => {
  expect(listMatchingDays('twenty_four_hour_shift', { shifts: [buildNightShift(1)] })).toEqual([]);
});

it('matches the check-in after a critical call, not the one earlier on its day', () => {
  const calls = [buildCall({ acuity: 1, occurred_at: getPastTimestamp(1, '22:00') })];

  expect(listMatchingDays('critical_call', { calls })).toEqual(['2027-01-22']);
});

it('matches days above the median call count of the days with calls', () => {
  const calls = [0, 1, 1, 2, 2, 2].map((daysAgo) => buildCall({ occurred_at: getPastTimestamp(daysAgo) }));

  expect(listMatchingDays('high_volume', { calls })).toEqual(['2027-01-20']);
});

it('splits sleep below 6 hours and omits days without sleep', () => {
  const checkIns = [5.5, 6, null].map((hours, daysAgo) => buildPastCheckIn(daysAgo, { sleep_hours: hours }));

  const groups = partitionByCondition(buildHistory({ checkIns }), 'short_sleep');

  expect(groups).toMatchObject({ matchingDays: [{ sleep: 5.5 }], otherDays: [{ sleep: 6 }] });
});
