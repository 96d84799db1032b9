import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { RADII, SPACING } from '@/constants/spacing';

type ScrollToEndButtonProps = { onPress: () => void };

export function ScrollToEndButton({ onPress }: ScrollToEndButtonProps): ReactElement {
  return (
    <View style={styles.button}>
      <IconButton icon="chevron-down" label="Go to the latest message" variant="raised" onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.md,
    borderRadius: RADII.pill,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  },
});
