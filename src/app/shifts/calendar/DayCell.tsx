import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ShiftType } from '@/api/generated';
import { ChartLabel } from '@/components/charts/ChartLabel';
import { Touchable } from '@/components/controls/Touchable';
import { SHIFT_TYPE_APPEARANCE } from '@/constants/shifts';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { type DayKey, parseDayKey } from '@/lib/dates/dayKeys';
import { formatLongDay } from '@/lib/dates/formatting';

type DayCellProps = {
  day: DayKey;
  /** The types of the shifts that start on day. */
  shiftTypes: ShiftType[];
  isToday: boolean;
  isSelected: boolean;
  onPress: (day: DayKey) => void;
};

export function DayCell({ day, shiftTypes, isToday, isSelected, onPress }: DayCellProps): ReactElement {
  const { colors, tints } = useTheme();
  const appearances = shiftTypes.map((type) => SHIFT_TYPE_APPEARANCE[type]);
  const [appearance] = appearances;
  const labelParts = [
    formatLongDay(day),
    isToday && 'today',
    ...appearances.map(({ label }) => `${label} shift`),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(day)}
      style={[
        styles.cell,
        appearance && { backgroundColor: tints[appearance.color] },
        isSelected && { borderColor: colors.text },
      ]}
    >
      <ChartLabel variant={appearance || isToday ? 'sectionTitle' : 'callout'} color="text">
        {parseDayKey(day).getDate()}
      </ChartLabel>
      {appearance && (
        <ChartLabel weight="bold" color={appearance.color}>
          {appearances.length > 1 ? `×${appearances.length}` : appearance.label}
        </ChartLabel>
      )}
      {isToday && !appearance && <ChartLabel>Today</ChartLabel>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sm,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
