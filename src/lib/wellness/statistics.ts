import { sum } from 'd3-array';

import type { Measure } from '@/constants/trends';

import { type DailyValues, listMeasuredValues } from './dailyValues';

export type Sample = {
  mean: number;
  dayCount: number;
  /** The sum of the squared deviations from mean. */
  sumOfSquares: number;
};

/** The variance that rounding to whole points adds. As a lower bound, it keeps t finite for constant ratings. */
const ROUNDING_VARIANCE = 1 / 12;

/** Summarizes the days that have measure. Returns null when none has it. */
export function createSample(days: readonly DailyValues[], measure: Measure): Sample | null {
  const values = listMeasuredValues(days, measure);
  if (values.length === 0) {
    return null;
  }
  const mean = sum(values) / values.length;
  return { mean, dayCount: values.length, sumOfSquares: sum(values, (value) => (value - mean) ** 2) };
}

/**
 * Returns P(|T| <= tStatistic) for Student's t distribution. For an integer degreesOfFreedom it is a finite
 * series (Abramowitz and Stegun, 26.7.3 and 26.7.4).
 */
function calculateCentralProbability(tStatistic: number, degreesOfFreedom: number): number {
  const angle = Math.atan(tStatistic / Math.sqrt(degreesOfFreedom));
  const firstExponent = degreesOfFreedom % 2;
  let coefficient = 1;
  let seriesSum = 0;
  for (let exponent = firstExponent; exponent <= degreesOfFreedom - 2; exponent += 2) {
    seriesSum += coefficient * Math.sin(angle) * Math.cos(angle) ** exponent;
    coefficient *= (exponent + 1) / (exponent + 2);
  }
  return firstExponent === 0 ? seriesSum : (2 / Math.PI) * (angle + seriesSum);
}

/**
 * Student's two-sided t-test: the probability of means at least this far apart if both samples come from
 * one distribution. The samples must have at least three days between them.
 */
export function calculatePValue(first: Sample, second: Sample): number {
  const degreesOfFreedom = first.dayCount + second.dayCount - 2;
  const pooledVariance = (first.sumOfSquares + second.sumOfSquares) / degreesOfFreedom;
  const standardError = Math.sqrt(
    Math.max(pooledVariance, ROUNDING_VARIANCE) * (1 / first.dayCount + 1 / second.dayCount),
  );
  const tStatistic = Math.abs(first.mean - second.mean) / standardError;
  return 1 - calculateCentralProbability(tStatistic, degreesOfFreedom);
}
