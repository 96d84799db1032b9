import type { CheckIn } from '@/api/generated';
import { RATING_LIMITS } from '@/constants/limits';
import { RATING_NAMES, type RatingName, RATINGS } from '@/constants/ratings';
import { joinDetails } from '@/lib/calls/formatting';

export function getRatingWord(name: RatingName, value: number | null): string | undefined {
  return value === null ? undefined : RATINGS[name].words[value - RATING_LIMITS.min];
}

/** `Mood: Okay · Alertness: Foggy · Sleep: 6.5 h` */
export function summarizeCheckIn(checkIn: CheckIn): string {
  const ratings = RATING_NAMES.map((name) => {
    const word = getRatingWord(name, checkIn[name]);
    return word && `${RATINGS[name].label}: ${word}`;
  });
  return joinDetails([...ratings, checkIn.sleep_hours !== null && `Sleep: ${checkIn.sleep_hours} h`]);
}
