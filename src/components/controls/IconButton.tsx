import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'raised' | 'primary';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
  /** The value that the button changes. Screen readers speak it after each press. */
  valueText?: string;
};

const VARIANT_COLORS: Record<IconButtonVariant, { iconColor: ColorName; fillColor?: ColorName }> = {
  plain: { iconColor: 'textSecondary' },
  raised: { iconColor: 'text', fillColor: 'surfaceRaised' },
  primary: { iconColor: 'onPrimary', fillColor: 'primary' },
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  iconSize = 24,
  isDisabled = false,
  valueText,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { iconColor, fillColor } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      accessibilityValue={{ text: valueText }}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, fillColor && { backgroundColor: colors[fillColor] }]}
    >
      <Icon name={icon} size={iconSize} color={color ?? iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
