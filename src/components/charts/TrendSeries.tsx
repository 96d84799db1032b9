import { Circle, Group } from '@shopify/react-native-skia';
import { curveMonotoneX, line } from 'd3-shape';
import type { ReactElement } from 'react';

import type { Palette } from '@/constants/colors';
import { type Measure, MEASURES } from '@/constants/trends';
import { DAYS_PER_WEEK } from '@/lib/dates/dayKeys';
import type { DailyValues } from '@/lib/wellness/dailyValues';
import { isAveragedByWeek, listDailyPoints, listWeeklyPoints, type TrendPoint } from '@/lib/wellness/trend';

import type { TrendScales } from './trendScales';
import { TrendStroke } from './TrendStroke';

type TrendSeriesProps = TrendScales & {
  days: readonly DailyValues[];
  measure: Measure;
  selectedIndex: number | null;
  /** Moves the series sideways, in dp, so that another series with an equal value does not hide it. */
  translateX: number;
  colors: Palette;
};

const LARGE_DOT_RADIUS = 4.5;
const SMALL_DOT_RADIUS = 2.75;
const DOT_BORDER_WIDTH = 1.5;
const THIN_STROKE_WIDTH = 2;

/** A Skia element with the line and dots of one measure. The line breaks at each gap. */
export function TrendSeries({
  days,
  measure,
  selectedIndex,
  translateX,
  colors,
  scaleX,
  scaleY,
}: TrendSeriesProps): ReactElement {
  const color = colors[MEASURES[measure].color];
  const isOneWeek = days.length <= DAYS_PER_WEEK;
  const dailyPoints = listDailyPoints(days, measure);
  const linePoints = isAveragedByWeek(days) ? listWeeklyPoints(days, measure) : dailyPoints;
  const emphasizedPoints = dailyPoints.filter((_, dayIndex) => isOneWeek || dayIndex === selectedIndex);
  const path = line<TrendPoint>()
    .defined(({ value }) => value !== null)
    .x(({ offset }) => scaleX(offset))
    .y(({ value }) => scaleY(Number(value)))
    .curve(curveMonotoneX)(linePoints);

  function renderDots(points: readonly TrendPoint[], radius: number, dotColor: string): ReactElement[] {
    return points.flatMap(({ offset, value }) =>
      value === null ? (
        []
      ) : (
        <Circle key={offset} cx={scaleX(offset)} cy={scaleY(value)} r={radius} color={dotColor} />
      ),
    );
  }

  return (
    <Group transform={[{ translateX }]}>
      {path !== null && (
        <TrendStroke
          path={path}
          measure={measure}
          colors={colors}
          width={isOneWeek ? undefined : THIN_STROKE_WIDTH}
        />
      )}
      {renderDots(linePoints, SMALL_DOT_RADIUS, color)}
      {renderDots(emphasizedPoints, LARGE_DOT_RADIUS + DOT_BORDER_WIDTH, colors.surface)}
      {renderDots(emphasizedPoints, LARGE_DOT_RADIUS, color)}
    </Group>
  );
}
