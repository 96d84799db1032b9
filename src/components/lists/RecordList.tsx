import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppRefreshControl } from '@/components/layout/AppRefreshControl';
import { Divider } from '@/components/layout/Divider';
import { SectionBand } from '@/components/layout/SectionBand';
import { useSyncRefresh } from '@/hooks/data/useSyncRefresh';

type RecordListProps<Item> = Omit<FlashListProps<Item>, 'onEndReached' | 'onEndReachedThreshold'> & {
  data: readonly Item[];
  ref?: Ref<FlashListRef<Item>>;
};

// FlashList computes a layout for every row that it receives, so it receives more as the user scrolls.
const INITIAL_ROW_LIMIT = 500;
const END_THRESHOLD_SCREEN_COUNT = 10;

export function RecordListSeparator(): ReactElement {
  return (
    <SectionBand style={styles.separator}>
      <Divider />
    </SectionBand>
  );
}

/** A virtualized list of synced records with pull to refresh. Each row should be a SectionBand. */
export function RecordList<Item extends { id: string }>({
  data,
  ...listProps
}: RecordListProps<Item>): ReactElement {
  const { isRefreshing, onRefresh } = useSyncRefresh();
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const rows = useMemo(() => data.slice(0, rowLimit), [data, rowLimit]);

  return (
    <FlashList
      data={rows}
      onEndReached={rowLimit < data.length ? () => setRowLimit(rowLimit * 2) : undefined}
      onEndReachedThreshold={END_THRESHOLD_SCREEN_COUNT}
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={RecordListSeparator}
      // By default FlashList keeps the first visible row in place, which hides a record added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<AppRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  // Adds no height: FlashList ignores a height difference of 1 pixel, and the next row would cover the divider.
  separator: { marginTop: -1 },
});
