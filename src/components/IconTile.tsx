import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { useTint } from '@/hooks/useTint';

import { AppText } from './AppText';
import { Icon } from './Icon';

type IconTileProps = {
  icon?: IconName;
  /** One or two characters, shown when there is no icon. */
  text?: string | number;
  color?: ColorName;
  size?: number;
  shape?: 'square' | 'circle';
};

export function IconTile({ icon, text, color, size = 40, shape = 'square' }: IconTileProps): ReactElement {
  const { tints } = useTheme();
  const tint = useTint(color);
  const borderRadius = shape === 'circle' ? size / 2 : size / 3;

  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: tints[tint] }]}
    >
      {icon ? (
        <Icon name={icon} size={size / 2} color={tint} />
      ) : (
        <AppText
          weight="extraBold"
          color={tint}
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.55 }}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
