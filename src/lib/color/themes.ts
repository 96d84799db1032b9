import { PALETTES, type Palette, type ThemeName, TINT_OPACITIES } from '@/constants/colors';

import { applyOpacity } from './applyOpacity';

export type Theme = {
  name: ThemeName;
  colors: Palette;
  /** The translucent fill of each color. */
  tints: Palette;
};

function buildTheme(name: ThemeName): Theme {
  const colors = PALETTES[name];
  const tintEntries = Object.entries(colors).map(([colorName, hexColor]) => [
    colorName,
    applyOpacity(hexColor, TINT_OPACITIES[name]),
  ]);
  return { name, colors, tints: Object.fromEntries(tintEntries) };
}

export const THEMES: Record<ThemeName, Theme> = { dark: buildTheme('dark'), light: buildTheme('light') };
