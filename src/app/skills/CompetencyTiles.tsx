import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SkillCategory } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { SKILL_CATEGORY_SHORT_LABELS } from '@/constants/skills';
import { RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { getHeatColors } from '@/lib/color/heatColors';
import { formatCount, formatNumber } from '@/lib/text/formatCount';

type HistoryTileProps = { onPress: () => void };
type CategoryTileProps = { category: SkillCategory; count: number; maxCount: number; onPress: () => void };

export function CategoryTile({ category, count, maxCount, onPress }: CategoryTileProps): ReactElement {
  const theme = useTheme();
  const label = SKILL_CATEGORY_SHORT_LABELS[category];
  const { backgroundColor, textColor } = getHeatColors(count, maxCount, theme);
  const borderColor = count === 0 ? theme.colors.outline : 'transparent';

  return (
    <Touchable
      aria-label={`${label}: ${formatCount(count, 'time')}`}
      onPress={onPress}
      style={[styles.tile, styles.categoryTile, { backgroundColor, borderColor }]}
    >
      <AppText variant="heading" color={textColor} numberOfLines={1} adjustsFontSizeToFit>
        {formatNumber(count)}
      </AppText>
      <AppText variant="label" color={textColor} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

export function HistoryTile({ onPress }: HistoryTileProps): ReactElement {
  return (
    <Touchable aria-label="Skill history" onPress={onPress} style={[styles.tile, styles.historyTile]}>
      <Icon name="time-outline" size={22} color="primary" />
      <AppText variant="label" color="primary">
        History
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 64,
    justifyContent: 'center',
    borderRadius: RADII.tile,
    paddingVertical: SPACING.xs,
  },
  categoryTile: { borderWidth: 1, paddingLeft: 10 },
  historyTile: { alignItems: 'center', gap: SPACING.xxs },
});
