import { FILL_PALETTES, PALETTES, type Palette, type ThemeName, TINT_OPACITY } from '@/constants/colors';

import { applyOpacity } from './applyOpacity';

export type Theme = {
  name: ThemeName;
  colors: Palette;
  /** The saturated form of each color, for shapes that hold no text. */
  fills: Palette;
  /** The translucent form of each fill. */
  tints: Palette;
};

function buildTheme(name: ThemeName): Theme {
  const fills = FILL_PALETTES[name];
  const tintEntries = Object.entries(fills).map(([colorName, hexColor]) => [
    colorName,
    applyOpacity(hexColor, TINT_OPACITY),
  ]);
  return { name, colors: PALETTES[name], fills, tints: Object.fromEntries(tintEntries) };
}

export const THEMES: Record<ThemeName, Theme> = { dark: buildTheme('dark'), light: buildTheme('light') };
