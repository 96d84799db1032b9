import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Call } from '@/api/generated';
import { AcuityBadge } from '@/components/calls/AcuityBadge';
import { DetailRow } from '@/components/calls/DetailRow';
import { Heading } from '@/components/Heading';
import { Row } from '@/components/layout/Row';
import { Section } from '@/components/layout/Section';
import { DividedList } from '@/components/lists/DividedList';
import { CALL_TYPES } from '@/constants/callTypes';
import { SPACING } from '@/constants/spacing';
import { useDayAndTime } from '@/hooks/dates/useDayAndTime';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatOutcome, formatPatient, formatPriority, formatScene } from '@/lib/calls/formatting';
import { selectCallShift } from '@/store/calls/selectors';

type CallOverviewSectionProps = { call: Call };

export function CallOverviewSection({ call }: CallOverviewSectionProps): ReactElement {
  const dayAndTime = useDayAndTime(call.occurred_at);
  const shift = useAppSelector((state) => selectCallShift(state, call));
  const details = [
    { label: 'Outcome', value: formatOutcome(call) },
    { label: 'Priority', value: formatPriority(call.priority) },
    { label: 'Scene', value: formatScene(call) },
    { label: 'Patient', value: formatPatient(call) },
    { label: 'Agency', value: shift?.agency_label ?? '' },
  ];

  return (
    <Section isCompact>
      <DividedList>
        <Row gap="md" style={styles.header}>
          <AcuityBadge acuity={call.acuity} size={48} />
          <View style={styles.heading}>
            <Heading title={CALL_TYPES[call.dispatch_type].label} description={dayAndTime} />
          </View>
        </Row>
        {details.map((detail) => detail.value !== '' && <DetailRow key={detail.label} {...detail} />)}
      </DividedList>
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.md },
  heading: { flex: 1 },
});
