import { Line, vec } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import type { Measure } from '@/constants/trends';
import { TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import type { DailyValues } from '@/lib/wellness/dailyValues';
import { describeTrend } from '@/lib/wellness/describeTrend';
import type { ShiftSpan } from '@/lib/wellness/shiftSpans';
import { listTrendPoints, type TrendPeriod } from '@/lib/wellness/trend';
import { getValueTicks, listDayTicks } from '@/lib/wellness/trendAxes';

import { ChartCanvas } from './ChartCanvas';
import { ChartLabel } from './ChartLabel';
import { ShiftBands } from './ShiftBands';
import { createDayScale, createValueScale, PLOT_HEIGHT } from './trendScales';
import { TrendSeries } from './TrendSeries';

type TrendChartProps = {
  /** Consecutive days in ascending order. */
  days: readonly DailyValues[];
  measures: readonly Measure[];
  shiftSpans: readonly ShiftSpan[];
  periods: readonly TrendPeriod[];
  selectedPeriod: TrendPeriod | undefined;
  onDayPress: (dayIndex: number) => void;
};

const VALUE_AXIS_WIDTH = 30;
const DAY_AXIS_HEIGHT = 22;
const DAY_LABEL_WIDTH = 44;

export function TrendChart({
  days,
  measures,
  shiftSpans,
  periods,
  selectedPeriod,
  onDayPress,
}: TrendChartProps): ReactElement {
  const { colors } = useTheme();
  const valueTicks = getValueTicks(days, measures);
  const scaleY = createValueScale(valueTicks[0], valueTicks[2]);

  function handleTap(x: number, width: number): void {
    const offset = createDayScale(days.length, width).invert(x);
    onDayPress(Math.min(Math.floor(offset), days.length - 1));
  }

  function renderPlot(width: number): ReactElement {
    const scaleX = createDayScale(days.length, width);
    return (
      <>
        <ShiftBands spans={shiftSpans} scaleX={scaleX} color={colors.shifts} />
        {valueTicks.map((value) => (
          <Line
            key={value}
            p1={vec(0, scaleY(value))}
            p2={vec(width, scaleY(value))}
            color={colors.divider}
            strokeWidth={1}
          />
        ))}
        {selectedPeriod && (
          <Line
            p1={vec(scaleX(selectedPeriod.offset), 0)}
            p2={vec(scaleX(selectedPeriod.offset), PLOT_HEIGHT)}
            color={colors.textSecondary}
            strokeWidth={1.5}
          />
        )}
        {measures.map((measure) => (
          <TrendSeries
            key={measure}
            measure={measure}
            points={listTrendPoints(periods, measure, measures)}
            selectedOffset={selectedPeriod?.offset}
            colors={colors}
            scaleX={scaleX}
            scaleY={scaleY}
          />
        ))}
      </>
    );
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.valueAxis}>
        {valueTicks.map((value) => (
          <ChartLabel key={value} align="left" style={[styles.valueLabel, { top: scaleY(value) }]}>
            {measures.includes('sleep') ? `${value} h` : value}
          </ChartLabel>
        ))}
      </View>
      <View style={styles.plot}>
        <ChartCanvas height={PLOT_HEIGHT} summary={describeTrend(days, measures)} onTap={handleTap}>
          {renderPlot}
        </ChartCanvas>
        <View aria-hidden style={styles.dayAxis}>
          {listDayTicks(days).map(({ offset, label }) => (
            <ChartLabel key={offset} style={[styles.dayLabel, { left: `${(offset / days.length) * 100}%` }]}>
              {label}
            </ChartLabel>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  plot: { flex: 1 },
  valueAxis: { width: VALUE_AXIS_WIDTH },
  valueLabel: { position: 'absolute', width: VALUE_AXIS_WIDTH, marginTop: -TYPOGRAPHY.micro.lineHeight / 2 },
  dayAxis: { height: DAY_AXIS_HEIGHT },
  dayLabel: {
    position: 'absolute',
    top: SPACING.xs,
    width: DAY_LABEL_WIDTH,
    marginLeft: -DAY_LABEL_WIDTH / 2,
  },
});
