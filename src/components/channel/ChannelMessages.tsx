import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MessageList } from '@/components/chat/MessageList';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Centered } from '@/components/layout/Centered';
import { SPACING } from '@/constants/spacing';
import { useServerWrite } from '@/hooks/data/useServerWrite';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { buildChatItems } from '@/lib/chat/chatItems';
import { type ChannelActivity, findFirstUnreadId } from '@/lib/chat/findFirstUnreadId';
import type { ChannelHistory } from '@/store/chat/historyRequests';
import { selectOutgoingMessages } from '@/store/chat/outboxSlice';
import { loadOlderMessages } from '@/store/chat/paging';

import { MessageActions } from './MessageActions';
import { MessageRow } from './MessageRow';
import type { ChannelOptions } from './types';
import { useReadMarker } from './useReadMarker';

export type ChannelMessagesProps = ChannelOptions & {
  history: ChannelHistory;
  /** The unread state at the time the chat was opened. */
  initialActivity: ChannelActivity;
  emptyState: { title: string; message: string };
  /** Scrolls above the first message of the channel. */
  header?: ReactNode;
};

export function ChannelMessages({
  history,
  initialActivity,
  emptyState,
  header,
  ...options
}: ChannelMessagesProps): ReactElement {
  const { channelId, peerName } = options;
  const dispatch = useAppDispatch();
  const outgoingMessages = useAppSelector((state) => selectOutgoingMessages(state, channelId));
  const items = useMemo(
    () => buildChatItems(history.messages, outgoingMessages),
    [history.messages, outgoingMessages],
  );
  const firstUnreadId = findFirstUnreadId(history.messages, initialActivity);
  // The list owns this state, because FlashList recycles a row and its state for another message.
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { isWriting: isLoadingPage, runWrite: runRequest } = useServerWrite();
  useReadMarker(channelId, history.messages);

  function loadOlderPage(): void {
    if (history.hasOlderMessages) {
      void runRequest(() => dispatch(loadOlderMessages(channelId)));
    }
  }

  if (items.length === 0 && !history.hasOlderMessages) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        {header}
        <Centered>
          <EmptyState icon="chatbubbles-outline" {...emptyState} />
        </Centered>
      </ScrollView>
    );
  }

  const olderPageButton = (
    <Button
      label="Earlier messages"
      variant="text"
      size="medium"
      isLoading={isLoadingPage}
      onPress={loadOlderPage}
    />
  );
  return (
    <>
      <MessageList
        items={items}
        itemGap={SPACING.xs}
        renderItem={(item) => (
          <MessageRow
            item={item}
            peerName={peerName}
            isFirstUnread={item.id === firstUnreadId}
            onSelect={setSelectedId}
          />
        )}
        header={history.hasOlderMessages ? olderPageButton : header}
        onStartReached={loadOlderPage}
        scrollKey={outgoingMessages.at(-1)?.id}
      />
      <MessageActions
        {...options}
        item={items.find(({ id }) => id === selectedId)}
        onClose={() => setSelectedId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
