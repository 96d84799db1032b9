import { least } from 'd3-array';

import { HISTORY_DAY_COUNT, MIN_GROUP_DAY_COUNT, PATTERN_CONDITIONS } from '@/constants/patterns';
import { RATINGS } from '@/constants/ratings';
import { formatCount } from '@/lib/text/formatCount';

import type { InconclusiveCondition, Pattern } from './patterns';
import { type Recovery, RECOVERY_HOURS } from './recovery';

export type FindingText = { headline: string; label: string; otherLabel: string; sampleNote: string };

/** Half of the step in which sleep is reported. */
const MIN_SLEEP_DIFFERENCE_HOURS = 0.25;

export function describePattern({ condition, rating, sample, otherSample }: Pattern): FindingText {
  const { barLabel, headlinePhrase, samplePhrase } = PATTERN_CONDITIONS[condition];
  const direction = sample.mean > otherSample.mean ? 'higher' : 'lower';
  return {
    headline: `${RATINGS[rating].label} runs ${direction} ${headlinePhrase}`,
    label: barLabel,
    otherLabel: 'Other days',
    sampleNote: `From ${sample.dayCount} days ${samplePhrase} and ${otherSample.dayCount} other days`,
  };
}

export function describeInconclusiveCondition({
  condition,
  missingDayCount,
  missingOtherDayCount,
}: InconclusiveCondition): string {
  const { samplePhrase } = PATTERN_CONDITIONS[condition];
  const missingGroups = [
    missingDayCount > 0 && `${formatCount(missingDayCount, 'more day')} ${samplePhrase}`,
    missingOtherDayCount > 0 && formatCount(missingOtherDayCount, 'other day'),
  ].filter(Boolean);
  return missingGroups.length > 0
    ? `Needs check-ins on ${missingGroups.join(', plus ')}`
    : 'No clear difference so far';
}

function getTotalMissingDayCount({ missingDayCount, missingOtherDayCount }: InconclusiveCondition): number {
  return missingDayCount + missingOtherDayCount;
}

/** Names the data for the condition that is closest to having enough. */
export function describeMissingData(conditions: readonly InconclusiveCondition[]): string {
  const closestCondition = least(
    conditions.filter((condition) => getTotalMissingDayCount(condition) > 0),
    getTotalMissingDayCount,
  );
  return closestCondition
    ? describeInconclusiveCondition(closestCondition)
    : 'Your check-ins look about the same across shifts, sleep and calls';
}

function describeSleepDifference({ afterShift, baseline, baselineKind }: Recovery): string {
  // Every reported day follows a shift, so the baseline is the same sample and a comparison has no meaning.
  if (baselineKind === 'allDays' && baseline.dayCount === afterShift.dayCount) {
    return `You sleep ${formatCount(afterShift.mean, 'hour')} after shifts`;
  }
  // Subtracts the means as they are displayed, so that the headline agrees with the bars.
  const differenceHours = Number(afterShift.mean.toFixed(1)) - Number(baseline.mean.toFixed(1));
  if (Math.abs(differenceHours) < MIN_SLEEP_DIFFERENCE_HOURS) {
    return 'You sleep about as usual after shifts';
  }
  return `You sleep ${formatCount(Math.abs(differenceHours), 'hour')} ${differenceHours > 0 ? 'more' : 'less'} after shifts`;
}

export function describeRecovery(recovery: Recovery): FindingText {
  const afterShiftDays = `${formatCount(recovery.afterShift.dayCount, 'day')} within ${RECOVERY_HOURS} hours after a shift`;
  const sharedText = { headline: describeSleepDifference(recovery), label: 'After shifts' };
  if (recovery.baselineKind === 'otherDays') {
    return {
      ...sharedText,
      otherLabel: 'Other days',
      sampleNote: `From ${afterShiftDays} and ${recovery.baseline.dayCount} other days`,
    };
  }
  return {
    ...sharedText,
    otherLabel: `${HISTORY_DAY_COUNT}-day average`,
    sampleNote: `From ${afterShiftDays}. With fewer than ${MIN_GROUP_DAY_COUNT} other days to compare, the baseline is your ${HISTORY_DAY_COUNT}-day average.`,
  };
}
