import { buildShiftTimes, toTimestamp } from '@test/factories/timestamps';

import { findCoveringShift, findNextShift } from './shiftLookup';

const fullDayShift = buildShiftTimes('2027-01-09T07:00', '2027-01-10T07:00');
const nestedShift = buildShiftTimes('2027-01-09T12:00', '2027-01-09T16:00');
const laterShift = buildShiftTimes('2027-01-12T07:00', '2027-01-13T07:00');
const shifts = [laterShift, nestedShift, fullDayShift];

describe('findCoveringShift', () => {
  it('returns the shift that started the day before for 03:00', () => {
    expect(findCoveringShift(shifts, toTimestamp('2027-01-10T03:00'))).toBe(fullDayShift);
  });

  it('includes starts_at', () => {
    expect(findCoveringShift(shifts, laterShift.starts_at)).toBe(laterShift);
  });

  it('excludes ends_at', () => {
    expect(findCoveringShift(shifts, laterShift.ends_at)).toBeNull();
  });

  it('prefers the latest start among overlapping shifts', () => {
    expect(findCoveringShift(shifts, toTimestamp('2027-01-09T13:00'))).toBe(nestedShift);
  });

  it('covers the last minute of a 49-hour shift', () => {
    const shift = buildShiftTimes('2026-10-31T07:00', '2026-11-02T07:00');

    expect(findCoveringShift([shift], toTimestamp('2026-11-02T06:59'))).toBe(shift);
  });
});

describe('findNextShift', () => {
  it('returns the nearest future shift', () => {
    expect(findNextShift(shifts, toTimestamp('2027-01-08T12:00'))).toBe(fullDayShift);
  });

  it('returns null after the last shift starts', () => {
    expect(findNextShift(shifts, toTimestamp('2027-01-12T07:01'))).toBeNull();
  });
});
