import { createContext, useContext } from 'react';

import type { ColorName } from '@/constants/colors';

export const TintContext = createContext<ColorName>('primary');

/** Returns override if it is set, otherwise the tint of the enclosing screen. */
export function useTint(override?: ColorName): ColorName {
  const inheritedTint = useContext(TintContext);
  return override ?? inheritedTint;
}
