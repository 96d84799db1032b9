import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Row';
import { RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

/** Smaller than a Banner, because it stays above the messages while the keyboard is open. */
export function DisclaimerBanner(): ReactElement {
  const { tints } = useTheme();

  return (
    <Row style={[styles.banner, { backgroundColor: tints.accent }]}>
      <Icon name="information-circle" size={16} color="accent" />
      <AppText variant="label" color="accent" style={styles.text}>
        Wellness support, not clinical advice
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', borderRadius: RADII.sm, padding: SPACING.sm },
  text: { flexShrink: 1 },
});
