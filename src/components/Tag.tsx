import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

type TagProps = { label: string };

export function Tag({ label }: TagProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.tag, { backgroundColor: colors.surfaceRaised }]}>
      <AppText variant="caption" weight="semiBold">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', borderRadius: RADII.tile, paddingHorizontal: 10, paddingVertical: 3 },
});
