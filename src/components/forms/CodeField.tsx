import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/layout/Row';
import { RADII, SPACING } from '@/constants/spacing';
import { CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { CODE_LENGTH, parseCodeInput } from '@/lib/auth/codes';

import { FieldError } from './FieldError';

type CodeFieldProps = {
  value: string;
  onChange: (code: string) => void;
  /** Called after onChange when the code has all its digits. */
  onComplete: () => void;
  error?: string;
  ref?: Ref<TextInput>;
};

/** One transparent input covers the digit boxes, so that autofill, paste and screen readers work natively. */
export function CodeField({ value, onChange, onComplete, error, ref }: CodeFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(text: string): void {
    const code = parseCodeInput(text, value);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== value) {
      onComplete();
    }
  }

  function getBorderColor(index: number): string {
    if (error) {
      return colors.danger;
    }
    return isFocused && index === value.length ? colors.primary : colors.outline;
  }

  return (
    <View style={styles.field}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.box, { backgroundColor: colors.surface, borderColor: getBorderColor(index) }]}
            >
              <AppText variant="title" maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label={`${CODE_LENGTH}-digit code`}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.lg },
  box: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    borderWidth: 1,
  },
  // iOS delivers no touches to a view whose opacity is below 0.01. The small font keeps the caret at the end.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent', fontSize: 1 },
});
