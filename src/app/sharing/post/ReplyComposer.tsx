import type { ReactElement } from 'react';

import { type ReplyInput, useCreateReplyMutation } from '@/api/generated';
import { MessageComposer } from '@/components/chat/MessageComposer';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { useServerWrite } from '@/hooks/data/useServerWrite';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useIdempotentRequest } from '@/hooks/useIdempotentRequest';
import { selectIsOffline } from '@/store/connectivity/slice';

type ReplyComposerProps = { sharedCallId: string; onSent: () => void };

export function ReplyComposer({ sharedCallId, onSent }: ReplyComposerProps): ReactElement {
  const isOffline = useAppSelector(selectIsOffline);
  const [createReply] = useCreateReplyMutation();
  const submitReply = useIdempotentRequest((replyInput: ReplyInput) =>
    createReply({ sharedCallId, replyInput }).unwrap(),
  );
  const { runWrite } = useServerWrite();

  async function sendReply(body: string): Promise<void> {
    await submitReply({ body });
    onSent();
  }

  return (
    <>
      {isOffline && <OfflineBanner message="Anything you type stays here until you can send it." />}
      <MessageComposer
        draftKey={`reply:${sharedCallId}`}
        placeholder="Write a reply"
        isStrict
        isSendDisabled={isOffline}
        onSend={(body) => runWrite(() => sendReply(body))}
      />
    </>
  );
}
