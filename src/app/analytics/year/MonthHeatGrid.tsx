import { format } from 'date-fns';
import { type ReactElement, useMemo, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View, type ViewStyle } from 'react-native';

import { ChartLabel } from '@/components/charts/ChartLabel';
import { SPACING } from '@/constants/spacing';
import { useToday } from '@/hooks/dates/useNow';
import { useTheme } from '@/hooks/useTheme';
import type { MonthCallCounts } from '@/lib/analytics/yearGrid';
import { getHeatColors } from '@/lib/color/heatColors';
import { type DayKey, DAYS_PER_WEEK, parseDayKey } from '@/lib/dates/dayKeys';
import { formatMonth } from '@/lib/dates/formatting';
import { listMonthWeeks } from '@/lib/dates/months';
import { formatCount, formatNumber } from '@/lib/text/formatCount';
import { playSelectionHaptic } from '@/services/haptics';

type MonthHeatGridProps = {
  month: MonthCallCounts;
  maxDayCount: number;
  selectedDay: DayKey;
  onSelectDay: (day: DayKey) => void;
};

/** A day without calls has the screen's background color, and a future day is not drawn. */
export function MonthHeatGrid({
  month,
  maxDayCount,
  selectedDay,
  onSelectDay,
}: MonthHeatGridProps): ReactElement {
  const theme = useTheme();
  const today = useToday();
  const cellSizeRef = useRef(0);
  const { monthStart, callCount, countsByDay } = month;
  const weeks = useMemo(() => listMonthWeeks(monthStart), [monthStart]);

  function handleTap({ nativeEvent }: GestureResponderEvent): void {
    const rowIndex = Math.floor(nativeEvent.locationY / cellSizeRef.current);
    const columnIndex = Math.floor(nativeEvent.locationX / cellSizeRef.current);
    const day = weeks[rowIndex]?.[columnIndex];
    if (day) {
      playSelectionHaptic();
      onSelectDay(day);
    }
  }

  function getDayStyle(day: DayKey): ViewStyle {
    const count = countsByDay.get(day) ?? 0;
    return {
      backgroundColor:
        count === 0 ? theme.colors.background : getHeatColors(count, maxDayCount, theme).backgroundColor,
      borderColor: theme.colors.text,
      borderWidth: day === selectedDay ? 2 : 0,
    };
  }

  return (
    <>
      <View aria-hidden style={styles.header}>
        <ChartLabel color="text" weight="bold">
          {format(parseDayKey(monthStart), 'MMM')}
        </ChartLabel>
        {callCount > 0 && <ChartLabel>{formatNumber(callCount)}</ChartLabel>}
      </View>
      <View
        accessible
        role="img"
        aria-label={`${formatMonth(monthStart)}: ${formatCount(callCount, 'call')}`}
        style={styles.grid}
        onLayout={({ nativeEvent }) => {
          cellSizeRef.current = nativeEvent.layout.width / DAYS_PER_WEEK;
        }}
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleTap}
      >
        {weeks.map((week, rowIndex) => (
          <View key={rowIndex} style={styles.week}>
            {week.map((day, columnIndex) => (
              <View key={columnIndex} style={styles.cell}>
                {day !== null && day <= today && <View style={[styles.day, getDayStyle(day)]} />}
              </View>
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between', padding: SPACING.xxs },
  // The grid itself must be the touch target, because locationX and locationY are relative to the target.
  grid: { pointerEvents: 'box-only' },
  week: { flexDirection: 'row' },
  cell: { flex: 1, aspectRatio: 1 },
  day: { flex: 1, margin: 1, borderRadius: 3 },
});
