import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/spacing';

import { ScrollToEndButton } from './ScrollToEndButton';

type MessageListProps<Item> = {
  /** Oldest first. */
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  itemGap?: number;
  header?: ReactNode;
  footer?: ReactNode;
  onStartReached?: () => void;
  /** A change scrolls to the newest item from any position. */
  scrollKey?: string | number;
};

/** Opens at the newest item, follows new items near the end, and keeps its position on a prepend. */
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.25 };

export function MessageList<Item extends { id: string }>({
  items,
  renderItem,
  itemGap = SPACING.md,
  header,
  footer,
  onStartReached,
  scrollKey,
}: MessageListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollKeyRef = useRef(scrollKey);
  const heightRef = useRef(0);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  useEffect(() => {
    if (scrollKeyRef.current !== scrollKey) {
      scrollKeyRef.current = scrollKey;
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [scrollKey]);

  // The keyboard shrinks the list by more than autoscrollToBottomThreshold, which hides the newest items.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => listRef.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const viewportHeight = nativeEvent.layoutMeasurement.height;
    const distanceToEnd = nativeEvent.contentSize.height - nativeEvent.contentOffset.y - viewportHeight;
    setIsFarFromEnd(distanceToEnd > viewportHeight * SCROLL_ANCHORING.autoscrollToBottomThreshold);
  }

  /** A banner or a taller composer shrinks the list, which FlashList follows only after a scroll event. */
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < heightRef.current && !isFarFromEnd) {
      listRef.current?.scrollToEnd({ animated: false });
    }
    heightRef.current = layout.height;
  }

  return (
    <View testID="message-list" onLayout={handleLayout} style={styles.list}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <View style={[styles.item, { paddingTop: itemGap }]}>{renderItem(item)}</View>
        )}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={onStartReached}
        onScroll={handleScroll}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {isFarFromEnd && <ScrollToEndButton onPress={() => listRef.current?.scrollToEnd()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  item: { paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
