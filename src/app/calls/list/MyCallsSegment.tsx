import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { type CallFilter, EMPTY_CALL_FILTER } from '@/lib/calls/filterCalls';

import type { SegmentProps } from '../segment';
import { CallFilterChips } from './CallFilterChips';
import { CallList } from './CallList';

export function MyCallsSegment({ segmentControl }: SegmentProps): ReactElement {
  const navigation = useNavigation();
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
            <TextField
              label="Search"
              isLabelHidden
              icon="search-outline"
              placeholder="Types, skills, notes, reflections"
              autoFocus
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="search"
              value={filter.query}
              onChangeText={(query) => changeFilter({ query })}
            />
          ) : (
            segmentControl
          )}
          <CallFilterChips filter={filter} onChange={changeFilter} />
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
