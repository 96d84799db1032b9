import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { applyOpacity } from '@/lib/color/applyOpacity';

export type ThemedTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** Android draws selectionColor unchanged behind the text. iOS uses it for the cursor and lightens it. */
const SELECTION_OPACITY = Platform.OS === 'android' ? 0.35 : 1;

/** A borderless input in the theme's colors. Autofill is off unless the caller sets autoComplete. */
export function ThemedTextInput({ style, ...inputProps }: ThemedTextInputProps): ReactElement {
  const { name: themeName, colors } = useTheme();

  return (
    <TextInput
      autoComplete="off"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      keyboardAppearance={themeName}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionColor={applyOpacity(colors.primary, SELECTION_OPACITY)}
      selectionHandleColor={colors.primary}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // The caller's border shows focus.
  input: { outlineStyle: 'solid', outlineWidth: 0 },
});
