import { buildCall } from '@test/factories/records';

import { getRecognitionWarning } from './getRecognitionWarning';

it.each([
  [{ age_band: 0 }, /^A call with a child or teen/],
  [{ age_band: 10 }, /^A call with a child or teen/],
  [{ disposition: 'deceased' }, /^A death/],
  [{ age_band: 0, disposition: 'deceased' }, /^A young patient's death/],
] as const)('warns about a call with %j', (fields, expectedWarning) => {
  expect(getRecognitionWarning(buildCall(fields))).toMatch(expectedWarning);
});

it.each([20, null])('returns null for a transported patient with age_band=%s', (ageBand) => {
  expect(getRecognitionWarning(buildCall({ age_band: ageBand }))).toBeNull();
});
