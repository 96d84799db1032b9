import type { ReactElement } from 'react';

import { useAppSelector } from '@/hooks/useAppSelector';
import { selectIsAwaitingReply } from '@/store/companion/selectors';
import type { OutgoingMessage } from '@/store/companion/slice';

import { SendFailureCard } from './SendFailureCard';
import { TypingIndicator } from './TypingIndicator';
import { UserMessage } from './UserMessage';

type OutgoingMessageRowProps = { message: OutgoingMessage };

export function OutgoingMessageRow({ message }: OutgoingMessageRowProps): ReactElement {
  const isAwaitingReply = useAppSelector((state) => selectIsAwaitingReply(state, message.id));

  return (
    <UserMessage text={message.text}>
      {/* The key resets the card's state when the list recycles this row. */}
      {isAwaitingReply ? <TypingIndicator /> : <SendFailureCard key={message.id} message={message} />}
    </UserMessage>
  );
}
