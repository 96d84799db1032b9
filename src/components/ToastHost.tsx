import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT, RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { type ShowToast, ToastContext, type ToastKind } from '@/hooks/useToast';
import { playErrorHaptic, playSuccessHaptic } from '@/services/haptics';

import { Banner } from './Banner';

type Toast = { message: string; kind: ToastKind };
type ToastHostProps = { children: ReactNode };

const TOAST_KINDS = {
  success: { icon: 'checkmark-circle', color: 'wellness', durationMs: 2500, playHaptic: playSuccessHaptic },
  error: { icon: 'alert-circle', color: 'danger', durationMs: 6000, playHaptic: playErrorHaptic },
} as const;

/** Shows one toast at a time, below the screen header so that "Crisis help" stays visible. */
export function ToastHost({ children }: ToastHostProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((message, kind = 'success') => {
    TOAST_KINDS[kind].playHaptic();
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, kind });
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
      {children}
      {toast && (
        <Animated.View
          entering={FadeInUp}
          exiting={FadeOut}
          style={[styles.toast, { top: insets.top + HEADER_HEIGHT, backgroundColor: colors.surface }]}
        >
          <Banner
            title={toast.message}
            icon={TOAST_KINDS[toast.kind].icon}
            color={TOAST_KINDS[toast.kind].color}
          />
        </Animated.View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    borderRadius: RADII.tile,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
    pointerEvents: 'none',
  },
});
