import { type ScaleLinear, scaleLinear } from 'd3-scale';

type LinearScale = ScaleLinear<number, number>;

/** scaleX maps an offset in days, and scaleY a value, to dp in the canvas. */
export type TrendScales = { scaleX: LinearScale; scaleY: LinearScale };

export const PLOT_HEIGHT = 156;

/** Space for the dots of tied values at either end of the vertical axis. */
const PLOT_PADDING = 12;

export function createValueScale(minValue: number, maxValue: number): LinearScale {
  return scaleLinear([minValue, maxValue], [PLOT_HEIGHT - PLOT_PADDING, PLOT_PADDING]);
}

export function createDayScale(dayCount: number, width: number): LinearScale {
  return scaleLinear([0, dayCount], [0, width]).clamp(true);
}
