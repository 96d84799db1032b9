import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type RecapPreview, useListRecapsQuery } from '@/api/generated';
import { LockedSection } from '@/components/billing/LockedSection';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { AppRefreshControl } from '@/components/layout/AppRefreshControl';
import { Centered } from '@/components/layout/Centered';
import { Screen } from '@/components/layout/Screen';
import { SectionBand } from '@/components/layout/SectionBand';
import { ListRow } from '@/components/lists/ListRow';
import { RecordListSeparator } from '@/components/lists/RecordList';
import { SECTION_GAP, SPACING } from '@/constants/spacing';
import { useIsPro } from '@/hooks/billing/useIsPro';
import { useQueryRefresh } from '@/hooks/data/useQueryRefresh';
import { formatRecapWeek, summarizeRecap } from '@/lib/recaps/formatting';

import { DeleteRecapSheet } from './DeleteRecapSheet';
import { useOpenRecap } from './useOpenRecap';

/** A free user cannot open a recap to delete it there, so each of their rows has a delete button. */
export function RecapHistoryScreen(): ReactElement {
  const isPro = useIsPro();
  const openRecap = useOpenRecap();
  const query = useListRecapsQuery(undefined, { refetchOnMountOrArgChange: true });
  const { isRefreshing, onRefresh } = useQueryRefresh(query);
  const [recapToDelete, setRecapToDelete] = useState<RecapPreview | null>(null);

  function renderRecap(recap: RecapPreview): ReactElement {
    const title = formatRecapWeek(recap.week_start);
    return (
      <SectionBand style={styles.band}>
        <View style={styles.row}>
          <ListRow
            title={title}
            subtitle={summarizeRecap(recap)}
            trailing={isPro ? undefined : null}
            onPress={() => openRecap(recap.id)}
          />
        </View>
        {!isPro && (
          <View style={styles.deleteButton}>
            <IconButton
              icon="trash-outline"
              iconSize={20}
              label={`Delete recap for ${title}`}
              onPress={() => setRecapToDelete(recap)}
            />
          </View>
        )}
      </SectionBand>
    );
  }

  return (
    <Screen title="Weekly recaps" leading="back" tint="accent" layout="fixed">
      <QueryBoundary query={query} subject="your recaps">
        {(recaps) =>
          recaps.length === 0 ? (
            <Centered>
              <EmptyState
                icon="newspaper-outline"
                title="No recaps yet"
                message="Log a call, a shift or a check-in this week, and your recap arrives on Monday morning."
              />
            </Centered>
          ) : (
            <FlashList
              data={recaps}
              renderItem={({ item }) => renderRecap(item)}
              keyExtractor={(recap) => recap.id}
              ItemSeparatorComponent={RecordListSeparator}
              ListHeaderComponent={isPro ? null : <LockedSection feature="recap" />}
              ListHeaderComponentStyle={styles.header}
              maintainVisibleContentPosition={{ disabled: true }}
              refreshControl={<AppRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
            />
          )
        }
      </QueryBoundary>
      {recapToDelete && <DeleteRecapSheet recap={recapToDelete} onClose={() => setRecapToDelete(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  deleteButton: { marginRight: -SPACING.md },
  header: { marginBottom: SECTION_GAP },
});
