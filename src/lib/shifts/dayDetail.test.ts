import { buildCallAt, buildShift } from '@test/factories/records';
import { buildShiftTimes } from '@test/factories/timestamps';

import { getDayDetail } from './dayDetail';

const shift = buildShift(buildShiftTimes('2027-01-22T07:00', '2027-01-23T07:00'));
const eveningCall = buildCallAt('2027-01-22T21:30');
const nightCall = buildCallAt('2027-01-23T03:00');
const offDutyCall = buildCallAt('2027-01-23T15:00');
const calls = [offDutyCall, nightCall, eveningCall];

describe('getDayDetail', () => {
  it('lists a 03:00 call under the shift that started the day before', () => {
    expect(getDayDetail(calls, [shift], '2027-01-22')).toEqual([{ shift, calls: [eveningCall, nightCall] }]);
  });

  it('lists a continuing shift with only the calls of that day, then the calls outside a shift', () => {
    expect(getDayDetail(calls, [shift], '2027-01-23')).toEqual([
      { shift, calls: [nightCall] },
      { shift: null, calls: [offDutyCall] },
    ]);
  });

  it('returns no group for a day without records', () => {
    expect(getDayDetail(calls, [shift], '2027-01-21')).toEqual([]);
  });
});
