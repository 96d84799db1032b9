import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/spacing';
import { useTint } from '@/hooks/useTint';

import { Selectable } from './Selectable';

type TileProps = {
  label: string;
  onPress: () => void;
  isSelected: boolean;
  caption?: string;
  /** Replaced by a check mark while the tile is selected. Without an icon, the text is centered. */
  icon?: IconName;
  /** Puts the icon above the text, for a narrow column. */
  isStacked?: boolean;
  color?: ColorName;
  'aria-label'?: string;
};

export function Tile({
  label,
  onPress,
  isSelected,
  caption,
  icon,
  isStacked = false,
  color,
  'aria-label': ariaLabel,
}: TileProps): ReactElement {
  const tint = useTint(color);
  const labelVariant = caption === undefined ? 'sectionTitle' : 'bodyStrong';
  const align = icon && !isStacked ? 'left' : 'center';

  return (
    <Selectable
      role="radio"
      aria-label={ariaLabel}
      isSelected={isSelected}
      color={tint}
      onPress={onPress}
      style={[styles.tile, isStacked ? styles.stackedTile : icon && styles.tileWithIcon]}
    >
      {icon && <Icon name={isSelected ? 'checkmark-circle' : icon} size={22} color={tint} />}
      <View style={!isStacked && styles.text}>
        <AppText
          variant={isStacked ? 'label' : labelVariant}
          color={isSelected ? tint : 'text'}
          align={align}
        >
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color={isSelected ? tint : 'textSecondary'} align={align}>
            {caption}
          </AppText>
        )}
      </View>
    </Selectable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '100%',
    minHeight: 60,
    gap: SPACING.sm,
    borderRadius: RADII.tile,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.sm,
  },
  tileWithIcon: { paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  stackedTile: { flexDirection: 'column', gap: SPACING.xs, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
