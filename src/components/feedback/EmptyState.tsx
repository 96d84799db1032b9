import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Action } from '@/components/controls/action';
import { Button } from '@/components/controls/Button';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/spacing';

import { Illustration } from './Illustration';

type EmptyStateProps = {
  title: string;
  message: string;
  icon?: IconName;
  color?: ColorName;
  action?: Action;
};

export function EmptyState({ title, message, icon, color, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Illustration icon={icon} color={color} />
      <View style={styles.text}>
        <AppText role="heading" weight="extraBold" align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="callout" color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {action && (
        <View style={styles.action}>
          <Button {...action} variant="tonal" size="medium" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  text: { alignSelf: 'stretch', gap: SPACING.xs },
  title: { fontSize: 19, lineHeight: 25 },
  action: { minWidth: 140 },
});
