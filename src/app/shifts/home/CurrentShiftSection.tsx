import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns';
import type { ReactElement } from 'react';

import type { Call } from '@/api/generated';
import { type ArcMarker, ShiftArc } from '@/components/charts/ShiftArc';
import { Section } from '@/components/layout/Section';
import { CALL_TYPES } from '@/constants/callTypes';
import { findAcuityLevel, joinDetails } from '@/lib/calls/formatting';
import { formatDuration } from '@/lib/dates/formatting';
import type { OnDutyStatus } from '@/lib/shifts/dutyStatus';
import { formatCount } from '@/lib/text/formatCount';

type CurrentShiftSectionProps = { status: OnDutyStatus; now: Date };

function toArcMarker(call: Call): ArcMarker {
  const acuityLevel = findAcuityLevel(call.acuity);
  return {
    id: call.id,
    timestamp: call.occurred_at,
    label: joinDetails([CALL_TYPES[call.dispatch_type].label, acuityLevel?.label]),
    color: acuityLevel?.color ?? 'textSecondary',
  };
}

export function CurrentShiftSection({
  status: { shift, window, calls },
  now,
}: CurrentShiftSectionProps): ReactElement {
  const navigation = useNavigation();
  const duration = formatDuration(differenceInMinutes(window.end, window.start));

  return (
    <Section
      color="shifts"
      icon="calendar"
      title={joinDetails(['On shift', shift.agency_label])}
      action={{
        label: duration,
        'aria-label': `${duration}, edit shift`,
        onPress: () => navigation.navigate('ShiftForm', { shiftId: shift.id }),
      }}
    >
      <ShiftArc
        window={window}
        now={now}
        markers={calls.filter((call) => !call.is_hidden_from_home).map(toArcMarker)}
        title={`${formatDuration(differenceInMinutes(window.end, now))} left`}
        caption={calls.length > 0 ? `${formatCount(calls.length, 'call')} so far` : 'No calls so far'}
      />
    </Section>
  );
}
