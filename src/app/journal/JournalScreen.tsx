import { useNavigation } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useRef, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { SearchField } from '@/components/forms/SearchField';
import { Screen } from '@/components/layout/Screen';
import { SectionBand } from '@/components/layout/SectionBand';
import { RecordList } from '@/components/lists/RecordList';
import { useRecordCountText } from '@/hooks/data/useRecordCountText';
import type { JournalEntryHeader } from '@/lib/journal/entryHeader';

import { JournalEntryRow } from './JournalEntryRow';
import { NoEntriesState } from './NoEntriesState';
import { useJournalHeaders } from './useJournalHeaders';

function renderRow({ item }: ListRenderItemInfo<JournalEntryHeader>): ReactElement {
  return (
    <SectionBand>
      <JournalEntryRow header={item} />
    </SectionBand>
  );
}

export function JournalScreen(): ReactElement {
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<JournalEntryHeader>>(null);
  const [query, setQuery] = useState('');
  const appliedQuery = useDeferredValue(query.trim());
  const headers = useJournalHeaders(appliedQuery);
  const matchCountText = useRecordCountText(headers.length, 'match', 'matches');
  const isSearching = appliedQuery !== '';

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToTop({ animated: false });
  }

  return (
    <Screen
      title="Journal"
      subtitle={isSearching ? matchCountText : 'Private to you'}
      leading="back"
      tint="wellness"
      layout="fixed"
      subheader={
        <SearchField placeholder="Search entries and prompts" value={query} onChangeText={changeQuery} />
      }
      footer={
        !isSearching && (
          <Button label="New entry" icon="add" onPress={() => navigation.navigate('JournalEditor')} />
        )
      }
    >
      <RecordList
        ref={listRef}
        data={headers}
        renderItem={renderRow}
        ListEmptyComponent={<NoEntriesState isSearching={isSearching} />}
      />
    </Screen>
  );
}
