import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/constants/icons';
import { FIELD_HEIGHT, RADII, SPACING } from '@/constants/spacing';
import { TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { getLengthError } from '@/lib/text/getLengthError';

import { Field, type FieldProps } from './Field';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

// maxLength is excluded because it truncates pasted text without a message.
export type TextFieldProps = FieldProps &
  Omit<ThemedTextInputProps, 'maxLength' | 'secureTextEntry'> & {
    value: string;
    /** Shows an error while value is longer. The caller must still refuse to save it. */
    characterLimit?: number;
    isPassword?: boolean;
    icon?: IconName;
  };

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  characterLimit = Infinity,
  isPassword = false,
  icon,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const visibleError = getLengthError(inputProps.value, characterLimit) ?? error;
  const validBorderColor = isFocused ? colors.primary : colors.outline;

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={visibleError}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: visibleError ? colors.danger : validBorderColor },
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <ThemedTextInput
          aria-label={label}
          accessibilityHint={visibleError ?? hint}
          {...(isPassword && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            iconSize={22}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.tile,
    borderWidth: 1,
    paddingLeft: SPACING.md,
  },
  // No lineHeight: it misaligns the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT - 2,
    paddingLeft: 0,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.md,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multilineInput: {
    alignSelf: 'stretch',
    minHeight: 112,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: 'top',
  },
});
