import { formatDistanceStrict } from 'date-fns';

import { CALL_TYPES } from '@/constants/callTypes';
import { joinDetails } from '@/lib/calls/formatting';
import { addDaysToKey, type DayKey, parseDayKey, toDayKey } from '@/lib/dates/dayKeys';
import { formatRelativeDay } from '@/lib/dates/formatting';
import { formatCount, formatNumber } from '@/lib/text/formatCount';

import type { LoggedSkill } from './skillLog';
import type { SkillSummary } from './skillSummaries';

export type SuccessRate = { label: string; valueText: string; fraction: number };

const FREQUENCY_WORDS: Record<number, string> = { 1: 'Once', 2: 'Twice' };
const NEVER_LOGGED_TEXT = 'Not logged yet';

/** `today`, `yesterday`, `12 days ago` or `11 months ago` */
function formatTimeSince(timestamp: string, today: DayKey): string {
  const day = toDayKey(timestamp);
  if (day >= today) {
    return 'today';
  }
  if (day === addDaysToKey(today, -1)) {
    return 'yesterday';
  }
  return formatDistanceStrict(parseDayKey(day), parseDayKey(today), { addSuffix: true });
}

/** `Twice · 7 months ago` */
export function describeSkillUsage({ count, lastPerformedAt }: SkillSummary, today: DayKey): string {
  if (lastPerformedAt === null) {
    return NEVER_LOGGED_TEXT;
  }
  return joinDetails([
    FREQUENCY_WORDS[count] ?? formatCount(count, 'time'),
    formatTimeSince(lastPerformedAt, today),
  ]);
}

/** `Last performed 12 days ago` */
export function describeLastPerformed(lastPerformedAt: string | null, today: DayKey): string {
  return lastPerformedAt === null
    ? NEVER_LOGGED_TEXT
    : `Last performed ${formatTimeSince(lastPerformedAt, today)}`;
}

/** `85% (41 of 48)`. Rounds down, so that only a record without failures reads 100%. */
export function formatRate(numerator: number, denominator: number): string {
  const percentage = Math.floor((numerator * 100) / denominator);
  return `${percentage}% (${formatNumber(numerator)} of ${formatNumber(denominator)})`;
}

/** Returns a rate for each setting that has a recorded result. */
export function listSuccessRates({ patient, lab }: SkillSummary): SuccessRate[] {
  return [
    { label: 'Success on patients', ...patient },
    { label: 'Success in the lab', ...lab },
  ]
    .filter(({ resultCount }) => resultCount > 0)
    .map(({ label, successCount, resultCount }) => ({
      label,
      valueText: formatRate(successCount, resultCount),
      fraction: successCount / resultCount,
    }));
}

function describeSetting({ call, isSimulated }: LoggedSkill): string {
  if (call) {
    return `${CALL_TYPES[call.dispatch_type].label} call`;
  }
  return isSimulated ? 'In the lab' : 'On a patient';
}

/** `Yesterday · Chest pain call` or `Fri, Jan 22 · In the lab` */
export function describeLoggedSkill(skill: LoggedSkill, today: DayKey): string {
  return joinDetails([formatRelativeDay(toDayKey(skill.performedAt), today), describeSetting(skill)]);
}
