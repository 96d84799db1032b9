import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

type CenteredProps = { children: ReactNode };

/** Centers a loading, empty or error state vertically in the remaining space of a screen. */
export function Centered({ children }: CenteredProps): ReactElement {
  return <View style={styles.centered}>{children}</View>;
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.xxl },
});
