import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Row';
import type { IconName } from '@/constants/icons';
import { FIELD_HEIGHT, RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

type FieldValueProps = { text: string; isPlaceholder?: boolean; icon?: IconName; hasError?: boolean };

/** The closed state of a field that opens a picker. */
export function FieldValue({
  text,
  isPlaceholder = false,
  icon = 'chevron-down',
  hasError = false,
}: FieldValueProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Row
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor: hasError ? colors.danger : colors.outline },
      ]}
    >
      <AppText
        weight={isPlaceholder ? 'regular' : 'semiBold'}
        color={isPlaceholder ? 'textSecondary' : 'text'}
        style={styles.text}
      >
        {text}
      </AppText>
      <Icon name={icon} color="textSecondary" />
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: FIELD_HEIGHT,
    borderRadius: RADII.tile,
    borderWidth: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
