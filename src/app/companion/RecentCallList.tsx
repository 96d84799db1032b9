import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Call } from '@/api/generated';
import { DividedList } from '@/components/lists/DividedList';
import { summarizeCall } from '@/lib/calls/formatting';

import { TopicRow } from './TopicRow';

type RecentCallListProps = { calls: readonly Call[]; onSelect?: () => void };

/** Each row opens the conversation about its call. */
export function RecentCallList({ calls, onSelect }: RecentCallListProps): ReactElement {
  const navigation = useNavigation();

  function openConversation(callId: string): void {
    onSelect?.();
    navigation.navigate('Companion', { callId });
  }

  return (
    <DividedList>
      {calls.map((call) => (
        <TopicRow
          key={call.id}
          callId={call.id}
          subtitle={summarizeCall(call)}
          onPress={() => openConversation(call.id)}
        />
      ))}
    </DividedList>
  );
}
