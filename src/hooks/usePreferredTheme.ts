import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { type Theme, THEMES } from '@/lib/color/themes';
import { selectPreferences } from '@/store/preferences/slice';

import { useAppSelector } from './useAppSelector';
import { useServices } from './useServices';

/** Resolves the stored theme preference, and applies it to native UI such as keyboards and dialogs. */
export function usePreferredTheme(): Theme {
  const { appearance } = useServices();
  const preference = useAppSelector((state) => selectPreferences(state).theme);
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';

  useEffect(() => {
    appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [appearance, preference]);

  return THEMES[preference === 'system' ? systemThemeName : preference];
}
