import { MIN_GROUP_DAY_COUNT } from '@/constants/patterns';
import { mergeShiftWindows } from '@/lib/shifts/shiftHours';

import { partitionDays } from './dayGroups';
import { followsEvent } from './followsEvent';
import type { WellnessHistory } from './history';
import { createSample, type Sample } from './statistics';

export type Recovery = {
  afterShift: Sample;
  baseline: Sample;
  /** `allDays` is the mean of the whole history. It applies when there are too few other days. */
  baselineKind: 'otherDays' | 'allDays';
};

export const RECOVERY_HOURS = 48;

/** Returns null until some day's sleep was reported within RECOVERY_HOURS after going off duty. */
export function calculateRecovery({ days, shifts }: WellnessHistory): Recovery | null {
  const offDutyTimestamps = mergeShiftWindows(shifts).map((window) => window.end);
  const { matchingDays, otherDays } = partitionDays(
    days,
    ({ sleepReportedAt }) =>
      sleepReportedAt !== null && followsEvent(sleepReportedAt, offDutyTimestamps, RECOVERY_HOURS),
  );
  const hasEnoughOtherDays = otherDays.filter(({ sleep }) => sleep !== null).length >= MIN_GROUP_DAY_COUNT;
  const afterShift = createSample(matchingDays, 'sleep');
  const baseline = createSample(hasEnoughOtherDays ? otherDays : days, 'sleep');
  if (!afterShift || !baseline) {
    return null;
  }
  return { afterShift, baseline, baselineKind: hasEnoughOtherDays ? 'otherDays' : 'allDays' };
}
