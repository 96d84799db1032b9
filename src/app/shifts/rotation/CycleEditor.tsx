import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChartLabel } from '@/components/charts/ChartLabel';
import { Stepper } from '@/components/controls/Stepper';
import { Touchable } from '@/components/controls/Touchable';
import { FieldError } from '@/components/forms/FieldError';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { CYCLE_LENGTH_LIMITS, type DayPattern } from '@/constants/rotations';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { addDaysToKey, type DayKey } from '@/lib/dates/dayKeys';
import { formatWeekday } from '@/lib/dates/formatting';
import { formatCount } from '@/lib/text/formatCount';
import { playSelectionHaptic } from '@/services/haptics';

type CycleEditorProps = {
  value: DayPattern;
  firstDay: DayKey;
  onChange: (dayPattern: DayPattern) => void;
  error?: string;
};

export function CycleEditor({ value, firstDay, onChange, error }: CycleEditorProps): ReactElement {
  const { colors } = useTheme();

  function formatCycleDay(dayIndex: number): string {
    return formatWeekday(addDaysToKey(firstDay, dayIndex));
  }

  function resizeCycle(length: number): void {
    onChange(Array.from({ length }, (_, dayIndex) => value[dayIndex] ?? false));
  }

  function toggleDay(toggledIndex: number): void {
    playSelectionHaptic();
    onChange(value.map((hasShift, dayIndex) => (dayIndex === toggledIndex ? !hasShift : hasShift)));
  }

  return (
    <Card borderColor={error ? 'danger' : undefined}>
      <Row isWrapping style={styles.header}>
        <AppText variant="bodyStrong">Cycle</AppText>
        <Stepper
          label="cycle length"
          valueText={formatCount(value.length, 'day')}
          canDecrement={value.length > CYCLE_LENGTH_LIMITS.min}
          canIncrement={value.length < CYCLE_LENGTH_LIMITS.max}
          onDecrement={() => resizeCycle(value.length - 1)}
          onIncrement={() => resizeCycle(value.length + 1)}
        />
      </Row>
      <View style={styles.grid}>
        {value.map((hasShift, dayIndex) => (
          <View key={dayIndex} style={styles.column}>
            <Touchable
              role="checkbox"
              aria-label={`Work on day ${dayIndex + 1}, ${formatCycleDay(dayIndex)}`}
              aria-checked={hasShift}
              onPress={() => toggleDay(dayIndex)}
              style={[styles.day, { backgroundColor: hasShift ? colors.shifts : colors.surfaceRaised }]}
            >
              <ChartLabel variant="label" color={hasShift ? 'background' : 'text'}>
                {formatCycleDay(dayIndex)}
              </ChartLabel>
              <ChartLabel color={hasShift ? 'background' : 'textSecondary'}>
                {hasShift ? 'On' : 'Off'}
              </ChartLabel>
            </Touchable>
          </View>
        ))}
      </View>
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  // Slightly under one seventh, so that rounding never wraps the seventh column.
  column: { width: '14.28%', padding: SPACING.xxs },
  day: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: RADII.sm },
});
