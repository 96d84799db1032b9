import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type RecapPreview, useListRecapsQuery } from '@/api/generated';
import { AppRefreshControl } from '@/components/AppRefreshControl';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryBoundary } from '@/components/QueryBoundary';
import { RecordListSeparator } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { SectionBand } from '@/components/SectionBand';
import { SPACING } from '@/constants/spacing';
import { useQueryRefresh } from '@/hooks/useQueryRefresh';
import { formatRecapWeek } from '@/lib/recaps/formatting';

import { DeleteRecapSheet } from './DeleteRecapSheet';
import { RecapRow } from './RecapRow';

/** Open to free users too, so that recaps stay deletable after a plan expires. */
export function RecapHistoryScreen(): ReactElement {
  const query = useListRecapsQuery(undefined, { refetchOnMountOrArgChange: true });
  const { isRefreshing, onRefresh } = useQueryRefresh(query);
  const [recapToDelete, setRecapToDelete] = useState<RecapPreview | null>(null);

  function renderRecap(recap: RecapPreview): ReactElement {
    const title = formatRecapWeek(recap.week_start);
    return (
      <SectionBand style={styles.band}>
        <View style={styles.row}>
          <RecapRow recap={recap} title={title} />
        </View>
        <IconButton
          icon="trash-outline"
          iconSize={20}
          label={`Delete recap for ${title}`}
          onPress={() => setRecapToDelete(recap)}
        />
      </SectionBand>
    );
  }

  return (
    <Screen title="Weekly recaps" leading="back" tint="accent" layout="fixed">
      <QueryBoundary query={query} subject="your recaps">
        {(recaps) => (
          <FlashList
            data={recaps}
            renderItem={({ item }) => renderRecap(item)}
            keyExtractor={(recap) => recap.id}
            ItemSeparatorComponent={RecordListSeparator}
            ListEmptyComponent={
              <EmptyState
                icon="newspaper-outline"
                title="No recaps yet"
                message="Log a call, a shift or a check-in this week, and your recap arrives on Monday morning."
              />
            }
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={<AppRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
          />
        )}
      </QueryBoundary>
      {recapToDelete && <DeleteRecapSheet recap={recapToDelete} onClose={() => setRecapToDelete(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingRight: SPACING.xs },
  row: { flex: 1 },
});
