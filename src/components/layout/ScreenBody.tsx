import type { ReactElement, ReactNode, RefObject } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SECTION_GAP, SPACING } from '@/constants/spacing';

import { AppRefreshControl } from './AppRefreshControl';

export type ScreenBodyProps = {
  /** `inset` scrolls with side padding, `sections` scrolls at full width, and `fixed` does not scroll. */
  layout?: 'inset' | 'sections' | 'fixed';
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
};

/** Space below a focused input, so that its error message stays visible above the keyboard. */
const FOCUSED_INPUT_MARGIN = 56;

export function ScreenBody({
  layout = 'inset',
  refresh,
  scrollRef,
  footerHeight,
  contentInset,
  children,
}: ScreenBodyProps & { footerHeight: number; contentInset: number }): ReactElement {
  if (layout === 'fixed') {
    return (
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={footerHeight} style={styles.body}>
        {children}
      </KeyboardAvoidingView>
    );
  }
  return (
    <KeyboardAwareScrollView
      ref={(scrollView) => {
        if (scrollRef) {
          scrollRef.current = scrollView;
        }
      }}
      bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        refresh && <AppRefreshControl refreshing={refresh.isRefreshing} onRefresh={refresh.onRefresh} />
      }
      style={styles.body}
      contentContainerStyle={[styles[layout], { paddingBottom: SPACING.lg + contentInset }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  inset: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  sections: { flexGrow: 1, gap: SECTION_GAP },
});
