import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SWITCH_THUMB_COLOR } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/services/haptics';

import { Touchable } from './Touchable';

type SwitchProps = { label: string; value: boolean; onValueChange: (value: boolean) => void };

const TRACK_WIDTH = 52;
const TRACK_HEIGHT = 32;
const THUMB_SIZE = 26;
const TIMING = { duration: 150 };

/** Replaces React Native's Switch, whose size and shape differ between platforms and cannot be styled. */
export function Switch({ label, value, onValueChange }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? TRACK_WIDTH - TRACK_HEIGHT : 0, TIMING) }],
  }));

  function toggleValue(): void {
    playSelectionHaptic();
    onValueChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      hitSlop={(MIN_TOUCH_SIZE - TRACK_HEIGHT) / 2}
      onPress={toggleValue}
      style={[styles.track, { backgroundColor: value ? colors.primary : colors.outline }]}
    >
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    borderRadius: RADII.pill,
    padding: (TRACK_HEIGHT - THUMB_SIZE) / 2,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: SWITCH_THUMB_COLOR,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.25)',
  },
});
