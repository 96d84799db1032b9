import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Community } from '@/api/generated';
import { useGetSharedCallFeedInfiniteQuery } from '@/api/sharedCallFeed';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { AppRefreshControl } from '@/components/layout/AppRefreshControl';
import { SPACING } from '@/constants/spacing';
import { useQueryRefresh } from '@/hooks/data/useQueryRefresh';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectIsOffline } from '@/store/connectivity/slice';

import { FeedRow } from './FeedRow';

type SharedCallsTabProps = { community: Community };

export function SharedCallsTab({ community }: SharedCallsTabProps): ReactElement {
  const isOffline = useAppSelector(selectIsOffline);
  // The server announces no post, because the time of an event would date the call.
  const feedQuery = useGetSharedCallFeedInfiniteQuery(community.id, { refetchOnMountOrArgChange: true });
  const { isRefreshing, onRefresh } = useQueryRefresh(feedQuery);

  function loadNextPage(): void {
    if (feedQuery.hasNextPage) {
      void feedQuery.fetchNextPage();
    }
  }

  const offlineBanner = (
    <View style={styles.banner}>
      <OfflineBanner message="These posts may be out of date." />
    </View>
  );
  const emptyState = (
    <View style={styles.emptyState}>
      <EmptyState
        title="No shared calls yet"
        message="Share one of your calls to talk it through. Dates, times and notes are left out."
      />
    </View>
  );
  const nextPageButton = (
    <Button
      label="Earlier posts"
      variant="text"
      isLoading={feedQuery.isFetchingNextPage}
      onPress={loadNextPage}
    />
  );

  return (
    <QueryBoundary query={feedQuery} subject="shared calls">
      {({ pages }) => (
        <FlashList
          data={pages.flatMap((page) => page.items)}
          keyExtractor={(post) => post.id}
          renderItem={({ item }) => <FeedRow post={item} />}
          ListHeaderComponent={isOffline ? offlineBanner : null}
          ListEmptyComponent={emptyState}
          ListFooterComponent={feedQuery.hasNextPage ? nextPageButton : null}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={loadNextPage}
          refreshControl={<AppRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xxl },
  banner: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
