import { buildShiftTimes } from '@test/factories/timestamps';

import { formatShiftDuration, formatShiftRange } from './formatShift';

const dayShift = buildShiftTimes('2027-01-22T06:45', '2027-01-22T19:00');
const clockChangeShift = buildShiftTimes('2026-10-31T07:00', '2026-11-01T07:00');

describe('formatShiftRange', () => {
  it('omits weekdays within one day', () => {
    expect(formatShiftRange(dayShift, false)).toBe('6:45 AM to 7:00 PM');
  });

  it('includes weekdays across midnight', () => {
    expect(formatShiftRange(clockChangeShift, true)).toBe('Sat 07:00 to Sun 07:00');
  });
});

describe('formatShiftDuration', () => {
  it('formats the elapsed time', () => {
    expect(formatShiftDuration(dayShift)).toBe('12 h 15 min');
  });

  it('explains an elapsed time that differs from the wall-clock duration', () => {
    expect(formatShiftDuration(clockChangeShift)).toBe('25 h with the clock change');
  });
});
