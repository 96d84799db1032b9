import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useGetConversationInfiniteQuery } from '@/api/companionApi';
import { MessageList } from '@/components/chat/MessageList';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { SPACING } from '@/constants/spacing';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectHasPendingReply, selectOutgoingMessages } from '@/store/companion/selectors';

import { EmptyConversation } from './EmptyConversation';
import { OutgoingMessageRow } from './OutgoingMessageRow';
import { StoredMessageRow } from './StoredMessageRow';
import { TopicCard } from './TopicCard';

type ConversationMessagesProps = { callId: string | null };

const OFFLINE_MESSAGE = 'The companion needs a connection.';

export function ConversationMessages({ callId }: ConversationMessagesProps): ReactElement {
  const isFocused = useIsFocused();
  const query = useGetConversationInfiniteQuery(callId);
  const outgoingMessages = useAppSelector((state) => selectOutgoingMessages(state, callId));
  const hasPendingReply = useAppSelector((state) => selectHasPendingReply(state, callId));
  const messages = useMemo(() => {
    const storedMessages = query.data?.pages.flatMap((page) => page.items) ?? [];
    return [...storedMessages.reverse(), ...outgoingMessages];
  }, [query.data, outgoingMessages]);

  if (messages.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent} keyboardShouldPersistTaps="handled">
        <QueryBoundary query={query} subject="messages" offlineMessage={OFFLINE_MESSAGE}>
          {() => (
            <>
              <TopicCard callId={callId} />
              <ConnectionBanner message={OFFLINE_MESSAGE} />
              <EmptyConversation callId={callId} />
            </>
          )}
        </QueryBoundary>
      </ScrollView>
    );
  }
  return (
    <MessageList
      items={messages}
      renderItem={(message) =>
        'role' in message ? <StoredMessageRow message={message} /> : <OutgoingMessageRow message={message} />
      }
      header={<TopicCard callId={callId} />}
      footer={outgoingMessages.length === 0 && <ConnectionBanner message={OFFLINE_MESSAGE} />}
      onStartReached={query.hasNextPage ? query.fetchNextPage : undefined}
      // A drafted narrative is added while the Reflection editor covers the list.
      scrollKey={`${hasPendingReply}:${isFocused}`}
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
