import { calculatePValue } from './statistics';

function buildUnitVarianceSample(mean, dayCount) {
  return { mean, dayCount, sumOfSquares: dayCount - 1 };
}

it.each([
  [0.05, 2.306, 5, 5],
  [0.01, 3.25, 5, 6],
  [0.002, 3.396, 11, 20],
  [0.001, 3.416, 15, 67],
])(
  'returns the tabulated %f for t = %f with %i and %i days',
  (expectedPValue, tStatistic, firstCount, secondCount) => {
    const meanDifference = tStatistic * Math.sqrt(1 / firstCount + 1 / secondCount);

    const pValue = calculatePValue(
      buildUnitVarianceSample(0, firstCount),
      buildUnitVarianceSample(meanDifference, secondCount),
    );

    expect(pValue).toBeCloseTo(expectedPValue, 5);
  },
);

it('returns 1 for two identical constant samples', () => {
  const sample = { mean: 3, dayCount: 5, sumOfSquares: 0 };

  expect(calculatePValue(sample, sample)).toBeCloseTo(1);
});
