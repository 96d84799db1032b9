import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Shift } from '@/api/generated';
import { ChartLabel } from '@/components/charts/ChartLabel';
import { IconButton } from '@/components/controls/IconButton';
import { LiveText } from '@/components/LiveText';
import { SPACING } from '@/constants/spacing';
import { useToday } from '@/hooks/dates/useNow';
import type { DayKey } from '@/lib/dates/dayKeys';
import { formatMonth } from '@/lib/dates/formatting';
import { addMonthsToKey, getMonthStart, listMonthWeeks } from '@/lib/dates/months';
import { findShiftsStartingOn } from '@/lib/shifts/shiftLookup';

import { DayCell } from './DayCell';

type MonthCalendarProps = {
  /** Newest first. */
  shifts: readonly Pick<Shift, 'starts_at' | 'ends_at' | 'type'>[];
  /** The outlined day, whose month is shown first. Defaults to today. */
  selectedDay?: DayKey;
  onDayPress: (day: DayKey) => void;
};

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const MAX_TITLE_FONT_SCALE = 1.4;
const SWIPE_ACTIVATION_DISTANCE = 30;
const SCROLL_ACTIVATION_DISTANCE = 15;

export const MonthCalendar = memo(function MonthCalendar({
  shifts,
  selectedDay,
  onDayPress,
}: MonthCalendarProps): ReactElement {
  const today = useToday();
  const [visibleDay, setVisibleDay] = useState(selectedDay);
  const monthStart = getMonthStart(visibleDay ?? today);

  function moveMonth(monthCount: number): void {
    setVisibleDay(addMonthsToKey(monthStart, monthCount));
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE])
    .onEnd((event, isCompleted) => {
      if (isCompleted) {
        moveMonth(-Math.sign(event.translationX));
      }
    });

  return (
    <View>
      <View style={styles.header}>
        <LiveText
          role="heading"
          variant="subheading"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.column}
        >
          {formatMonth(monthStart)}
        </LiveText>
        {monthStart !== getMonthStart(today) && (
          <IconButton
            icon="today-outline"
            color="shifts"
            label="Current month"
            onPress={() => setVisibleDay(undefined)}
          />
        )}
        <IconButton icon="chevron-back" label="Previous month" onPress={() => moveMonth(-1)} />
        <IconButton icon="chevron-forward" label="Next month" onPress={() => moveMonth(1)} />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.grid}>
          <View aria-hidden style={styles.week}>
            {WEEKDAY_INITIALS.map((initial, columnIndex) => (
              <ChartLabel key={columnIndex} variant="caption" style={styles.column}>
                {initial}
              </ChartLabel>
            ))}
          </View>
          {listMonthWeeks(monthStart).map((week, rowIndex) => (
            <View key={rowIndex} style={styles.week}>
              {week.map((day, columnIndex) => (
                <View key={columnIndex} style={styles.column}>
                  {day && (
                    <DayCell
                      // Remounts in each month, so that the press that began a swipe opens no day.
                      key={day}
                      day={day}
                      shiftTypes={findShiftsStartingOn(shifts, day).map((shift) => shift.type)}
                      isToday={day === today}
                      isSelected={day === (selectedDay ?? today)}
                      onPress={onDayPress}
                    />
                  )}
                </View>
              ))}
            </View>
          ))}
        </View>
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginTop: -SPACING.md, marginRight: -SPACING.sm },
  grid: { gap: SPACING.xxs, marginHorizontal: -SPACING.sm },
  week: { flexDirection: 'row', gap: SPACING.xxs },
  column: { flex: 1 },
});
