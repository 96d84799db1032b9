import { type ReactElement, useState } from 'react';

import type { PublicProfile } from '@/api/generated';
import { BlockSheet } from '@/components/moderation/BlockSheet';
import { ReportSheet, type ReportTarget } from '@/components/moderation/ReportSheet';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { useCopyText } from '@/hooks/useCopyText';
import type { ChatItem } from '@/lib/chat/chatItems';
import { getDisplayName, quoteMessage } from '@/lib/communities/formatting';

import { DeleteMessageSheet } from './DeleteMessageSheet';
import type { ChannelOptions } from './types';

type MessageActionsProps = ChannelOptions & {
  /** The message whose menu is open. */
  item: ChatItem | undefined;
  onClose: () => void;
};

/** The menu of a message, and the sheets that it leads to. */
export function MessageActions({
  item,
  channelId,
  peerName,
  canModerate = false,
  onBlockPeer,
  onClose,
}: MessageActionsProps): ReactElement {
  const copyText = useCopyText();
  const [itemToDelete, setItemToDelete] = useState<ChatItem | null>(null);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const [profileToBlock, setProfileToBlock] = useState<PublicProfile | null>(null);
  const authorName = peerName ?? getDisplayName(item?.author ?? null);

  function listActions(message: ChatItem): SheetAction[] {
    const { id, author } = message;
    const blockAuthor = author ? () => setProfileToBlock(author) : onBlockPeer;
    const actions: SheetAction[] = [];
    if (message.kind === 'text') {
      actions.push({
        label: 'Copy text',
        icon: 'copy-outline',
        onPress: () => copyText(message.body, 'Message copied'),
      });
    }
    if (!message.is_own) {
      const target: ReportTarget = { channel_id: channelId, content_type: 'message', content_id: id };
      actions.push({ label: 'Report message', icon: 'flag-outline', onPress: () => setReportTarget(target) });
    }
    if (!message.is_own && blockAuthor) {
      actions.push({
        label: `Block ${authorName}`,
        icon: 'ban-outline',
        isDestructive: true,
        onPress: blockAuthor,
      });
    }
    if ((message.is_own || canModerate) && message.status !== 'sending') {
      actions.push({
        label: 'Delete message',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => setItemToDelete(message),
      });
    }
    return actions;
  }

  return (
    <>
      {item && (
        <ActionSheet
          isVisible
          title={item.is_own ? 'Your message' : authorName}
          description={quoteMessage(item)}
          actions={listActions(item)}
          onClose={onClose}
        />
      )}
      {itemToDelete && <DeleteMessageSheet item={itemToDelete} onClose={() => setItemToDelete(null)} />}
      <ReportSheet
        target={reportTarget}
        isSupportThread={peerName !== undefined}
        onClose={() => setReportTarget(null)}
      />
      <BlockSheet profile={profileToBlock} onClose={() => setProfileToBlock(null)} />
    </>
  );
}
