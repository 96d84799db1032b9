import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';

type DetailRowProps = {
  label: string;
  /** An empty string reads "Not logged". */
  value: string;
  /** Replaces value. */
  error?: string;
  numberOfLines?: number;
  onPress: () => void;
};

export function DetailRow({ label, value, error, numberOfLines, onPress }: DetailRowProps): ReactElement {
  const valueColor = value ? 'text' : 'textSecondary';

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant="callout"
        weight={value || error ? 'semiBold' : 'regular'}
        color={error ? 'danger' : valueColor}
        numberOfLines={numberOfLines}
        style={styles.value}
      >
        {error ?? (value || 'Not logged')}
      </AppText>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
  },
  label: { minWidth: 64 },
  value: { flex: 1 },
});
