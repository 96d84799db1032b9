import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { Card } from '@/components/layout/Card';
import { Centered } from '@/components/layout/Centered';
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
