import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/spacing';
import { CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import { ThemeContext, useTheme } from '@/hooks/useTheme';
import { THEMES } from '@/lib/color/themes';

type ToastProps = { message: string; icon: IconName; color: ColorName };

/** Uses the opposite theme, which distinguishes it from the banners and buttons behind it. */
export function Toast({ message, icon, color }: ToastProps): ReactElement {
  const inverseTheme = useTheme().name === 'dark' ? THEMES.light : THEMES.dark;

  return (
    <ThemeContext value={inverseTheme}>
      <Animated.View
        entering={FadeInDown}
        exiting={FadeOut}
        style={[styles.toast, { backgroundColor: inverseTheme.colors.surfaceRaised }]}
      >
        <Icon name={icon} color={color} />
        <AppText variant="sectionTitle" maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE} style={styles.message}>
          {message}
        </AppText>
      </Animated.View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    borderRadius: RADII.sheet,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    paddingVertical: 10,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.35)',
  },
  message: { flexShrink: 1 },
});
