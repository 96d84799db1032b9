import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Call } from '@/api/generated';
import { CallRow } from '@/components/calls/CallRow';
import { RecordListSeparator } from '@/components/RecordList';
import { SectionBand } from '@/components/SectionBand';
import { type CallListItem, isGroupHeader } from '@/lib/calls/groupCalls';

type CallListRowProps = { call: Call; onLongPress: (call: Call) => void };

type CallListSeparatorProps = { leadingItem: CallListItem; trailingItem: CallListItem };

export function CallListRow({ call, onLongPress }: CallListRowProps): ReactElement {
  const navigation = useNavigation();

  return (
    <SectionBand>
      <CallRow
        call={call}
        onPress={() => navigation.navigate('CallDetail', { callId: call.id })}
        onLongPress={() => onLongPress(call)}
      />
    </SectionBand>
  );
}

export function CallListSeparator({
  leadingItem,
  trailingItem,
}: CallListSeparatorProps): ReactElement | null {
  return isGroupHeader(leadingItem) || isGroupHeader(trailingItem) ? null : <RecordListSeparator />;
}
