import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SECTION_GAP, SPACING } from '@/constants/spacing';

type InsetProps = { children: ReactNode };

/** Adds margins to content that sits between full-width sections. */
export function Inset({ children }: InsetProps): ReactElement {
  return <View style={styles.inset}>{children}</View>;
}

const styles = StyleSheet.create({
  inset: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SECTION_GAP },
});
