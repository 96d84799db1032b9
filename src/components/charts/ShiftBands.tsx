import { Group, LinearGradient, RoundedRect, vec } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { applyOpacity } from '@/lib/color/applyOpacity';
import type { ShiftSpan } from '@/lib/wellness/shiftSpans';

import { PLOT_HEIGHT, type TrendScales } from './trendScales';

type ShiftBandsProps = { spans: readonly ShiftSpan[]; scaleX: TrendScales['scaleX']; color: string };

const BAND_RADIUS = 6;

/** From the top of the plot to its bottom. A band is faint behind the lines and distinct at the day axis. */
const GRADIENT_OPACITIES = [0.03, 0.07, 0.17];

/** A Skia element that shades the on-duty time of a trend chart. */
export function ShiftBands({ spans, scaleX, color }: ShiftBandsProps): ReactElement {
  return (
    <Group>
      <LinearGradient
        start={vec(0, 0)}
        end={vec(0, PLOT_HEIGHT)}
        colors={GRADIENT_OPACITIES.map((opacity) => applyOpacity(color, opacity))}
      />
      {spans.map(({ startOffset, endOffset }) => (
        <RoundedRect
          key={startOffset}
          x={scaleX(startOffset)}
          y={0}
          width={scaleX(endOffset) - scaleX(startOffset)}
          height={PLOT_HEIGHT}
          r={BAND_RADIUS}
        />
      ))}
    </Group>
  );
}
