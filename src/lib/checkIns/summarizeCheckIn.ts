import type { CheckIn } from '@/api/generated';
import type { ColorName } from '@/constants/colors';
import { RATING_LIMITS } from '@/constants/limits';
import { RATING_NAMES, type RatingName, RATINGS } from '@/constants/ratings';
import { joinDetails } from '@/lib/calls/formatting';

export function getRatingWord(name: RatingName, value: number | null): string | undefined {
  return value === null ? undefined : RATINGS[name].words[value - RATING_LIMITS.min];
}

type CheckInAnswer = { label: string; text: string; color: ColorName };

/** Returns the values that are set, in words. */
export function listCheckInAnswers(checkIn: CheckIn): CheckInAnswer[] {
  const answers = RATING_NAMES.flatMap((name) => {
    const text = getRatingWord(name, checkIn[name]);
    return text ? [{ label: RATINGS[name].label, text, color: RATINGS[name].color }] : [];
  });
  if (checkIn.sleep_hours !== null) {
    answers.push({ label: 'Sleep', text: `${checkIn.sleep_hours} h`, color: 'sleep' });
  }
  return answers;
}

/** `Mood: Okay · Alertness: Foggy · Sleep: 6.5 h` */
export function summarizeCheckIn(checkIn: CheckIn): string {
  return joinDetails(listCheckInAnswers(checkIn).map(({ label, text }) => `${label}: ${text}`));
}
