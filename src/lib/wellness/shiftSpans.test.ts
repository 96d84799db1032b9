import { buildShiftTimes } from '@test/factories/timestamps';

import { listShiftSpans } from './shiftSpans';

it('positions a shift by wall-clock time across the autumn clock change', () => {
  const shifts = [buildShiftTimes('2026-10-31T18:00', '2026-11-01T06:00')];

  expect(listShiftSpans(shifts, '2026-11-01', 2)).toEqual([{ startOffset: 0.75, endOffset: 1.25 }]);
});

it('clips a shift to the charted days', () => {
  const shifts = [buildShiftTimes('2027-01-21T12:00', '2027-01-23T12:00')];

  expect(listShiftSpans(shifts, '2027-01-22', 1)).toEqual([{ startOffset: 0, endOffset: 1 }]);
});
