import { addHours } from 'date-fns';
import fc from 'fast-check';

import { toDayKey } from '@/lib/dates/dayKeys';
import { findCoveringShift } from '@/lib/shifts/shiftLookup';
import { buildCallAt, buildShift } from '@test/factories/records';
import { buildShiftTimes } from '@test/factories/timestamps';

import { groupCalls, isGroupHeader } from './groupCalls';

const SHIFT = buildShift(buildShiftTimes('2027-01-09T07:00', '2027-01-10T07:00'));

function listHeaders(calls, shifts) {
  return groupCalls(calls, shifts).filter(isGroupHeader);
}

it('lists a call at 03:00 under the shift that started the day before', () => {
  const calls = [buildCallAt('2027-01-10T03:00'), buildCallAt('2027-01-09T12:00')];

  expect(listHeaders(calls, [SHIFT])).toMatchObject([{ shift: SHIFT, callCount: 2 }]);
});

it('groups calls outside any shift by local day', () => {
  const calls = ['2027-01-11T00:10', '2027-01-10T21:30', '2027-01-10T08:00'].map((time) => buildCallAt(time));

  const headers = listHeaders(calls, [SHIFT]);

  expect(headers.map((header) => [toDayKey(header.startsAt), header.callCount])).toEqual([
    ['2027-01-11', 1],
    ['2027-01-10', 2],
  ]);
});

it('prefers shift_id to the time of the call', () => {
  const call = buildCallAt('2027-01-10T07:30', { shift_id: SHIFT.id });

  expect(listHeaders([call], [SHIFT])).toMatchObject([{ shift: SHIFT }]);
});

it('uses the covering shift when shift_id names a deleted shift', () => {
  const call = buildCallAt('2027-01-09T12:00', { shift_id: 'deleted' });

  expect(listHeaders([call], [SHIFT])).toMatchObject([{ shift: SHIFT }]);
});

it('agrees with findCoveringShift for overlapping shifts', () => {
  const getTimestamp = (hour) => addHours(SHIFT.starts_at, hour).toISOString();
  const shiftHours = fc.array(fc.record({ start: fc.nat(100), length: fc.integer({ min: 1, max: 48 }) }));

  fc.assert(
    fc.property(shiftHours, fc.array(fc.nat(150)), (periods, callHours) => {
      const shifts = periods
        .toSorted((first, second) => second.start - first.start)
        .map(({ start, length }) =>
          buildShift({ starts_at: getTimestamp(start), ends_at: getTimestamp(start + length) }),
        );
      const calls = callHours
        .toSorted((first, second) => second - first)
        .map((hour) => buildCallAt(getTimestamp(hour)));

      const callShifts = listHeaders(calls, shifts).flatMap((header) =>
        Array(header.callCount).fill(header.shift),
      );

      expect(callShifts).toEqual(calls.map((call) => findCoveringShift(shifts, call.occurred_at)));
    }),
    { seed: 1 },
  );
});
