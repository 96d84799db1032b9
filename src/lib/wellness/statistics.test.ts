import { calculatePValue } from './statistics';

it('returns 0.05 at the tabulated critical value of 2.306 for 8 degrees of freedom', () => {
  // A pooled variance of 2.5 makes the standard error 1, so t equals the difference of the means.
  const sample = { mean: 1, dayCount: 5, sumOfSquares: 10 };

  expect(calculatePValue(sample, { ...sample, mean: 3.306 })).toBeCloseTo(0.05, 4);
});

it('returns 1 for two identical constant samples', () => {
  const sample = { mean: 3, dayCount: 5, sumOfSquares: 0 };

  expect(calculatePValue(sample, sample)).toBeCloseTo(1);
});
