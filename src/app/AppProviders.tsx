import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/feedback/ToastHost';
import { SheetHost } from '@/components/sheets/SheetHost';
import { usePreferredTheme } from '@/hooks/usePreferredTheme';
import { ThemeContext } from '@/hooks/useTheme';
import type { Theme } from '@/lib/color/themes';

import { AppLockBoundary } from './appLock/AppLockBoundary';
import { LockNavigator } from './appLock/LockNavigator';
import { ErrorBoundary } from './ErrorBoundary';

type AppProvidersProps = { children: ReactNode };

function buildNavigationTheme({ name, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: name === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
  };
}

/** Provides everything that screens and shared components need, except the store and the services. */
export function AppProviders({ children }: AppProvidersProps): ReactElement {
  const theme = usePreferredTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const lockScreen = (
    <NavigationContainer theme={navigationTheme}>
      <LockNavigator />
    </NavigationContainer>
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeContext value={theme}>
            <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
            <ErrorBoundary>
              <AppLockBoundary lockScreen={lockScreen}>
                <NavigationContainer theme={navigationTheme}>
                  <ToastHost>
                    <SheetHost>{children}</SheetHost>
                  </ToastHost>
                </NavigationContainer>
              </AppLockBoundary>
            </ErrorBoundary>
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
