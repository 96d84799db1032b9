import { range, shuffler } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';

import { HISTORY_DAY_COUNT, PATTERN_CONDITION_NAMES } from '@/constants/patterns';
import { buildCall, buildCheckIn, buildShift } from '@test/factories/records';
import { buildHistory, getPastTimestamp } from '@test/factories/wellness';

import { findPatterns } from './patterns';

const SEED = 0.3;
const GROUP_DAY_COUNT = 15;
const STANDARD_DEVIATION = 0.8;

jest.setTimeout(300_000);

const DAY_RECORDS = range(HISTORY_DAY_COUNT).map((daysAgo) => {
  const endsAt = getPastTimestamp(daysAgo, '07:00');
  return {
    checkIn: buildCheckIn({ created_at: getPastTimestamp(daysAgo, '20:00') }),
    call: buildCall({ occurred_at: getPastTimestamp(daysAgo, '05:00') }),
    nightShift: buildShift({
      type: 'night',
      starts_at: getPastTimestamp(daysAgo + 1, '19:00'),
      ends_at: endsAt,
    }),
    longShift: buildShift({
      type: '24h',
      starts_at: getPastTimestamp(daysAgo + 1, '07:00'),
      ends_at: endsAt,
    }),
  };
});

/** Each condition holds on 15 random days, so all 15 comparisons run and the correction is at its strictest. */
function simulateHistory(random, { plantedCondition = null, checkInProbability = 1 }) {
  const sampleNoise = randomNormal.source(random)(0, STANDARD_DEVIATION);
  const sampleRating = (mean) => Math.min(5, Math.max(1, Math.round(mean + sampleNoise())));
  const daysByCondition = Object.fromEntries(
    PATTERN_CONDITION_NAMES.map((name) => [
      name,
      shuffler(random)(range(HISTORY_DAY_COUNT)).slice(0, GROUP_DAY_COUNT),
    ]),
  );
  const records = { checkIns: [], calls: [], shifts: [] };

  DAY_RECORDS.forEach(({ checkIn, call, nightShift, longShift }, daysAgo) => {
    const hasCondition = (name) => daysByCondition[name]?.includes(daysAgo);
    if (hasCondition('night_shift')) {
      records.shifts.push(nightShift);
    }
    if (hasCondition('twenty_four_hour_shift')) {
      records.shifts.push(longShift);
    }
    records.calls.push(hasCondition('critical_call') ? { ...call, acuity: 1 } : call);
    if (hasCondition('high_volume')) {
      records.calls.push(call);
    }
    if (random() < checkInProbability) {
      records.checkIns.push({
        ...checkIn,
        mood: sampleRating(3),
        stress: sampleRating(hasCondition(plantedCondition) ? 4 : 3),
        energy: sampleRating(3),
        sleep_hours: hasCondition('short_sleep') ? 4 : 8,
      });
    }
  });
  return buildHistory(records);
}

/** Returns the share of userCount simulated users who see a pattern that satisfies isMatch. */
function measurePatternRate(userCount, options, isMatch) {
  const random = randomLcg(SEED);
  const matchingUsers = range(userCount).filter(() =>
    findPatterns(simulateHistory(random, options)).patterns.some(isMatch),
  );
  return matchingUsers.length / userCount;
}

it.each([1, 0.5])(
  'shows a pattern to at most 5 in 100 users with random ratings and check-in probability %d',
  (checkInProbability) => {
    const falsePositiveRate = measurePatternRate(2_000, { checkInProbability }, () => true);

    expect(falsePositiveRate).toBeLessThanOrEqual(0.05);
  },
);

it.each(PATTERN_CONDITION_NAMES)(
  'finds a 1-point effect of %s for at least 80 in 100 users',
  (plantedCondition) => {
    const detectionRate = measurePatternRate(
      1_000,
      { plantedCondition },
      ({ condition, rating }) => condition === plantedCondition && rating === 'stress',
    );

    expect(detectionRate).toBeGreaterThanOrEqual(0.8);
  },
);
