import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { type RatingName, RATINGS } from '@/constants/ratings';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/spacing';
import { CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

type RatingStopProps = { name: RatingName; stop: number; value: number | null; onPress: () => void };

export const THUMB_SIZE = 32;

/** Every stop shows its number while value is null. Screen readers operate the slider instead. */
export function RatingStop({ name, stop, value, onPress }: RatingStopProps): ReactElement {
  const { colors, tints } = useTheme();
  const { color } = RATINGS[name];
  const isSelected = stop === value;

  return (
    <Pressable
      testID={`${name}-stop-${stop}`}
      accessible={false}
      tabIndex={-1}
      hitSlop={{ left: SPACING.md, right: SPACING.md }}
      onPress={onPress}
      style={({ pressed }) => [styles.circle, styles.target, pressed && { backgroundColor: tints[color] }]}
    >
      {isSelected || value === null ? (
        <View
          style={[styles.circle, styles.thumb, { backgroundColor: colors[isSelected ? color : 'surface'] }]}
        >
          {!isSelected && (
            <View style={[styles.circle, StyleSheet.absoluteFill, { backgroundColor: tints[color] }]} />
          )}
          <AppText
            weight={isSelected ? 'extraBold' : 'bold'}
            color={isSelected ? 'onPrimary' : color}
            maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          >
            {stop}
          </AppText>
        </View>
      ) : (
        <View style={[styles.circle, styles.dot, { backgroundColor: colors.outline }]} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE },
  dot: { width: 4, height: 4 },
});
