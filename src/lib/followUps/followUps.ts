import { add, type Duration } from 'date-fns';
import { minutesInHour } from 'date-fns/constants';

import type { Call } from '@/api/generated';
import { type DayKey, toDayKey } from '@/lib/dates/dayKeys';
import { combineDayAndMinute } from '@/lib/dates/wallClock';
import type { LocalNotification } from '@/lib/notifications/localNotifications';

type FollowUp = { call: Call; day: DayKey; intervalLabel: string };

const INTERVALS: readonly { label: string; duration: Duration }[] = [
  { label: '3 days', duration: { days: 3 } },
  { label: '3 weeks', duration: { weeks: 3 } },
  { label: '3 months', duration: { months: 3 } },
];

/** 17:00, when both day and night crews are usually awake. */
const NOTIFICATION_MINUTE_OF_DAY = 17 * minutesInHour;

/** Returns the follow-ups that call would have, in ascending order, whatever its has_follow_up. */
export function listFollowUps(call: Call): FollowUp[] {
  return INTERVALS.map(({ label, duration }) => ({
    call,
    day: toDayKey(add(call.occurred_at, duration)),
    intervalLabel: label,
  }));
}

/** Includes a follow-up that is due today. */
export function findNextFollowUp(call: Call, today: DayKey): FollowUp | undefined {
  return listFollowUps(call).find(({ day }) => day >= today);
}

export function createFollowUpNotification({ call, day }: FollowUp): LocalNotification {
  return {
    triggerAt: combineDayAndMinute(day, NOTIFICATION_MINUTE_OF_DAY).toISOString(),
    target: { kind: 'followUp', callId: call.id },
  };
}
