import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { type RatingName, RATINGS } from '@/constants/ratings';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { RatingStop, THUMB_SIZE } from './RatingStop';

type RatingTrackProps = { name: RatingName; value: number | null; onChange: (value: number | null) => void };

const STOPS = [1, 2, 3, 4, 5];
const LAST_STOP_INDEX = STOPS.length - 1;
const RAIL_HEIGHT = 8;
const RAIL_INSET = (MIN_TOUCH_SIZE - RAIL_HEIGHT) / 2;
/** Horizontal movement beyond this starts a drag. Vertical movement is left to the scroll view. */
const DRAG_THRESHOLD = 8;

/** A drag or a tap selects a stop, and a tap on the selected stop clears it. */
export function RatingTrack({ name, value, onChange }: RatingTrackProps): ReactElement {
  const { colors, tints } = useTheme();
  const { color } = RATINGS[name];
  const [railWidth, setRailWidth] = useState(0);
  const filledFraction = value === null ? 0 : STOPS.indexOf(value) / LAST_STOP_INDEX;

  const dragGesture = Gesture.Pan()
    .withTestId(`${name}-drag`)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => {
      const fraction = Math.min(1, Math.max(0, (x - MIN_TOUCH_SIZE / 2) / railWidth));
      onChange(STOPS[Math.round(fraction * LAST_STOP_INDEX)] ?? value);
    });

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        testID={`${name}-track`}
        collapsable={false}
        onLayout={(event) => setRailWidth(event.nativeEvent.layout.width - MIN_TOUCH_SIZE)}
        style={styles.track}
      >
        <View style={[styles.rail, { backgroundColor: tints[color] }]}>
          <View
            style={[styles.fill, { backgroundColor: colors[color], width: `${filledFraction * 100}%` }]}
          />
        </View>
        {STOPS.map((stop) => (
          <RatingStop
            key={stop}
            name={name}
            stop={stop}
            value={value}
            onPress={() => onChange(stop === value ? null : stop)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the thumb, not its touch target, with the label.
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: (THUMB_SIZE - MIN_TOUCH_SIZE) / 2,
    marginVertical: -4,
    userSelect: 'none',
  },
  rail: { position: 'absolute', left: RAIL_INSET, right: RAIL_INSET, borderRadius: RADII.pill },
  fill: { height: RAIL_HEIGHT, borderRadius: RADII.pill },
});
