import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { useTint } from '@/hooks/useTint';

type LoadingStateProps = { label: string };

export function LoadingState({ label }: LoadingStateProps): ReactElement {
  const { colors } = useTheme();
  const tint = useTint();

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors[tint]} />
      <AppText variant="callout" color="textSecondary" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xxl },
});
