import { buildHistory, buildNightShift, buildPastCheckIn } from '@test/factories/wellness';

import { describeRecovery } from './describeFindings';
import { calculateRecovery } from './recovery';

/** sleepHours starts with today. A shift ended yesterday, so the first two values follow it. */
function calculateRecoveryOf(sleepHours) {
  const checkIns = sleepHours.map((hours, daysAgo) => buildPastCheckIn(daysAgo, { sleep_hours: hours }));
  return calculateRecovery(buildHistory({ checkIns, shifts: [buildNightShift(1)] }));
}

it('compares sleep after a shift with sleep on five other days', () => {
  expect(calculateRecoveryOf([6, 4, 8, 8, 8, 8, 8])).toMatchObject({
    afterShift: { mean: 5, dayCount: 2 },
    baseline: { mean: 8, dayCount: 5 },
    baselineKind: 'otherDays',
  });
});

it('uses the 90-day mean with four other days of sleep', () => {
  expect(calculateRecoveryOf([6, 4, 8, 8, 8, 8, null])).toMatchObject({
    baseline: { mean: 7, dayCount: 6 },
    baselineKind: 'allDays',
  });
});

it('says when the baseline is the 90-day mean', () => {
  expect(describeRecovery(calculateRecoveryOf([6, 4, 8])).sampleNote).toContain('your 90-day average');
});

it.each([
  [6.5, 'You sleep 1.5 hours less after shifts'],
  [9, 'You sleep 1 hour more after shifts'],
  [8, 'You sleep about as usual after shifts'],
])('describes %d hours against a baseline of 8', (hours, expectedHeadline) => {
  const recovery = calculateRecoveryOf([hours, hours, 8, 8, 8, 8, 8]);

  expect(describeRecovery(recovery).headline).toBe(expectedHeadline);
});

it.each([
  ['during the shift', 2, '06:59', false],
  ['48 hours after the shift', 0, '07:00', true],
  ['one minute later', 0, '07:01', false],
])('classifies sleep reported %s', (_, daysAgo, time, isAfterShift) => {
  const checkIns = [buildPastCheckIn(daysAgo, { sleep_hours: 5 }, time)];

  const recovery = calculateRecovery(buildHistory({ checkIns, shifts: [buildNightShift(2)] }));

  expect(recovery !== null).toBe(isAfterShift);
});
