import type { ColorName } from './colors';
import { type RatingName, RATINGS } from './ratings';

export type Measure = RatingName | 'sleep';

/** dashIntervals are a line's dash and gap lengths in dp, which tell the lines apart without color. */
export const MEASURES: Record<Measure, { label: string; color: ColorName; dashIntervals?: number[] }> = {
  mood: RATINGS.mood,
  stress: { ...RATINGS.stress, dashIntervals: [6, 6] },
  energy: { ...RATINGS.energy, dashIntervals: [0.5, 5] },
  alertness: RATINGS.alertness,
  sleep: { label: 'Sleep', color: 'sleep' },
};

export type TrendView = { label: string; measures: readonly Measure[] };

export const TREND_VIEWS = [
  { label: 'Overview', measures: ['mood', 'stress', 'energy'] },
  { label: 'Sleep', measures: ['sleep'] },
  { label: 'Alertness', measures: ['alertness'] },
  { label: 'Mood', measures: ['mood'] },
  { label: 'Stress', measures: ['stress'] },
  { label: 'Energy', measures: ['energy'] },
] as const satisfies readonly TrendView[];

export const TREND_DAY_COUNTS = [7, 30, 90] as const;
