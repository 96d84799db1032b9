import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { TYPOGRAPHY } from '@/constants/typography';

import { Field } from './Field';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

type FullPageTextFieldProps = ThemedTextInputProps & { label: string; hint: string };

/** A borderless multiline input that takes its parent's unused height. */
export function FullPageTextField({ label, hint, ...inputProps }: FullPageTextFieldProps): ReactElement {
  return (
    <Field label={label} isLabelHidden hint={hint} isExpanded>
      <ThemedTextInput
        {...inputProps}
        aria-label={label}
        accessibilityHint={hint}
        multiline
        style={styles.input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.bodyLarge,
    flexGrow: 1,
    minHeight: 140,
    paddingHorizontal: 0,
    paddingVertical: SPACING.xs,
    textAlignVertical: 'top',
  },
});
