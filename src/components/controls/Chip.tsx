import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/spacing';
import { useTint } from '@/hooks/useTint';

import { Selectable } from './Selectable';

type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  color?: ColorName;
  size?: 'regular' | 'small';
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
};

const SMALL_HEIGHT = 36;

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  color,
  size = 'regular',
  role = 'button',
  'aria-label': ariaLabel = label,
}: ChipProps): ReactElement {
  const tint = useTint(color);
  const labelColor = isSelected ? tint : 'text';

  return (
    <Selectable
      role={role}
      aria-label={ariaLabel}
      isSelected={isSelected}
      color={tint}
      onPress={onPress}
      hitSlop={size === 'small' ? (MIN_TOUCH_SIZE - SMALL_HEIGHT) / 2 : 0}
      style={[styles.chip, styles[size]]}
    >
      {icon && <Icon name={icon} size={17} color={tint} />}
      <AppText
        variant="sectionTitle"
        weight={isSelected ? 'bold' : 'semiBold'}
        color={labelColor}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={labelColor} />}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.pill,
    paddingVertical: SPACING.xs,
  },
  regular: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  small: { minHeight: SMALL_HEIGHT, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
