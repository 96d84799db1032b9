import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/layout/Row';
import { SPACING } from '@/constants/spacing';
import { useIsFuture, useToday } from '@/hooks/dates/useNow';
import { joinDetails } from '@/lib/calls/formatting';
import type { CallGroupHeader } from '@/lib/calls/groupCalls';
import { toDayKey } from '@/lib/dates/dayKeys';
import { formatRelativeDay } from '@/lib/dates/formatting';
import { formatCount } from '@/lib/text/formatCount';

type CallGroupHeadingProps = { header: CallGroupHeader };

export function CallGroupHeading({ header }: CallGroupHeadingProps): ReactElement {
  const today = useToday();
  const { shift, startsAt, callCount } = header;
  const startDay = toDayKey(startsAt);
  const isOngoingOvernight = useIsFuture(shift?.ends_at ?? null) && startDay < today;

  return (
    <Row style={styles.heading}>
      <AppText role="heading" variant="label" color="textSecondary" numberOfLines={2} style={styles.title}>
        {joinDetails([
          isOngoingOvernight ? 'Current shift' : formatRelativeDay(startDay, today),
          shift && (shift.agency_label || 'On shift'),
        ])}
      </AppText>
      <AppText variant="label" color="textSecondary">
        {formatCount(callCount, 'call')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  title: { flex: 1 },
});
