import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { AppRefreshControl } from '@/components/layout/AppRefreshControl';
import { Divider } from '@/components/layout/Divider';
import { SectionBand } from '@/components/layout/SectionBand';
import { useSyncRefresh } from '@/hooks/data/useSyncRefresh';

type RecordListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

export function RecordListSeparator(): ReactElement {
  return (
    <SectionBand style={styles.separator}>
      <Divider />
    </SectionBand>
  );
}

/** A virtualized list of synced records with pull to refresh. Each row should be a SectionBand. */
export function RecordList<Item extends { id: string }>(props: RecordListProps<Item>): ReactElement {
  const { isRefreshing, onRefresh } = useSyncRefresh();

  return (
    <FlashList
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={RecordListSeparator}
      // By default FlashList keeps the first visible row in place, which hides a record added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<AppRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Adds no height: FlashList ignores a height difference of 1 pixel, and the next row would cover the divider.
  separator: { marginTop: -1 },
});
