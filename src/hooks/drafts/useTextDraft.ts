import { useState } from 'react';
import { useStore } from 'react-redux';

import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { createReviewedText } from '@/lib/flagReview/flags';
import {
  selectHasTextDraft,
  selectTextDraft,
  type TextDraft,
  textDraftChanged,
  type TextDraftKey,
  textDraftRemoved,
} from '@/store/textDrafts/slice';
import type { RootState } from '@/store/types';

export type TextDraftOptions = {
  /** Must not change while the component is mounted. */
  draftKey: TextDraftKey;
  /** The record's current text. Omit it for a new record. */
  savedText?: string;
  /** Added below the initial text. It is not stored until the user makes a change. */
  appendedText?: string;
  /** Blank text then counts as no change, so clearing the field never erases the saved text. */
  isRequired?: boolean;
  entryHeader?: TextDraft['entryHeader'];
};

type TextDraftControls = {
  draft: TextDraft;
  isStored: boolean;
  changeDraft: (changes: Partial<TextDraft>) => void;
  /** Call after the record is saved, or to discard the changes. */
  removeDraft: () => void;
  /** Empties the editor unless the stored text has changed since, here or in a later editor of `draftKey`. */
  clearSentText: (sentText: string) => void;
};

/** Holds an editor's text and autosaves each change on the device. Opening an editor stores nothing. */
export function useTextDraft({
  draftKey,
  savedText = '',
  appendedText,
  isRequired = false,
  entryHeader,
}: TextDraftOptions): TextDraftControls {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const isStored = useAppSelector((state) => selectHasTextDraft(state, draftKey));
  const [draft, setDraft] = useState<TextDraft>(() => {
    const initialDraft = selectTextDraft(store.getState(), draftKey) ?? {
      ...createReviewedText(savedText),
      baseText: savedText,
      entryHeader,
    };
    return { ...initialDraft, text: [initialDraft.text, appendedText].filter(Boolean).join('\n\n') };
  });

  function removeDraft(): void {
    dispatch(textDraftRemoved(draftKey));
  }

  function changeDraft(changes: Partial<TextDraft>): void {
    const changedDraft = { ...draft, ...changes };
    setDraft(changedDraft);
    const trimmedText = changedDraft.text.trim();
    if (trimmedText === savedText.trim() || (isRequired && trimmedText === '')) {
      removeDraft();
    } else {
      dispatch(textDraftChanged({ key: draftKey, draft: changedDraft }));
    }
  }

  function clearSentText(sentText: string): void {
    if (selectTextDraft(store.getState(), draftKey)?.text === sentText) {
      changeDraft(createReviewedText());
    }
  }

  return { draft, isStored, changeDraft, removeDraft, clearSentText };
}
