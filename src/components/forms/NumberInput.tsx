import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '@/constants/spacing';
import { FONT_FAMILIES } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

export type NumberInputProps = ThemedTextInputProps & { isFocused: boolean; hasError: boolean };

export function NumberInput({ isFocused, hasError, style, ...inputProps }: NumberInputProps): ReactElement {
  const { colors } = useTheme();

  return (
    <ThemedTextInput
      keyboardType="number-pad"
      {...inputProps}
      style={[
        styles.input,
        { backgroundColor: colors.surfaceRaised, borderColor: colors.outline },
        isFocused && { borderColor: colors.primary },
        hasError && { borderColor: colors.danger, color: colors.danger },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { borderRadius: RADII.tile, borderWidth: 1, fontFamily: FONT_FAMILIES.extraBold },
});
