import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/layout/Row';
import { RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import type { SuccessRate } from '@/lib/skills/formatting';

type SuccessRateBarProps = { rate: SuccessRate };

export function SuccessRateBar({ rate }: SuccessRateBarProps): ReactElement {
  const { colors, fills } = useTheme();

  return (
    <View style={styles.rate}>
      <Row isWrapping style={styles.labels}>
        <AppText variant="caption" color="textSecondary">
          {rate.label}
        </AppText>
        <AppText variant="label">{rate.valueText}</AppText>
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.divider }]}>
        <View style={[styles.bar, { width: `${rate.fraction * 100}%`, backgroundColor: fills.calls }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rate: { gap: SPACING.xs, paddingBottom: SPACING.md },
  labels: { justifyContent: 'space-between' },
  bar: { height: 6, borderRadius: RADII.pill },
});
