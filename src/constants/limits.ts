// The server's validation limits, for offline validation. limits.test.ts compares them with openapi.json.

/** Both bounds are inclusive. */
interface Limits {
  min: number;
  max: number;
}

export const VITAL_LIMITS = {
  offset_min: { min: 0, max: 1440 },
  hr: { min: 0, max: 300 },
  sbp: { min: 0, max: 300 },
  dbp: { min: 0, max: 250 },
  rr: { min: 0, max: 80 },
  spo2: { min: 0, max: 100 },
  gcs: { min: 3, max: 15 },
  glucose: { min: 10, max: 1000 },
} satisfies Record<string, Limits>;

/** Mood, stress, energy and alertness. */
export const RATING_LIMITS: Limits = { min: 1, max: 5 };
export const SLEEP_HOURS_LIMITS = { min: 0, max: 24, step: 0.5 };
export const ATTEMPT_COUNT_LIMITS: Limits = { min: 1, max: 10 };
export const PASSWORD_LENGTH_LIMITS: Limits = { min: 10, max: 128 };

export const MAX_TEXT_LENGTHS = {
  notes: 10_000,
  reflection: 50_000,
  journalBody: 50_000,
  checkInNote: 2_000,
  message: 2_000,
  label: 80,
};

export const MAX_SHIFT_HOURS = 48;
export const MAX_VITAL_SETS = 50;
