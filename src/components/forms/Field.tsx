import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/spacing';

import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';

export type FieldProps = {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
};

type FieldLayoutProps = FieldProps & {
  /** Takes the parent's unused height. */
  isExpanded?: boolean;
  children: ReactNode;
};

/** Lays out a form control with its label above, and its error or hint below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  isExpanded = false,
  children,
}: FieldLayoutProps): ReactElement {
  return (
    <View style={[styles.field, isExpanded && styles.expandedField]}>
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      {children}
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  expandedField: { flexGrow: 1 },
});
