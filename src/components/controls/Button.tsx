import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/lib/color/themes';

import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'danger' | 'text';
type ButtonColors = { backgroundColor: string; labelColor: ColorName };

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'medium';
  icon?: IconName;
  /** Applies to the tonal and text variants. */
  color?: ColorName;
  /** Looks unavailable but still calls onPress, so that the screen can show what is missing. */
  isBlocked?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  'aria-label'?: string;
  accessibilityHint?: string;
};

const MAX_LABEL_FONT_SCALE = 1.6;

function getButtonColors(
  { colors, tints }: Theme,
  appearance: ButtonVariant | 'blocked',
  color: ColorName,
): ButtonColors {
  switch (appearance) {
    case 'primary':
      return { backgroundColor: colors.primary, labelColor: 'onPrimary' };
    case 'secondary':
      return { backgroundColor: colors.secondaryButton, labelColor: 'text' };
    case 'tonal':
      return { backgroundColor: tints[color], labelColor: color };
    case 'danger':
      return { backgroundColor: colors.danger, labelColor: 'onPrimary' };
    case 'text':
      return { backgroundColor: 'transparent', labelColor: color };
    case 'blocked':
      return { backgroundColor: colors.surfaceRaised, labelColor: 'textSecondary' };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  color = 'primary',
  isBlocked = false,
  isLoading = false,
  'aria-label': ariaLabel = label,
  accessibilityHint,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { backgroundColor, labelColor } = getButtonColors(theme, isBlocked ? 'blocked' : variant, color);
  const isLarge = size === 'large';

  function handlePress(): void {
    if (!isLoading) {
      onPress();
    }
  }

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      accessibilityHint={accessibilityHint}
      onPress={handlePress}
      style={[styles.button, styles[size], { backgroundColor }]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={theme.colors[labelColor]} />}
      {!isLoading && icon && <Icon name={icon} size={isLarge ? 22 : 18} color={labelColor} />}
      <AppText
        variant={isLarge ? 'subheading' : 'sectionTitle'}
        weight={labelColor === 'onPrimary' ? 'extraBold' : 'bold'}
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.pill,
    paddingVertical: SPACING.xs,
  },
  large: { minHeight: 56, paddingHorizontal: 22 },
  medium: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
});
