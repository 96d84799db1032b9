import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';

import type { Call } from '@/api/generated';
import { CallDraftList } from '@/components/calls/CallDraftList';
import { NoCallsState } from '@/components/calls/NoCallsState';
import { TextLink } from '@/components/controls/TextLink';
import { NoMatchesState } from '@/components/feedback/NoMatchesState';
import { Row } from '@/components/layout/Row';
import { RecordList } from '@/components/lists/RecordList';
import { LiveText } from '@/components/LiveText';
import { SPACING } from '@/constants/spacing';
import { useRecordCountText } from '@/hooks/data/useRecordCountText';
import { useAppSelector } from '@/hooks/useAppSelector';
import { type CallFilter, filterCalls, isFilterActive } from '@/lib/calls/filterCalls';
import { type CallListItem, groupCalls, isGroupHeader } from '@/lib/calls/groupCalls';
import { selectCalls, selectShifts } from '@/store/records/selectors';

import { CallActionSheet } from './CallActionSheet';
import { CallGroupHeading } from './CallGroupHeading';
import { CallListRow, CallListSeparator } from './CallListRow';

type CallListProps = { filter: CallFilter; onClearFilter: () => void };

export function CallList({ filter, onClearFilter }: CallListProps): ReactElement {
  const listRef = useRef<FlashListRef<CallListItem>>(null);
  const calls = useAppSelector(selectCalls);
  const shifts = useAppSelector(selectShifts);
  // The list owns this state, because FlashList recycles a row and its state for another call.
  const [selectedCall, setSelectedCall] = useState<Call | null>(null);
  const appliedFilter = useDeferredValue(filter);
  const isFiltered = isFilterActive(appliedFilter);
  const matchingCalls = useMemo(() => filterCalls(calls, appliedFilter), [calls, appliedFilter]);
  const items = useMemo(() => groupCalls(matchingCalls, shifts), [matchingCalls, shifts]);
  const matchCountText = useRecordCountText(matchingCalls.length, 'match', 'matches');

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [appliedFilter]);

  const renderItem = useCallback<ListRenderItem<CallListItem>>(
    ({ item }) =>
      isGroupHeader(item) ? (
        <CallGroupHeading header={item} />
      ) : (
        <CallListRow call={item} onLongPress={setSelectedCall} />
      ),
    [],
  );

  const resultSummary = (
    <Row style={styles.summary}>
      <LiveText variant="sectionTitle">{matchCountText}</LiveText>
      <TextLink label="Clear filters" onPress={onClearFilter} />
    </Row>
  );
  const noMatches = (
    <NoMatchesState title="No calls match" message="Try fewer words or a wider date range." />
  );

  return (
    <>
      <RecordList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        getItemType={(item) => (isGroupHeader(item) ? 'header' : 'call')}
        ItemSeparatorComponent={CallListSeparator}
        ListHeaderComponent={isFiltered ? resultSummary : <CallDraftList />}
        ListEmptyComponent={isFiltered ? noMatches : <NoCallsState />}
      />
      <CallActionSheet selectedCall={selectedCall} onClose={() => setSelectedCall(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
