import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { useTint } from '@/hooks/useTint';

/** Forwards every prop, because Android's ScrollView passes its content and style to its refresh control. */
export function AppRefreshControl(props: RefreshControlProps): ReactElement {
  const { colors } = useTheme();
  const tint = useTint();

  return (
    <RefreshControl
      tintColor={colors[tint]}
      colors={[colors[tint]]}
      progressBackgroundColor={colors.surfaceRaised}
      {...props}
    />
  );
}
