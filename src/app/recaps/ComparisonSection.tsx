import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecapMeasures, RecapStats } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { BarList } from '@/components/charts/BarList';
import { Section } from '@/components/layout/Section';
import { DividedList } from '@/components/lists/DividedList';
import type { ColorName } from '@/constants/colors';
import { RATING_LIMITS } from '@/constants/limits';
import { SPACING } from '@/constants/spacing';
import { describeBaseline } from '@/lib/recaps/formatting';

type ComparisonSectionProps = { stats: RecapStats };

type Measure = { name: keyof RecapMeasures; label: string; color: ColorName; maxValue?: number };

const MEASURES: readonly Measure[] = [
  { name: 'call_count', label: 'Calls', color: 'calls' },
  { name: 'shift_hours', label: 'Shift hours', color: 'shifts' },
  { name: 'sleep_hours', label: 'Sleep hours', color: 'sleep' },
  { name: 'mood', label: 'Mood, of 5', color: 'mood', maxValue: RATING_LIMITS.max },
  { name: 'stress', label: 'Stress, of 5', color: 'stress', maxValue: RATING_LIMITS.max },
  { name: 'energy', label: 'Energy, of 5', color: 'energy', maxValue: RATING_LIMITS.max },
];

/** Fits the longest label and value, so that the bars of all measures line up. */
const COLUMN_WIDTHS = { label: 88, value: 38 };

/** Omits a measure that was not reported, because it is missing and not 0. */
export function ComparisonSection({ stats }: ComparisonSectionProps): ReactElement {
  function renderMeasure({ name, label, color, maxValue }: Measure): ReactElement | null {
    const value = stats.week[name];
    const baselineValue = stats.baseline?.[name] ?? null;
    if (value === null) {
      return null;
    }
    const baselineBars =
      baselineValue === null ? [] : [{ label: 'Usual', value: baselineValue, isMuted: true }];
    return (
      <View key={name} style={styles.measure}>
        <BarList
          bars={[{ label, value }, ...baselineBars]}
          color={color}
          maxValue={maxValue}
          minColumnWidths={COLUMN_WIDTHS}
        />
      </View>
    );
  }

  return (
    <Section icon="git-compare" title="Against your usual week">
      <AppText variant="caption" color="textSecondary">
        {describeBaseline(stats.baseline_week_count)}
      </AppText>
      <View style={styles.list}>
        <DividedList>{MEASURES.map(renderMeasure)}</DividedList>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -SPACING.sm },
  measure: { paddingVertical: SPACING.sm },
});
