import Ionicons from '@expo/vector-icons/Ionicons';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { FONT_FAMILIES } from '@/constants/typography';
import { useAppSelector } from '@/hooks/useAppSelector';

import { AppProviders } from './AppProviders';
import { RootStack } from './navigation/RootStack';
import { selectScreenGroup } from './navigation/screenGroups';

const FONTS = {
  ...Ionicons.font,
  [FONT_FAMILIES.regular]: Nunito_400Regular,
  [FONT_FAMILIES.semiBold]: Nunito_600SemiBold,
  [FONT_FAMILIES.bold]: Nunito_700Bold,
  [FONT_FAMILIES.extraBold]: Nunito_800ExtraBold,
};

const RootNavigator = RootStack.getComponent();

SplashScreen.preventAutoHideAsync();

export function AppShell(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isSessionLoading = useAppSelector((state) => selectScreenGroup(state) === 'Loading');
  // After a font error the app renders with the system font.
  const canRender = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (canRender && !isSessionLoading) {
      SplashScreen.hide();
    }
  }, [canRender, isSessionLoading]);

  if (!canRender) {
    return null;
  }
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
