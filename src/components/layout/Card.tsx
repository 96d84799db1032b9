import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { CONTAINER_PADDING, RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

type CardProps = ViewProps & {
  borderColor?: ColorName;
  /** For list rows, which have their own vertical padding. */
  isCompact?: boolean;
};

export function Card({
  borderColor = 'divider',
  isCompact = false,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        isCompact && styles.compact,
        { backgroundColor: colors.surface, borderColor: colors[borderColor] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 10,
    borderRadius: RADII.card,
    borderWidth: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: CONTAINER_PADDING,
  },
  compact: { gap: 0, paddingVertical: SPACING.xs },
});
