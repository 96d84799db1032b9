import { buildPastCheckIn, TODAY } from '@test/factories/wellness';

import { listDailyValues } from './dailyValues';
import { getValueTicks, listDayTicks } from './trendAxes';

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
