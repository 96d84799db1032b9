import { buildShift } from '@test/factories/records';

import { suggestRotationFormValues } from './rotationForm';

it("suggests the last rotation's agency although a single shift was saved later", () => {
  const shifts = [
    buildShift({ agency_label: 'Second job', series_id: null, updated_at: '2027-01-20T00:00:00.000Z' }),
    buildShift({ agency_label: 'County EMS', series_id: 'series-1', updated_at: '1970-01-01T00:00:00.001Z' }),
  ];

  expect(suggestRotationFormValues(shifts, '2027-01-22').agencyLabel).toBe('County EMS');
});
