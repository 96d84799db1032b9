import { buildPastCheckIn, TODAY } from '@test/factories/wellness';

import { listDailyValues } from './dailyValues';
import { listPeriods, listTrendPoints } from './trend';

const OVERVIEW_MEASURES = ['mood', 'stress', 'energy'];

it.each([
  [7, OVERVIEW_MEASURES, 7],
  [30, ['mood'], 30],
  [30, OVERVIEW_MEASURES, 10],
  [90, ['mood'], 13],
])('divides %i days of %j into %i periods', (dayCount, measures, expectedCount) => {
  expect(listPeriods(listDailyValues([], TODAY, dayCount), measures)).toHaveLength(expectedCount);
});

it('averages weeks back from the last day and leaves an empty week as a gap', () => {
  const checkIns = [
    buildPastCheckIn(0, { mood: 5 }),
    buildPastCheckIn(6, { mood: 2 }),
    buildPastCheckIn(14, { mood: 1 }),
  ];
  const periods = listPeriods(listDailyValues(checkIns, TODAY, 90), ['mood']);

  const points = listTrendPoints(periods, 'mood', ['mood']);

  expect(points.slice(-3)).toEqual([
    { offset: 72.5, value: 1 },
    { offset: 79.5, value: null },
    { offset: 86.5, value: 3.5 },
  ]);
});

it('spreads only the equal ratings apart', () => {
  const days = listDailyValues([buildPastCheckIn(0, { mood: 4, stress: 2, energy: 4 })], TODAY, 1);
  const periods = listPeriods(days, OVERVIEW_MEASURES);

  const points = OVERVIEW_MEASURES.flatMap((measure) => listTrendPoints(periods, measure, OVERVIEW_MEASURES));

  expect(points.map(({ value }) => value)).toEqual([4.1, 2, 3.9]);
});
