import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CheckIn } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/layout/Row';
import { RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { listCheckInAnswers } from '@/lib/checkIns/summarizeCheckIn';

type CheckInAnswersProps = { checkIn: CheckIn };

const TILES_PER_LINE = 4;

export function CheckInAnswers({ checkIn }: CheckInAnswersProps): ReactElement {
  const { colors } = useTheme();
  const answers = listCheckInAnswers(checkIn);
  const flexGrow = answers.length === TILES_PER_LINE ? 1 : 0;

  return (
    <Row isWrapping gap="xs" style={styles.row}>
      {answers.map(({ label, text, color }) => (
        <View key={label} style={[styles.tile, { flexGrow, backgroundColor: colors.surfaceRaised }]}>
          <AppText variant="micro" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="label" color={color}>
            {text}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  tile: {
    minWidth: '22.5%',
    borderRadius: RADII.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
