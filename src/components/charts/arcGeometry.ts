import { least } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { curveNatural, line } from 'd3-shape';

/** A position along the arc: 0 at its left end and 1 at its right end. */
type Progress = number;

export const ARC_HEIGHT = 80;

/** The largest marker's radius, which also insets the arc so that the canvas does not clip the marker. */
export const HALO_RADIUS = 13;

const SEGMENT_COUNT = 16;
const MAX_TAP_DISTANCE = 24;

/** The arc is a parabola, so equal durations have equal horizontal distances. */
export function getArcPoint(progress: Progress, width: number): { x: number; y: number } {
  const scaleX = scaleLinear([HALO_RADIUS, width - HALO_RADIUS]);
  const scaleY = scaleLinear([ARC_HEIGHT - HALO_RADIUS, HALO_RADIUS]);
  return { x: scaleX(progress), y: scaleY(4 * progress * (1 - progress)) };
}

/** Returns the SVG path from the left end of the arc to endProgress. */
export function buildArcPath(endProgress: Progress, width: number): string {
  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index): [number, number] => {
    const { x, y } = getArcPoint((endProgress * index) / SEGMENT_COUNT, width);
    return [x, y];
  });
  return line().curve(curveNatural)(points) ?? '';
}

/** Returns the marker that is horizontally nearest to x, if one is within MAX_TAP_DISTANCE. */
export function findNearestMarker<Marker extends { progress: Progress }>(
  markers: readonly Marker[],
  x: number,
  width: number,
): Marker | undefined {
  const getDistance = (marker: Marker): number => Math.abs(getArcPoint(marker.progress, width).x - x);
  const nearbyMarkers = markers.filter((marker) => getDistance(marker) <= MAX_TAP_DISTANCE);
  return least(nearbyMarkers, getDistance);
}
