import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { AcuityBadge } from '@/components/calls/AcuityBadge';
import { Selectable } from '@/components/controls/Selectable';
import type { AcuityLevel } from '@/constants/callFields';
import { RADII, SPACING } from '@/constants/spacing';

type AcuityTileProps = { level: AcuityLevel; isSelected: boolean; onPress: () => void };

export function AcuityTile({ level, isSelected, onPress }: AcuityTileProps): ReactElement {
  return (
    <Selectable
      role="radio"
      aria-label={`Acuity ${level.value}, ${level.label}`}
      color={level.color}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <AcuityBadge acuity={level.value} size={36} />
      <AppText variant="sectionTitle" color={isSelected ? level.color : 'text'} align="center">
        {level.label}
      </AppText>
    </Selectable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'column',
    width: '100%',
    gap: SPACING.xs,
    borderRadius: RADII.tile,
    paddingVertical: 10,
  },
});
