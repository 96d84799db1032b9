import type { Call } from '@/api/generated';

/** The band 10–19 is the last one that can hold a minor. */
const MAX_MINOR_AGE_BAND = 10;

/** Returns a warning for a call that is rare enough to be recognized without any identifier, else null. */
export function getRecognitionWarning({ age_band, disposition }: Call): string | null {
  const isMinor = age_band !== null && age_band <= MAX_MINOR_AGE_BAND;
  const isDeath = disposition === 'deceased';
  if (!isMinor && !isDeath) {
    return null;
  }
  const deathSubject = isMinor ? "A young patient's death" : 'A death';
  const subject = isDeath ? deathSubject : 'A call with a child or teen';
  return `${subject} can be known locally, even without a name or date. Leave out what you can, or don't post it.`;
}
