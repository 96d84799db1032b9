import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Centered } from '@/components/Centered';
import { EmptyState } from '@/components/EmptyState';
import { FieldLabel } from '@/components/FieldLabel';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectHomeCalls } from '@/store/calls/selectors';

import { RecentCallList } from './RecentCallList';

type EmptyConversationProps = { callId: string | null };

export function EmptyConversation({ callId }: EmptyConversationProps): ReactElement {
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
          <FieldLabel>Or start from a recent call</FieldLabel>
          <Card isCompact>
            <RecentCallList calls={recentCalls} />
          </Card>
        </>
      )}
    </>
  );
}
