import { Canvas } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/layout/Row';
import { SPACING } from '@/constants/spacing';
import { type Measure, MEASURES } from '@/constants/trends';
import { useTheme } from '@/hooks/useTheme';
import type { DailyValues } from '@/lib/wellness/dailyValues';
import { formatMeasureMean } from '@/lib/wellness/describeTrend';

import { TrendStroke } from './TrendStroke';

type TrendLegendProps = {
  /** Each measure is shown with its mean over these days. */
  days: readonly DailyValues[];
  measures: readonly Measure[];
  caption: string;
  hasShifts: boolean;
};

const LINE_SWATCH_PATH = 'M 2 4 H 20';

export function TrendLegend({ days, measures, caption, hasShifts }: TrendLegendProps): ReactElement {
  const { colors, tints } = useTheme();

  return (
    <View accessible aria-live="polite" style={styles.legend}>
      <Row isWrapping style={styles.row}>
        {measures.map((measure) => (
          <Row key={measure} gap="xs">
            <Canvas style={styles.lineSwatch}>
              <TrendStroke path={LINE_SWATCH_PATH} measure={measure} colors={colors} />
            </Canvas>
            <AppText variant="caption" color="textSecondary">
              {MEASURES[measure].label}{' '}
              <AppText weight="extraBold" color="text">
                {formatMeasureMean(days, measure) ?? '–'}
              </AppText>
            </AppText>
          </Row>
        ))}
      </Row>
      <Row style={styles.row}>
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {caption}
        </AppText>
        {hasShifts && (
          <Row gap="xs">
            <View
              style={[styles.shiftSwatch, { backgroundColor: tints.shifts, borderColor: tints.shifts }]}
            />
            <AppText variant="caption" color="textSecondary">
              Shift
            </AppText>
          </Row>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACING.xs },
  row: { justifyContent: 'space-between' },
  caption: { flexShrink: 1 },
  lineSwatch: { width: 22, height: 8 },
  shiftSwatch: { width: 12, height: 12, borderRadius: 3, borderWidth: 1 },
});
