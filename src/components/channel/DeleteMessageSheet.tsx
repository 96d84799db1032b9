import type { ReactElement } from 'react';

import { ConfirmRequestSheet } from '@/components/sheets/ConfirmRequestSheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import type { ChatItem } from '@/lib/chat/chatItems';
import { quoteMessage } from '@/lib/communities/formatting';
import { deleteMessage } from '@/store/chat/sending';

type DeleteMessageSheetProps = { item: ChatItem; onClose: () => void };

export function DeleteMessageSheet({ item, onClose }: DeleteMessageSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const scope = item.status === 'sent' ? 'for everyone' : 'from this phone';

  return (
    <ConfirmRequestSheet
      isVisible
      title="Delete this message?"
      message={`${quoteMessage(item)} will be deleted ${scope}. This can't be undone.`}
      confirmLabel="Delete"
      sendRequest={() => dispatch(deleteMessage({ channelId: item.channel_id, messageId: item.id }))}
      successMessage="Message deleted"
      onClose={onClose}
    />
  );
}
