import { sum } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { Row } from '@/components/layout/Row';
import { useToday } from '@/hooks/dates/useNow';
import type { YearGrid } from '@/lib/analytics/yearGrid';
import { addDaysToKey, type DayKey } from '@/lib/dates/dayKeys';
import { formatRelativeDay } from '@/lib/dates/formatting';
import { formatCount } from '@/lib/text/formatCount';

type DayReadoutProps = { grid: YearGrid; day: DayKey; onChange: (day: DayKey) => void };

/** The grid's cells are smaller than a touch target, so these buttons also reach every day. */
export function DayReadout({ grid, day, onChange }: DayReadoutProps): ReactElement {
  const today = useToday();
  const callCount = sum(grid.months, ({ countsByDay }) => countsByDay.get(day));
  const countText = callCount === 0 ? 'No calls logged' : formatCount(callCount, 'call');
  const dayText = formatRelativeDay(day, today);
  const valueText = `${dayText}: ${countText}`;

  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label="Previous day"
        variant="raised"
        valueText={valueText}
        onPress={() => onChange(addDaysToKey(day, -1))}
      />
      <View accessible role="status" aria-label={valueText} style={styles.text}>
        <AppText variant="subheading" align="center">
          {countText}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {dayText}
        </AppText>
      </View>
      <IconButton
        icon="chevron-forward"
        label="Next day"
        variant="raised"
        valueText={valueText}
        isDisabled={day >= today}
        onPress={() => onChange(addDaysToKey(day, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
