import { createContext, useContext } from 'react';

import { type Theme, THEMES } from '@/lib/color/themes';

export const ThemeContext = createContext<Theme>(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
