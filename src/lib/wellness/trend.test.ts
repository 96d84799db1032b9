import { buildPastCheckIn, TODAY } from '@test/wellness';

import { listDailyValues } from './dailyValues';
import { getValueTicks, listDayTicks, listWeeklyPoints } from './trend';

it('averages weeks back from the last day and leaves an empty week as a gap', () => {
  const checkIns = [
    buildPastCheckIn(0, { mood: 5 }),
    buildPastCheckIn(6, { mood: 2 }),
    buildPastCheckIn(14, { mood: 1 }),
  ];

  const points = listWeeklyPoints(listDailyValues(checkIns, TODAY, 16), 'mood');

  expect(points).toEqual([
    { offset: 1, value: 1 },
    { offset: 5.5, value: null },
    { offset: 12.5, value: 3.5 },
  ]);
});

it('extends the sleep axis to cover the longest sleep', () => {
  const days = listDailyValues([buildPastCheckIn(0, { sleep_hours: 14.5 })], TODAY, 7);

  expect(getValueTicks(days, ['sleep'])).toEqual([0, 8, 16]);
});

it.each([
  [7, ['Sat', 'Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri']],
  [30, ['12/27', '1/2', '1/8', '1/14', '1/20']],
])('labels %i days', (dayCount, expectedLabels) => {
  const ticks = listDayTicks(listDailyValues([], TODAY, dayCount));

  expect(ticks.map(({ label }) => label)).toEqual(expectedLabels);
});
