import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/layout/Row';
import type { ColorName } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';
import { useFontScale, useIsLargeText } from '@/hooks/useFontScale';
import { useTheme } from '@/hooks/useTheme';
import { formatNumber } from '@/lib/text/formatCount';

type Bar = { label: string; value: number; valueText?: string; isMuted?: boolean };

type BarListProps = {
  bars: readonly Bar[];
  color: ColorName;
  /** The value of a full-width bar. Defaults to the largest value. */
  maxValue?: number;
  /** Minimum widths of the label and value columns at font scale 1, to align several lists. */
  minColumnWidths?: { label: number; value: number };
};

const BAR_HEIGHT = 10;
const DIGIT_WIDTH = 9.5;

function getValueText(bar: Bar): string {
  return bar.valueText ?? formatNumber(bar.value);
}

/** Horizontal bars on a shared scale that starts at 0, each with its label and value. */
export function BarList({
  bars,
  color,
  maxValue = Math.max(...bars.map((bar) => bar.value)),
  minColumnWidths = { label: 0, value: 0 },
}: BarListProps): ReactElement {
  const { fills } = useTheme();
  const fontScale = useFontScale();
  const maxLabelWidth = useIsLargeText() ? '60%' : '45%';
  // Every row reserves the same widths for its label and value, so that all bars have the same scale.
  const [labelWidth, setLabelWidth] = useState(minColumnWidths.label * fontScale);
  const valueWidth =
    Math.max(minColumnWidths.value, ...bars.map((bar) => getValueText(bar).length * DIGIT_WIDTH)) * fontScale;

  function handleLabelLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setLabelWidth((currentWidth) => Math.max(currentWidth, layout.width));
  }

  return (
    <View style={styles.list}>
      {bars.map((bar) => (
        <Row key={bar.label} accessible role="img" aria-label={`${bar.label}: ${getValueText(bar)}`}>
          <View style={[styles.label, { minWidth: labelWidth, maxWidth: maxLabelWidth }]}>
            <AppText
              variant="callout"
              color={bar.isMuted ? 'textSecondary' : 'text'}
              onLayout={handleLabelLayout}
            >
              {bar.label}
            </AppText>
          </View>
          <View style={styles.track}>
            {bar.value > 0 && (
              <View
                style={[
                  styles.bar,
                  bar.isMuted && styles.mutedBar,
                  { width: `${(bar.value / maxValue) * 100}%`, backgroundColor: fills[color] },
                ]}
              />
            )}
          </View>
          <AppText variant="sectionTitle" align="right" style={{ minWidth: valueWidth }}>
            {getValueText(bar)}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  label: { alignItems: 'flex-start' },
  track: { flex: 1, marginLeft: SPACING.xs },
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT / 2, borderRadius: RADII.pill },
  mutedBar: { opacity: 0.45 },
});
