import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/layout/Row';
import { RATING_LIMITS } from '@/constants/limits';
import { type RatingName, RATINGS } from '@/constants/ratings';
import { getRatingWord } from '@/lib/checkIns/summarizeCheckIn';
import { playSelectionHaptic } from '@/services/haptics';

import { RatingTrack } from './RatingTrack';

type RatingSliderProps = { name: RatingName; value: number | null; onChange: (value: number | null) => void };

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** For a screen reader, the position below the minimum stands for null. */
const UNSET_POSITION = RATING_LIMITS.min - 1;

export function RatingSlider({ name, value, onChange }: RatingSliderProps): ReactElement {
  const { label, color, words } = RATINGS[name];
  const position = value ?? UNSET_POSITION;
  const word = getRatingWord(name, value);

  function changeValue(newValue: number | null): void {
    if (newValue !== value) {
      playSelectionHaptic();
      onChange(newValue);
    }
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const newPosition = position + (nativeEvent.actionName === 'increment' ? 1 : -1);
    changeValue(newPosition <= UNSET_POSITION ? null : Math.min(newPosition, RATING_LIMITS.max));
  }

  return (
    <View
      accessible
      // On iOS, role="slider" does not set the adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={UNSET_POSITION}
      aria-valuemax={RATING_LIMITS.max}
      aria-valuenow={position}
      aria-valuetext={value === null ? 'Not set' : `${value}, ${word}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <Row isWrapping style={styles.header}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText
          variant={value === null ? 'caption' : 'bodyStrong'}
          color={value === null ? 'textSecondary' : color}
        >
          {word ?? `${words[0]} to ${words.at(-1)?.toLowerCase()}`}
        </AppText>
      </Row>
      <RatingTrack name={name} value={value} onChange={changeValue} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
});
