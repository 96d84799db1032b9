import type { ReactElement } from 'react';

import { useDeleteReplyMutation, useDeleteSharedCallMutation } from '@/api/generated';
import { ConfirmRequestSheet } from '@/components/sheets/ConfirmRequestSheet';
import { describeDeletion, getContentType, type SharedContent } from '@/lib/sharing/sharedContent';

type DeleteContentSheetProps = {
  sharedCallId: string;
  content: SharedContent;
  onPostRemoved: () => void;
  onClose: () => void;
};

export function DeleteContentSheet({
  sharedCallId,
  content,
  onPostRemoved,
  onClose,
}: DeleteContentSheetProps): ReactElement {
  const [deleteSharedCall] = useDeleteSharedCallMutation();
  const [deleteReply] = useDeleteReplyMutation();
  const isPost = getContentType(content) === 'shared_call';

  function deleteContent(): Promise<unknown> {
    return isPost
      ? deleteSharedCall({ sharedCallId }).unwrap()
      : deleteReply({ sharedCallId, replyId: content.id }).unwrap();
  }

  return (
    <ConfirmRequestSheet
      isVisible
      {...describeDeletion(content)}
      sendRequest={deleteContent}
      onSuccess={isPost ? onPostRemoved : undefined}
      onClose={onClose}
    />
  );
}
