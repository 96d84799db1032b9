import { buildShift } from '@test/factories/records';
import { buildShiftTimes, toTimestamp } from '@test/factories/timestamps';

import { createAgencyPredicate, listAgencyLabels } from './agencies';

it('lists each named agency once, with its latest spelling', () => {
  const shifts = ['Metro', 'County EMS', '', 'county  ems'].map((label) =>
    buildShift({ agency_label: label }),
  );

  expect(listAgencyLabels(shifts)).toEqual(['County EMS', 'Metro']);
});

describe('createAgencyPredicate', () => {
  const metroShift = buildShift({
    agency_label: 'Metro',
    ...buildShiftTimes('2027-01-06T07:00', '2027-01-06T19:00'),
  });
  const countyShift = buildShift({
    agency_label: 'county ems',
    ...buildShiftTimes('2027-01-04T07:00', '2027-01-05T07:00'),
  });

  it.each([
    ['matches a record that a shift of the agency covers', '2027-01-05T03:00', null, true],
    ['matches by time when the shift of shiftId was deleted', '2027-01-05T03:00', 'deleted-id', true],
    ['prefers shiftId to the covering shift', '2027-01-06T12:00', countyShift.id, true],
    ['rejects a record of another agency', '2027-01-06T12:00', null, false],
    ['rejects a record outside every shift', '2027-01-05T12:00', null, false],
  ])('%s', (_title, time, shiftId, expectedResult) => {
    const isAtAgency = createAgencyPredicate([metroShift, countyShift], 'County EMS');

    expect(isAtAgency(toTimestamp(time), shiftId)).toBe(expectedResult);
  });
});
