import { buildCallAt, buildShift } from '@test/factories/records';
import { buildShiftTimes } from '@test/factories/timestamps';

import { getDutyStatus } from './dutyStatus';

const shift = buildShift(buildShiftTimes('2027-01-22T07:00', '2027-01-23T07:00'));
const adjacentTimes = buildShiftTimes('2027-01-23T07:00', '2027-01-24T07:00');
const duringShift = new Date('2027-01-23T03:00');

describe('getDutyStatus', () => {
  it('returns the covering shift with only the calls inside it', () => {
    const shiftCall = buildCallAt('2027-01-23T02:00');
    const earlierCall = buildCallAt('2027-01-22T06:59');

    const status = getDutyStatus([shiftCall, earlierCall], [shift], duringShift);

    expect(status).toMatchObject({ kind: 'onDuty', shift, calls: [shiftCall] });
  });

  it('extends the window over an adjacent shift of the same agency', () => {
    const adjacentShift = buildShift(adjacentTimes);

    const status = getDutyStatus([], [adjacentShift, shift], duringShift);

    expect(status.window).toEqual({ start: shift.starts_at, end: adjacentShift.ends_at });
  });

  it('does not extend the window over a shift of another agency', () => {
    const adjacentShift = buildShift({ ...adjacentTimes, agency_label: 'Second job' });

    const status = getDutyStatus([], [adjacentShift, shift], duringShift);

    expect(status.window.end).toBe(shift.ends_at);
  });

  it('returns the next shift when off duty', () => {
    expect(getDutyStatus([], [shift], new Date('2027-01-21T12:00'))).toEqual({
      kind: 'offDuty',
      nextShift: shift,
    });
  });

  it('is unscheduled after the last shift', () => {
    expect(getDutyStatus([], [shift], new Date(shift.ends_at))).toEqual({
      kind: 'unscheduled',
      hasWorkedToday: true,
    });
  });
});
