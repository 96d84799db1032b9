import { Line, RoundedRect, vec } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import type { Measure } from '@/constants/trends';
import { TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { DAYS_PER_WEEK } from '@/lib/dates/dayKeys';
import type { DailyValues } from '@/lib/wellness/dailyValues';
import { describeTrend } from '@/lib/wellness/describeTrend';
import type { ShiftSpan } from '@/lib/wellness/shiftSpans';
import { getValueTicks, listDayTicks } from '@/lib/wellness/trend';

import { ChartCanvas } from './ChartCanvas';
import { ChartLabel } from './ChartLabel';
import { createDayScale, createValueScale, PLOT_HEIGHT } from './trendScales';
import { TrendSeries } from './TrendSeries';

type TrendChartProps = {
  /** Consecutive days in ascending order. */
  days: readonly DailyValues[];
  measures: readonly Measure[];
  shiftSpans: readonly ShiftSpan[];
  selectedIndex: number | null;
  onSelect: (dayIndex: number) => void;
};

const VALUE_AXIS_WIDTH = 30;
const DAY_AXIS_HEIGHT = 22;
const DAY_LABEL_WIDTH = 44;
const SERIES_SPACING_DAYS = 0.1;

/** A range longer than a week has so many shifts that they would obscure the lines. */
const DENSE_SHIFT_OPACITY = 0.7;

export function TrendChart({
  days,
  measures,
  shiftSpans,
  selectedIndex,
  onSelect,
}: TrendChartProps): ReactElement {
  const { colors, tints } = useTheme();
  const valueTicks = getValueTicks(days, measures);
  const scaleY = createValueScale(valueTicks[0], valueTicks[2]);

  function handleTap(x: number, width: number): void {
    const offset = createDayScale(days.length, width).invert(x);
    onSelect(Math.min(Math.floor(offset), days.length - 1));
  }

  function renderPlot(width: number): ReactElement {
    const scaleX = createDayScale(days.length, width);
    return (
      <>
        {shiftSpans.map(({ startOffset, endOffset }) => (
          <RoundedRect
            key={startOffset}
            x={scaleX(startOffset)}
            y={0}
            width={scaleX(endOffset) - scaleX(startOffset)}
            height={PLOT_HEIGHT}
            r={RADII.sm}
            color={tints.shifts}
            opacity={days.length > DAYS_PER_WEEK ? DENSE_SHIFT_OPACITY : 1}
          />
        ))}
        {valueTicks.map((value) => (
          <Line
            key={value}
            p1={vec(0, scaleY(value))}
            p2={vec(width, scaleY(value))}
            color={colors.divider}
            strokeWidth={1}
          />
        ))}
        {selectedIndex !== null && (
          <Line
            p1={vec(scaleX(selectedIndex + 0.5), 0)}
            p2={vec(scaleX(selectedIndex + 0.5), PLOT_HEIGHT)}
            color={colors.textSecondary}
            strokeWidth={1.5}
          />
        )}
        {measures.map((measure, seriesIndex) => (
          <TrendSeries
            key={measure}
            days={days}
            measure={measure}
            selectedIndex={selectedIndex}
            translateX={(seriesIndex - (measures.length - 1) / 2) * scaleX(SERIES_SPACING_DAYS)}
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
