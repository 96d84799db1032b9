import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/spacing';

type FieldLabelProps = { children: ReactNode };

export function FieldLabel({ children }: FieldLabelProps): ReactElement {
  return (
    <AppText variant="label" color="textSecondary" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.xs },
});
