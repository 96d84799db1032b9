import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { RADII, SPACING } from '@/constants/spacing';

type RecipientFieldProps = { label: string; name: string; avatar: ReactElement; onPress: () => void };

/** Names who will receive a post or a request. onPress opens the caller's picker. */
export function RecipientField({ label, name, avatar, onPress }: RecipientFieldProps): ReactElement {
  return (
    <Touchable aria-label={`${label} ${name}`} onPress={onPress}>
      <Card style={styles.card}>
        {avatar}
        <View style={styles.text}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="bodyStrong">{name}</AppText>
        </View>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADII.tile,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
