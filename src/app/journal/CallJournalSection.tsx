import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { Section } from '@/components/layout/Section';
import { DividedList } from '@/components/lists/DividedList';
import { ListRow } from '@/components/lists/ListRow';
import { AFTER_CALL_PROMPT_ID } from '@/constants/prompts';

import { JournalEntryRow } from './JournalEntryRow';
import { useJournalHeaders } from './useJournalHeaders';

type CallJournalSectionProps = { callId: string };

/** The entries that are linked to a call, for the call's detail screen. */
export function CallJournalSection({ callId }: CallJournalSectionProps): ReactElement {
  const navigation = useNavigation();
  const headers = useJournalHeaders().filter((header) => header.call_id === callId);

  return (
    <Section color="wellness" icon="journal" title={headers.length > 0 ? 'Journal' : undefined} isCompact>
      <DividedList>
        {headers.map((header) => (
          <JournalEntryRow key={header.id} header={header} />
        ))}
        <ListRow
          title="Journal about this call"
          leading={<IconTile icon="journal-outline" />}
          onPress={() => navigation.navigate('JournalEditor', { callId, promptId: AFTER_CALL_PROMPT_ID })}
        />
      </DividedList>
    </Section>
  );
}
