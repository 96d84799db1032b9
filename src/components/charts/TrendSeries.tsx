import { Circle, Group } from '@shopify/react-native-skia';
import { curveMonotoneX, line } from 'd3-shape';
import type { ReactElement } from 'react';

import type { Palette } from '@/constants/colors';
import { type Measure, MEASURES } from '@/constants/trends';
import { DAYS_PER_WEEK } from '@/lib/dates/dayKeys';
import type { TrendPoint } from '@/lib/wellness/trend';

import type { TrendScales } from './trendScales';
import { TrendStroke } from './TrendStroke';

type TrendSeriesProps = TrendScales & {
  measure: Measure;
  points: readonly TrendPoint[];
  selectedOffset: number | undefined;
  colors: Palette;
};

const LARGE_DOT_RADIUS = 4.5;
const SMALL_DOT_RADIUS = 3.25;
const DOT_BORDER_WIDTH = 1.25;

/** A Skia element with the line and dots of one measure. The line breaks at each gap. */
export function TrendSeries({
  measure,
  points,
  selectedOffset,
  colors,
  scaleX,
  scaleY,
}: TrendSeriesProps): ReactElement {
  const path = line<TrendPoint>()
    .defined(({ value }) => value !== null)
    .x(({ offset }) => scaleX(offset))
    .y(({ value }) => scaleY(Number(value)))
    .curve(curveMonotoneX)(points);

  function renderDot({ offset, value }: TrendPoint): ReactElement | null {
    if (value === null) {
      return null;
    }
    const center = { x: scaleX(offset), y: scaleY(value) };
    const isLarge = points.length <= DAYS_PER_WEEK || offset === selectedOffset;
    const radius = isLarge ? LARGE_DOT_RADIUS : SMALL_DOT_RADIUS;
    return (
      <Group key={offset}>
        <Circle c={center} r={radius + DOT_BORDER_WIDTH} color={colors.surface} />
        <Circle c={center} r={radius} color={colors[MEASURES[measure].color]} />
      </Group>
    );
  }

  return (
    <Group>
      {path !== null && <TrendStroke path={path} measure={measure} colors={colors} />}
      {points.map(renderDot)}
    </Group>
  );
}
