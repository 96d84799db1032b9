import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';

import {
  type AiMessage,
  useDeleteAllAiConversationsMutation,
  useListAiConversationsQuery,
} from '@/api/generated';
import { AppRefreshControl } from '@/components/AppRefreshControl';
import { Button } from '@/components/Button';
import { Centered } from '@/components/Centered';
import { ConfirmRequestSheet } from '@/components/ConfirmRequestSheet';
import { EmptyState } from '@/components/EmptyState';
import { QueryBoundary } from '@/components/QueryBoundary';
import { RecordListSeparator } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { SectionBand } from '@/components/SectionBand';
import { useToday } from '@/hooks/useNow';
import { usePaidFeature } from '@/hooks/usePaidFeature';
import { useQueryRefresh } from '@/hooks/useQueryRefresh';
import { toDayKey } from '@/lib/dates/dayKeys';
import { formatRelativeDay } from '@/lib/dates/formatting';

import { TopicRow } from './TopicRow';

/** Available on both tiers, so that conversations can be read and deleted after a plan expires. */
export function CompanionHistoryScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const openPaidFeature = usePaidFeature();
  const query = useListAiConversationsQuery(undefined, { refetchOnMountOrArgChange: true });
  const { isRefreshing, onRefresh } = useQueryRefresh(query);
  const [deleteAllConversations] = useDeleteAllAiConversationsMutation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const hasConversations = Boolean(query.data?.length);

  function renderConversation({ item }: { item: AiMessage }): ReactElement {
    return (
      <SectionBand>
        <TopicRow
          callId={item.call_id}
          subtitle={item.text}
          value={formatRelativeDay(toDayKey(item.created_at), today)}
          numberOfLines={2}
          onPress={() =>
            navigation.navigate('Companion', { callId: item.call_id ?? undefined }, { pop: true })
          }
        />
      </SectionBand>
    );
  }

  return (
    <Screen
      title="Conversations"
      leading="back"
      tint="accent"
      layout="fixed"
      footer={
        hasConversations && (
          <Button
            label="Delete all"
            variant="tonal"
            color="danger"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
    >
      <QueryBoundary query={query} subject="your conversations">
        {(lastMessages) =>
          hasConversations ? (
            <FlashList
              data={lastMessages}
              keyExtractor={(message) => message.id}
              renderItem={renderConversation}
              ItemSeparatorComponent={RecordListSeparator}
              refreshControl={<AppRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
            />
          ) : (
            <Centered>
              <EmptyState
                icon="chatbubbles-outline"
                title="No conversations yet"
                message="What you talk through with the companion is kept here until you delete it."
                action={{
                  label: 'Open the companion',
                  onPress: () => openPaidFeature(() => navigation.navigate('Companion')),
                }}
              />
            </Centered>
          )
        }
      </QueryBoundary>
      <ConfirmRequestSheet
        title="Delete all conversations?"
        message="Everything you and the companion wrote will be gone for good. Saved reflections stay."
        confirmLabel="Delete all conversations"
        successMessage="Conversations deleted"
        sendRequest={() => deleteAllConversations().unwrap()}
        isVisible={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}
