import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { FIELD_HEIGHT, RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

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
        { backgroundColor: colors.surface, borderColor: hasError ? colors.danger : colors.divider },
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
