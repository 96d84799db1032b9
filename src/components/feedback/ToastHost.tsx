import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/spacing';
import { type ShowToast, ToastContext, type ToastKind } from '@/hooks/useToast';
import { type AddToastAnchor, type ToastAnchor, ToastAnchorContext } from '@/hooks/useToastAnchor';
import { playErrorHaptic, playSuccessHaptic } from '@/services/haptics';

import { Toast } from './Toast';

type ToastHostProps = { children: ReactNode };

const TOAST_KINDS = {
  success: { icon: 'checkmark-circle', color: 'wellness', durationMs: 2500, playHaptic: playSuccessHaptic },
  error: { icon: 'alert-circle', color: 'danger', durationMs: 6000, playHaptic: playErrorHaptic },
} as const;

/** A top anchor takes precedence. Otherwise the toast must clear every bottom anchor. */
function resolveAnchor(anchors: ToastAnchor[]): ToastAnchor {
  const topAnchor = anchors.find(({ edge }) => edge === 'top');
  return topAnchor ?? { edge: 'bottom', offset: Math.max(0, ...anchors.map(({ offset }) => offset)) };
}

/** Shows one toast at a time: above the focused screen's footer, or at the top while a sheet is open. */
export function ToastHost({ children }: ToastHostProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);
  const [anchors, setAnchors] = useState<ToastAnchor[]>([]);
  const { edge, offset } = resolveAnchor(anchors);

  const showToast = useCallback<ShowToast>((message, kind = 'success') => {
    TOAST_KINDS[kind].playHaptic();
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, kind });
  }, []);

  const addAnchor = useCallback<AddToastAnchor>((anchor) => {
    setAnchors((current) => [...current, anchor]);
    return () => setAnchors((current) => current.filter((candidate) => candidate !== anchor));
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <ToastAnchorContext value={addAnchor}>{children}</ToastAnchorContext>
      <KeyboardStickyView
        // A toast that moves to the other edge enters again.
        key={edge}
        testID="toast-container"
        enabled={edge === 'bottom'}
        offset={{ opened: insets.bottom }}
        style={[styles.container, { [edge]: offset }]}
      >
        {toast && (
          <Toast
            message={toast.message}
            icon={TOAST_KINDS[toast.kind].icon}
            color={TOAST_KINDS[toast.kind].color}
          />
        )}
      </KeyboardStickyView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    pointerEvents: 'none',
  },
});
