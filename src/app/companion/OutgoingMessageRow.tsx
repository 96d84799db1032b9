import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectIsAwaitingReply, selectSendError } from '@/store/companion/selectors';
import { messageDequeued, type OutgoingMessage } from '@/store/companion/slice';

import { TypingIndicator } from './TypingIndicator';
import { useMessageActions } from './useMessageActions';
import { UserMessage } from './UserMessage';

type OutgoingMessageRowProps = { message: OutgoingMessage };

export function OutgoingMessageRow({ message }: OutgoingMessageRowProps): ReactElement {
  const isAwaitingReply = useAppSelector((state) => selectIsAwaitingReply(state, message.id));

  return (
    <UserMessage text={message.text}>
      {isAwaitingReply ? <TypingIndicator /> : <FailureCard message={message} />}
    </UserMessage>
  );
}

function FailureCard({ message }: OutgoingMessageRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const error = useAppSelector((state) => selectSendError(state, message.id));
  const { retryMessage } = useMessageActions(message.call_id);

  return (
    <Card>
      <FieldError message={error ? getErrorMessage(error) : "This message didn't get an answer."} />
      <ButtonRow isEven>
        <Button
          label="Discard"
          variant="secondary"
          size="medium"
          onPress={() => dispatch(messageDequeued(message.id))}
        />
        <Button
          label="Retry"
          icon="refresh"
          variant="tonal"
          size="medium"
          onPress={() => retryMessage(message)}
        />
      </ButtonRow>
    </Card>
  );
}
