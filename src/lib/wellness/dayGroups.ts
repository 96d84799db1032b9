import { median, rollup } from 'd3-array';

import type { ShiftType } from '@/api/generated';
import { type PatternCondition, SHORT_SLEEP_HOURS } from '@/constants/patterns';
import { toDayKey } from '@/lib/dates/dayKeys';

import type { DailyValues } from './dailyValues';
import { followsEvent } from './followsEvent';
import type { WellnessHistory } from './history';

type DayGroups = { matchingDays: DailyValues[]; otherDays: DailyValues[] };

const CRITICAL_ACUITY = 1;

/** A day is "after" an event when one of its check-ins follows the event by at most this many hours. */
const AFTER_EVENT_HOURS = 24;

export function partitionDays(
  days: readonly DailyValues[],
  isMatch: (values: DailyValues) => boolean,
): DayGroups {
  const groups: DayGroups = { matchingDays: [], otherDays: [] };
  for (const values of days) {
    (isMatch(values) ? groups.matchingDays : groups.otherDays).push(values);
  }
  return groups;
}

function partitionByEvents(days: readonly DailyValues[], eventTimestamps: readonly string[]): DayGroups {
  return partitionDays(days, ({ checkInTimestamps }) =>
    checkInTimestamps.some((timestamp) => followsEvent(timestamp, eventTimestamps, AFTER_EVENT_HOURS)),
  );
}

function partitionByShiftType({ days, shifts }: WellnessHistory, type: ShiftType): DayGroups {
  const endTimestamps = shifts.filter((shift) => shift.type === type).map((shift) => shift.ends_at);
  return partitionByEvents(days, endTimestamps);
}

function partitionByCriticalCalls({ days, calls }: WellnessHistory): DayGroups {
  const callTimestamps = calls
    .filter((call) => call.acuity === CRITICAL_ACUITY)
    .map((call) => call.occurred_at);
  return partitionByEvents(days, callTimestamps);
}

/** A day without reported sleep belongs to neither group. */
function partitionBySleep({ days }: WellnessHistory): DayGroups {
  return {
    matchingDays: days.filter(({ sleep }) => sleep !== null && sleep < SHORT_SLEEP_HOURS),
    otherDays: days.filter(({ sleep }) => sleep !== null && sleep >= SHORT_SLEEP_HOURS),
  };
}

/** High volume is relative to the user: more calls than the median of their days with calls. */
function partitionByCallVolume({ days, calls }: WellnessHistory): DayGroups {
  const callCountsByDay = rollup(
    calls,
    (dayCalls) => dayCalls.length,
    (call) => toDayKey(call.occurred_at),
  );
  const medianCallCount = median(callCountsByDay.values()) ?? 0;
  return partitionDays(days, ({ day }) => (callCountsByDay.get(day) ?? 0) > medianCallCount);
}

export function partitionByCondition(history: WellnessHistory, condition: PatternCondition): DayGroups {
  switch (condition) {
    case 'night_shift':
      return partitionByShiftType(history, 'night');
    case 'twenty_four_hour_shift':
      return partitionByShiftType(history, '24h');
    case 'short_sleep':
      return partitionBySleep(history);
    case 'critical_call':
      return partitionByCriticalCalls(history);
    case 'high_volume':
      return partitionByCallVolume(history);
  }
}
