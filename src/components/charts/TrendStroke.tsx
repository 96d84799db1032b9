import { DashPathEffect, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import type { Palette } from '@/constants/colors';
import { type Measure, MEASURES } from '@/constants/trends';

type TrendStrokeProps = { path: string; measure: Measure; colors: Palette };

const STROKE_WIDTH = 2.5;

/** A Skia element that draws an SVG path in the color and dash pattern of measure. */
export function TrendStroke({ path, measure, colors }: TrendStrokeProps): ReactElement {
  const { color, dashIntervals } = MEASURES[measure];

  return (
    <Path
      path={path}
      color={colors[color]}
      style="stroke"
      strokeWidth={STROKE_WIDTH}
      strokeCap="round"
      strokeJoin="round"
    >
      {dashIntervals && <DashPathEffect intervals={dashIntervals} />}
    </Path>
  );
}
