import type { ComponentProps, ReactElement } from 'react';

import { AcuityBadge } from '@/components/calls/AcuityBadge';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { CALL_TYPES } from '@/constants/callTypes';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectCallById } from '@/store/records/selectors';

type TopicRowProps = Omit<ComponentProps<typeof ListRow>, 'title' | 'leading'> & { callId: string | null };

/** A ListRow that names what a conversation is about. */
export function TopicRow({ callId, ...rowProps }: TopicRowProps): ReactElement {
  const call = useAppSelector((state) => selectCallById(state, callId));

  if (callId === null) {
    return <ListRow {...rowProps} title="On your mind" leading={<IconTile icon="sparkles" />} />;
  }
  if (!call) {
    return (
      <ListRow {...rowProps} title="Deleted call" leading={<IconTile icon="pulse" color="textSecondary" />} />
    );
  }
  return (
    <ListRow
      {...rowProps}
      title={CALL_TYPES[call.dispatch_type].label}
      leading={<AcuityBadge acuity={call.acuity} />}
    />
  );
}
