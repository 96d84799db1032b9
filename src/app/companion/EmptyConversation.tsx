import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Centered } from '@/components/Centered';
import { DividedList } from '@/components/DividedList';
import { EmptyState } from '@/components/EmptyState';
import { FieldLabel } from '@/components/FieldLabel';
import { useAppSelector } from '@/hooks/useAppSelector';
import { summarizeCall } from '@/lib/calls/formatting';
import { selectHomeCalls } from '@/store/calls/selectors';

import { TopicRow } from './TopicRow';

type EmptyConversationProps = { callId: string | null };

export function EmptyConversation({ callId }: EmptyConversationProps): ReactElement {
  const navigation = useNavigation();
  const recentCalls = useAppSelector(selectHomeCalls);

  return (
    <>
      <Centered>
        <EmptyState
          icon="chatbubbles-outline"
          title={callId === null ? 'Start anywhere' : 'What stayed with you?'}
          message="Write a line or two, or tap Ask me."
        />
      </Centered>
      {callId === null && recentCalls.length > 0 && (
        <>
          <FieldLabel>Or pick a recent call</FieldLabel>
          <Card isCompact>
            <DividedList>
              {recentCalls.map((call) => (
                <TopicRow
                  key={call.id}
                  callId={call.id}
                  subtitle={summarizeCall(call)}
                  onPress={() => navigation.navigate('Companion', { callId: call.id })}
                />
              ))}
            </DividedList>
          </Card>
        </>
      )}
    </>
  );
}
