import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { DividedList } from '@/components/lists/DividedList';
import { ListRow } from '@/components/lists/ListRow';

import { JournalEntryRow } from './JournalEntryRow';
import { useJournalHeaders } from './useJournalHeaders';

const RECENT_ENTRY_COUNT = 2;

export function JournalSection(): ReactElement {
  const navigation = useNavigation();
  const headers = useJournalHeaders();

  function openNewEntry(): void {
    navigation.navigate('JournalEditor');
  }

  return (
    <Section
      icon="book"
      title="Journal"
      action={{ label: '+ New entry', 'aria-label': 'New entry', color: 'primary', onPress: openNewEntry }}
      isCompact
    >
      {headers.length === 0 ? (
        <ListRow
          title="A place for what the report leaves out"
          subtitle="Start from a prompt or a blank page. Your crew and agency never see it."
          onPress={openNewEntry}
        />
      ) : (
        <DividedList>
          {headers.slice(0, RECENT_ENTRY_COUNT).map((header) => (
            <JournalEntryRow key={header.id} header={header} />
          ))}
          <ListRow title="All entries" titleColor="primary" onPress={() => navigation.navigate('Journal')} />
        </DividedList>
      )}
    </Section>
  );
}
