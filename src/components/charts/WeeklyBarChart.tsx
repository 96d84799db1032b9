import { RoundedRect } from '@shopify/react-native-skia';
import { scaleBand, scaleLinear } from 'd3-scale';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { LiveText } from '@/components/LiveText';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import type { DayKey } from '@/lib/dates/dayKeys';
import { formatNumericDay, formatWeekRange } from '@/lib/dates/formatting';
import { formatCount, formatNumber } from '@/lib/text/formatCount';

import { ChartCanvas } from './ChartCanvas';
import { ChartLabel } from './ChartLabel';

type WeeklyValue = { weekStart: DayKey; value: number };

type WeeklyBarChartProps = {
  /** Consecutive weeks in ascending order, ending with the current week. */
  weeks: readonly WeeklyValue[];
  /** The singular unit of each value, such as `call`. */
  noun: string;
  color: ColorName;
  /** Guidance that replaces the readout while every value is 0. */
  emptyMessage: string;
};

const PLOT_HEIGHT = 96;
const EMPTY_PLOT_HEIGHT = 28;
const MIN_BAR_HEIGHT = 2;
const BAR_RADIUS = 6;
const BAR_GAP_RATIO = 0.3;
const UNSELECTED_OPACITY = 0.45;

export function WeeklyBarChart({ weeks, noun, color, emptyMessage }: WeeklyBarChartProps): ReactElement {
  const { fills } = useTheme();
  const currentIndex = weeks.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(currentIndex);
  const values = weeks.map((week) => week.value);
  const isEmpty = values.every((value) => value === 0);
  const plotHeight = isEmpty ? EMPTY_PLOT_HEIGHT : PLOT_HEIGHT;
  const scaleHeight = scaleLinear([0, Math.max(1, ...values)], [MIN_BAR_HEIGHT, plotHeight]);
  const descriptions = weeks.map(({ weekStart, value }, index) => {
    const weekName = index === currentIndex ? 'This week' : formatWeekRange(weekStart);
    return `${weekName}: ${formatCount(value, noun)}`;
  });
  const previousValue = values[selectedIndex - 1];
  const comparison = previousValue === undefined ? '' : ` · ${formatNumber(previousValue)} the week before`;
  const summary = `Bar chart of the last ${weeks.length} weeks, from ${formatNumber(Math.min(...values))} to ${formatCount(Math.max(...values), noun)} a week`;

  function renderBars(width: number): ReactElement[] {
    const scaleX = scaleBand(values.keys(), [0, width])
      .paddingInner(BAR_GAP_RATIO)
      .paddingOuter(BAR_GAP_RATIO / 2);
    return values.map((value, index) => (
      <RoundedRect
        key={index}
        x={scaleX(index)}
        y={plotHeight - scaleHeight(value)}
        width={scaleX.bandwidth()}
        height={scaleHeight(value)}
        r={BAR_RADIUS}
        color={fills[color]}
        opacity={index === selectedIndex ? 1 : UNSELECTED_OPACITY}
      />
    ));
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.plot}>
          <ChartCanvas height={plotHeight} summary={summary}>
            {renderBars}
          </ChartCanvas>
        </View>
        {weeks.map(({ weekStart, value }, index) => (
          <Touchable
            key={weekStart}
            aria-label={descriptions[index]}
            onPress={() => setSelectedIndex(index)}
            style={[
              styles.column,
              { paddingTop: plotHeight - scaleHeight(value), paddingBottom: scaleHeight(value) },
            ]}
          >
            <ChartLabel variant="caption" color={index === selectedIndex ? 'text' : 'textSecondary'}>
              {formatNumber(value)}
            </ChartLabel>
          </Touchable>
        ))}
      </View>
      <View aria-hidden style={styles.row}>
        {weeks.map(({ weekStart }, index) => (
          <ChartLabel key={weekStart} style={styles.column}>
            {index === currentIndex ? 'Now' : formatNumericDay(weekStart)}
          </ChartLabel>
        ))}
      </View>
      <LiveText variant="caption" color="textSecondary" style={styles.readout}>
        {isEmpty ? emptyMessage : `${descriptions[selectedIndex]}${comparison}`}
      </LiveText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  row: { flexDirection: 'row' },
  plot: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  column: { flex: 1 },
  readout: { marginTop: SPACING.xs },
});
