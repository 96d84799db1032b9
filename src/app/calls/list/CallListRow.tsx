import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Call } from '@/api/generated';
import { CallRow } from '@/components/calls/CallRow';
import { Divider } from '@/components/Divider';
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
  if (isGroupHeader(leadingItem) || isGroupHeader(trailingItem)) {
    return null;
  }
  return (
    <SectionBand>
      <Divider />
    </SectionBand>
  );
}
