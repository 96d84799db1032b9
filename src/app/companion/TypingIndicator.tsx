import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Bubble } from '@/components/chat/Bubble';
import { useTheme } from '@/hooks/useTheme';

const DOT_DELAYS_MS = [0, 180, 360];
const FADE_DURATION_MS = 540;

export function TypingIndicator(): ReactElement {
  return (
    <Bubble isOwn={false}>
      <View accessible role="progressbar" aria-label="Waiting for a reply" style={styles.dots}>
        {DOT_DELAYS_MS.map((delayMs) => (
          <Dot key={delayMs} delayMs={delayMs} />
        ))}
      </View>
    </Bubble>
  );
}

function Dot({ delayMs }: { delayMs: number }): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(0.3, { duration: FADE_DURATION_MS }), -1, true)));
  }, [delayMs, opacity]);

  return <Animated.View style={[styles.dot, { backgroundColor: colors.textSecondary }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
