import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ThemedTextInput } from '@/components/forms/ThemedTextInput';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';
import { TYPOGRAPHY } from '@/constants/typography';
import { useFontScale } from '@/hooks/useFontScale';
import { useTheme } from '@/hooks/useTheme';

type ComposerInputProps = {
  value: string;
  placeholder: string;
  error?: string;
  onChangeText: (text: string) => void;
};

const MAX_HEIGHT = 136;

/** A text input that grows with its text, and scrolls beyond MAX_HEIGHT. */
export function ComposerInput({ error, ...inputProps }: ComposerInputProps): ReactElement {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const singleLineHeight = MIN_TOUCH_SIZE + TYPOGRAPHY.body.lineHeight * (fontScale - 1);

  return (
    <ThemedTextInput
      {...inputProps}
      multiline
      aria-label="Message"
      accessibilityHint={error}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        { backgroundColor: colors.surface, borderColor: error ? colors.danger : validBorderColor },
        // A long placeholder must not enlarge the empty input.
        inputProps.value === '' && { height: singleLineHeight },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: MAX_HEIGHT,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
  },
});
