import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Heading } from '@/components/Heading';
import { BACKDROP_COLOR } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { useToastAnchor } from '@/hooks/useToastAnchor';

import { SheetScrollView } from './SheetScrollView';
import { useSheetTransition } from './useSheetTransition';

export type SheetContentProps = {
  title: string;
  description?: string;
  footer?: ReactNode;
  /** When false, the sheet has its maximum height and children must scroll themselves. */
  isScrollable?: boolean;
  /** Called on a backdrop press, a downward drag and the system back action. */
  onClose: () => void;
  children?: ReactNode;
};

type SheetPanelProps = SheetContentProps & { isOpen?: boolean; onExited?: () => void };

const SIDE_PADDING = 20;

/** A bottom sheet that covers its parent. A sheet route renders it directly; screens use Sheet. */
export function SheetPanel({
  title,
  description,
  footer,
  isScrollable = true,
  onClose,
  isOpen = true,
  onExited,
  children,
}: SheetPanelProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { backdropStyle, panelStyle, dragGesture } = useSheetTransition({ isOpen, onClose, onExited });
  useAndroidBack(isOpen, onClose);
  // Screen readers announce only native modals by themselves.
  useAnnouncement(title);
  useToastAnchor(isOpen, { edge: 'top', offset: insets.top });

  return (
    <View role="dialog" aria-label={title} onAccessibilityEscape={onClose} style={styles.overlay}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View style={[styles.backdrop, backdropStyle]}>
          <Pressable role="button" aria-label="Dismiss" onPress={() => onClose()} style={styles.fill} />
        </Animated.View>
        <Animated.View
          style={[
            styles.panel,
            !isScrollable && styles.fill,
            { backgroundColor: colors.surface, borderColor: colors.divider, paddingBottom: insets.bottom },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={[styles.handle, { backgroundColor: colors.outline }]} />
              <Heading title={title} description={description} />
            </View>
          </GestureDetector>
          {isScrollable ? (
            <SheetScrollView contentStyle={styles.content}>{children}</SheetScrollView>
          ) : (
            <View style={[styles.content, styles.fill]}>{children}</View>
          )}
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: BACKDROP_COLOR },
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: 1,
  },
  header: { gap: SPACING.lg, paddingHorizontal: SIDE_PADDING, paddingVertical: 10 },
  handle: { alignSelf: 'center', width: 40, height: 5, borderRadius: RADII.pill },
  content: { gap: SPACING.md, paddingHorizontal: SIDE_PADDING, paddingBottom: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SIDE_PADDING,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
