import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

type StatTileProps = { value: string | number; label: string };

export function StatTile({ value, label }: StatTileProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View accessible style={[styles.tile, { backgroundColor: colors.surfaceRaised }]}>
      <AppText variant="heading" maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    borderRadius: RADII.tile,
    paddingLeft: SPACING.md,
    // Three labels of 12 characters fit in 320 dp.
    paddingRight: SPACING.xxs,
    paddingVertical: SPACING.sm,
  },
});
