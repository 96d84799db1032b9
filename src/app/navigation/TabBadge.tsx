import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ColorName } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

type TabBadgeProps = { label: string; color: ColorName };

/** Overlaps the corner of a tab's icon. The tab's accessible name includes the count. */
export function TabBadge({ label, color }: TabBadgeProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors[color], borderColor: colors.surface }]}>
      <AppText variant="micro" weight="extraBold" color="onPrimary" maxFontSizeMultiplier={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: SPACING.xxs,
    left: '54%',
    minWidth: 20,
    alignItems: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    paddingHorizontal: 3,
  },
});
