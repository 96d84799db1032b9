import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/layout/Row';
import type { ColorName } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { formatNumber } from '@/lib/text/formatCount';

export type Measure = {
  label: string;
  unit?: string;
  color: ColorName;
  /** The value of a full bar. Defaults to slightly more than the larger of the two values. */
  maxValue?: number;
};

type MeasureTileProps = Measure & { value: number; baselineValue: number | null };

const SCALE_HEADROOM = 1.2;
const BAR_HEIGHT = 8;
const MARKER_WIDTH = 3;

/** A bullet chart: the bar shows value, and the marker shows baselineValue. */
export function MeasureTile({
  label,
  unit,
  color,
  value,
  baselineValue,
  maxValue = Math.max(1, value, baselineValue ?? 0) * SCALE_HEADROOM,
}: MeasureTileProps): ReactElement {
  const { colors, fills, tints } = useTheme();
  const valueText = formatNumber(value);
  const baselineText =
    baselineValue === null ? 'Nothing to compare' : `Usually ${formatNumber(baselineValue)}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${valueText}${unit ? ` ${unit}` : ''}. ${baselineText}`}
      style={[styles.tile, { backgroundColor: tints[color] }]}
    >
      <AppText variant="label" color={color}>
        {label}
      </AppText>
      <Row gap="xs" isWrapping style={styles.value}>
        <AppText variant="title">{valueText}</AppText>
        {unit !== undefined && <AppText variant="caption">{unit}</AppText>}
      </Row>
      <View style={[styles.bar, styles.track, { backgroundColor: colors.surface }]}>
        <View
          style={[styles.bar, { width: `${(value / maxValue) * 100}%`, backgroundColor: fills[color] }]}
        />
        {baselineValue !== null && (
          <View
            style={[
              styles.marker,
              { left: `${(baselineValue / maxValue) * 100}%`, backgroundColor: colors.text },
            ]}
          />
        )}
      </View>
      <AppText variant="caption">{baselineText}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: RADII.tile, padding: SPACING.md },
  bar: { height: BAR_HEIGHT, borderRadius: RADII.pill },
  track: { justifyContent: 'center', marginTop: SPACING.xs, marginBottom: SPACING.sm },
  marker: {
    position: 'absolute',
    width: MARKER_WIDTH,
    height: BAR_HEIGHT * 2,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: RADII.pill,
  },
  value: { alignItems: 'baseline' },
});
