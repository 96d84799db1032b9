import { sum } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecapAcuityCount } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/layout/Row';
import { Section } from '@/components/layout/Section';
import { ACUITY_LEVELS } from '@/constants/callFields';
import { useTheme } from '@/hooks/useTheme';
import { formatCount, formatNumber } from '@/lib/text/formatCount';

type AcuitySectionProps = {
  acuityCounts: readonly RecapAcuityCount[];
  /** Includes the calls without a patient, which have no acuity. */
  callCount: number;
};

export function AcuitySection({ acuityCounts, callCount }: AcuitySectionProps): ReactElement {
  const { fills } = useTheme();
  const levels = ACUITY_LEVELS.map((level) => ({
    ...level,
    count: acuityCounts.find(({ acuity }) => acuity === level.value)?.count ?? 0,
  }));
  const noPatientCount = callCount - sum(levels, ({ count }) => count);

  return (
    <Section color="calls" icon="speedometer" title="Acuity" detail={formatCount(callCount, 'call')}>
      <View aria-hidden style={styles.bar}>
        {levels
          .filter(({ count }) => count > 0)
          .map(({ value, count, color }) => (
            <View key={value} style={[styles.segment, { flexGrow: count, backgroundColor: fills[color] }]} />
          ))}
      </View>
      <Row isWrapping gap="xs" style={styles.legend}>
        {levels.map(({ value, label, count, color }) => (
          <View key={value} accessible role="img" aria-label={`${label}: ${formatCount(count, 'call')}`}>
            <AppText variant="bodyStrong" color={color}>
              {formatNumber(count)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </View>
        ))}
      </Row>
      {noPatientCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {formatCount(noPatientCount, 'call')} had no patient.
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 16, minWidth: 4, borderRadius: 5 },
  legend: { justifyContent: 'space-between' },
});
