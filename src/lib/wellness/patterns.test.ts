import { buildHistory, buildNightShiftRecords } from '@test/factories/wellness';

import { describeInconclusiveCondition, describeMissingData, describePattern } from './describeFindings';
import { findPatterns } from './patterns';

function findNightShiftPatterns(stressAfterNights, stressOnOtherDays) {
  return findPatterns(buildHistory(buildNightShiftRecords(stressAfterNights, stressOnOtherDays)));
}

function repeatRatings(ratings, count) {
  return Array(count).fill(ratings).flat();
}

it('reports both means and both sample sizes', () => {
  const { patterns } = findNightShiftPatterns([4, 5, 4, 3, 4], [2, 2, 1, 3, 2, 2]);

  expect(patterns).toMatchObject([
    {
      condition: 'night_shift',
      rating: 'stress',
      sample: { mean: 4, dayCount: 5 },
      otherSample: { mean: 2, dayCount: 6 },
    },
  ]);
});

it('describes a lower mean as lower', () => {
  const { patterns } = findNightShiftPatterns([1, 2, 1, 1, 2], [4, 4, 3, 5, 4]);

  expect(describePattern(patterns[0]).headline).toBe('Stress runs lower after night shifts');
});

it('accepts a difference of exactly 0.5', () => {
  const { patterns } = findNightShiftPatterns(
    repeatRatings([3, 3, 3, 2, 2, 2, 2, 2, 2, 2], 4),
    repeatRatings([2, 2, 2, 2, 1], 8),
  );

  expect(patterns).toHaveLength(1);
});

it.each([
  ['four matching days', [5, 5, 5, 5], [1, 1, 1, 1, 1]],
  ['four other days', [5, 5, 5, 5, 5], [1, 1, 1, 1]],
  ['a significant difference of 0.4', repeatRatings([4, 4, 3, 3, 3], 9), repeatRatings([3], 45)],
  ['a difference of 1 in noisy ratings', [5, 2, 5, 3, 5], [1, 5, 2, 4, 3]],
])('finds no pattern with %s', (_, stressAfterNights, stressOnOtherDays) => {
  expect(findNightShiftPatterns(stressAfterNights, stressOnOtherDays).patterns).toEqual([]);
});

it.each([
  [4, 5, 'Needs check-ins on 1 more day after nights'],
  [2, 3, 'Needs check-ins on 3 more days after nights, plus 2 other days'],
  [5, 5, 'No clear difference so far'],
])('describes %i days after nights and %i other days as %j', (dayCount, otherDayCount, expectedText) => {
  const report = findNightShiftPatterns(repeatRatings([3], dayCount), repeatRatings([3], otherDayCount));

  expect(describeInconclusiveCondition(report.inconclusiveConditions[0])).toBe(expectedText);
});

it('skips a condition with enough days when naming the missing data', () => {
  const report = findNightShiftPatterns(repeatRatings([3], 5), repeatRatings([3], 5));

  expect(describeMissingData(report.inconclusiveConditions)).toBe(
    'Needs check-ins on 5 more days after a 24',
  );
});
