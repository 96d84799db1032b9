import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { SearchField } from '@/components/forms/SearchField';
import { Screen } from '@/components/layout/Screen';
import { useAppSelector } from '@/hooks/useAppSelector';
import { type CallFilter, EMPTY_CALL_FILTER } from '@/lib/calls/filterCalls';
import { selectRecordCount } from '@/store/records/selectors';

import type { SegmentProps } from '../segment';
import { CallFilterChips } from './CallFilterChips';
import { CallList } from './CallList';

export function MyCallsSegment({ segmentControl }: SegmentProps): ReactElement {
  const navigation = useNavigation();
  const hasCalls = useAppSelector((state) => selectRecordCount(state, 'calls') > 0);
  const [filter, setFilter] = useState(EMPTY_CALL_FILTER);
  const [isSearching, setIsSearching] = useState(false);

  function changeFilter(changes: Partial<CallFilter>): void {
    setFilter((current) => ({ ...current, ...changes }));
  }

  function toggleSearch(): void {
    changeFilter({ query: '' });
    setIsSearching(!isSearching);
  }

  return (
    <Screen
      title="Calls"
      tint="calls"
      layout="fixed"
      actions={
        <IconButton
          icon={isSearching ? 'close' : 'search-outline'}
          label={isSearching ? 'Close search' : 'Search calls'}
          onPress={toggleSearch}
        />
      }
      subheader={
        <>
          {isSearching ? (
            <SearchField
              placeholder="Types, skills, notes, reflections"
              autoFocus
              value={filter.query}
              onChangeText={(query) => changeFilter({ query })}
            />
          ) : (
            segmentControl
          )}
          {hasCalls && <CallFilterChips filter={filter} onChange={changeFilter} />}
        </>
      }
      footer={
        !isSearching && <Button label="Log call" icon="add" onPress={() => navigation.navigate('LogCall')} />
      }
    >
      <CallList filter={filter} onClearFilter={() => setFilter(EMPTY_CALL_FILTER)} />
    </Screen>
  );
}
