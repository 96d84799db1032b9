import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/layout/Row';
import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

export function UnreadDivider(): ReactElement {
  const { fills } = useTheme();
  const line = <View style={[styles.line, { backgroundColor: fills.crew }]} />;

  return (
    <Row gap="md" style={styles.divider}>
      {line}
      <AppText role="heading" variant="label" color="crew">
        New messages
      </AppText>
      {line}
    </Row>
  );
}

const styles = StyleSheet.create({
  divider: { paddingTop: SPACING.md },
  line: { flex: 1, height: 1, opacity: 0.5 },
});
