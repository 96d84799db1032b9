import { format, isSameYear } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartLabel } from '@/components/charts/ChartLabel';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { type DayKey, parseDayKey } from '@/lib/dates/dayKeys';

type DateTileProps = { day: DayKey; today: DayKey };

/** Includes the year of day only when it differs from the year of today. */
export function DateTile({ day, today }: DateTileProps): ReactElement {
  const { tints } = useTheme();
  const date = parseDayKey(day);

  return (
    <View style={[styles.tile, { backgroundColor: tints.wellness }]}>
      <ChartLabel weight="bold" color="wellness">
        {format(date, 'MMM')}
      </ChartLabel>
      <ChartLabel variant="subheading" weight="extraBold" color="text">
        {date.getDate()}
      </ChartLabel>
      {!isSameYear(date, parseDayKey(today)) && (
        <ChartLabel color="wellness">{date.getFullYear()}</ChartLabel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'flex-start',
    minWidth: MIN_TOUCH_SIZE,
    marginTop: SPACING.xxs,
    borderRadius: RADII.tile,
    padding: 6,
  },
});
