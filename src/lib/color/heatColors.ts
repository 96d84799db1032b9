import type { ColorName, ThemeName } from '@/constants/colors';

import { applyOpacity } from './applyOpacity';
import type { Theme } from './themes';

type HeatColors = { backgroundColor: string; textColor: ColorName };

type HeatLevel = { opacity: number; textColors: Record<ThemeName, ColorName> };

/** The opacities skip the range in which neither text color of the dark theme has 4.5:1 contrast. */
const HEAT_LEVELS: readonly HeatLevel[] = [
  { opacity: 0.12, textColors: { dark: 'text', light: 'text' } },
  { opacity: 0.24, textColors: { dark: 'text', light: 'text' } },
  { opacity: 0.38, textColors: { dark: 'text', light: 'text' } },
  { opacity: 0.68, textColors: { dark: 'onPrimary', light: 'text' } },
  { opacity: 1, textColors: { dark: 'onPrimary', light: 'text' } },
];

/** The fills of the scale, from the lowest count to the highest. */
export function listHeatFills(theme: Theme): string[] {
  return HEAT_LEVELS.map(({ opacity }) => applyOpacity(theme.fills.calls, opacity));
}

/** A count of 0 has no fill. The scale is a square root, so that small counts differ beside a large maxCount. */
export function getHeatColors(count: number, maxCount: number, theme: Theme): HeatColors {
  const levelNumber = Math.max(1, Math.round(Math.sqrt(count / maxCount) * HEAT_LEVELS.length));
  const level = count > 0 && HEAT_LEVELS[levelNumber - 1];
  if (!level) {
    return { backgroundColor: applyOpacity(theme.fills.calls, 0), textColor: 'textSecondary' };
  }
  return {
    backgroundColor: applyOpacity(theme.fills.calls, level.opacity),
    textColor: level.textColors[theme.name],
  };
}
