import { buildShift } from '@test/factories/records';
import { buildShiftTimes } from '@test/factories/timestamps';

import { describeRotationPlan } from './describeRotationPlan';

describe('describeRotationPlan', () => {
  it('states the agency, the times, the last day and the skipped duplicates', () => {
    const newShifts = [
      buildShift(buildShiftTimes('2027-02-01T07:00', '2027-02-01T19:00')),
      buildShift(buildShiftTimes('2027-01-25T07:00', '2027-01-25T19:00')),
    ];

    const description = describeRotationPlan({ newShifts, duplicateCount: 3 }, true);

    expect(description).toBe(
      'County EMS · 07:00 to 19:00 · Through Feb 1, 2027 · Skips 3 shifts you already have',
    );
  });
});
