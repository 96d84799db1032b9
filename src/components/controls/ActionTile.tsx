import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/spacing';
import { CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import type { Action } from './action';
import { Touchable } from './Touchable';

type ActionTileProps = Action & { icon: IconName; color: ColorName };

/** A tinted button that shares the width of a Row equally with its siblings. */
export function ActionTile({ label, icon, color, onPress }: ActionTileProps): ReactElement {
  const { tints } = useTheme();

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: tints[color] }]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="label" align="center" maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    borderRadius: RADII.tile,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.sm,
  },
});
