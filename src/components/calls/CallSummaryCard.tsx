import type { ReactElement } from 'react';

import type { Call } from '@/api/generated';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/lists/ListRow';
import { CALL_TYPES } from '@/constants/callTypes';
import { useDayAndTime } from '@/hooks/dates/useDayAndTime';

import { AcuityBadge } from './AcuityBadge';

type CallSummaryCardProps = { call: Call };

export function CallSummaryCard({ call }: CallSummaryCardProps): ReactElement {
  const dayAndTime = useDayAndTime(call.occurred_at);

  return (
    <Card isCompact>
      <ListRow
        title={CALL_TYPES[call.dispatch_type].label}
        subtitle={dayAndTime}
        leading={<AcuityBadge acuity={call.acuity} />}
      />
    </Card>
  );
}
