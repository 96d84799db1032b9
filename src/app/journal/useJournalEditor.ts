import { useState } from 'react';

import { MAX_TEXT_LENGTHS } from '@/constants/limits';
import { type TextEditor, useTextEditor } from '@/hooks/drafts/useTextEditor';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import type { JournalEntryHeader } from '@/lib/journal/entryHeader';
import { isPersonalEntry } from '@/lib/journal/prompts';
import { type JournalEntryParams, openJournalEntry } from '@/store/journal/thunks';
import { selectJournalEntryById } from '@/store/records/selectors';
import { editRecord } from '@/store/records/thunks';

type JournalEditor = {
  editor: TextEditor;
  header: JournalEntryHeader;
  /** Whether the entry had no saved record when the editor opened. */
  isNew: boolean;
  /** For a new entry only: saved text counts as reviewed, although its prompt may not have required a review. */
  changePrompt: (promptId: string | null) => void;
};

export function useJournalEditor(params: JournalEntryParams): JournalEditor {
  const dispatch = useAppDispatch();
  const [header, setHeader] = useState(() => dispatch(openJournalEntry(params)));
  // If another device edits or deletes the entry meanwhile, saving keeps this text and copies the other.
  const [openedEntry] = useState(useAppSelector((state) => selectJournalEntryById(state, header.id)));
  const editor = useTextEditor({
    draftKey: `journal:${header.id}`,
    entryHeader: header,
    savedText: openedEntry?.body,
    characterLimit: MAX_TEXT_LENGTHS.journalBody,
    isRequired: true,
    isPersonal: isPersonalEntry(header),
    savedMessage: 'Entry saved',
    saveText: (body, baseText) =>
      dispatch(
        editRecord('journal_entries', header.id, () => ({ ...header, body }), {
          field: 'body',
          text: baseText,
        }),
      ),
  });

  function changePrompt(promptId: string | null): void {
    const entryHeader = { ...header, prompt_id: promptId };
    setHeader(entryHeader);
    editor.changeDraft({ entryHeader });
  }

  return { editor, header, isNew: openedEntry === undefined, changePrompt };
}
