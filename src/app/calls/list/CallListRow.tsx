import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Call } from '@/api/generated';
import { CallRow } from '@/components/calls/CallRow';
import { SectionBand } from '@/components/layout/SectionBand';
import { RecordListSeparator } from '@/components/lists/RecordList';
import { useAppSelector } from '@/hooks/useAppSelector';
import { type CallListItem, isGroupHeader } from '@/lib/calls/groupCalls';
import { toDayKey } from '@/lib/dates/dayKeys';
import { formatWeekday } from '@/lib/dates/formatting';
import { selectCallShift } from '@/store/calls/selectors';

type CallListRowProps = { call: Call; onLongPress: (call: Call) => void };

type CallListSeparatorProps = { leadingItem: CallListItem; trailingItem: CallListItem };

export function CallListRow({ call, onLongPress }: CallListRowProps): ReactElement {
  const navigation = useNavigation();
  const shift = useAppSelector((state) => selectCallShift(state, call));
  const day = toDayKey(call.occurred_at);
  // The group's heading names only the day on which the shift started.
  const isAfterStartDay = shift !== null && day > toDayKey(shift.starts_at);

  return (
    <SectionBand>
      <CallRow
        call={call}
        dayLabel={isAfterStartDay ? formatWeekday(day) : undefined}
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
