import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';

import {
  type AiMessage,
  useDeleteAllAiConversationsMutation,
  useListAiConversationsQuery,
} from '@/api/generated';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { AppRefreshControl } from '@/components/layout/AppRefreshControl';
import { Centered } from '@/components/layout/Centered';
import { Screen } from '@/components/layout/Screen';
import { SectionBand } from '@/components/layout/SectionBand';
import { RecordListSeparator } from '@/components/lists/RecordList';
import { ConfirmRequestSheet } from '@/components/sheets/ConfirmRequestSheet';
import { usePaidFeature } from '@/hooks/billing/usePaidFeature';
import { useQueryRefresh } from '@/hooks/data/useQueryRefresh';
import { useToday } from '@/hooks/dates/useNow';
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

  function openCompanion(): void {
    openPaidFeature(() => navigation.navigate('Companion', undefined, { pop: true }));
  }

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
      actions={
        hasConversations && (
          <IconButton
            icon="trash-outline"
            iconSize={20}
            label="Delete all"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      footer={query.data && <Button label="Open the companion" onPress={openCompanion} />}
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
