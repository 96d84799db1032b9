import { Circle, Group, Path } from '@shopify/react-native-skia';
import { scaleTime } from 'd3-scale';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/layout/Row';
import type { ColorName } from '@/constants/colors';
import { useTimeFormat } from '@/hooks/dates/useTimeFormat';
import { useFontScale } from '@/hooks/useFontScale';
import { useTheme } from '@/hooks/useTheme';
import type { TimeWindow } from '@/lib/dates/timeWindows';

import { ARC_HEIGHT, buildArcPath, findNearestMarker, getArcPoint, HALO_RADIUS } from './arcGeometry';
import { ChartCanvas } from './ChartCanvas';
import { ChartLabel } from './ChartLabel';

export type ArcMarker = { id: string; timestamp: string; label: string; color: ColorName };

type ShiftArcProps = {
  window: TimeWindow;
  now: Date;
  markers: readonly ArcMarker[];
  title: string;
  /** Replaced by a marker's time and label while that marker is selected. */
  caption: string;
};

const STROKE_WIDTH = 4;
const MARKER_RADIUS = 5.5;
const MARKER_OUTLINE_RADIUS = 7.5;
const HALO_OPACITY = 0.25;
/** Above this font scale the title is too wide to fit under the curve. */
const MAX_INSET_TITLE_FONT_SCALE = 1.1;

export function ShiftArc({ window, now, markers, title, caption }: ShiftArcProps): ReactElement {
  const { colors, fills } = useTheme();
  const { formatTime } = useTimeFormat();
  const fontScale = useFontScale();
  const [selectedId, setSelectedId] = useState<string>();
  const scaleProgress = scaleTime([new Date(window.start), new Date(window.end)], [0, 1]).clamp(true);
  const positionedMarkers = markers.map((marker) => ({
    ...marker,
    progress: scaleProgress(new Date(marker.timestamp)),
  }));
  const selectedMarker = positionedMarkers.find((marker) => marker.id === selectedId);
  const summary = `Shift from ${formatTime(window.start)} to ${formatTime(window.end)}, ${title}, ${caption}`;

  function toggleNearestMarker(x: number, width: number): void {
    const markerId = findNearestMarker(positionedMarkers, x, width)?.id;
    setSelectedId(markerId === selectedId ? undefined : markerId);
  }

  function renderArc(width: number): ReactElement {
    const nowProgress = scaleProgress(now);
    return (
      <>
        <Group style="stroke" strokeWidth={STROKE_WIDTH} strokeCap="round">
          <Path path={buildArcPath(1, width)} color={colors.divider} />
          <Path path={buildArcPath(nowProgress, width)} color={colors.shifts} />
        </Group>
        {positionedMarkers.map(({ id, progress }) => (
          <Circle
            key={id}
            c={getArcPoint(progress, width)}
            r={MARKER_OUTLINE_RADIUS}
            color={colors.surface}
          />
        ))}
        <Circle
          c={getArcPoint(selectedMarker?.progress ?? nowProgress, width)}
          r={HALO_RADIUS}
          color={fills[selectedMarker?.color ?? 'shifts']}
          opacity={HALO_OPACITY}
        />
        <Circle c={getArcPoint(nowProgress, width)} r={MARKER_RADIUS} color={colors.text} />
        {positionedMarkers.map(({ id, progress, color }) => (
          <Circle key={id} c={getArcPoint(progress, width)} r={MARKER_RADIUS} color={fills[color]} />
        ))}
      </>
    );
  }

  return (
    <View>
      <ChartCanvas height={ARC_HEIGHT} summary={summary} onTap={toggleNearestMarker}>
        {renderArc}
      </ChartCanvas>
      <View style={[styles.labels, fontScale <= MAX_INSET_TITLE_FONT_SCALE && styles.insetLabels]}>
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        <Row>
          <ChartLabel variant="caption">{formatTime(window.start)}</ChartLabel>
          <AppText
            variant="label"
            color={selectedMarker?.color ?? 'textSecondary'}
            align="center"
            style={styles.caption}
          >
            {selectedMarker ? `${formatTime(selectedMarker.timestamp)} · ${selectedMarker.label}` : caption}
          </AppText>
          <ChartLabel variant="caption">{formatTime(window.end)}</ChartLabel>
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { pointerEvents: 'none' },
  insetLabels: { marginTop: -30 },
  caption: { flex: 1 },
});
