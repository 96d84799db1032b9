import { SLEEP_HOURS_LIMITS } from '@/constants/limits';

/** hours is null for blank text, and whenever there is an error. */
type ParsedSleepHours = { hours: number | null; error?: string };

/** A decimal keypad offers only the separator of the device's locale, so both are accepted. */
const DECIMAL_NUMBER = /^(?:\d+[.,]?|\d*[.,]\d+)$/;

export function parseSleepHours(text: string): ParsedSleepHours {
  const { min, max, step } = SLEEP_HOURS_LIMITS;
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return { hours: null };
  }
  const hours = Number(trimmedText.replace(',', '.'));
  if (hours < min || hours > max) {
    return { hours: null, error: `Sleep must be between ${min} and ${max} hours.` };
  }
  if (!DECIMAL_NUMBER.test(trimmedText) || hours % step !== 0) {
    return { hours: null, error: 'Use whole or half hours, like 6 or 6.5.' };
  }
  return { hours };
}
