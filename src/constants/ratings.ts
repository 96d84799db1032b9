import type { ColorName } from './colors';

export const RATING_NAMES = ['mood', 'stress', 'energy', 'alertness'] as const;

export type RatingName = (typeof RATING_NAMES)[number];

/** words[0] describes the value 1. */
export const RATINGS: Record<RatingName, { label: string; color: ColorName; words: readonly string[] }> = {
  mood: { label: 'Mood', color: 'mood', words: ['Very low', 'Low', 'Okay', 'Good', 'Very good'] },
  stress: { label: 'Stress', color: 'stress', words: ['Calm', 'Mild', 'Moderate', 'High', 'Very high'] },
  energy: { label: 'Energy', color: 'energy', words: ['Drained', 'Low', 'Steady', 'Good', 'Full'] },
  alertness: {
    label: 'Alertness',
    color: 'calls',
    words: ['Fighting sleep', 'Foggy', 'Okay', 'Alert', 'Sharp'],
  },
};
