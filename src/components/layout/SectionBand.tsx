import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { TintContext, useTint } from '@/hooks/useTint';

type SectionBandProps = ViewProps & { color?: ColorName };

/** The fill and colored edge of a section. Adjacent bands in a virtualized list read as one section. */
export function SectionBand({ color, style, ...viewProps }: SectionBandProps): ReactElement {
  const { colors } = useTheme();
  const tint = useTint(color);

  return (
    <TintContext value={tint}>
      <View
        {...viewProps}
        style={[styles.band, { backgroundColor: colors.surface, borderLeftColor: colors[tint] }, style]}
      />
    </TintContext>
  );
}

const styles = StyleSheet.create({
  band: { borderLeftWidth: 4, paddingHorizontal: SPACING.lg },
});
