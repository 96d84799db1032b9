import type { CheckIn } from '@/api/generated';
import { SLEEP_HOURS_LIMITS } from '@/constants/limits';
import type { RatingName } from '@/constants/ratings';

export type CheckInValues = Pick<CheckIn, RatingName | 'sleep_hours'> & {
  /** Null until the first answer, because an unanswered sheet can stay open for hours. */
  created_at: string | null;
};

/** The first step sets this value, which is a few steps from most answers. */
const INITIAL_SLEEP_HOURS = 6;

export const EMPTY_CHECK_IN_VALUES: CheckInValues = {
  mood: null,
  stress: null,
  energy: null,
  alertness: null,
  sleep_hours: null,
  created_at: null,
};

export function isCheckInEmpty(values: CheckInValues, note: string): boolean {
  const { mood, stress, energy, alertness, sleep_hours } = values;
  return (
    [mood, stress, energy, alertness, sleep_hours].every((value) => value === null) && note.trim() === ''
  );
}

export function stepSleepHours(sleepHours: number | null, direction: 1 | -1): number {
  return sleepHours === null ? INITIAL_SLEEP_HOURS : sleepHours + direction * SLEEP_HOURS_LIMITS.step;
}
