import { Canvas } from '@shopify/react-native-skia';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

type ChartCanvasProps = {
  height: number;
  /** Read by screen readers in place of the drawing. */
  summary: string;
  /** Receives the tap's horizontal position and the canvas width, both in dp. */
  onTap?: (x: number, width: number) => void;
  /** Returns Skia elements. They render outside the React tree, so they cannot read a context. */
  children: (width: number) => ReactNode;
};

/** A Skia canvas that fills the available width. */
export function ChartCanvas({ height, summary, onTap, children }: ChartCanvasProps): ReactElement {
  const [width, setWidth] = useState(0);

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={[styles.container, { height }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => onTap !== undefined}
      onResponderRelease={(event) => onTap?.(event.nativeEvent.locationX, width)}
    >
      {width > 0 && <Canvas style={{ width, height }}>{children(width)}</Canvas>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-only' },
});
