import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { Row } from './Row';

type ScrollingRowProps = Omit<ComponentProps<typeof Row>, 'isWrapping' | 'style'>;

/** One line of chips that scrolls sideways. Its parent must have a horizontal padding of SPACING.lg. */
export function ScrollingRow(props: ScrollingRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <Row {...props} style={styles.row} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends into the parent's padding, so that the chips scroll to its edges and their hitSlop is not clipped.
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
