import type { IconName } from './icons';

/** Patterns and recovery use this many days, ending today. */
export const HISTORY_DAY_COUNT = 90;

/** The fewest days that a compared group may have. */
export const MIN_GROUP_DAY_COUNT = 5;

export const SHORT_SLEEP_HOURS = 6;

/** Alertness is omitted: it is mostly rated right after a call, so it follows the hour of that call. */
export const PATTERN_RATINGS = ['mood', 'stress', 'energy'] as const;

export const PATTERN_CONDITION_NAMES = [
  'night_shift',
  'twenty_four_hour_shift',
  'short_sleep',
  'critical_call',
  'high_volume',
] as const;

export type PatternRating = (typeof PATTERN_RATINGS)[number];
export type PatternCondition = (typeof PATTERN_CONDITION_NAMES)[number];

type PatternConditionText = {
  icon: IconName;
  title: string;
  barLabel: string;
  /** Completes "Stress runs higher". */
  headlinePhrase: string;
  /** Completes "11 days". */
  samplePhrase: string;
};

export const PATTERN_CONDITIONS: Record<PatternCondition, PatternConditionText> = {
  night_shift: {
    icon: 'moon',
    title: 'Night shifts',
    barLabel: 'After nights',
    headlinePhrase: 'after night shifts',
    samplePhrase: 'after nights',
  },
  twenty_four_hour_shift: {
    icon: 'time',
    title: '24-hour shifts',
    barLabel: 'After a 24',
    headlinePhrase: 'after 24-hour shifts',
    samplePhrase: 'after a 24',
  },
  short_sleep: {
    icon: 'bed',
    title: 'Short sleep',
    barLabel: 'Short sleep',
    headlinePhrase: 'after short sleep',
    samplePhrase: `with under ${SHORT_SLEEP_HOURS} hours of sleep`,
  },
  critical_call: {
    icon: 'pulse',
    title: 'Critical calls',
    barLabel: 'After critical',
    headlinePhrase: 'after critical calls',
    samplePhrase: 'after a critical call',
  },
  high_volume: {
    icon: 'speedometer',
    title: 'High-volume days',
    barLabel: 'High volume',
    headlinePhrase: 'on high-volume days',
    samplePhrase: 'with more calls than usual',
  },
};
