import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { FieldError } from '@/components/forms/FieldError';
import { Card } from '@/components/layout/Card';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectSendError } from '@/store/companion/selectors';
import { messageDequeued, type OutgoingMessage } from '@/store/companion/slice';

import { useMessageActions } from './useMessageActions';

type SendFailureCardProps = { message: OutgoingMessage };

export function SendFailureCard({ message }: SendFailureCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const error = useAppSelector((state) => selectSendError(state, message.id));
  const { retryMessage } = useMessageActions(message.call_id);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isTyped = message.intent === 'chat';

  function discardMessage(): void {
    dispatch(messageDequeued(message.id));
  }

  return (
    <Card>
      <FieldError message={error ? getErrorMessage(error) : "This message didn't get an answer."} />
      <ButtonRow isEven>
        <Button
          label="Discard"
          variant="secondary"
          size="medium"
          onPress={isTyped ? () => setIsConfirmingDiscard(true) : discardMessage}
        />
        <Button
          label="Retry"
          icon="refresh"
          variant="tonal"
          size="medium"
          onPress={() => retryMessage(message)}
        />
      </ButtonRow>
      <ConfirmSheet
        title="Discard this message?"
        message="What you wrote will be removed from this phone."
        confirmLabel="Discard message"
        cancelLabel="Keep it"
        isVisible={isConfirmingDiscard}
        onConfirm={discardMessage}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Card>
  );
}
