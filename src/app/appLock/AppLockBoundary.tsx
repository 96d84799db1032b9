import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/feedback/Illustration';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { selectIsAppLockEnabled, selectIsContentHidden, selectIsLocked } from '@/store/appLock/slice';

type AppLockBoundaryProps = { lockScreen: ReactNode; children: ReactNode };

/** Covers children while the app is locked or inactive. They stay mounted, so routes and typed text remain. */
export function AppLockBoundary({ lockScreen, children }: AppLockBoundaryProps): ReactElement {
  const { colors } = useTheme();
  const { appSwitcher } = useServices();
  const isEnabled = useAppSelector(selectIsAppLockEnabled);
  const isLocked = useAppSelector(selectIsLocked);
  const isContentHidden = useAppSelector(selectIsContentHidden);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    void appSwitcher.hidePreview();
    return () => void appSwitcher.showPreview();
  }, [appSwitcher, isEnabled]);

  return (
    <>
      <View aria-hidden={isContentHidden} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isContentHidden && (
        <View
          role="dialog"
          aria-label="App lock"
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
        >
          {isLocked ? (
            lockScreen
          ) : (
            <View style={styles.cover}>
              <Illustration icon="lock-closed" />
            </View>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
