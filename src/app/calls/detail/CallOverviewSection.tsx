import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Call } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { AcuityBadge } from '@/components/calls/AcuityBadge';
import { Heading } from '@/components/Heading';
import { Row } from '@/components/layout/Row';
import { Section } from '@/components/layout/Section';
import { DividedList } from '@/components/lists/DividedList';
import { DISPOSITION_LABELS, SETTINGS } from '@/constants/callFields';
import { CALL_TYPES } from '@/constants/callTypes';
import { SPACING } from '@/constants/spacing';
import { useDayAndTime } from '@/hooks/dates/useDayAndTime';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatAcuity, formatPatient, formatPriority, formatSafetyFlags } from '@/lib/calls/formatting';
import { selectCallShift } from '@/store/calls/selectors';

type CallOverviewSectionProps = { call: Call };

export function CallOverviewSection({ call }: CallOverviewSectionProps): ReactElement {
  const dayAndTime = useDayAndTime(call.occurred_at);
  const shift = useAppSelector((state) => selectCallShift(state, call));
  const details = [
    { label: 'Outcome', value: DISPOSITION_LABELS[call.disposition] },
    { label: 'Acuity', value: formatAcuity(call.acuity) },
    { label: 'Priority', value: formatPriority(call.priority) },
    { label: 'Scene', value: call.setting ? SETTINGS[call.setting].label : '' },
    { label: 'Safety', value: formatSafetyFlags(call.safety_flags) },
    { label: 'Patient', value: formatPatient(call) },
    { label: 'Agency', value: shift?.agency_label ?? '' },
  ].filter(({ value }) => value !== '');

  return (
    <Section isCompact>
      <DividedList>
        <Row gap="md" style={styles.header}>
          <AcuityBadge acuity={call.acuity} size={48} />
          <View style={styles.heading}>
            <Heading title={CALL_TYPES[call.dispatch_type].label} description={dayAndTime} />
          </View>
        </Row>
        <View style={styles.grid}>
          {details.map(({ label, value }) => (
            <View key={label} accessible style={styles.cell}>
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
              <AppText weight="semiBold">{value}</AppText>
            </View>
          ))}
        </View>
      </DividedList>
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.md },
  heading: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, paddingVertical: SPACING.md },
  // A value that is wider than its column takes a whole row.
  cell: { minWidth: '49.9%', maxWidth: '100%', paddingRight: SPACING.sm },
});
