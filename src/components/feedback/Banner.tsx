import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Action } from '@/components/controls/action';
import { TextLink } from '@/components/controls/TextLink';
import { Icon } from '@/components/Icon';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { CONTAINER_PADDING, RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

type BannerProps = { title: string; message?: string; icon: IconName; color: ColorName; action?: Action };

export function Banner({ title, message, icon, color, action }: BannerProps): ReactElement {
  const { tints } = useTheme();

  return (
    <View style={[styles.banner, { backgroundColor: tints[color] }]}>
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="sectionTitle" color={color}>
          {title}
        </AppText>
        {message !== undefined && <AppText variant="caption">{message}</AppText>}
        {action && (
          <View style={styles.action}>
            <TextLink {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    borderRadius: RADII.tile,
    paddingHorizontal: CONTAINER_PADDING,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: SPACING.xxs },
  action: { alignItems: 'flex-start', paddingTop: SPACING.xs },
});
