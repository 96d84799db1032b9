import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { RADII } from '@/constants/spacing';
import { FONT_FAMILIES } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

export type NumberInputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  isFocused: boolean;
  hasError: boolean;
};

export function NumberInput({ isFocused, hasError, style, ...inputProps }: NumberInputProps): ReactElement {
  const { name: themeName, colors } = useTheme();

  return (
    <TextInput
      keyboardType="number-pad"
      {...inputProps}
      keyboardAppearance={themeName}
      autoComplete="off"
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[
        styles.input,
        { backgroundColor: colors.surfaceRaised, borderColor: colors.outline, color: colors.text },
        isFocused && { borderColor: colors.primary },
        hasError && { borderColor: colors.danger, color: colors.danger },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    borderRadius: RADII.tile,
    borderWidth: 1,
    fontFamily: FONT_FAMILIES.extraBold,
    // The border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
