import fc from 'fast-check';

import { addDaysToKey } from '@/lib/dates/dayKeys';

import { splitDayRange } from './timeBuckets';

it.each([
  ['days', '2027-01-06', ['Wed', 'Thu', 'Fri']],
  ['weeks from Monday', '2026-12-24', ['12/24', '12/28', '1/4']],
  ['months', '2026-10-11', ['Oct', 'Nov', 'Dec', 'Jan']],
  ['quarters', '2026-01-09', ['Q1', 'Q2', 'Q3', 'Q4', 'Q1']],
  ['years', '2024-05-01', ['’24', '’25', '’26', '’27']],
  ['years, merging the earliest', '2010-05-01', ['≤’21', '’22', '’23', '’24', '’25', '’26', '’27']],
])('splits into %s', (_unit, firstDay, expectedLabels) => {
  const buckets = splitDayRange({ firstDay, lastDay: '2027-01-08' });

  expect(buckets.map(({ label }) => label)).toEqual(expectedLabels);
});

it('covers any range without a gap or an overlap', () => {
  fc.assert(
    fc.property(fc.nat(400), fc.oneof(fc.nat(60), fc.nat(700), fc.nat(8000)), (dayOffset, dayCount) => {
      const firstDay = addDaysToKey('2026-01-01', dayOffset);
      const lastDay = addDaysToKey(firstDay, dayCount);

      const ranges = splitDayRange({ firstDay, lastDay }).map(({ range }) => range);

      const starts = [...ranges.map((range) => range.firstDay), addDaysToKey(lastDay, 1)];
      expect(starts).toEqual([firstDay, ...ranges.map((range) => addDaysToKey(range.lastDay, 1))]);
    }),
  );
});
