import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING, type SpacingName } from '@/constants/spacing';

type RowProps = ViewProps & { gap?: SpacingName; isWrapping?: boolean };

export function Row({ gap = 'sm', isWrapping = false, style, ...viewProps }: RowProps): ReactElement {
  return (
    <View {...viewProps} style={[styles.row, { gap: SPACING[gap] }, isWrapping && styles.wrapping, style]} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
