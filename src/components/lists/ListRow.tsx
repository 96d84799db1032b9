import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useFontScale';

type ListRowProps = Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'> & {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. Pass null for none. */
  trailing?: ReactNode;
  value?: string;
  titleColor?: ColorName;
  /** Limits the title and the subtitle separately. */
  numberOfLines?: number;
  onPress?: () => void;
  onLongPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  value,
  titleColor,
  numberOfLines,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        )}
        {value !== undefined && isLargeText && (
          <AppText variant="caption" color="textSecondary">
            {value}
          </AppText>
        )}
      </View>
      {value !== undefined && !isLargeText && (
        <AppText variant="caption" color="textSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable {...touchableProps} onPress={() => onPress()} style={styles.row}>
      {content}
      {trailing === undefined && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
});
