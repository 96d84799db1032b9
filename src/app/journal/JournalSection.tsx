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

  return (
    <Section
      icon="book"
      title="Journal"
      action={
        headers.length > 0
          ? { label: 'All entries', color: 'primary', onPress: () => navigation.navigate('Journal') }
          : undefined
      }
      isCompact
    >
      {headers.length === 0 ? (
        <ListRow
          title="A place for what the report leaves out"
          subtitle="Start from a prompt or a blank page. Your crew and agency never see it."
          onPress={() => navigation.navigate('JournalEditor')}
        />
      ) : (
        <DividedList>
          {headers.slice(0, RECENT_ENTRY_COUNT).map((header) => (
            <JournalEntryRow key={header.id} header={header} />
          ))}
        </DividedList>
      )}
    </Section>
  );
}
