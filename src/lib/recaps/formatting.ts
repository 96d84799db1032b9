import type { RecapPreview } from '@/api/generated';
import { addDaysToKey, type DayKey, DAYS_PER_WEEK, parseDayKey } from '@/lib/dates/dayKeys';
import { formatWeekRange } from '@/lib/dates/formatting';
import { formatCount, formatNumber } from '@/lib/text/formatCount';

/** `20 calls, 48 hours, 6.1 h average sleep`. A free user's teaser has the call count only. */
export function summarizeRecap({ call_count, shift_hours, sleep_hours }: RecapPreview): string {
  const parts = [
    formatCount(call_count, 'call'),
    shift_hours && formatCount(shift_hours, 'hour'),
    sleep_hours !== null && `${formatNumber(sleep_hours)} h average sleep`,
  ];
  return parts.filter(Boolean).join(', ');
}

export function describeBaseline(baselineWeekCount: number): string {
  if (baselineWeekCount === 0) {
    return 'There are no recent weeks to compare with yet.';
  }
  return baselineWeekCount === 1
    ? 'Each marker is your one earlier week with entries.'
    : `Each marker is the average of your previous ${baselineWeekCount} weeks with entries.`;
}

/** `Dec 28–Jan 3, 2027`: the year is that of the week's last day. */
export function formatRecapWeek(weekStart: DayKey): string {
  const lastDate = parseDayKey(addDaysToKey(weekStart, DAYS_PER_WEEK - 1));
  return `${formatWeekRange(weekStart)}, ${lastDate.getFullYear()}`;
}
