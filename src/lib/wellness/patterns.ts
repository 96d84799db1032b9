import { least, sort } from 'd3-array';

import {
  MIN_GROUP_DAY_COUNT,
  PATTERN_CONDITION_NAMES,
  PATTERN_RATINGS,
  type PatternCondition,
  type PatternRating,
} from '@/constants/patterns';

import { partitionByCondition } from './dayGroups';
import type { WellnessHistory } from './history';
import { calculatePValue, createSample, type Sample } from './statistics';

/** One rating on the days that meet a condition (sample), and on the other days (otherSample). */
type Comparison = {
  condition: PatternCondition;
  rating: PatternRating;
  sample: Sample | null;
  otherSample: Sample | null;
};

export type Pattern = Comparison & { sample: Sample; otherSample: Sample };

/** A condition without a pattern. Both counts are 0 when it had enough days and showed no clear difference. */
export type InconclusiveCondition = {
  condition: PatternCondition;
  missingDayCount: number;
  missingOtherDayCount: number;
};

type PatternReport = {
  /** Largest difference first. */
  patterns: Pattern[];
  inconclusiveConditions: InconclusiveCondition[];
};

const MIN_MEAN_DIFFERENCE = 0.5;

/** Absorbs floating-point error in a difference of exactly MIN_MEAN_DIFFERENCE, such as 2.3 - 1.8. */
const DIFFERENCE_TOLERANCE = 1e-9;

/** The accepted probability that random ratings show any pattern. It leaves a margin below the 5% requirement. */
const FAMILY_ERROR_RATE = 0.04;

function listComparisons(history: WellnessHistory, condition: PatternCondition): Comparison[] {
  const { matchingDays, otherDays } = partitionByCondition(history, condition);
  return PATTERN_RATINGS.map((rating) => ({
    condition,
    rating,
    sample: createSample(matchingDays, rating),
    otherSample: createSample(otherDays, rating),
  }));
}

function countMissingDays(sample: Sample | null | undefined): number {
  return Math.max(0, MIN_GROUP_DAY_COUNT - (sample?.dayCount ?? 0));
}

function hasEnoughDays(comparison: Comparison): comparison is Pattern {
  return countMissingDays(comparison.sample) === 0 && countMissingDays(comparison.otherSample) === 0;
}

function getMeanDifference({ sample, otherSample }: Pattern): number {
  return Math.abs(sample.mean - otherSample.mean);
}

/** Counts the missing days of the rating that is closest to having enough. */
function buildInconclusiveCondition(
  condition: PatternCondition,
  comparisons: readonly Comparison[],
): InconclusiveCondition {
  const closestComparison = least(
    comparisons.filter((comparison) => comparison.condition === condition),
    ({ sample, otherSample }) => countMissingDays(sample) + countMissingDays(otherSample),
  );
  return {
    condition,
    missingDayCount: countMissingDays(closestComparison?.sample),
    missingOtherDayCount: countMissingDays(closestComparison?.otherSample),
  };
}

export function findPatterns(history: WellnessHistory): PatternReport {
  const comparisons = PATTERN_CONDITION_NAMES.flatMap((condition) => listComparisons(history, condition));
  const candidates = comparisons.filter(hasEnoughDays);
  // Bonferroni correction: each candidate is another chance of a false pattern, so they share the error rate.
  const maxPValue = FAMILY_ERROR_RATE / candidates.length;
  const patterns = candidates.filter(
    (candidate) =>
      getMeanDifference(candidate) >= MIN_MEAN_DIFFERENCE - DIFFERENCE_TOLERANCE &&
      calculatePValue(candidate.sample, candidate.otherSample) <= maxPValue,
  );
  return {
    patterns: sort(patterns, (pattern) => -getMeanDifference(pattern)),
    inconclusiveConditions: PATTERN_CONDITION_NAMES.filter(
      (condition) => !patterns.some((pattern) => pattern.condition === condition),
    ).map((condition) => buildInconclusiveCondition(condition, comparisons)),
  };
}
