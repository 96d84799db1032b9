import { buildCall, buildCallAt } from '@test/factories/records';

import { calculateWeeklyAverage, countCalls } from './callCounts';

describe('countCalls', () => {
  it('counts every acuity level, including empty ones', () => {
    const { acuityCounts } = countCalls([1, 3, 3].map((acuity) => buildCall({ acuity })));

    expect(acuityCounts.map(({ count }) => count)).toEqual([1, 0, 2, 0, 0]);
  });

  it('counts a call without a patient in the total but in no acuity level', () => {
    const { callCount, acuityCounts } = countCalls([buildCall({ disposition: 'cancelled', acuity: null })]);

    expect(callCount).toBe(1);
    expect(acuityCounts.map(({ count }) => count)).toEqual([0, 0, 0, 0, 0]);
  });

  it('lists the types that occur, most frequent first', () => {
    const calls = ['chest_pain', 'stroke', 'stroke'].map((type) => buildCall({ dispatch_type: type }));

    expect(countCalls(calls).callTypeCounts).toEqual([
      { dispatch_type: 'stroke', count: 2 },
      { dispatch_type: 'chest_pain', count: 1 },
    ]);
  });
});

describe('calculateWeeklyAverage', () => {
  const loads = [
    { weekStart: '2026-12-14', callCount: 0, shiftHours: 0 },
    { weekStart: '2026-12-21', callCount: 10, shiftHours: 0 },
    { weekStart: '2026-12-28', callCount: 20, shiftHours: 0 },
    { weekStart: '2027-01-04', callCount: 1, shiftHours: 0 },
  ];

  it('omits the current week and the weeks before the first call', () => {
    const firstCall = buildCallAt('2026-12-23T12:00');

    expect(calculateWeeklyAverage(loads, firstCall)).toBe(15);
  });

  it('has no value until the week of the first call has ended', () => {
    const firstCall = buildCallAt('2027-01-05T12:00');

    expect(calculateWeeklyAverage(loads, firstCall)).toBeUndefined();
  });
});
