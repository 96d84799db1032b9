import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADII } from '@/constants/spacing';
import { CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { useTint } from '@/hooks/useTint';

import { AppText } from './AppText';

type BadgeProps = { label: string | number; color?: ColorName; 'aria-label'?: string };

export function Badge({ label, color, 'aria-label': ariaLabel = String(label) }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const tint = useTint(color);

  return (
    <View
      accessible
      role="img"
      aria-label={ariaLabel}
      style={[styles.badge, { backgroundColor: colors[tint] }]}
    >
      <AppText
        variant="label"
        weight="extraBold"
        color="onPrimary"
        maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADII.pill, paddingHorizontal: 10, paddingVertical: 3 },
});
