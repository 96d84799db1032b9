import { useWindowDimensions } from 'react-native';

import { CONSTRAINED_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/typography';

/** Returns the factor by which the system's text size setting enlarges the app's text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** True when two texts no longer fit side by side and must be stacked. */
export function useIsLargeText(): boolean {
  return useFontScale() > CONSTRAINED_FONT_SCALE;
}
