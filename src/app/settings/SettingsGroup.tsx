import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/layout/Card';
import { DividedList } from '@/components/lists/DividedList';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { TintContext, useTint } from '@/hooks/useTint';

type SettingsGroupProps = { title?: string; footnote?: string; color?: ColorName; children: ReactNode };

export function SettingsGroup({ title, footnote, color, children }: SettingsGroupProps): ReactElement {
  const tint = useTint(color);

  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card isCompact>
        <TintContext value={tint}>
          <DividedList>{children}</DividedList>
        </TintContext>
      </Card>
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  title: { marginTop: SPACING.sm },
});
