import { monthsInYear } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChartLabel } from '@/components/charts/ChartLabel';
import { IconButton } from '@/components/controls/IconButton';
import { Row } from '@/components/layout/Row';
import { Section } from '@/components/layout/Section';
import { LiveText } from '@/components/LiveText';
import { SPACING } from '@/constants/spacing';
import { useToday } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useTheme } from '@/hooks/useTheme';
import { formatYearPage, type YearGrid } from '@/lib/analytics/yearGrid';
import { listHeatFills } from '@/lib/color/heatColors';
import { type DayKey, toDayKey } from '@/lib/dates/dayKeys';
import { addMonthsToKey } from '@/lib/dates/months';
import { formatCount } from '@/lib/text/formatCount';
import { selectFirstCall } from '@/store/analytics/selectors';

import { MonthHeatGrid } from './MonthHeatGrid';

type YearGridSectionProps = { grid: YearGrid; selectedDay: DayKey; onSelectDay: (day: DayKey) => void };

export function YearGridSection({ grid, selectedDay, onSelectDay }: YearGridSectionProps): ReactElement {
  const theme = useTheme();
  const today = useToday();
  const firstCall = useAppSelector(selectFirstCall);
  const { firstDay, months, callCount, maxDayCount } = grid;

  function selectDay(day: DayKey): void {
    onSelectDay(day > today ? today : day);
  }

  return (
    <Section>
      <View style={styles.header}>
        <View style={styles.title}>
          <LiveText role="heading" variant="subheading">
            {formatYearPage(firstDay)}
          </LiveText>
          <AppText variant="caption" color="textSecondary">
            {callCount === 0
              ? 'Each call you log shades its day.'
              : `${formatCount(callCount, 'call')} · Tap a day`}
          </AppText>
        </View>
        <IconButton
          icon="chevron-back"
          label="Previous year"
          isDisabled={!firstCall || toDayKey(firstCall.occurred_at) >= firstDay}
          onPress={() => selectDay(addMonthsToKey(selectedDay, -monthsInYear))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next year"
          isDisabled={addMonthsToKey(firstDay, monthsInYear) > today}
          onPress={() => selectDay(addMonthsToKey(selectedDay, monthsInYear))}
        />
      </View>
      <View style={styles.months}>
        {months.map((month) => (
          <View key={month.monthStart} style={styles.month}>
            <MonthHeatGrid
              month={month}
              maxDayCount={maxDayCount}
              selectedDay={selectedDay}
              onSelectDay={selectDay}
            />
          </View>
        ))}
      </View>
      {callCount > 0 && (
        <Row aria-hidden gap="xs" style={styles.legend}>
          <ChartLabel>Fewer</ChartLabel>
          {listHeatFills(theme).map((backgroundColor) => (
            <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
          ))}
          <ChartLabel>{formatCount(maxDayCount, 'call')} a day</ChartLabel>
        </Row>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginTop: -SPACING.xs, marginRight: -SPACING.sm },
  title: { flex: 1 },
  months: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.sm },
  month: { width: '31%' },
  legend: { justifyContent: 'flex-end' },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
