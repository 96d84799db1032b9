import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CallSummaryCard } from '@/components/calls/CallSummaryCard';
import { TextEditorScreen } from '@/components/layout/TextEditorScreen';
import { useAppSelector } from '@/hooks/useAppSelector';
import { findPrompt } from '@/lib/journal/prompts';
import type { JournalEntryParams } from '@/store/journal/thunks';
import { selectCallById } from '@/store/records/selectors';

import { DeleteEntryButton } from './DeleteEntryButton';
import { PromptField } from './PromptField';
import { SavedEntryHeading } from './SavedEntryHeading';
import { useJournalEditor } from './useJournalEditor';

export function JournalEditorScreen({
  route,
}: StaticScreenProps<JournalEntryParams | undefined>): ReactElement {
  const { editor, header, isNew, changePrompt } = useJournalEditor(route.params ?? {});
  const call = useAppSelector((state) => selectCallById(state, header.call_id));
  const hasFlags = editor.review.flags.length > 0;

  return (
    <TextEditorScreen
      editor={editor}
      title={isNew ? 'New entry' : 'Journal entry'}
      noun="entry"
      placeholder="In your own words…"
      secondaryButton={!isNew && <DeleteEntryButton header={header} onDeleted={editor.discardAndClose} />}
    >
      {!isNew && <SavedEntryHeading header={header} />}
      {isNew && !hasFlags && (
        <PromptField
          prompt={findPrompt(header.prompt_id)}
          // Logging, check-in and crisis flows never advertise the paid tier.
          canOfferPro={header.call_id === null && !editor.hasCrisisLanguage}
          onChange={changePrompt}
        />
      )}
      {call && <CallSummaryCard call={call} />}
    </TextEditorScreen>
  );
}
